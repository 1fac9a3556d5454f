import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/ui/button";
import { IconText } from "@/components/ui/icon-text";
import { useWriteDisabledReason } from "@/hooks/use-connection";
import { useServices } from "@/hooks/use-services";
import { useSessionStatus, useSignIn } from "@/hooks/use-session";
import type { Center } from "@/types/api";

import { EndSessionButton } from "./end-session-button";
import { SignInHero } from "./sign-in-hero";
import { SignInNotice } from "./sign-in-notice";
import { useBackToCenters } from "./use-back-to-centers";

export function SignIn({ center }: { center: Center }): ReactElement {
  const { session } = useServices();
  const insets = useSafeAreaInsets();
  const status = useSessionStatus();
  const signIn = useSignIn(center);
  const disabledReason = useWriteDisabledReason("sign in");
  // An expired session still has data on the phone, which Back must not erase.
  useBackToCenters(status !== "expired" && !signIn.isPending);
  return (
    <ScrollView
      bounces={false}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
    >
      <SignInHero center={center} hasTagline={status === "signedOut" && !signIn.error} />
      <View className="gap-3 px-page pb-3">
        <SignInNotice center={center} error={signIn.error} />
        <Button
          label="Sign in"
          pending={signIn.isPending}
          disabledReason={disabledReason}
          onPress={() => signIn.mutate()}
        />
        {!disabledReason && (
          <View className="items-center">
            <IconText icon={Lock} variant="secondary" tone="muted">
              Opens your center’s secure page
            </IconText>
          </View>
        )}
        <EndSessionButton
          label="Change center"
          disabled={signIn.isPending}
          endSession={session.changeCenter}
        />
      </View>
    </ScrollView>
  );
}

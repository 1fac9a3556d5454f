import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { ReturnRedirect } from "@/components/auth/auth-redirects";
import { AppStack } from "@/components/navigation/app-stack";
import { useSelectedCenter } from "@/hooks/use-centers";
import { useSessionStatus } from "@/hooks/use-session";

export default function AuthLayout(): ReactElement {
  const hasCenter = useSelectedCenter() !== null;
  if (useSessionStatus() === "signedIn") {
    return <ReturnRedirect />;
  }
  return (
    <AppStack>
      <Stack.Protected guard={!hasCenter}>
        <Stack.Screen name="centers" options={{ animationTypeForReplace: "pop" }} />
      </Stack.Protected>
      <Stack.Protected guard={hasCenter}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </AppStack>
  );
}

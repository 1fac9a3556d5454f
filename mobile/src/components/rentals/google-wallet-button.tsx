import Wallet from "lucide-react-native/icons/wallet";
import type { ReactElement } from "react";
import { View } from "react-native";

import { ErrorNotice } from "@/components/query/error-notice";
import { Button } from "@/components/ui/button";
import { InlineNotice } from "@/components/ui/inline-notice";
import { useWriteDisabledReason } from "@/hooks/use-connection";
import { useGoogleWallet } from "@/hooks/use-google-wallet";
import { hasErrorCode } from "@/services/api/api-error";
import type { RentalCard } from "@/types/api";

export function GoogleWalletButton({ card }: { card: RentalCard }): ReactElement {
  const { mutate: openSaveScreen, isPending, error } = useGoogleWallet(card);
  const disabledReason = useWriteDisabledReason("add this card");
  if (card.walletSaved) return <InlineNotice tone="success" title="Saved to Google Wallet" />;
  return (
    <View className="gap-3">
      {hasErrorCode(error, "unavailable") ? (
        <InlineNotice
          tone="danger"
          title="Can’t reach Google Wallet"
          message="Try again in a moment. The code above still works."
        />
      ) : (
        <ErrorNotice error={error} />
      )}
      <Button
        variant="black"
        icon={Wallet}
        label="Add to Google Wallet"
        pending={isPending}
        disabledReason={disabledReason}
        onPress={() => openSaveScreen()}
      />
    </View>
  );
}

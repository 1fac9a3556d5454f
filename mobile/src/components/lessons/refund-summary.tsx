import type { ReactElement } from "react";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import Ticket from "lucide-react-native/icons/ticket";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { InlineNotice } from "@/components/ui/inline-notice";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useCenter } from "@/hooks/use-me";
import { formatMoney } from "@/lib/money";
import { formatCount } from "@/lib/plural";
import type { Booking } from "@/types/api";

/** Says what cancelling `booking` gives back. */
export function RefundSummary({ booking }: { booking: Booking }): ReactElement {
  const { charge, punchCard, invoiceNumber } = booking;
  const center = useCenter();

  if (charge.kind === "free") {
    return <Text tone="muted">This lesson is free, so there is nothing to refund.</Text>;
  }
  return (
    <View className="gap-3">
      <Text variant="label" tone="muted">
        What comes back
      </Text>
      <Card variant="insetRows">
        {punchCard ? (
          <ListRow
            leading={<IconTile icon={Ticket} tone="primary" />}
            title={formatCount(charge.credits, "credit")}
            subtitle={`Back to ${punchCard.name}`}
          />
        ) : (
          <ListRow
            leading={<IconTile icon={ReceiptText} tone="primary" />}
            title={formatMoney(charge.amountCents, center)}
            subtitle={[
              invoiceNumber
                ? `Taken off invoice ${invoiceNumber}.`
                : "No longer due at the center.",
              "If you have paid, the center refunds you.",
            ]}
          />
        )}
      </Card>
      {punchCard?.state === "Expired" && (
        <InlineNotice
          tone="warning"
          title="This punch card has expired"
          message="Credits on it can’t be used unless the center extends it."
        />
      )}
    </View>
  );
}

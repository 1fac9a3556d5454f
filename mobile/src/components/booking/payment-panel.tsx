import Gift from "lucide-react-native/icons/gift";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import Ticket from "lucide-react-native/icons/ticket";
import Wallet from "lucide-react-native/icons/wallet";
import type { ReactElement } from "react";
import { View } from "react-native";

import { formatExpiry } from "@/components/billing/punch-card-labels";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { SegmentedMeter } from "@/components/ui/segmented-meter";
import { Text } from "@/components/ui/text";
import { useCenter } from "@/hooks/use-me";
import { formatCount } from "@/lib/plural";
import type { Charge, QuoteLine } from "@/types/api";

import { listPriceParts } from "./booking-labels";

export const PAYMENT_METHODS = {
  credits: { icon: Ticket, title: "Punch card", subtitle: null },
  invoice: { icon: ReceiptText, title: "Invoice", subtitle: "Nothing to pay now" },
  pay_at_center: { icon: Wallet, title: "Pay at the center", subtitle: "Nothing to pay now" },
  free: { icon: Gift, title: "Free", subtitle: "Nothing to pay" },
} satisfies Record<Charge["kind"], unknown>;

interface PaymentPanelProps {
  line: QuoteLine;
  charge: Charge;
}

export function PaymentPanel({ line, charge }: PaymentPanelProps): ReactElement {
  const { slot, punchCard, creditsBefore, creditsAfter } = line;
  const { icon, title, subtitle } = PAYMENT_METHODS[charge.kind];
  const [price] = listPriceParts(charge.credits, charge.amountCents, useCenter());

  return (
    <Card variant="inset" className="gap-2.5">
      <View className="-my-2.5">
        <ListRow
          leading={<IconTile icon={icon} tone="primary" />}
          title={punchCard?.name ?? title}
          subtitle={punchCard ? formatExpiry(punchCard, "shortWithYear") : subtitle}
          trailing={price ? <Text variant="rowTitle">{price}</Text> : null}
        />
      </View>
      {punchCard && creditsBefore !== null && creditsAfter !== null && (
        <>
          <SegmentedMeter
            value={creditsAfter}
            max={punchCard.total}
            label="Credits after this booking"
          />
          <Text variant="secondary" tone="muted">
            {formatCount(creditsBefore, "credit")} now, {creditsAfter} after this booking
          </Text>
        </>
      )}
      {!punchCard && slot.priceCredits ? (
        <Text variant="secondary" tone="muted">
          No punch card has {formatCount(slot.priceCredits, "credit")} left for this lesson.
        </Text>
      ) : null}
    </Card>
  );
}

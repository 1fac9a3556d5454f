import type { ReactElement } from "react";
import { router } from "expo-router";
import Gift from "lucide-react-native/icons/gift";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import Ticket from "lucide-react-native/icons/ticket";

import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { useCenter, useRouteAvailable } from "@/hooks/use-me";
import { formatMoney } from "@/lib/money";
import { formatCount } from "@/lib/plural";
import type { Booking } from "@/types/api";

/** What a booking cost, with a link to the punch card or invoice that paid for it. */
export function ChargeRow({ booking }: { booking: Booking }): ReactElement {
  const { charge, punchCard, invoiceId, invoiceNumber } = booking;
  const center = useCenter();
  const canOpenPunchCard = useRouteAvailable("punch-card/[id]");
  const isRefunded = booking.cancellation?.refunded;

  if (punchCard) {
    return (
      <ListRow
        leading={<IconTile icon={Ticket} tone="primary" />}
        title={formatCount(charge.credits, "credit")}
        subtitle={punchCard.name}
        value={isRefunded ? "Refunded" : undefined}
        onPress={
          canOpenPunchCard ? () => router.navigate(`/punch-card/${punchCard.id}`) : undefined
        }
      />
    );
  }
  if (charge.kind === "free") {
    return (
      <ListRow
        leading={<IconTile icon={Gift} tone="primary" />}
        title="Free"
        subtitle="Nothing to pay"
      />
    );
  }
  return (
    <ListRow
      leading={<IconTile icon={ReceiptText} tone="primary" />}
      title={formatMoney(charge.amountCents, center)}
      subtitle={invoiceId ? `Invoice ${invoiceNumber}` : "Pay at the center"}
      value={isRefunded ? "Not due" : undefined}
      onPress={invoiceId ? () => router.navigate(`/invoice/${invoiceId}`) : undefined}
    />
  );
}

import type { ReactElement } from "react";
import CalendarX from "lucide-react-native/icons/calendar-x";

import { InlineNotice } from "@/components/ui/inline-notice";
import { useCenter } from "@/hooks/use-me";
import { formatMoney, type CurrencyFormat } from "@/lib/money";
import { formatCount } from "@/lib/plural";
import type { Cancellation, Charge } from "@/types/api";

interface CancellationNoticeProps {
  cancellation: Cancellation;
  charge: Charge;
}

function describeRefund(
  { cancellation, charge }: CancellationNoticeProps,
  format: CurrencyFormat,
): string | null {
  if (charge.kind === "free") return null;
  if (!cancellation.refunded) return "The lesson was not refunded.";
  return charge.kind === "credits"
    ? `${formatCount(charge.credits, "credit")} went back to the punch card.`
    : `The charge of ${formatMoney(charge.amountCents, format)} was cancelled.`;
}

export function CancellationNotice(props: CancellationNoticeProps): ReactElement {
  const { cancelledBy, reason } = props.cancellation;
  const refund = describeRefund(props, useCenter());

  return (
    <InlineNotice
      icon={CalendarX}
      tone={cancelledBy === "center" ? "danger" : "info"}
      title={cancelledBy === "center" ? "Cancelled by the center" : "You cancelled this lesson"}
      message={[reason, refund].filter(Boolean).join("\n")}
    />
  );
}

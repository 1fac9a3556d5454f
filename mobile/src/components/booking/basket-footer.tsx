import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { InlineNotice } from "@/components/ui/inline-notice";
import type { Checkout } from "@/hooks/use-checkout";
import { formatCount } from "@/lib/plural";
import { joinDetails } from "@/lib/text";
import { getRefusalMessage } from "@/services/api/error-message";
import type { BookingLine } from "@/services/booking/basket";

import { ConfirmButton } from "./confirm-button";

interface BasketFooterProps {
  checkout: Checkout;
  onRemove: (lines: BookingLine[]) => void;
}

/** The server books all lines or none, so refused lines must go before the rest can be booked. */
export function BasketFooter({ checkout, onRemove }: BasketFooterProps): ReactElement {
  const refusedLines = checkout.quote?.lines.filter(({ refusal }) => refusal) ?? [];
  if (refusedLines.length === 0 || checkout.isQuoting) return <ConfirmButton checkout={checkout} />;

  const lessonCount = formatCount(refusedLines.length, "lesson");
  const reasons = new Set(
    refusedLines.map(({ refusal }) => refusal && getRefusalMessage(refusal).title),
  );
  return (
    <>
      <InlineNotice
        tone="danger"
        title={`${lessonCount} can’t be booked`}
        message={`${joinDetails([...reasons])}. Nothing is booked yet.`}
      />
      <Button
        variant="outline"
        label={`Remove ${lessonCount}`}
        onPress={() => onRemove(refusedLines)}
      />
    </>
  );
}

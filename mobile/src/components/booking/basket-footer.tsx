import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { InlineNotice } from "@/components/ui/inline-notice";
import type { Checkout } from "@/hooks/use-checkout";
import { formatCount } from "@/lib/plural";
import { joinDetails } from "@/lib/text";
import type { BookingLine } from "@/services/booking/basket";

import { ConfirmButton } from "./confirm-button";
import { useRefusalTitle } from "./use-refusal-title";

interface BasketFooterProps {
  checkout: Checkout;
  onRemove: (lines: BookingLine[]) => void;
}

/** The server books all lines or none, so refused lines must go before the rest can be booked. */
export function BasketFooter({ checkout, onRemove }: BasketFooterProps): ReactElement {
  const getRefusalTitle = useRefusalTitle();
  const refusedLines = checkout.quote?.lines.filter(({ refusal }) => refusal) ?? [];
  if (refusedLines.length === 0 || checkout.isQuoting) return <ConfirmButton checkout={checkout} />;

  const lessonCount = formatCount(refusedLines.length, "lesson");
  const reasons = new Set(refusedLines.map(getRefusalTitle));
  return (
    <>
      <InlineNotice
        tone="danger"
        title={`${lessonCount} can’t be booked`}
        message={`${joinDetails([...reasons])}. Nothing new is booked yet.`}
      />
      <Button
        variant="outline"
        label={`Remove ${lessonCount}`}
        onPress={() => onRemove(refusedLines)}
      />
    </>
  );
}

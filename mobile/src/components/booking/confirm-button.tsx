import type { ReactElement } from "react";

import { ErrorNotice } from "@/components/query/error-notice";
import { Button } from "@/components/ui/button";
import { InlineNotice } from "@/components/ui/inline-notice";
import type { Checkout } from "@/hooks/use-checkout";
import { useWriteDisabledReason } from "@/hooks/use-connection";
import { useCenter } from "@/hooks/use-me";
import type { Center } from "@/types/api";

import { listPriceParts } from "./booking-labels";

function getConfirmLabel({ quote, isQuoting, isUnconfirmed }: Checkout, center: Center): string {
  if (isUnconfirmed) return "Try again";
  if (isQuoting || !quote) return "Checking the price";
  const price = listPriceParts(quote.totalCredits, quote.totalAmountCents, center).join(" + ");
  return `Book for ${price || "free"}`;
}

/** The button that books a quote, below the reason why the last step failed. */
export function ConfirmButton({ checkout }: { checkout: Checkout }): ReactElement {
  const center = useCenter();
  const offlineReason = useWriteDisabledReason("book");

  if (checkout.quoteError && !offlineReason) {
    return (
      <>
        <ErrorNotice error={checkout.quoteError} />
        <Button label="Retry" pending={checkout.isQuoting} onPress={checkout.refetchQuote} />
      </>
    );
  }
  return (
    <>
      <ErrorNotice error={checkout.bookingError} />
      {checkout.isUnconfirmed && (
        <InlineNotice
          tone="danger"
          title="Not confirmed yet"
          message="The center didn’t answer. Try again: you won’t be charged twice."
        />
      )}
      <Button
        label={offlineReason ? "Book" : getConfirmLabel(checkout, center)}
        pending={checkout.isBooking || (checkout.isQuoting && !offlineReason)}
        disabledReason={offlineReason}
        onPress={checkout.confirmQuote}
      />
    </>
  );
}

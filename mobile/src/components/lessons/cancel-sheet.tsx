import type { ReactElement } from "react";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { showToast } from "@/components/ui/toast";
import { isCancellable, useCancelBooking } from "@/hooks/use-cancel-booking";
import { useWriteDisabledReason } from "@/hooks/use-connection";
import { useNow } from "@/hooks/use-now";
import { formatDateTime } from "@/lib/format-datetime";
import { getErrorMessage } from "@/services/api/error-message";
import type { Booking } from "@/types/api";

import { RefundSummary } from "./refund-summary";
import { SlotSummary } from "./slot-summary";

interface CancelSheetProps {
  booking: Booking;
  visible: boolean;
  onClose: () => void;
}

export function CancelSheet({ booking, visible, onClose }: CancelSheetProps): ReactElement {
  const mutation = useCancelBooking(booking);
  const offlineReason = useWriteDisabledReason("cancel");
  const now = useNow();
  // The booking's state closes the sheet, so it also closes when only the reply was lost.
  const isCancelled = booking.state === "Cancelled";
  const isTooLate = !isCancelled && !isCancellable(booking, now);

  const handleClosed = () => {
    mutation.reset();
    if (isCancelled) showToast("Lesson cancelled");
  };

  return (
    <ConfirmSheet
      visible={visible && !isCancelled}
      title="Cancel this lesson?"
      confirmLabel="Yes, cancel lesson"
      cancelLabel="Keep lesson"
      destructive
      pending={mutation.isPending}
      error={mutation.error && getErrorMessage(mutation.error)}
      disabledReason={
        isTooLate
          ? `Cancelling closed on ${formatDateTime(booking.cancelDeadline)}.`
          : offlineReason
      }
      onConfirm={() => mutation.mutate()}
      onClose={onClose}
      onClosed={handleClosed}
    >
      <SlotSummary slot={booking.slot} />
      <RefundSummary booking={booking} />
    </ConfirmSheet>
  );
}

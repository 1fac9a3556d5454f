import { formatDateTime } from "@/lib/format-datetime";
import { joinDetails } from "@/lib/text";
import type { Cancellation } from "@/types/api";

import { issueCreditNote } from "../billing/invoices";
import { addCreditTransaction } from "../billing/punch-cards";
import { requireRow } from "../http";
import { getLocalNow } from "../local-time";
import type { ServerState } from "../state/server-state";
import { getBooking } from "./bookings";
import { getSlot } from "./slots";

/** Frees the seat and refunds the charge. It does not check the deadline. */
export function cancelBooking(
  state: ServerState,
  bookingId: string,
  cancelledBy: Cancellation["cancelledBy"],
  reason = "",
): void {
  const booking = getBooking(state, bookingId);
  const slot = getSlot(state, booking.slotId);
  const center = requireRow(state.centers.find(({ id }) => id === slot.centerId));
  const { punchCardId, credits, amountCents } = booking.charge;
  const cancelledAt = getLocalNow(center);

  booking.state = "Cancelled";
  booking.cancellation = { cancelledAt, cancelledBy, reason, refunded: true };
  slot.booked -= 1;
  if (punchCardId) {
    const description = joinDetails([slot.title, formatDateTime(slot.start)]);
    addCreditTransaction(state, center, punchCardId, { creditsDelta: credits, description });
  }
  if (booking.invoiceId) issueCreditNote(state, center, booking.invoiceId, amountCents);
}

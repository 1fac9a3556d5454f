import { formatDateTime } from "@/lib/format-datetime";
import { formatCount } from "@/lib/plural";
import { joinDetails } from "@/lib/text";
import type { Booking, BookingInput, Charge, QuoteLine, Slot } from "@/types/api";

import { issueInvoice } from "../billing/invoices";
import { addCreditTransaction } from "../billing/punch-cards";
import { HttpError } from "../http";
import { addBooking, serializeBooking } from "../lessons/bookings";
import { getSlot } from "../lessons/slots";
import { addNotification } from "../notifications/inbox";
import type { AccountContext } from "../route";
import { quoteBookings } from "./quote";
import { closeEntry, findOpenEntry } from "./waitlist";

type PayableLine = QuoteLine & { charge: Charge };

const describeSlot = (slot: Slot) => joinDetails([slot.title, formatDateTime(slot.start)]);

function requirePayable(line: QuoteLine, expected: BookingInput["expectedCharge"]): PayableLine {
  const { charge, refusal } = line;
  if (refusal || !charge) throw new HttpError(409, refusal ?? "insufficient_credits");
  const fields = ["credits", "amountCents", "punchCardId"] as const;
  if (fields.some((field) => charge[field] !== (expected?.[field] ?? charge[field]))) {
    throw new HttpError(409, "price_changed");
  }
  return { ...line, charge };
}

function invoiceLines(
  { state, center, account }: AccountContext,
  lines: PayableLine[],
): string | null {
  const items = lines
    .filter(({ charge }) => charge.amountCents > 0)
    .map(({ slot, charge }) => ({
      text: slot.title,
      detail: formatDateTime(slot.start),
      amountCents: charge.amountCents,
    }));
  return items.length > 0 ? issueInvoice(state, center, account.id, items).id : null;
}

/** Books all of `inputs` or none, with at most one invoice. */
export function createBookings(context: AccountContext, inputs: BookingInput[]): Booking[] {
  const { state, center, account } = context;
  const lines = quoteBookings(context, inputs).lines.map((line, index) =>
    requirePayable(line, inputs[index]?.expectedCharge),
  );
  const invoiceId = invoiceLines(context, lines);

  const rows = lines.map((line) => {
    const { studentId, charge } = line;
    const entry = findOpenEntry(state, line);
    if (entry) closeEntry(state, entry, "Accepted");
    if (charge.punchCardId) {
      addCreditTransaction(state, center, charge.punchCardId, {
        creditsDelta: -charge.credits,
        description: describeSlot(line.slot),
      });
    }
    const slot = getSlot(state, line.slotId);
    return addBooking(state, {
      studentId,
      slot,
      charge,
      invoiceId: charge.amountCents > 0 ? invoiceId : null,
    });
  });

  const studentIds = new Set(rows.map(({ studentId }) => studentId));
  addNotification(state, {
    kind: "booking_created",
    accountId: account.id,
    title: `${formatCount(rows.length, "lesson")} booked`,
    studentId: studentIds.size === 1 ? rows[0]?.studentId : null,
    targetId: rows[0]?.id,
  });
  return rows.map((row) => serializeBooking(context, row));
}

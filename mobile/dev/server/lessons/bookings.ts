import { HOUR_MS, toOffsetDateTime } from "@/lib/datetime";
import type { Booking, Center, Charge } from "@/types/api";

import { getInvoice } from "../billing/invoices";
import { getPunchCard, serializePunchCard } from "../billing/punch-cards";
import { requireRow } from "../http";
import type { AccountContext } from "../route";
import type { BookingRow, SlotRow } from "../state/lessons";
import type { ServerState } from "../state/server-state";
import { getSlot, serializeSlot } from "./slots";

export const FREE_CHARGE: Charge = { kind: "free", credits: 0, amountCents: 0, punchCardId: null };

export interface BookingOptions extends Partial<Omit<BookingRow, "id" | "slotId">> {
  studentId: string;
  slot: SlotRow;
}

export function buildCreditCharge(punchCardId: string, credits = 1): Charge {
  return { ...FREE_CHARGE, kind: "credits", credits, punchCardId };
}

export function buildBooking(id: string, { slot, ...fields }: BookingOptions): BookingRow {
  return {
    id,
    slotId: slot.id,
    state: "Booked",
    createdAt: toOffsetDateTime(Date.now(), 0),
    charge: FREE_CHARGE,
    invoiceId: null,
    cancellation: null,
    evaluation: null,
    ...fields,
  };
}

/** Takes a seat in `options.slot`. It checks no rule and charges nothing. */
export function addBooking(state: ServerState, options: BookingOptions): BookingRow {
  const booking = buildBooking(state.createId(), options);
  options.slot.booked += 1;
  state.lessons.bookings.push(booking);
  return booking;
}

export function getBooking(state: ServerState, bookingId: string): BookingRow {
  return requireRow(state.lessons.bookings.find(({ id }) => id === bookingId));
}

export function getCancelDeadline(center: Center, slot: Pick<SlotRow, "start">): string {
  const deadline = Date.parse(slot.start) - center.cancelWindowHours * HOUR_MS;
  return toOffsetDateTime(deadline, center.utcOffsetMinutes);
}

export function serializeBooking(
  { state, center }: Pick<AccountContext, "state" | "center">,
  row: BookingRow,
): Booking {
  const slot = getSlot(state, row.slotId);
  const cancelDeadline = getCancelDeadline(center, slot);
  const { punchCardId } = row.charge;
  const isInvoiceHidden = row.invoiceId !== null && !center.features.includes("invoices");
  const invoiceId = isInvoiceHidden ? null : row.invoiceId;
  return {
    ...row,
    slot: serializeSlot(slot),
    charge: isInvoiceHidden ? { ...row.charge, kind: "pay_at_center" } : row.charge,
    punchCardId,
    punchCard:
      punchCardId === null ? null : serializePunchCard(center, getPunchCard(state, punchCardId)),
    invoiceId,
    invoiceNumber: invoiceId && getInvoice(state, invoiceId).number,
    cancelDeadline,
    canCancel: row.state === "Booked" && Date.now() <= Date.parse(cancelDeadline),
  };
}

/** The bookings of all the account's students, by start time. */
export function listAccountBookings(
  context: Pick<AccountContext, "state" | "center" | "account">,
): Booking[] {
  const { state, account } = context;
  const students = state.students.filter(({ accountId }) => accountId === account.id);
  return state.lessons.bookings
    .filter(({ studentId }) => students.some(({ id }) => id === studentId))
    .map((row) => serializeBooking(context, row))
    .sort((first, second) => Date.parse(first.slot.start) - Date.parse(second.slot.start));
}

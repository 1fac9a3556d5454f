import type {
  BookingRefusal,
  Center,
  Charge,
  PunchCard,
  Quote,
  QuoteLine,
  StudentSlotInput,
} from "@/types/api";

import { listPunchCards } from "../billing/punch-cards";
import { buildCreditCharge, FREE_CHARGE, getCancelDeadline } from "../lessons/bookings";
import { getSlot, serializeSlot } from "../lessons/slots";
import type { AccountContext } from "../route";
import type { SlotRow } from "../state/lessons";
import type { ServerState } from "../state/server-state";
import { findOpenEntry } from "./waitlist";

function sumCharges(lines: QuoteLine[], field: "credits" | "amountCents"): number {
  return lines.reduce((sum, { charge }) => sum + (charge?.[field] ?? 0), 0);
}

function getCharge(center: Center, slot: SlotRow, card?: PunchCard): Charge | null {
  if (card && slot.priceCredits) return buildCreditCharge(card.id, slot.priceCredits);
  if (!slot.priceCents) return slot.priceCredits ? null : FREE_CHARGE;
  const kind = center.features.includes("invoices") ? "invoice" : "pay_at_center";
  return { ...FREE_CHARGE, kind, amountCents: slot.priceCents };
}

/** Checks every rule except payment. `reservedLines` have taken their seats and times. */
export function findSlotRefusal(
  state: ServerState,
  line: StudentSlotInput,
  reservedLines: QuoteLine[] = [],
): BookingRefusal | null {
  const slot = getSlot(state, line.slotId);
  if (slot.isCancelled) return "slot_cancelled";
  if (Date.parse(slot.start) <= Date.now()) return "slot_started";

  const bookings = state.lessons.bookings.filter((booking) => booking.state === "Booked");
  const hasClash = [...bookings, ...reservedLines]
    .filter(({ studentId }) => studentId === line.studentId)
    .map(({ slotId }) => getSlot(state, slotId))
    .some(({ start, end }) => start < slot.end && slot.start < end);
  if (hasClash) return "time_clash";

  const reservedCount = reservedLines.filter(({ slotId }) => slotId === slot.id).length;
  const isOffered = findOpenEntry(state, line)?.state === "Offered";
  return isOffered || serializeSlot(slot).freeSeatCount > reservedCount ? null : "slot_full";
}

function quoteLine(
  { state, center, getStudent }: AccountContext,
  line: StudentSlotInput,
  reservedLines: QuoteLine[],
): QuoteLine {
  const student = getStudent(line.studentId);
  const slot = getSlot(state, line.slotId);
  const getCreditsLeft = ({ id, creditsLeft }: PunchCard) =>
    creditsLeft -
    sumCharges(
      reservedLines.filter(({ punchCard }) => punchCard?.id === id),
      "credits",
    );
  const card = listPunchCards(state, center, student.id).find(
    (row) =>
      row.state === "Active" && slot.priceCredits && getCreditsLeft(row) >= slot.priceCredits,
  );
  const charge = getCharge(center, slot, card);
  const cancelDeadline = getCancelDeadline(center, slot);
  return {
    studentId: student.id,
    slotId: slot.id,
    slot: serializeSlot(slot),
    charge,
    punchCard: card ?? null,
    creditsBefore: card ? getCreditsLeft(card) : null,
    creditsAfter: card && charge ? getCreditsLeft(card) - charge.credits : null,
    cancelDeadline,
    cancelDeadlinePassed: Date.now() > Date.parse(cancelDeadline),
    levelMismatch: slot.levelCode !== student.levelCode,
    refusal:
      findSlotRefusal(state, line, reservedLines) ?? (charge ? null : "insufficient_credits"),
  };
}

export function quoteBookings(context: AccountContext, inputs: StudentSlotInput[]): Quote {
  const lines: QuoteLine[] = [];
  const reservedLines: QuoteLine[] = [];
  for (const input of inputs) {
    const line = quoteLine(context, input, reservedLines);
    lines.push(line);
    if (!line.refusal) reservedLines.push(line);
  }
  return {
    lines,
    totalCredits: sumCharges(reservedLines, "credits"),
    totalAmountCents: sumCharges(reservedLines, "amountCents"),
  };
}

import { BOOKING_STATE_BADGES, DISCIPLINE_LABELS } from "@/components/lessons/lesson-labels";
import type { StatusBadgeProps } from "@/components/ui/status-badge";
import { type CurrencyFormat, formatMoney } from "@/lib/money";
import { formatCount } from "@/lib/plural";
import type { Discipline, ListedSlot } from "@/types/api";

const LOW_SEAT_COUNT = 2;

export const DISCIPLINE_OPTIONS = Object.entries(DISCIPLINE_LABELS).map(([value, label]) => ({
  value: value as Discipline,
  label,
}));

/** Formats the amounts that are not zero. Example: `["2 credits", "€85.00"]`. */
export function listPriceParts(
  credits: number | null,
  amountCents: number | null,
  format: CurrencyFormat,
): string[] {
  return [
    ...(credits ? [formatCount(credits, "credit")] : []),
    ...(amountCents ? [formatMoney(amountCents, format)] : []),
  ];
}

export function getSlotBadge({
  bookingId,
  waitlistState,
  freeSeatCount,
}: ListedSlot): StatusBadgeProps {
  if (bookingId) return BOOKING_STATE_BADGES.Booked;
  if (waitlistState === "Offered") return { label: "Place offered", tone: "primary" };
  if (waitlistState === "Waiting") return { label: "On waitlist", tone: "info" };
  if (freeSeatCount === 0) return { label: "Full", tone: "danger" };
  const seats = formatCount(freeSeatCount, "place");
  return freeSeatCount <= LOW_SEAT_COUNT
    ? { label: `${seats} left`, tone: "warning" }
    : { label: seats, tone: "neutral" };
}

import { countDaysBetween } from "@/lib/datetime";
import { formatDate } from "@/lib/format-datetime";
import { formatCount } from "@/lib/plural";
import { joinLabel } from "@/lib/text";
import type { Tone } from "@/theme/tones";
import type { PunchCard } from "@/types/api";

export function formatCreditsLeft({ creditsLeft, total }: PunchCard): string {
  return `${creditsLeft} of ${formatCount(total, "credit")} left`;
}

export function formatExpiry(
  { expiresOn, state }: PunchCard,
  style: "longWithYear" | "shortWithYear" = "longWithYear",
): string {
  if (!expiresOn) return "No expiry date";
  return `${state === "Expired" ? "Expired" : "Expires"} ${formatDate(expiresOn, style)}`;
}

/** Example: `3 credits expire tomorrow`. */
export function formatExpiryWarning(creditsLeft: number, expiresOn: string, today: string): string {
  const dayCount = countDaysBetween(today, expiresOn);
  const subject = formatCount(creditsLeft, "credit");
  // A card that was cached before its expiry is still Active offline.
  if (dayCount < 0) return `${subject} expired on ${formatDate(expiresOn, "long")}`;
  const verb = creditsLeft === 1 ? "expires" : "expire";
  return `${subject} ${verb} ${["today", "tomorrow"][dayCount] ?? `in ${dayCount} days`}`;
}

export function getPunchCardBadge({ state, expiresSoon }: PunchCard): {
  label: string;
  tone: Tone;
} {
  if (expiresSoon) return { label: "Expiring", tone: "warning" };
  return { label: state, tone: state === "Active" ? "success" : "neutral" };
}

export function getPunchCardLabel(card: PunchCard): string {
  return joinLabel([
    card.name,
    formatCreditsLeft(card),
    formatExpiry(card),
    getPunchCardBadge(card).label,
  ]);
}

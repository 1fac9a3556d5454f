import { addDays } from "@/lib/datetime";
import { countCharacters } from "@/lib/text";

export const MAX_NOTE_LENGTH = 500;
export const MAX_DATE_COUNT = 31;
const MAX_DAYS_AHEAD = 731;

export function getLastRequestDate(today: string): string {
  return addDays(today, MAX_DAYS_AHEAD);
}

/** Returns the message for invalid `dates`, or undefined. */
export function validateDates(dates: string[], today: string): string | undefined {
  if (dates.length === 0) return "Choose at least one date.";
  if (dates.length > MAX_DATE_COUNT) return `Choose up to ${MAX_DATE_COUNT} dates.`;
  return dates.some((date) => date < today)
    ? "A date has passed. Choose your dates again."
    : undefined;
}

/** Returns the message for an invalid `note`, or undefined. */
export function validateNote(note: string): string | undefined {
  return countCharacters(note) > MAX_NOTE_LENGTH
    ? `Shorten the note to ${MAX_NOTE_LENGTH} characters.`
    : undefined;
}

import { formatCount, pluralizeNoun } from "@/lib/plural";

/** The warning before an action that erases the outbox. */
export function getUnsentWarning(unsentCount: number): { title: string; message: string } {
  return {
    title: `${formatCount(unsentCount, "message")} not sent yet`,
    message: `If you go on, the center won’t receive ${pluralizeNoun(unsentCount, "it", "them")}.`,
  };
}

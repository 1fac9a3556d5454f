import { getLocalDate } from "@/lib/datetime";
import type { ListedSlot } from "@/types/api";

import { serializeSlot } from "../lessons/slots";
import type { AccountContext } from "../route";
import type { SlotRow } from "../state/lessons";
import type { ServerState } from "../state/server-state";
import { findOpenEntry } from "./waitlist";

function matchesQuery(slot: SlotRow, query: URLSearchParams): boolean {
  const date = getLocalDate(slot.start);
  return (
    date >= (query.get("from") ?? date) &&
    date <= (query.get("to") ?? date) &&
    slot.discipline === (query.get("discipline") ?? slot.discipline) &&
    slot.levelCode === (query.get("level") ?? slot.levelCode)
  );
}

function serializeListedSlot(state: ServerState, slot: SlotRow, studentId?: string): ListedSlot {
  const booking = state.lessons.bookings.find(
    (row) => row.slotId === slot.id && row.studentId === studentId && row.state === "Booked",
  );
  const entry = studentId ? findOpenEntry(state, { studentId, slotId: slot.id }) : undefined;
  return {
    ...serializeSlot(slot),
    bookingId: booking?.id ?? null,
    waitlistEntryId: entry?.id ?? null,
    waitlistState: entry?.state ?? null,
  };
}

export function searchSlots({ state, center, query, getStudent }: AccountContext): ListedSlot[] {
  const studentId = query.has("studentId") ? getStudent().id : undefined;
  const includeFull = query.get("includeFull") === "true";
  return state.lessons.slots
    .filter((slot) => slot.centerId === center.id && !slot.isCancelled)
    .filter((slot) => Date.parse(slot.start) > Date.now() && matchesQuery(slot, query))
    .map((slot) => serializeListedSlot(state, slot, studentId))
    .filter((slot) => includeFull || slot.freeSeatCount > 0 || slot.bookingId || slot.waitlistState)
    .sort((first, second) => Date.parse(first.start) - Date.parse(second.start));
}

import type { StudentSlotInput, WaitlistEntry } from "@/types/api";

import { getSlot, serializeSlot } from "../lessons/slots";
import type { WaitlistRow } from "../state/booking";
import type { ServerState } from "../state/server-state";

export function findOpenEntry(
  state: ServerState,
  { studentId, slotId }: StudentSlotInput,
): WaitlistRow | undefined {
  return state.booking.waitlist.find(
    (row) =>
      row.studentId === studentId &&
      row.slotId === slotId &&
      ["Waiting", "Offered"].includes(row.state),
  );
}

/** Releases the seat that an offer holds. Unlike Django, it makes no offer to the next student. */
export function closeEntry(
  state: ServerState,
  row: WaitlistRow,
  newState: "Accepted" | "Left",
): void {
  if (row.state === "Offered") getSlot(state, row.slotId).held -= 1;
  row.state = newState;
}

export function serializeEntry(state: ServerState, row: WaitlistRow): WaitlistEntry {
  const queue = state.booking.waitlist.filter(
    (other) => other.slotId === row.slotId && other.state === "Waiting",
  );
  const position = row.state === "Waiting" ? queue.indexOf(row) + 1 : null;
  return { ...row, slot: serializeSlot(getSlot(state, row.slotId)), position };
}

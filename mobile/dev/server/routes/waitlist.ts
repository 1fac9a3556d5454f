import type { StudentSlotInput, WaitlistEntry } from "@/types/api";

import { findSlotRefusal } from "../booking/quote";
import { closeEntry, findOpenEntry, serializeEntry } from "../booking/waitlist";
import { HttpError, requireRow } from "../http";
import { getLocalNow } from "../local-time";
import { type AccountContext, defineRoute, type Route } from "../route";
import type { WaitlistRow } from "../state/booking";

function listEntries({ state, getStudent }: AccountContext): WaitlistEntry[] {
  const student = getStudent();
  return state.booking.waitlist
    .filter((row) => row.studentId === student.id && !["Accepted", "Left"].includes(row.state))
    .map((row) => serializeEntry(state, row))
    .filter(({ slot }) => Date.parse(slot.start) > Date.now());
}

function joinWaitlist({
  state,
  center,
  body,
  getStudent,
}: AccountContext<StudentSlotInput>): WaitlistEntry {
  getStudent(body.studentId);
  const existingRow = findOpenEntry(state, body);
  if (existingRow) return serializeEntry(state, existingRow);

  const refusal = findSlotRefusal(state, body);
  if (refusal !== "slot_full") throw new HttpError(409, refusal ?? "slot_not_full");
  const row: WaitlistRow = {
    ...body,
    id: state.createId(),
    state: "Waiting",
    offerExpiresAt: null,
    createdAt: getLocalNow(center),
  };
  state.booking.waitlist.push(row);
  return serializeEntry(state, row);
}

function leaveWaitlist({ state, id, getStudent }: AccountContext): WaitlistEntry {
  const row = requireRow(state.booking.waitlist.find((entry) => entry.id === id));
  getStudent(row.studentId);
  closeEntry(state, row, "Left");
  return serializeEntry(state, row);
}

export const waitlistRoutes: Route[] = [
  defineRoute("get", "/waitlist", listEntries, { features: ["booking"] }),
  defineRoute("post", "/waitlist", joinWaitlist, { features: ["booking"], status: 201 }),
  defineRoute("post", "/waitlist/{id}/leave", leaveWaitlist, { features: ["booking"] }),
];

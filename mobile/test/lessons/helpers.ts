import { screen } from "@testing-library/react-native";

import { addBooking } from "../../dev/server/lessons/bookings";
import { addSlot, type SlotOptions } from "../../dev/server/lessons/slots";
import type { ServerState } from "../../dev/server/state/server-state";

/** The accessibility labels of the lessons on screen, in order. */
export function getLessonLabels() {
  return screen
    .queryAllByLabelText(/, (Booked|Cancelled|Attended|Missed)\b/)
    .map((lesson) => lesson.props.accessibilityLabel);
}

export function addLessons(state: ServerState, studentId: string, slots: SlotOptions[]) {
  return slots.map((options) => addBooking(state, { studentId, slot: addSlot(state, options) }));
}

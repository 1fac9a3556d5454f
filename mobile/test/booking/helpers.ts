import { screen } from "@testing-library/react-native";

import { requireRow } from "../../dev/server/http";
import { addSlot, type SlotOptions } from "../../dev/server/lessons/slots";
import type { MemoryApp } from "../../dev/start-memory-app";
import { renderApp, type TestApp } from "../helpers/render-app";

/**
 * Renders the Book tab with only `slots` on offer. A slot defaults to "Moguls", at Anna's level,
 * for 1 credit, on Monday 11 January from 10:00 to 12:00.
 */
export function renderWithSlots(
  slots: SlotOptions[] = [{}],
  options: Parameters<typeof renderApp>[0] = {},
) {
  return renderApp({
    url: "/book",
    ...options,
    arrange(app) {
      const { state } = app.server;
      state.lessons = { slots: [], bookings: [] };
      state.booking.waitlist = [];
      slots.forEach((slot) => addSlot(state, { title: "Moguls", levelCode: "red-1", ...slot }));
      return options.arrange?.(app);
    },
  });
}

export function getSlotRow({ server }: MemoryApp, title = "Moguls") {
  return requireRow(server.state.lessons.slots.find((slot) => slot.title === title));
}

export function fillSlot(app: MemoryApp, title?: string) {
  const slot = getSlotRow(app, title);
  slot.booked = slot.capacity;
}

/** The titles of the slot rows on screen, in order. */
export function getSlotTitles() {
  return screen
    .queryAllByLabelText(/, \d\d:\d\d – \d\d:\d\d, /)
    .map((row) => row.props.accessibilityLabel.split(",")[0]);
}

export async function bookSlot(app: TestApp, name = /^Moguls/) {
  await app.press(name);
  await app.press(/^Book for/);
}

export async function applyFilter(app: TestApp, optionName: string, role = "radio") {
  await app.press(/^Level, /);
  await app.press(optionName, role);
  await app.pressAndDismiss("Show lessons");
}

export async function applyDateRange(app: TestApp, firstDay: string, lastDay: string) {
  await app.press(/^Dates, /);
  await app.press(firstDay);
  await app.press(lastDay);
  await app.pressAndDismiss(/^Show \d/);
}

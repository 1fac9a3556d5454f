import type { Page } from "@playwright/test";

import { defineScenes } from "./define-scenes";
import { disconnectNetwork, MONDAY, pressButton, selectRadio, TUESDAY } from "./steps";

const route = "/book";

async function chooseNextWeek(page: Page) {
  await pressButton(page, "Dates, Any date");
  await pressButton(page, new RegExp(`^${MONDAY}$`));
  await pressButton(page, /^Sunday 17 January$/);
}

defineScenes({
  slots: { route, readyText: "Short turns" },
  "slots-filtered": {
    route,
    arrange: ({ server: { state } }) => {
      for (const slot of state.lessons.slots)
        slot.isCancelled ||= slot.start.startsWith("2027-01-14");
    },
    act: async ({ page }) => {
      await selectRadio(page, "Mia");
      await chooseNextWeek(page);
      await pressButton(page, "Show 11–17 Jan");
      await pressButton(page, `${TUESDAY}, 2 lessons`);
    },
    readyText: "Booked",
  },
  "slots-full-and-end": {
    route,
    arrange: ({ server: { state } }) => {
      for (const slot of state.lessons.slots)
        slot.isCancelled ||= !slot.start.startsWith("2027-01-12");
    },
    act: async ({ page }) => {
      await selectRadio(page, "Theo");
      await page.getByRole("switch").click();
    },
    readyText: "Snowboard taster",
  },
  dates: { route, act: ({ page }) => chooseNextWeek(page), readyText: "Show 11–17 Jan" },
  filters: { route, act: ({ page }) => pressButton(page, "Level, Red 1"), readyText: "All levels" },
  empty: {
    route,
    act: async ({ page }) => {
      await pressButton(page, "Discipline, All");
      await selectRadio(page, "Snowboard");
      await pressButton(page, "Show lessons");
    },
    readyText: "No lessons match",
  },
  loading: {
    route,
    arrange: ({ server }) => [
      server.holdReplies("GET /slots"),
      server.holdReplies("GET /slots/days"),
    ],
    readyText: "Any date",
  },
  error: {
    route,
    arrange: ({ server }) => server.addFault("GET /slots", { status: 500 }),
    readyText: "Retry",
  },
  offline: {
    route,
    act: async ({ page, changeApp }) => {
      await page.getByText("Short turns").first().waitFor();
      await changeApp(disconnectNetwork);
    },
    readyText: "Offline, updated",
  },
  "offline-uncached": {
    route,
    arrange: ({ server }) => {
      server.addFault("GET /slots", { drop: "request" });
      server.addFault("GET /slots/days", { drop: "request" });
    },
    readyText: "needs a connection",
  },
  "requests-only": {
    route,
    arrange: ({ server }) => server.disableFeatures("booking"),
    act: ({ page }) => selectRadio(page, "Mia"),
    readyText: "Pending",
  },
});

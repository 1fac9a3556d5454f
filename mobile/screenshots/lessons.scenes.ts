import type { Page } from "@playwright/test";

import { defineScenes, type Scene } from "./define-scenes";

const selectStudent = (page: Page, name: string) =>
  page.getByRole("radio", { name }).last().click();
const selectTab = (page: Page, name: string) => page.getByRole("tab", { name }).click();

const removeBookings: Scene["arrange"] = ({ server }) => {
  server.state.lessons.bookings = [];
};

defineScenes({
  upcoming: {
    route: "/lessons",
    act: ({ page }) => selectStudent(page, "Mia"),
    readyText: "Tomorrow, 10:00",
  },
  completed: {
    route: "/lessons",
    act: async ({ page }) => {
      await selectStudent(page, "Mia");
      await selectTab(page, "Completed");
    },
    readyText: "Missed",
  },
  "in-progress": {
    route: "/lessons",
    arrange: ({ server: { state } }) => {
      state.lessons.bookings.length = 1;
      Object.assign(state.lessons.slots[0] ?? {}, {
        start: "2027-01-08T09:00:00+01:00",
        end: "2027-01-08T11:00:00+01:00",
      });
    },
    readyText: "Now, until 11:00",
  },
  "long-names": {
    route: "/lessons",
    arrange: ({ server }) => {
      for (const slot of server.state.lessons.slots) {
        slot.title = "Off-piste and avalanche awareness for teenagers";
        slot.instructorFirstName = "Maximiliane-Theresia";
        slot.meetingPoint = "Gaislachkogl middle station, behind the restaurant terrace";
      }
    },
    readyText: "Today, 14:12",
  },
  "empty-one-student": {
    route: "/lessons",
    signedInAs: "student@example.com",
    readyText: "No upcoming lessons",
  },
  "empty-completed": {
    route: "/lessons",
    arrange: removeBookings,
    act: ({ page }) => selectTab(page, "Completed"),
    readyText: "No completed lessons yet",
  },
  loading: {
    route: "/lessons",
    arrange: ({ server }) => server.holdReplies("GET /bookings"),
    readyText: "Upcoming",
  },
  error: {
    route: "/lessons",
    arrange: ({ server }) => server.addFault("GET /bookings", { status: 500 }),
    readyText: "Retry",
  },
  offline: {
    route: "/lessons",
    act: async ({ page, changeApp }) => {
      await page.getByText("Today, 14:12").waitFor();
      await changeApp(({ gateways }) => gateways.network.setOnline(false));
    },
    readyText: "Offline, updated",
  },
  "offline-uncached": {
    route: "/lessons",
    arrange: ({ server }) => server.addFault("GET /bookings", { drop: "request" }),
    readyText: "You’re offline",
  },
  "schedule-day": {
    route: "/schedule",
    act: ({ page }) => page.getByRole("button", { name: "Next day" }).click(),
    readyText: "2 lessons",
  },
  "schedule-week": {
    route: "/schedule",
    act: async ({ page }) => {
      await selectTab(page, "Week");
      await page.getByRole("button", { name: "Next week" }).click();
    },
    readyText: "Lifts closed for wind",
    height: 1000,
  },
  "schedule-empty": { route: "/schedule", arrange: removeBookings, readyText: "A free day" },
  "schedule-loading": {
    route: "/schedule",
    arrange: ({ server }) => server.holdReplies("GET /schedule"),
    readyText: "Today",
  },
  progress: {
    route: "/progress",
    act: ({ page }) => selectStudent(page, "Mia"),
    readyText: "Since 2 January 2027",
    height: 1620,
  },
  "progress-one-evaluation": { route: "/progress", readyText: "Balance" },
  "progress-empty": {
    route: "/progress",
    signedInAs: "student@example.com",
    readyText: "No scores yet",
  },
  "progress-loading": {
    route: "/progress",
    arrange: ({ server }) => server.holdReplies("GET /progress"),
    readyText: "Anna’s progress",
  },
});

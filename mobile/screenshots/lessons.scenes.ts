import { defineScenes, type Scene } from "./define-scenes";
import { disconnectNetwork, pressButton, selectRadio, selectTab } from "./steps";

const removeBookings: Scene["arrange"] = ({ server }) => {
  server.state.lessons.bookings = [];
};

defineScenes({
  upcoming: {
    route: "/lessons",
    act: ({ page }) => selectRadio(page, "Mia"),
    readyText: "Tomorrow, 10:00",
  },
  completed: {
    route: "/lessons",
    act: async ({ page }) => {
      await selectRadio(page, "Mia");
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
  "many-rows": {
    route: "/lessons",
    arrange: ({ server: { state } }) => {
      const { bookings, slots } = state.lessons;
      state.lessons.bookings = bookings
        .slice(0, 1)
        .flatMap((booking) => slots.map(({ id }) => ({ ...booking, id, slotId: id })));
    },
    act: async ({ page }) => {
      await page.getByText("This week").hover();
      await page.mouse.wheel(0, 1500);
    },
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
      await page.getByText("Today, 14:00").waitFor();
      await changeApp(disconnectNetwork);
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
    act: ({ page }) => pressButton(page, "Next day"),
    readyText: "2 lessons",
  },
  "schedule-week": {
    route: "/schedule",
    act: async ({ page }) => {
      await selectTab(page, "Week");
      await pressButton(page, "Next week");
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
    act: ({ page }) => selectRadio(page, "Mia"),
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

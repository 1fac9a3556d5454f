import { defineScenes, type Scene } from "./define-scenes";

const grantPermission: Scene["arrange"] = ({ gateways }) =>
  (gateways.push.permissionStatus = "granted");
const openReminders: Scene["act"] = ({ page }) =>
  page.getByRole("tab", { name: "Reminders" }).click();

const route = "/inbox";

defineScenes({
  inbox: { route, arrange: grantPermission, readyText: "Mark all as read" },
  "inbox-empty": { route, signedInAs: "student@example.com", readyText: "Nothing here yet" },
  "inbox-loading": {
    route,
    arrange: ({ server, gateways }) => {
      gateways.push.permissionStatus = "granted";
      server.holdReplies("GET /notifications");
    },
    readyText: "Updates",
  },
  "inbox-error": {
    route,
    arrange: ({ server, gateways }) => {
      gateways.push.permissionStatus = "granted";
      server.addFault("GET /notifications", { status: 500 });
    },
    readyText: "Retry",
  },
  "inbox-offline": {
    route,
    act: async ({ page, changeApp }) => {
      await page.getByText("Mark all as read").waitFor();
      await changeApp(({ gateways }) => gateways.network.setOnline(false));
    },
    readyText: /^Offline/,
  },
  reminders: { route, arrange: grantPermission, act: openReminders, readyText: "Today 10:00" },
  "reminders-denied": {
    route,
    arrange: ({ gateways }) => (gateways.push.permissionStatus = "denied"),
    act: openReminders,
    readyText: "Today 10:00",
  },
  "reminders-empty": {
    route,
    signedInAs: "student@example.com",
    arrange: grantPermission,
    act: openReminders,
    readyText: "No reminders coming up",
  },
  "reminders-off": {
    route,
    arrange: ({ server, gateways }) => {
      gateways.push.permissionStatus = "granted";
      const prefs = { lessons: false, bookings: true, payments: true, messages: true };
      server.state.accounts.forEach(({ id }) => server.state.notifications.prefs.set(id, prefs));
    },
    act: openReminders,
    readyText: "Lesson reminders are off",
  },
});

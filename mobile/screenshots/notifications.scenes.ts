import { defineScenes, type Scene } from "./define-scenes";
import { disconnectNetwork, grantPermission, selectTab } from "./steps";

const openReminders: Scene["act"] = ({ page }) => selectTab(page, "Reminders");

const route = "/inbox";

defineScenes({
  inbox: { route, arrange: grantPermission, readyText: "Mark all as read" },
  "inbox-empty": { route, signedInAs: "student@example.com", readyText: "No updates yet" },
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
      await changeApp(disconnectNetwork);
    },
    readyText: /^Offline/,
  },
  reminders: { route, arrange: grantPermission, act: openReminders, readyText: "Today, 10:00" },
  "reminders-denied": {
    route,
    arrange: ({ gateways }) => (gateways.push.permissionStatus = "denied"),
    act: openReminders,
    readyText: "Today, 10:00",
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

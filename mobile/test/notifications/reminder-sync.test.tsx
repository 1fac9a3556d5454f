import { screen } from "@testing-library/react-native";

import { createServices } from "@/services/services";
import { MAX_BACKOFF_MS } from "@/services/socket/backoff";

import { cancelBooking } from "../../dev/server/lessons/cancel-booking";
import { bookingIds } from "../../dev/server/lessons/sample-bookings";
import { getSlot } from "../../dev/server/lessons/slots";
import type { MemoryApp } from "../../dev/start-memory-app";
import { renderApp } from "../helpers/render-app";
import { actAndFlush, advanceTime } from "../helpers/time";
import { getReminderTimes, renderWithPermission, sendLiveNotification } from "./helpers";

const { miaTomorrow } = bookingIds;

function cancelAsCenter({ server }: MemoryApp) {
  cancelBooking(server.state, miaTomorrow, "center", "Wind");
}

test("the phone schedules a reminder 24 hours and 2 hours before a lesson", async () => {
  const app = await renderWithPermission();

  expect(getReminderTimes(app, miaTomorrow)).toEqual([
    "2027-01-08T09:00:00.000Z",
    "2027-01-09T07:00:00.000Z",
  ]);
});

test("a reminder says when its details were last checked", async () => {
  const app = await renderWithPermission();

  expect(app.gateways.push.pendingReminders[0]?.body).toMatch(/\nLast checked Fri 8 Jan, 09:12$/);
});

test("cancelling a lesson removes its reminders, even if the refetch fails", async () => {
  const app = await renderWithPermission({ url: `/lesson/${miaTomorrow}` });
  await app.press("Cancel lesson");
  app.server.addFault("GET /reminders", { drop: "request" });

  await app.press("Yes, cancel lesson");

  expect(getReminderTimes(app, miaTomorrow)).toEqual([]);
  expect(getReminderTimes(app, bookingIds.miaLater)).toHaveLength(2);
});

test("a lesson that the center moves gets reminders for the new time only", async () => {
  const app = await renderWithPermission();
  getSlot(app.server.state, miaTomorrow).start = "2027-01-09T11:00:00+01:00";

  await sendLiveNotification(app, { kind: "booking_changed", targetId: miaTomorrow });

  expect(getReminderTimes(app, miaTomorrow)).toEqual([
    "2027-01-08T10:00:00.000Z",
    "2027-01-09T08:00:00.000Z",
  ]);
});

test("returning to the app refreshes the reminders", async () => {
  const app = await renderWithPermission();
  cancelAsCenter(app);

  await app.returnToForeground();

  expect(getReminderTimes(app, miaTomorrow)).toEqual([]);
});

test("a socket reconnect refreshes the reminders", async () => {
  const app = await renderWithPermission();
  cancelAsCenter(app);

  await actAndFlush(() => app.server.sockets.closeSockets());
  await advanceTime(MAX_BACKOFF_MS);

  expect(getReminderTimes(app, miaTomorrow)).toEqual([]);
});

test("a background launch removes the reminders of a lesson that the center cancelled", async () => {
  const app = await renderWithPermission();
  screen.unmount();
  cancelAsCenter(app);
  createServices(app.gateways);

  await app.gateways.backgroundTask.runTask();

  expect(getReminderTimes(app, miaTomorrow)).toEqual([]);
});

test("an offline launch does not restore reminders that a background run removed", async () => {
  const app = await renderWithPermission();

  await app.restart({
    arrange({ gateways }) {
      gateways.push.pendingReminders = [];
      gateways.network.setOnline(false);
    },
  });

  expect(app.gateways.push.pendingReminders).toEqual([]);
});

test("switching lesson notifications back on schedules the reminders again", async () => {
  const app = await renderWithPermission({ url: "/notification-settings" });
  await app.press("Lessons", "switch");

  await app.press("Lessons", "switch");

  expect(getReminderTimes(app, miaTomorrow)).toHaveLength(2);
});

test("permission granted in the system settings schedules the reminders, even offline", async () => {
  const app = await renderApp();
  await app.setOnline(false);
  app.gateways.push.permissionStatus = "granted";

  await app.returnToForeground();

  expect(getReminderTimes(app, miaTomorrow)).toHaveLength(2);
});

import { createPushGateway } from "@/services/gateways/expo/push";

import {
  getDevicePushTokenAsync,
  notificationSystem,
  resetNotificationSystem,
} from "../mocks/expo-notifications";

const HOUR_MS = 3_600_000;

function createReminder(hoursAhead) {
  const triggerAt = new Date(Date.now() + hoursAhead * HOUR_MS);
  return { id: `in-${hoursAhead}h`, title: "Lesson", body: "Gondola", data: {}, triggerAt };
}

function getScheduledIds() {
  return [...notificationSystem.scheduledRequests.keys()];
}

let push;

beforeEach(() => {
  jest.useFakeTimers();
  resetNotificationSystem();
  push = createPushGateway();
});

describe("scheduleReminders", () => {
  it("cancels a reminder that is no longer listed", async () => {
    await push.scheduleReminders([createReminder(2), createReminder(24)]);
    await push.scheduleReminders([createReminder(24)]);
    expect(getScheduledIds()).toEqual(["in-24h"]);
  });

  it("skips a reminder whose time has passed", async () => {
    await push.scheduleReminders([createReminder(-1), createReminder(0), createReminder(1)]);
    expect(getScheduledIds()).toEqual(["in-1h"]);
  });

  it("keeps the earliest 64 reminders", async () => {
    const reminders = Array.from({ length: 70 }, (_, index) => createReminder(index + 1));
    await push.scheduleReminders(reminders.toReversed());
    expect(getScheduledIds()).toEqual(reminders.slice(0, 64).map(({ id }) => id));
  });

  it("keeps a due reminder that the system has not fired yet", async () => {
    await push.scheduleReminders([createReminder(1)]);
    jest.advanceTimersByTime(HOUR_MS);
    await push.scheduleReminders([]);
    expect(getScheduledIds()).toEqual(["in-1h"]);
  });

  it("schedules nothing without permission", async () => {
    notificationSystem.permissions = { status: "denied", granted: false, canAskAgain: false };
    await push.scheduleReminders([createReminder(2)]);
    expect(getScheduledIds()).toEqual([]);
  });

  it("leaves nothing when clearAll is called while it runs", async () => {
    await Promise.all([push.scheduleReminders([createReminder(2)]), push.clearAll()]);
    expect(getScheduledIds()).toEqual([]);
  });
});

it.each([
  ["Android 13 before the first prompt", "undetermined", { granted: false, canAskAgain: true }],
  ["a final refusal", "denied", { granted: false, canAskAgain: false }],
  ["notifications disabled in the settings", "denied", { granted: true, canAskAgain: true }],
])("reports %s as %s", async (_description, expectedStatus, flags) => {
  notificationSystem.permissions = { status: "denied", ...flags };
  expect(await push.getPermissionStatus()).toBe(expectedStatus);
});

it("has no token in a build without push credentials", async () => {
  getDevicePushTokenAsync.mockRejectedValue(new Error("FirebaseApp is not initialized."));
  expect(await push.getToken()).toBeNull();
});

it("reports the tap that launched the app only once", () => {
  const content = { title: "Lesson", body: "Gondola", data: { bookingId: "7" } };
  notificationSystem.lastResponse = { notification: { request: { identifier: "1", content } } };
  const listener = jest.fn();
  push.onTap(listener);
  push.onTap(listener);
  expect(listener.mock.calls).toEqual([[{ id: "1", ...content }]]);
});

it("reports an arriving notification, but not one that the app shows itself", async () => {
  const listener = jest.fn();
  push.onReceive(listener);
  await push.showNotification({ id: "local", title: "Booked", body: "", data: {} });
  notificationSystem.arrivals.emit({ request: { identifier: "relayed", content: {} } });
  expect(listener.mock.calls).toEqual([[{ id: "relayed", title: "", body: "", data: {} }]]);
});

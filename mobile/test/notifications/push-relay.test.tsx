import { bookingIds } from "../../dev/server/lessons/sample-bookings";
import { accountIds } from "../../dev/server/state/accounts";
import type { MemoryApp } from "../../dev/start-memory-app";
import { renderApp } from "../helpers/render-app";
import { advanceTime } from "../helpers/time";
import {
  getDeliveredTitles,
  getReminderTimes,
  renderWithPermission,
  sendLiveNotification,
} from "./helpers";

const FIRST_RETRY_DELAY_MS = 1000;

function enableRelay({ server }: MemoryApp) {
  server.state.notifications.hasRelay = true;
}

function getStoredToken({ server }: MemoryApp) {
  return server.state.notifications.pushTokens.get(accountIds.guardian);
}

test("no push token is sent before permission is granted", async () => {
  const app = await renderApp();

  expect(getStoredToken(app)).toBeUndefined();
});

test("the push token is sent again after a failed request", async () => {
  const app = await renderWithPermission({
    arrange: ({ server }) => server.addFault("PUT /me/push-token", { status: 503, times: 1 }),
  });

  await advanceTime(FIRST_RETRY_DELAY_MS);

  expect(getStoredToken(app)).toBe("fake-push-token");
});

test("a relayed phone schedules no local reminders", async () => {
  const app = await renderWithPermission({ arrange: enableRelay });

  expect(app.gateways.push.pendingReminders).toEqual([]);
});

test("a relayed phone does not display a live event itself", async () => {
  const app = await renderWithPermission({ arrange: enableRelay });

  await sendLiveNotification(app, { kind: "payment_received" });

  expect(getDeliveredTitles(app)).toEqual([]);
});

test("a phone with no push token keeps its local reminders", async () => {
  const app = await renderWithPermission({
    arrange(memoryApp) {
      enableRelay(memoryApp);
      memoryApp.gateways.push.token = null;
    },
  });

  expect(getReminderTimes(app, bookingIds.miaTomorrow)).toHaveLength(2);
});

test("revoking permission removes a relayed phone's token", async () => {
  const app = await renderWithPermission({ arrange: enableRelay });
  app.gateways.push.permissionStatus = "denied";

  await app.returnToForeground();

  expect(getStoredToken(app)).toBeNull();
});

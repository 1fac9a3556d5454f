import { screen } from "@testing-library/react-native";

import { readStorage } from "../helpers/device";
import { CACHE_WRITE_DELAY_MS, type TestApp } from "../helpers/render-app";
import { actAndFlush, advanceTime } from "../helpers/time";
import {
  getDeliveredTitles,
  renderWithPermission,
  sendLiveNotification,
} from "../notifications/helpers";

const url = "/more";

async function signOut(app: TestApp) {
  await app.press("Sign out");
  await app.pressAndDismiss("Yes, sign out");
}

async function renderWithQueuedMessage() {
  const app = await renderWithPermission({ url: "/messages" });
  await app.setOnline(false);
  await app.user.paste(screen.getByPlaceholderText(/^Message/), "Running late");
  await app.press(/^Send/);
  await app.press("More", "tab");
  return app;
}

test.each([
  ["Sign out", "Yes, sign out", "/sign-in"],
  ["Change center", "Yes, change center", "/centers"],
])("%s, confirmed by %s, leads to %s", async (rowLabel, confirmLabel, expectedPathname) => {
  const app = await renderWithPermission({ url });
  await app.press(rowLabel);

  await app.pressAndDismiss(confirmLabel);

  expect(screen).toHavePathname(expectedPathname);
});

test("declining the confirmation keeps the session", async () => {
  const app = await renderWithPermission({ url });
  await app.press("Sign out");

  await app.pressAndDismiss("Stay signed in");

  expect(screen).toHavePathname(url);
});

test.each(["Sign out", "Change center"])("%s warns of a queued message", async (rowLabel) => {
  const app = await renderWithQueuedMessage();

  await app.press(rowLabel);

  expect(screen.getByText("1 message not sent yet")).toBeOnTheScreen();
});

describe("after sign-out the phone", () => {
  test("keeps no reminder, notification or background task", async () => {
    const app = await renderWithPermission({ url });
    await sendLiveNotification(app, { kind: "payment_received" });

    await signOut(app);

    expect(app.gateways.push).toMatchObject({ pendingReminders: [], deliveredNotifications: [] });
    expect(app.gateways.backgroundTask.isRegistered()).toBe(false);
  });

  test("stores none of the account's data", async () => {
    const app = await renderWithQueuedMessage();
    await advanceTime(CACHE_WRITE_DELAY_MS);
    await app.press("Sign out");

    await app.pressAndDismiss("Sign out anyway");
    await app.setOnline(true);
    await advanceTime(CACHE_WRITE_DELAY_MS);

    expect(JSON.stringify(await readStorage())).not.toMatch(/Anna|Mia|guardian|Running late/);
    expect(app.gateways.secureStorage.items.size).toBe(0);
  });

  test("receives no live notification", async () => {
    const app = await renderWithPermission({ url });
    await signOut(app);

    await sendLiveNotification(app, { kind: "payment_received" });

    expect(getDeliveredTitles(app)).toEqual([]);
  });

  test("schedules no reminder from a reply that was on its way", async () => {
    const app = await renderWithPermission({ url });
    const releaseReplies = app.server.holdReplies("GET /reminders");
    await app.returnToForeground();
    await signOut(app);

    await actAndFlush(releaseReplies);

    expect(app.gateways.push.pendingReminders).toEqual([]);
  });
});

import { screen } from "@testing-library/react-native";

import { bookingIds } from "../../dev/server/lessons/sample-bookings";
import { STUDENT_EMAIL } from "../../dev/server/state/accounts";
import type { MemoryApp } from "../../dev/start-memory-app";
import { renderApp } from "../helpers/render-app";
import { getReminderTimes, renderWithPermission } from "./helpers";

const url = "/inbox";

function denyPermission({ gateways }: MemoryApp) {
  gateways.push.permissionStatus = "denied";
}

function getUnreadRows() {
  return screen.queryAllByRole("button", { name: /^Unread/ });
}

describe("updates", () => {
  test("the bell opens the inbox with its unread entries", async () => {
    const app = await renderApp();

    await app.press("Inbox, 2 unread");

    expect(getUnreadRows()).toHaveLength(2);
  });

  test("an entry opens its lesson", async () => {
    const app = await renderApp({ url });

    await app.press(/Lesson cancelled for Mia/);

    expect(screen).toHavePathname(`/lesson/${bookingIds.miaCancelledByCenter}`);
  });

  test("an opened entry becomes read", async () => {
    const app = await renderApp({ url });

    await app.press(/Lesson cancelled for Mia/);
    await app.press("Back");

    expect(getUnreadRows()).toHaveLength(1);
  });

  test("Mark all as read clears the bell's count", async () => {
    const app = await renderApp({ url });

    await app.press("Mark all as read");
    await app.press("Back");

    expect(screen.getByRole("button", { name: "Inbox" })).toBeOnTheScreen();
  });

  test("a failed Mark all as read is explained", async () => {
    const app = await renderApp({ url });
    app.server.addFault("POST /notifications/read-all", { drop: "request" });

    await app.press("Mark all as read");

    expect(screen.getByText(/No connection/)).toBeOnTheScreen();
    expect(getUnreadRows()).toHaveLength(2);
  });

  test("the inbox opens offline on its first visit", async () => {
    const app = await renderApp();

    await app.restart({ url, arrange: ({ gateways }) => gateways.network.setOnline(false) });

    expect(screen.getByText("Lesson cancelled for Mia")).toBeOnTheScreen();
  });

  test("an account with no entries sees the empty state", async () => {
    await renderApp({ url, signedInAs: STUDENT_EMAIL });

    expect(screen.getByText("No updates yet")).toBeOnTheScreen();
  });
});

describe("reminders", () => {
  test("stay visible with permission denied", async () => {
    const app = await renderApp({ url, arrange: denyPermission });

    await app.press("Reminders", "tab");

    const name = "Mia, Parallel turns, Sat 9 Jan, 10:00, Reminder: Today, 10:00";
    expect(screen.getByRole("button", { name })).toBeOnTheScreen();
  });

  test("are explained when switched off", async () => {
    const app = await renderApp({ url });
    await app.press("Notification settings");
    await app.press("Lessons", "switch");
    await app.press("Back");

    await app.press("Reminders", "tab");

    expect(screen.getByText("Lesson reminders are off")).toBeOnTheScreen();
  });
});

describe("permission", () => {
  test("is not requested at launch", async () => {
    const app = await renderApp();

    expect(app.gateways.push.permissionStatus).toBe("undetermined");
  });

  test("can be granted from the inbox, which schedules the reminders", async () => {
    const app = await renderApp({ url });

    await app.press("Turn on notifications");

    expect(getReminderTimes(app, bookingIds.miaTomorrow)).toHaveLength(2);
  });

  test("when denied has a hint that opens the system settings", async () => {
    const app = await renderApp({ url, arrange: denyPermission });
    const openSettings = jest.spyOn(app.gateways.links, "openSettings");

    await app.press("Open settings");

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test("when granted has no hint", async () => {
    await renderWithPermission({ url });

    expect(screen.queryByRole("button", { name: /Open settings|Turn on/ })).not.toBeOnTheScreen();
  });
});

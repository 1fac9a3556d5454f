import { screen } from "@testing-library/react-native";

import { MAX_BACKOFF_MS } from "@/services/socket/backoff";

import { cancelBooking } from "../../dev/server/lessons/cancel-booking";
import { bookingIds } from "../../dev/server/lessons/sample-bookings";
import { setAppState } from "../helpers/device";
import { renderApp } from "../helpers/render-app";
import { actAndFlush, advanceTime } from "../helpers/time";
import { getDeliveredTitles, renderWithPermission, sendLiveNotification } from "./helpers";

test("an event raises the bell's count and shows a system notification", async () => {
  const app = await renderWithPermission();

  await sendLiveNotification(app, { kind: "payment_received", title: "Payment received" });

  expect(screen.getByRole("button", { name: "Inbox, 3 unread" })).toBeOnTheScreen();
  expect(getDeliveredTitles(app)).toEqual(["Payment received"]);
});

test("a cancellation by the center updates the open lesson", async () => {
  const app = await renderWithPermission({ url: `/lesson/${bookingIds.annaLater}` });
  cancelBooking(app.server.state, bookingIds.annaLater, "center", "Avalanche warning");

  await sendLiveNotification(app, { kind: "booking_cancelled" });

  expect(screen.getByText(/Avalanche warning/)).toBeOnTheScreen();
});

test("an evaluation updates the level in the student switcher", async () => {
  const app = await renderWithPermission();
  app.server.state.students = app.server.state.students.map((student) => ({
    ...student,
    levelName: "Black 1",
  }));

  await sendLiveNotification(app, { kind: "evaluation_recorded" });

  expect(screen.getByRole("radio", { name: "Mia, Black 1" })).toBeOnTheScreen();
});

test("a reminder event only updates the inbox", async () => {
  const app = await renderWithPermission({ url: "/inbox" });

  await sendLiveNotification(app, { kind: "reminder", title: "Your lesson is today at 14:12" });

  expect(screen.getByText("Your lesson is today at 14:12")).toBeOnTheScreen();
  expect(getDeliveredTitles(app)).toEqual([]);
});

test("a category that is switched off shows no system notification", async () => {
  const app = await renderWithPermission({ url: "/notification-settings" });
  await app.press("Payments", "switch");

  await sendLiveNotification(app, { kind: "payment_received" });

  expect(getDeliveredTitles(app)).toEqual([]);
});

test("a message shows no system notification while the thread is open", async () => {
  const app = await renderWithPermission({ url: "/messages" });

  await sendLiveNotification(app, { kind: "message_received" });

  expect(getDeliveredTitles(app)).toEqual([]);
});

test("a message shows a system notification after the phone was locked on the thread", async () => {
  const app = await renderWithPermission({ url: "/messages" });
  await actAndFlush(() => setAppState("background"));

  await sendLiveNotification(app, { kind: "message_received", title: "Message from Marta" });

  expect(getDeliveredTitles(app)).toEqual(["Message from Marta"]);
});

test("a cancellation during a socket failure updates the open lesson on reconnect", async () => {
  const app = await renderWithPermission({ url: `/lesson/${bookingIds.annaLater}` });
  await actAndFlush(() => app.server.sockets.closeSockets());
  cancelBooking(app.server.state, bookingIds.annaLater, "center", "Avalanche warning");

  await advanceTime(MAX_BACKOFF_MS);

  expect(screen.getByText(/Avalanche warning/)).toBeOnTheScreen();
});

test("without permission an event appears in the app", async () => {
  const app = await renderApp();

  await sendLiveNotification(app, { kind: "reminder", title: "Your lesson is today at 14:12" });

  expect(screen.getByText("Your lesson is today at 14:12")).toBeOnTheScreen();
});

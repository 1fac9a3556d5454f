import { screen } from "@testing-library/react-native";

import { MINUTE_MS } from "@/lib/datetime";

import { getPunchCard } from "../../dev/server/billing/punch-cards";
import { punchCardIds } from "../../dev/server/billing/sample-punch-cards";
import { bookingIds } from "../../dev/server/lessons/sample-bookings";
import { renderApp, type TestApp } from "../helpers/render-app";
import { advanceTime } from "../helpers/time";
import { getLessonLabels } from "./helpers";

const CANCEL_ROUTE = "POST /bookings/{id}/cancel";
const url = `/lesson/${bookingIds.miaTomorrow}`;
const ONE_MINUTE_BEFORE_DEADLINE = new Date("2027-01-08T09:59:00+01:00");

async function cancelLesson(app: TestApp) {
  await app.press("Cancel lesson");
  await app.press("Yes, cancel lesson");
}

describe("the cancel sheet", () => {
  test.each([
    ["credits", bookingIds.miaTomorrow, "Back to 10-lesson card"],
    ["an invoiced amount", bookingIds.theoInvoiced, "Taken off invoice 2027-0021."],
  ])("says where the refund of %s goes", async (_name, bookingId, expected) => {
    const app = await renderApp({ url: `/lesson/${bookingId}` });

    await app.press("Cancel lesson");

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test("warns when the punch card has expired", async () => {
    const app = await renderApp({
      url,
      arrange: ({ server }) =>
        (getPunchCard(server.state, punchCardIds.mia).expiresOn = "2027-01-07"),
    });

    await app.press("Cancel lesson");

    expect(screen.getByText("This punch card has expired")).toBeOnTheScreen();
  });

  test("sends nothing on Keep lesson", async () => {
    const app = await renderApp({ url });
    await app.press("Cancel lesson");

    await app.press("Keep lesson");

    expect(app.server.getRequests(CANCEL_ROUTE)).toEqual([]);
  });

  test("sends one request for two presses", async () => {
    const app = await renderApp({ url });
    app.server.holdReplies(CANCEL_ROUTE);
    await cancelLesson(app);

    await app.press("Yes, cancel lesson");

    expect(app.server.getRequests(CANCEL_ROUTE)).toHaveLength(1);
  });

  test("explains the server's refusal", async () => {
    const app = await renderApp({ url });
    app.server.addFault(CANCEL_ROUTE, { status: 409, code: "cancel_window_closed" });

    await cancelLesson(app);

    expect(screen.getByRole("alert")).toHaveTextContent(/Too late to cancel/);
  });

  test("is disabled when the deadline passes while it is open", async () => {
    const app = await renderApp({ url, now: ONE_MINUTE_BEFORE_DEADLINE });
    await app.press("Cancel lesson");

    await advanceTime(MINUTE_MS);

    expect(screen.getByRole("button", { name: "Yes, cancel lesson" })).toBeDisabled();
  });
});

describe("cancelling", () => {
  test("confirms the cancellation and its refund", async () => {
    const app = await renderApp({ url });

    await cancelLesson(app);

    expect(await screen.findByText("Lesson cancelled")).toBeOnTheScreen();
    expect(screen.getByText("1 credit went back to the punch card.")).toBeOnTheScreen();
  });

  test("updates the punch card in the wallet", async () => {
    const app = await renderApp({ url: "/wallet" });
    await app.navigate(`/lesson/${bookingIds.annaLater}`);
    await cancelLesson(app);
    await screen.findByText("Lesson cancelled");

    await app.press("Back");

    expect(screen.getByRole("button", { name: /8 of 10 credits left/ })).toBeOnTheScreen();
  });

  test("removes the lesson from Upcoming even when the refetch fails", async () => {
    const app = await renderApp();
    await app.press(/^Short turns/);
    app.server.addFault("GET /bookings", { drop: "request" });
    await cancelLesson(app);
    await screen.findByText("Lesson cancelled");

    await app.press("Back");

    expect(getLessonLabels()).toEqual([expect.stringContaining("Carving clinic")]);
  });

  test("shows the lesson as cancelled when only the reply was lost", async () => {
    const app = await renderApp({ url });
    app.server.addFault(CANCEL_ROUTE, { drop: "reply" });

    await cancelLesson(app);

    expect(await screen.findByText("Lesson cancelled")).toBeOnTheScreen();
  });
});

describe("the Cancel button", () => {
  test("is disabled offline, with the reason", async () => {
    const app = await renderApp({ url });

    await app.setOnline(false);

    expect(screen.getByRole("button", { name: "Cancel lesson" })).toBeDisabled();
    expect(screen.getByText("You’re offline. Reconnect to cancel.")).toBeOnTheScreen();
  });

  test("disappears when the deadline passes on screen", async () => {
    await renderApp({ url, now: ONE_MINUTE_BEFORE_DEADLINE });
    expect(screen.getByRole("button", { name: "Cancel lesson" })).toBeOnTheScreen();

    await advanceTime(MINUTE_MS);

    expect(screen.queryByRole("button", { name: "Cancel lesson" })).not.toBeOnTheScreen();
  });

  test("gives way to messaging the center after the deadline", async () => {
    const app = await renderApp({ url: `/lesson/${bookingIds.annaSoon}` });

    await app.press("Message the center");

    expect(screen).toHavePathname("/messages");
  });

  test("gives way to calling the center when chat is disabled", async () => {
    const app = await renderApp({
      url: `/lesson/${bookingIds.annaSoon}`,
      arrange: ({ server }) => server.disableFeatures("chat"),
    });

    await app.press("Call the center");

    expect(app.gateways.links.openedUrls).toEqual(["tel:+4352545550100"]);
  });
});

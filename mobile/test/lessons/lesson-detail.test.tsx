import { screen } from "@testing-library/react-native";

import { addBooking } from "../../dev/server/lessons/bookings";
import { bookingIds } from "../../dev/server/lessons/sample-bookings";
import { addSlot, getSlot } from "../../dev/server/lessons/slots";
import { studentIds } from "../../dev/server/state/accounts";
import { renderApp } from "../helpers/render-app";

describe("Lesson detail", () => {
  test("shows the lesson's fields and its cancel deadline", async () => {
    await renderApp({ url: `/lesson/${bookingIds.miaTomorrow}` });

    expect(screen.getByText("Mia’s lesson")).toBeOnTheScreen();
    expect(screen.getByText("Tomorrow · 10:00 – 12:00")).toBeOnTheScreen();
    expect(screen.getByText("Gondola base, flag 3")).toBeOnTheScreen();
    expect(screen.getByText("6 of 8 students")).toBeOnTheScreen();
    expect(screen.getByText("Ski · Blue 2 · with Jonas")).toBeOnTheScreen();
    expect(screen.getByText("From wedge to parallel on gentle blue runs.")).toBeOnTheScreen();
    expect(screen.getByText(/^Bring a helmet/)).toBeOnTheScreen();
    expect(screen.getByText("Until Fri 8 Jan, 10:00")).toBeOnTheScreen();
  });

  test("shows an evaluation's scores, comment and new level", async () => {
    await renderApp({ url: `/lesson/${bookingIds.miaEvaluated}` });

    expect(screen.getByRole("progressbar", { name: "Edge control, 4 of 5" })).toBeOnTheScreen();
    expect(screen.getByText(/^Mia linked parallel turns/)).toBeOnTheScreen();
    expect(screen.getByLabelText("New level reached: from Blue 1 to Blue 2")).toBeOnTheScreen();
  });

  test("shows the resulting level of an evaluation that does not raise it", async () => {
    await renderApp({ url: `/lesson/${bookingIds.annaEvaluated}` });

    expect(screen.getByText("Level: Red 1")).toBeOnTheScreen();
  });

  test("shows the reason and the refund of a cancellation by the center", async () => {
    await renderApp({ url: `/lesson/${bookingIds.miaCancelledByCenter}` });

    expect(screen.getByRole("alert")).toHaveTextContent(/Lifts closed for wind 1 credit went back/);
  });

  test("links to the lesson's invoice", async () => {
    const app = await renderApp({ url: `/lesson/${bookingIds.theoInvoiced}` });

    await app.press("€68.00, Invoice 2027-0021");

    expect(screen).toHavePathname("/invoice/1");
  });

  test("says to pay at the center when invoices are disabled", async () => {
    await renderApp({
      url: `/lesson/${bookingIds.theoInvoiced}`,
      arrange: ({ server }) => server.disableFeatures("invoices"),
    });

    expect(screen.getByText("Pay at the center")).toBeOnTheScreen();
  });

  test("formats a price in yen with no decimals", async () => {
    await renderApp({ url: `/lesson/${bookingIds.yukimoriInvoiced}`, tenantId: "yukimori" });

    expect(screen.getByText("¥8,500")).toBeOnTheScreen();
  });

  test("reports another account's lesson as unavailable", async () => {
    const app = await renderApp();
    const { state } = app.server;
    const booking = addBooking(state, { studentId: studentIds.lukas, slot: addSlot(state) });

    await app.navigate(`/lesson/${booking.id}`);

    expect(screen.getByText("No longer available")).toBeOnTheScreen();
  });
});

describe("offline", () => {
  test("opens a lesson that was never opened, from the stored list", async () => {
    const app = await renderApp();

    await app.restart({
      url: `/lesson/${bookingIds.miaEvaluated}`,
      arrange: ({ gateways }) => gateways.network.setOnline(false),
    });

    expect(screen.getByText(/^Mia linked parallel turns/)).toBeOnTheScreen();
    expect(screen.getByText("Offline, updated 09:12")).toBeOnTheScreen();
  });

  test("shows a change that the list fetched after the last visit", async () => {
    const app = await renderApp();
    await app.press(/^Next lesson/);
    await app.press("Back");
    getSlot(app.server.state, bookingIds.annaSoon).meetingPoint = "Valley station";
    await app.returnToForeground();
    await app.setOnline(false);

    await app.press(/^Next lesson/);

    expect(screen.getByText("Valley station")).toBeOnTheScreen();
  });
});

describe("Add to calendar", () => {
  const url = `/lesson/${bookingIds.miaTomorrow}`;

  test("opens the event form with the lesson in the center's zone", async () => {
    const app = await renderApp({ url });

    await app.press("Add to calendar");

    expect(app.gateways.calendar.openedEvents).toMatchObject([
      {
        title: "Mia · Parallel turns",
        startDate: new Date("2027-01-09T09:00:00Z"),
        endDate: new Date("2027-01-09T11:00:00Z"),
        timeZone: "Europe/Vienna",
        location: "Gondola base, flag 3, Alpenhorn Ski School, Sölden",
      },
    ]);
  });

  test.each([
    ["saved", 1],
    ["closed", 0],
  ] as const)("after the result %s shows %i confirmations", async (result, expected) => {
    const app = await renderApp({
      url,
      arrange: ({ gateways }) => gateways.calendar.setResult(result),
    });

    await app.press("Add to calendar");

    expect(screen.queryAllByText("Added to your calendar")).toHaveLength(expected);
  });

  test("offers the system settings when permission is denied", async () => {
    const app = await renderApp({
      url,
      arrange: ({ gateways }) => gateways.calendar.setResult("denied"),
    });

    await app.press("Add to calendar");

    expect(screen.getByRole("button", { name: "Open settings" })).toBeOnTheScreen();
  });

  test.each([
    ["cancelled", bookingIds.miaCancelledByCenter],
    ["completed", bookingIds.miaEvaluated],
  ])("is absent for a %s lesson", async (_name, bookingId) => {
    await renderApp({ url: `/lesson/${bookingId}` });

    expect(screen.getByText("Meeting point")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Add to calendar" })).not.toBeOnTheScreen();
  });
});

import { screen } from "@testing-library/react-native";

import { requestIds } from "../../dev/server/booking/sample-requests";
import { requireRow } from "../../dev/server/http";
import { bookingIds } from "../../dev/server/lessons/sample-bookings";
import { renderApp } from "../helpers/render-app";
import { getLessonLabels } from "../lessons/helpers";

const REQUESTS_URL = "/bookings?segment=requests";

async function renderRequests() {
  const app = await renderApp({ url: REQUESTS_URL });
  await app.selectStudent("Mia");
  return app;
}

test("Bookings includes a booking that the account cancelled", async () => {
  await renderApp({ url: "/bookings" });

  expect(getLessonLabels()).toContainEqual(expect.stringMatching(/^Short turns.*Cancelled$/));
});

test("a request lists consecutive dates as a range", async () => {
  await renderRequests();

  expect(screen.getByText("20–21 Jan, 24 Jan")).toBeOnTheScreen();
});

test("only the Pending request can be withdrawn", async () => {
  await renderRequests();

  expect(screen.getAllByRole("button", { name: "Withdraw" })).toHaveLength(1);
});

test("an Accepted request opens its booking", async () => {
  const app = await renderRequests();

  await app.press("View lesson");

  expect(screen).toHavePathname(`/lesson/${bookingIds.miaLater}`);
});

test("a Declined request shows the reason", async () => {
  await renderRequests();

  expect(screen.getByText("We don’t teach ski jumping this season.")).toBeOnTheScreen();
});

test("withdrawing a request that staff have answered shows the answer", async () => {
  const app = await renderRequests();
  await app.press("Withdraw");
  requireRow(app.server.state.booking.requests.find(({ id }) => id === requestIds.pending)).state =
    "Accepted";

  await app.press("Yes, withdraw");

  expect(screen.getByRole("alert")).toHaveTextContent(/No longer possible/);
  expect(screen.getAllByText("Accepted")).toHaveLength(2);
});

test("withdrawing is disabled offline, with the reason", async () => {
  const app = await renderRequests();

  await app.setOnline(false);

  expect(screen.getByRole("button", { name: "Withdraw" })).toBeDisabled();
  expect(screen.getByText("You’re offline. Reconnect to withdraw.")).toBeOnTheScreen();
});

test.each([
  ["Bookings", "Lifts closed for wind"],
  ["Requests", "Her first time on a board."],
  ["Waitlist", "Number 2 in line"],
])("%s opens offline on a cold start without an earlier visit", async (segment, expected) => {
  const app = await renderApp();
  await app.restart({
    url: "/bookings",
    arrange: ({ gateways }) => gateways.network.setOnline(false),
  });
  await app.selectStudent("Mia");

  await app.press(segment, "tab");

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each([
  ["requests", "requests"],
  ["booking", "waitlist"],
] as const)("without %s, a link to the segment %s shows Bookings", async (feature, segment) => {
  await renderApp({
    url: `/bookings?segment=${segment}`,
    arrange: ({ server }) => server.disableFeatures(feature),
  });

  expect(screen.getByRole("tab", { name: "Bookings" })).toBeSelected();
});

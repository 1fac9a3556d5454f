import { screen } from "expo-router/testing-library";

import { formatExpiryWarning } from "@/components/billing/punch-card-labels";

import { getPunchCard } from "../../dev/server/billing/punch-cards";
import { punchCardIds } from "../../dev/server/billing/sample-punch-cards";
import { STUDENT_EMAIL } from "../../dev/server/state/accounts";
import { renderApp } from "../helpers/render-app";

test.each([
  "Edge control, Mon 11 Jan, 10:00, Charged 7 Jan 2027, 1 credit deducted",
  "Edge control, Thu 31 Dec, 10:00, Refunded 27 Dec 2026, 1 credit added",
  "Lift closed by wind, Adjusted 3 Jan 2027, 1 credit added",
])("the history lists %s", async (label) => {
  await renderApp({ url: `/punch-card/${punchCardIds.mia}` });

  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test("a card with no history says that it is unused", async () => {
  await renderApp({
    url: `/punch-card/${punchCardIds.mia}`,
    arrange: ({ server }) => (getPunchCard(server.state, punchCardIds.mia).transactions = []),
  });

  expect(screen.getByText("Not used yet")).toBeOnTheScreen();
});

test("a card that expires soon has a warning", async () => {
  await renderApp({ url: `/punch-card/${punchCardIds.theo}` });

  expect(screen.getByText("3 credits expire in 9 days")).toBeOnTheScreen();
});

test("the warning opens Book for the card's student", async () => {
  const app = await renderApp({ url: `/punch-card/${punchCardIds.theo}` });

  await app.press("Book a lesson");

  expect(screen).toHavePathname("/book");
  expect(screen.getByRole("radio", { name: /^Theo,/ })).toBeChecked();
});

test.each([
  [1, "2027-01-08", "1 credit expires today"],
  [2, "2027-01-09", "2 credits expire tomorrow"],
  [2, "2027-01-07", "2 credits expired on 7 January"],
])("on 8 January, %i left until %s reads %s", (creditsLeft, expiresOn, expected) => {
  expect(formatExpiryWarning(creditsLeft, expiresOn, "2027-01-08")).toBe(expected);
});

test("another account's card is not available", async () => {
  await renderApp({ url: `/punch-card/${punchCardIds.mia}`, signedInAs: STUDENT_EMAIL });

  expect(screen.getByText("No longer available")).toBeOnTheScreen();
});

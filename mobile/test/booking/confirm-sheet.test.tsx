import { screen } from "@testing-library/react-native";

import { addPunchCard } from "../../dev/server/billing/punch-cards";
import { studentIds } from "../../dev/server/state/accounts";
import { applyFilter, getSlotRow, renderWithSlots } from "./helpers";

const MONEY_PRICE = { priceCredits: null, priceCents: 6800 };

async function openSheet(...parameters: Parameters<typeof renderWithSlots>) {
  const app = await renderWithSlots(...parameters);
  await app.press(/^Moguls/);
  return app;
}

test("the sheet opens before the quote arrives, and cannot confirm until then", async () => {
  await openSheet([{}], { arrange: ({ server }) => server.holdReplies("POST /quotes") });

  expect(screen.getByText("10:00 – 12:00")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Checking the price" })).toBeDisabled();
});

test("the sheet names the card that expires first, with its credits", async () => {
  await openSheet([{}], {
    arrange: ({ server }) =>
      addPunchCard(server.state, {
        studentId: studentIds.anna,
        name: "Trial card",
        total: 3,
        expiresOn: "2027-01-20",
      }),
  });

  expect(screen.getByText("Trial card")).toBeOnTheScreen();
  expect(screen.getByText("3 credits now, 2 after this booking")).toBeOnTheScreen();
});

test.each([
  ["money", MONEY_PRICE, "Invoice", "Book for €68.00"],
  [
    "more credits than a card has",
    { priceCredits: 8, priceCents: 8500 },
    "No punch card has 8 credits left for this lesson.",
    "Book for €85.00",
  ],
  ["nothing", { priceCredits: null }, "Nothing to pay", "Book for free"],
])("the sheet states the charge of a slot that costs %s", async (_name, slot, text, button) => {
  await openSheet([slot]);

  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: button })).toBeEnabled();
});

test("money is paid at the center when invoices are off", async () => {
  await openSheet([MONEY_PRICE], { arrange: ({ server }) => server.disableFeatures("invoices") });

  expect(screen.getByText("Pay at the center")).toBeOnTheScreen();
});

test.each([
  [3, "Free cancellation until Sun 10 Jan, 10:00"],
  [0, "Cancelling closed on Thu 7 Jan, 10:00."],
])("the sheet states the cancel deadline of a lesson in %i days", async (dayOffset, expected) => {
  await openSheet([{ dayOffset }]);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test("another level is flagged and can be booked", async () => {
  const app = await renderWithSlots([{ levelCode: "black-1" }]);
  await applyFilter(app, "Black 1");

  await app.press(/^Moguls/);

  expect(screen.getByText("This lesson is for Black 1. Anna is at Red 1.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Book for 1 credit" })).toBeEnabled();
});

test("insufficient credits lead to a message to the center", async () => {
  const app = await openSheet([{ priceCredits: 8 }]);
  expect(screen.getByRole("alert")).toHaveTextContent(/Not enough credits/);

  await app.pressAndDismiss("Message the center");

  expect(screen).toHavePathname("/messages");
});

test("a failed quote can be retried", async () => {
  const app = await openSheet([{}], {
    arrange: ({ server }) => server.addFault("POST /quotes", { status: 500, times: 1 }),
  });

  await app.press("Retry");

  expect(screen.getByRole("button", { name: "Book for 1 credit" })).toBeEnabled();
});

test("a reopened sheet quotes again", async () => {
  const app = await openSheet();
  await app.pressAndDismiss("Close");
  getSlotRow(app).priceCredits = 2;

  await app.press(/^Moguls/);

  expect(screen.getByRole("button", { name: "Book for 2 credits" })).toBeEnabled();
});

test("booking is disabled offline, with the reason", async () => {
  const app = await openSheet();

  await app.setOnline(false);

  expect(screen.getByRole("button", { name: "Book" })).toBeDisabled();
  expect(screen.getByText("You’re offline. Reconnect to book.")).toBeOnTheScreen();
});

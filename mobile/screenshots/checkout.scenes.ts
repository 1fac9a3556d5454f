import type { Page } from "@playwright/test";

import { defineScenes, type Scene } from "./define-scenes";
import { disconnectNetwork, openSlot, pressButton, selectRadio } from "./steps";

const route = "/book";

async function openCreditSlot(page: Page) {
  await openSlot(page, "Mia", "Parallel turns, Sunday 10");
  await page.getByText("Paid with").waitFor();
}

/** Confirms Mia's lesson after `change` has run behind the open sheet. */
function confirmAfter(change: NonNullable<Scene["arrange"]>): Scene["act"] {
  return async ({ page, changeApp }) => {
    await openCreditSlot(page);
    await changeApp(change);
    await pressButton(page, "Book for 1 credit");
  };
}

async function fillBasket(page: Page) {
  const addSlot = (name: string) => page.getByRole("checkbox", { name }).dispatchEvent("click");
  await openSlot(page, "Anna", "Private lesson, Saturday 9");
  await pressButton(page, "Add another");
  await addSlot("Short turns, Sunday 10 January, 09:30");
  await selectRadio(page, "Theo");
  await addSlot("Snow garden, Sunday 10");
  await selectRadio(page, "Mia");
  await addSlot("Edge control, Saturday 9");
  await addSlot("Parallel turns, Sunday 10");
}

async function reviewBasket(page: Page) {
  await fillBasket(page);
  await pressButton(page, "Review");
  await page.getByText("Book for 4 credits").waitFor();
}

const fillLastSeats: Scene["arrange"] = ({ server }) => {
  for (const slot of server.state.lessons.slots) if (slot.booked === 7) slot.booked = 8;
};

defineScenes({
  credits: { route, act: ({ page }) => openCreditSlot(page) },
  quoting: {
    route,
    arrange: ({ server }) => server.holdReplies("POST /quotes"),
    act: ({ page }) => openSlot(page, "Mia", "Parallel turns, Sunday 10"),
    readyText: "Checking the price",
  },
  "invoice-with-warnings": {
    route,
    arrange: ({ server: { state } }) => {
      for (const card of state.billing.punchCards) card.used = card.total;
      for (const center of state.centers) center.cancelWindowHours = 48;
    },
    act: async ({ page }) => {
      await pressButton(page, "Level, Red 1");
      await selectRadio(page, "Green 1");
      await pressButton(page, "Show lessons");
      await pressButton(page, "Snow garden, Saturday 9 January, 13:00");
    },
    readyText: "Book for €45.00",
  },
  "pay-at-center": {
    route,
    tenantId: "polderpiste",
    act: ({ page }) => pressButton(page, "Private lesson, Saturday 9"),
    readyText: "Pay at the center",
  },
  free: {
    route,
    act: ({ page }) => openSlot(page, "Mia", "Torchlight"),
    readyText: "Book for free",
  },
  "no-credits": {
    route,
    signedInAs: "student@example.com",
    act: ({ page }) => pressButton(page, "Forest runs, Sunday 10"),
    readyText: "Not enough credits",
  },
  "time-clash": {
    route,
    act: ({ page }) => openSlot(page, "Mia", "Parallel turns, Saturday 9 January, 09:30"),
    readyText: "Time clash",
  },
  "just-filled": { route, act: confirmAfter(fillLastSeats), readyText: "Slot just filled" },
  "price-changed": {
    route,
    act: confirmAfter(({ server }) => {
      for (const slot of server.state.lessons.slots) slot.priceCredits = 2;
    }),
    readyText: "The price changed",
  },
  unconfirmed: {
    route,
    act: confirmAfter(({ server }) => server.addFault("POST /bookings", { drop: "request" })),
    readyText: "Not confirmed yet",
  },
  offline: {
    route,
    act: async ({ page, changeApp }) => {
      await openCreditSlot(page);
      await changeApp(disconnectNetwork);
    },
    readyText: "Reconnect to book",
  },
  booked: { route, act: confirmAfter(() => undefined), readyText: "6 credits left" },
  basket: { route, act: ({ page }) => fillBasket(page), readyText: "5 lessons to book" },
  "basket-review": { route, act: ({ page }) => reviewBasket(page) },
  "basket-refused": {
    route,
    act: async ({ page, changeApp }) => {
      await reviewBasket(page);
      await changeApp(fillLastSeats);
      await pressButton(page, "Book for");
    },
    readyText: "can’t be booked",
  },
  "basket-booked": {
    route,
    act: async ({ page }) => {
      await reviewBasket(page);
      await pressButton(page, "Book for");
    },
    readyText: "View lessons",
  },
});

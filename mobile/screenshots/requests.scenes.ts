import type { Page } from "@playwright/test";

import { defineScenes } from "./define-scenes";
import { disconnectNetwork, MONDAY, pressButton, selectRadio, TUESDAY } from "./steps";

const REQUESTS_ROUTE = "/bookings?segment=requests";
const WAITLIST_ROUTE = "/bookings?segment=waitlist";

async function chooseDates(page: Page) {
  for (const name of ["Preferred dates", MONDAY, TUESDAY, "Saturday 16 January"])
    await pressButton(page, name);
}

async function fillForm(page: Page) {
  await chooseDates(page);
  await pressButton(page, "Done");
  await page.getByRole("textbox").click();
  await page.getByRole("textbox").fill("A private hour in the morning, to work on steep runs.");
}

async function openFullSlot(page: Page) {
  await selectRadio(page, "Theo");
  await pressButton(page, "Level, Green 1");
  await page.getByRole("switch").last().click();
  await pressButton(page, "Show lessons");
  await pressButton(page, "Snowboard taster, Sunday 10");
}

defineScenes({
  form: { route: "/request", act: ({ page }) => fillForm(page) },
  "form-dates": { route: "/request", act: ({ page }) => chooseDates(page) },
  "form-invalid": {
    route: "/request",
    act: ({ page }) => pressButton(page, "Send request"),
    readyText: "at least one date",
  },
  "form-failed": {
    route: "/request",
    arrange: ({ server }) => server.addFault("POST /requests", { drop: "request" }),
    act: async ({ page }) => {
      await fillForm(page);
      await pressButton(page, "Send request");
    },
    readyText: "No connection",
  },
  "form-discard": {
    route: "/request",
    act: async ({ page }) => {
      await fillForm(page);
      await pressButton(page, "Back");
    },
    readyText: "Keep editing",
  },
  bookings: { route: "/bookings", readyText: "Attended" },
  "bookings-empty": {
    route: "/bookings",
    signedInAs: "student@example.com",
    readyText: "No bookings yet",
  },
  list: {
    route: REQUESTS_ROUTE,
    act: ({ page }) => selectRadio(page, "Mia"),
    readyText: "Pending",
    height: 1040,
  },
  "list-empty": { route: REQUESTS_ROUTE, readyText: "No requests yet" },
  "list-offline": {
    route: REQUESTS_ROUTE,
    act: async ({ page, changeApp }) => {
      await selectRadio(page, "Mia");
      await changeApp(disconnectNetwork);
    },
    readyText: "Reconnect to withdraw",
  },
  withdraw: {
    route: REQUESTS_ROUTE,
    act: async ({ page }) => {
      await selectRadio(page, "Mia");
      await pressButton(page, "Withdraw");
    },
    readyText: "Keep request",
  },
  "waitlist-join": {
    route: "/book",
    act: ({ page }) => openFullSlot(page),
    readyText: "This lesson is full",
  },
  "waitlist-joined": {
    route: "/book",
    act: async ({ page }) => {
      await openFullSlot(page);
      await pressButton(page, "Join the waitlist");
    },
    readyText: "On the waitlist",
  },
  "waitlist-waiting": {
    route: WAITLIST_ROUTE,
    act: ({ page }) => selectRadio(page, "Mia"),
    readyText: "Number 2 in line",
  },
  "waitlist-offer": {
    route: WAITLIST_ROUTE,
    act: ({ page }) => selectRadio(page, "Theo"),
    readyText: "A place opened up",
  },
  "waitlist-empty": { route: WAITLIST_ROUTE, readyText: "Not on any waitlist" },
});

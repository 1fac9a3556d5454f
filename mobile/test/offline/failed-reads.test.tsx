import { screen } from "@testing-library/react-native";

import type { InMemoryServer } from "../../dev/server/in-memory-server";
import { renderWithSlots } from "../booking/helpers";

/** Opens the confirm sheet with the Wallet tab mounted behind it, then refetches with a fault. */
async function renderWithFault(...fault: Parameters<InMemoryServer["addFault"]>) {
  const app = await renderWithSlots([{}], { url: "/wallet" });
  await app.press("Book", "tab");
  await app.press(/^Moguls/);
  app.server.addFault(...fault);
  await app.returnToForeground();
}

test.each(["GET /messages/unread", "GET /invoices"] as const)(
  "a 500 from %s, which Book does not show, leaves it online",
  async (routeName) => {
    await renderWithFault(routeName, { status: 500 });

    expect(screen.getByRole("button", { name: "Book for 1 credit" })).toBeEnabled();
    expect(screen.queryByText(/^Offline/)).not.toBeOnTheScreen();
  },
);

test.each([
  ["GET /slots", { status: 500 }],
  ["GET /me", { status: 500 }],
  ["GET /messages/unread", { drop: "request" }],
] as const)("%s failing with %j disables booking", async (routeName, fault) => {
  await renderWithFault(routeName, fault);

  expect(screen.getByRole("button", { name: "Book" })).toBeDisabled();
  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
});

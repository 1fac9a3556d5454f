import { screen } from "@testing-library/react-native";

import { renderApp } from "../helpers/render-app";

test("a 1-credit booking on a card at 3 of 10 used is Booked and leaves 6 credits", async () => {
  const app = await renderApp({ url: "/book" });
  await app.press(/^Short turns, Sunday 10 January, 09:30/);

  await app.press("Book for 1 credit");

  expect(screen.getByRole("heading", { name: "Booked" })).toBeOnTheScreen();
  await app.pressAndDismiss("Book another");
  expect(
    screen.getByRole("button", { name: /^Short turns, Sunday 10.*Booked$/ }),
  ).toBeOnTheScreen();
  await app.press("Wallet & Billing", "tab");
  expect(screen.getByRole("button", { name: /6 of 10 credits left/ })).toBeOnTheScreen();
});

import { screen } from "@testing-library/react-native";

import { renderApp } from "../helpers/render-app";

test("a lesson 5 hours away with a 24 hour window has no Cancel button", async () => {
  const app = await renderApp({ now: new Date("2027-01-08T09:00:00+01:00") });

  await app.press(/^Next lesson, Booked, Today, 14:00/);

  expect(screen.getByText(/It closed on Thu 7 Jan, 14:00/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /cancel/i })).not.toBeOnTheScreen();
});

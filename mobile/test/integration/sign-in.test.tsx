import { screen } from "@testing-library/react-native";

import { INACTIVE_EMAIL } from "../../dev/server/state/accounts";
import { renderWithDjango } from "./render-with-django";

test("a guardian picks a center, signs in on the hosted page and sees the students", async () => {
  const app = await renderWithDjango({ isSignedIn: false });

  await app.press(/Alpenhorn Ski School/);
  await app.press("Sign in");

  expect(await screen.findByRole("radio", { name: "Anna, Red 1" })).toBeChecked();
});

test("the hosted page's refusal of an inactive account is explained", async () => {
  const app = await renderWithDjango({ isSignedIn: false, email: INACTIVE_EMAIL });

  await app.press(/Alpenhorn Ski School/);
  await app.press("Sign in");

  expect(await screen.findByText("No active account at this center")).toBeOnTheScreen();
});

import { screen } from "@testing-library/react-native";

import { renderApp } from "../helpers/render-app";

test("a first launch leads through the center and sign-in to the linked students, self selected", async () => {
  const app = await renderApp({ signedInAs: null });

  await app.press(/Alpenhorn Ski School/);
  await app.press("Sign in");

  expect(screen).toHavePathname("/lessons");
  expect(screen.getByRole("radio", { name: "Anna, Red 1" })).toBeChecked();
  expect(screen.getByRole("radio", { name: "Mia, Blue 2" })).not.toBeChecked();
  expect(screen.getByRole("radio", { name: "Theo, Green 1" })).not.toBeChecked();
});

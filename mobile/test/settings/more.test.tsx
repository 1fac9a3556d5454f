import { screen } from "@testing-library/react-native";

import { STUDENT_EMAIL } from "../../dev/server/state/accounts";
import { renderApp } from "../helpers/render-app";
import { renderWithPermission } from "../notifications/helpers";

const url = "/more";

test("Profile shows the account and its students", async () => {
  const app = await renderApp({ url });

  await app.press(/^Profile/);

  expect(screen.getByText("+43 660 555 0123")).toBeOnTheScreen();
  expect(screen.getByText("Blue 2 · Born 2016")).toBeOnTheScreen();
});

test("Profile omits a missing phone number", async () => {
  await renderApp({ url: "/profile", signedInAs: STUDENT_EMAIL });

  expect(screen.getByText("E-mail")).toBeOnTheScreen();
  expect(screen.queryByText("Phone")).not.toBeOnTheScreen();
});

test("Bookings & requests opens from More", async () => {
  const app = await renderApp({ url });

  await app.press(/^Bookings & requests/);

  expect(screen).toHavePathname("/bookings");
});

test("Bookings & requests counts the active student's pending requests", async () => {
  const app = await renderApp({ url });

  await app.selectStudent("Mia");

  expect(screen.getByRole("button", { name: "Bookings & requests, 1 pending" })).toBeOnTheScreen();
});

test("Bookings & requests is hidden when the center has neither feature", async () => {
  await renderApp({ url, arrange: ({ server }) => server.disableFeatures("booking", "requests") });

  expect(screen.queryByText("Bookings & requests")).not.toBeOnTheScreen();
});

test("the Notifications row counts the enabled categories", async () => {
  const app = await renderWithPermission({ url });
  await app.press("Notifications, On");

  await app.press("Payments", "switch");
  await app.press("Back");

  expect(screen.getByRole("button", { name: "Notifications, 3 of 4 on" })).toBeOnTheScreen();
});

test("the Notifications row reads Off without permission", async () => {
  await renderApp({ url });

  expect(screen.getByRole("button", { name: "Notifications, Off" })).toBeOnTheScreen();
});

test("the chosen appearance survives a restart", async () => {
  const app = await renderApp({ url });
  await app.press("Appearance, System");
  await app.press("Dark", "radio");

  await app.restart({ url: "/appearance" });

  expect(screen.getByRole("radio", { name: "Dark" })).toBeChecked();
});

test("Contact writes to the center", async () => {
  const app = await renderApp({ url });
  await app.press("Contact the center");

  await app.press(/@alpenhorn/);

  expect(app.gateways.links.openedUrls).toEqual([expect.stringMatching(/^mailto:.+@alpenhorn/)]);
});

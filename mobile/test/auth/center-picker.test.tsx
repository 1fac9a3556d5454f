import { screen } from "@testing-library/react-native";

import { searchCenters } from "@/components/auth/search-centers";

import { createCenters } from "../../dev/server/state/centers";
import { renderApp } from "../helpers/render-app";

test("a fresh installation lists each center with its town", async () => {
  await renderApp({ signedInAs: null });

  expect(screen.getByText("4 centers")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Polderpiste, Haarlem" })).toBeOnTheScreen();
});

test("typing narrows the list", async () => {
  const app = await renderApp({ signedInAs: null });

  await app.user.type(screen.getByLabelText("Search by name or town"), "nis");

  expect(screen.getByText("1 center")).toBeOnTheScreen();
  expect(screen.getByText("Yukimori Snow Academy")).toBeOnTheScreen();
});

test.each([
  ["SOLDEN", ["alpenhorn"]],
  ["sölden", ["alpenhorn"]],
  ["  bozeman   cedar ", ["cedar-ridge"]],
  ["snow", ["cedar-ridge", "yukimori"]],
  ["ｎｉｓｅｋｏ", ["yukimori"]],
  ["(🎿", []],
])("searching for %j finds %j", (searchText, expectedTenantIds) => {
  const centers = searchCenters(createCenters(), searchText);

  expect(centers.map(({ tenantId }) => tenantId)).toEqual(expectedTenantIds);
});

test("a search with no match offers the whole list", async () => {
  const app = await renderApp({ signedInAs: null });
  await app.user.type(screen.getByLabelText("Search by name or town"), "zz");

  await app.press("Show all centers");

  expect(screen.getByText("4 centers")).toBeOnTheScreen();
});

test("Retry loads the list after a failed request", async () => {
  const app = await renderApp({
    signedInAs: null,
    arrange: ({ server }) => server.addFault("GET /centers", { drop: "request", times: 1 }),
  });

  await app.press("Retry");

  expect(screen.getByText("4 centers")).toBeOnTheScreen();
});

test("the list loads when the network returns", async () => {
  const app = await renderApp({
    signedInAs: null,
    arrange: ({ gateways }) => gateways.network.setOnline(false),
  });
  expect(screen.getByText("You’re offline")).toBeOnTheScreen();

  await app.setOnline(true);

  expect(screen.getByText("4 centers")).toBeOnTheScreen();
});

test("the chosen center survives a restart", async () => {
  const app = await renderApp({ signedInAs: null });
  await app.press(/Polderpiste/);

  await app.restart();

  expect(screen).toHavePathname("/sign-in");
  expect(screen.getByRole("heading", { name: "Polderpiste" })).toBeOnTheScreen();
});

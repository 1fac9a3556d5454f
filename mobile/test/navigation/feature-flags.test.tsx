import { screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { ALL_FEATURES } from "../../dev/server/state/centers";
import { renderApp } from "../helpers/render-app";

const renderWithoutFeatures = (features, url = "/") =>
  renderApp({ url, arrange: ({ server }) => server.disableFeatures(...features) });

test.each([
  ["Lessons", ["lessons"]],
  ["Book", ["booking", "requests"]],
  ["Wallet & Billing", ["punchcards", "invoices", "wallet"]],
  ["Messages", ["chat"]],
])("the %s tab is hidden without %j", async (name, features) => {
  await renderWithoutFeatures(features);

  expect(screen.getByRole("tab", { name: "More" })).toBeOnTheScreen();
  expect(screen.queryByRole("tab", { name })).not.toBeOnTheScreen();
});

test.each([
  ["Book", ["booking"]],
  ["Wallet & Billing", ["punchcards", "invoices"]],
])("the %s tab stays without %j", async (name, features) => {
  await renderWithoutFeatures(features);

  expect(screen.getByRole("tab", { name })).toBeOnTheScreen();
});

test.each([
  ["/book", ["lessons"]],
  ["/more", ALL_FEATURES],
])("Home is %s without %j", async (expectedPath, features) => {
  await renderWithoutFeatures(features);

  expect(screen).toHavePathname(expectedPath);
});

describe.each([
  ["/messages", "chat"],
  ["/invoices", "invoices"],
  ["/invoice/1", "invoices"],
  ["/punch-card/1", "punchcards"],
  ["/rental-card/1", "wallet"],
  ["/request", "requests"],
])("a link to %s without %s", (url, feature) => {
  test("leads Home at launch", async () => {
    await renderWithoutFeatures([feature], url);

    expect(screen).toHavePathname("/lessons");
  });

  test("leads Home in the running app", async () => {
    const app = await renderWithoutFeatures([feature], "/more");

    await app.navigate(url);

    expect(screen).toHavePathname("/lessons");
    expect(router.canDismiss()).toBe(false);
  });
});

test.each([
  ["/messages", "chat"],
  ["/invoices", "invoices"],
] as const)("%s closes when a refresh finds %s switched off", async (url, feature) => {
  const app = await renderApp({ url });
  app.server.disableFeatures(feature);

  await app.returnToForeground();

  expect(screen).toHavePathname("/lessons");
});

test("a feature_disabled response refreshes the features at once", async () => {
  const app = await renderApp();
  app.server.disableFeatures("booking", "requests");

  await app.press("Book", "tab");

  expect(screen.queryByRole("tab", { name: "Book" })).not.toBeOnTheScreen();
  expect(screen).toHavePathname("/lessons");
});

import { screen } from "@testing-library/react-native";

import { renderApp } from "../helpers/render-app";

test("a center without invoices shows its cards and no invoices entry", async () => {
  await renderApp({ url: "/wallet", tenantId: "polderpiste" });

  expect(screen.getByText("7 of 10 credits left")).toBeOnTheScreen();
  expect(screen.queryByText(/invoice/i)).not.toBeOnTheScreen();
});

test("a center with invoices shows the invoices entry", async () => {
  await renderApp({ url: "/wallet" });

  expect(screen.getByRole("heading", { name: "Invoices" })).toBeOnTheScreen();
});

test("a center without invoices is never asked for them", async () => {
  const app = await renderApp({ url: "/wallet", tenantId: "polderpiste" });

  expect(app.server.getRequests("GET /invoices")).toEqual([]);
});

test("cached invoices disappear when the center switches them off", async () => {
  const app = await renderApp({ url: "/wallet" });
  app.server.disableFeatures("invoices");

  await app.returnToForeground();

  expect(screen.queryByText(/invoice/i)).not.toBeOnTheScreen();
});

import { screen } from "@testing-library/react-native";

import { getCenter } from "../../dev/server/state/server-state";
import { renderApp } from "../helpers/render-app";
import { advanceTime } from "../helpers/time";

const BANNER_TEXT = "Offline, updated 09:12";

test("losing the network shows the time of the last update in the center's zone", async () => {
  const app = await renderApp({ tenantId: "yukimori" });

  await app.setOnline(false);

  expect(screen.getByText("Offline, updated 17:12")).toBeOnTheScreen();
});

test("the banner gives the time of the screen's own data", async () => {
  const app = await renderApp();
  await advanceTime(60_000);
  await app.navigate("/invoices");

  await app.setOnline(false);

  expect(screen.getByText("Offline, updated 09:13")).toBeOnTheScreen();
});

test("a cold start with no network opens on cached data", async () => {
  const app = await renderApp();

  await app.restart({ arrange: ({ gateways }) => gateways.network.setOnline(false) });

  expect(screen.getByRole("radio", { name: "Mia, Blue 2" })).toBeOnTheScreen();
  expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
});

test("the cache outlives failed refetches and several days, and the banner adds the date", async () => {
  const app = await renderApp();
  await app.restart({ arrange: ({ gateways }) => gateways.network.setOnline(false) });

  await app.restart({ arrange: () => jest.setSystemTime(new Date("2027-01-18T08:00:00Z")) });

  expect(screen.getByText(/^Offline, updated .*8 Jan.*09:12$/)).toBeOnTheScreen();
});

test("a cold start shows no banner while its requests are pending", async () => {
  const app = await renderApp();

  await app.restart({ arrange: ({ server }) => server.holdReplies("*") });

  expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen();
});

test("a read that times out falls back to the cache", async () => {
  const app = await renderApp();
  app.server.holdReplies("GET /me");
  await app.returnToForeground();

  await advanceTime(15_000);

  expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
});

test("a read that gets a server error falls back to the cache", async () => {
  const app = await renderApp();
  app.server.addFault("GET /me", { status: 500 });

  await app.returnToForeground();

  expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
});

test("the banner clears by itself once the server answers again", async () => {
  const app = await renderApp();
  app.server.addFault("*", { status: 503 });
  await app.returnToForeground();
  app.server.clearFaults();

  await advanceTime(10_000);

  expect(screen.queryByText(/^Offline/)).not.toBeOnTheScreen();
});

test("a screen that failed during an outage reopens with no banner after it", async () => {
  const app = await renderApp({ url: "/invoices" });
  app.server.addFault("GET /invoices", { drop: "request" });
  await app.returnToForeground();
  await app.press("Back");
  app.server.clearFaults();
  app.server.holdReplies("GET /invoices");
  await app.returnToForeground();

  await app.navigate("/invoices");

  expect(screen.queryByText(/^Offline/)).not.toBeOnTheScreen();
});

test("a detail screen shows the banner too", async () => {
  const app = await renderApp({ url: "/invoices" });

  await app.setOnline(false);

  expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
});

test("data refreshes when the network returns", async () => {
  const app = await renderApp();
  await app.setOnline(false);
  getCenter(app.server.state).name = "Alpenhorn Academy";

  await app.setOnline(true);

  expect(screen.getByText("Alpenhorn Academy")).toBeOnTheScreen();
  expect(screen.queryByText(/^Offline/)).not.toBeOnTheScreen();
});

test("data refreshes when the app returns to the foreground", async () => {
  const app = await renderApp();
  getCenter(app.server.state).name = "Alpenhorn Academy";

  await app.returnToForeground();

  expect(screen.getByText("Alpenhorn Academy")).toBeOnTheScreen();
});

test("offline with nothing cached offers Retry", async () => {
  await renderApp({ arrange: ({ gateways }) => gateways.network.setOnline(false) });

  expect(screen.getByText("You’re offline")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Retry" })).toBeEnabled();
});

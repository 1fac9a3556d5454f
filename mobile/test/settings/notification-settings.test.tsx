import { screen } from "@testing-library/react-native";

import { getPrefs } from "../../dev/server/notifications/inbox";
import { accountIds } from "../../dev/server/state/accounts";
import { renderApp } from "../helpers/render-app";
import { actAndFlush } from "../helpers/time";

const url = "/notification-settings";

function getSwitch(name: string) {
  return screen.getByRole("switch", { name });
}

test("a switch changes before the server replies", async () => {
  const app = await renderApp({ url });
  app.server.holdReplies("PUT /notify-prefs");

  await app.press("Payments", "switch");

  expect(getSwitch("Payments")).not.toBeChecked();
});

test("two quick changes are both saved", async () => {
  const app = await renderApp({ url });
  const releaseReplies = app.server.holdReplies("PUT /notify-prefs");
  await app.press("Payments", "switch");
  await app.press("Messages", "switch");

  await actAndFlush(releaseReplies);

  expect(getPrefs(app.server.state, accountIds.guardian)).toEqual({
    lessons: true,
    bookings: true,
    payments: false,
    messages: false,
  });
});

test("a failed change is reverted and explained", async () => {
  const app = await renderApp({ url });
  app.server.addFault("PUT /notify-prefs", { status: 503 });

  await app.press("Payments", "switch");

  expect(getSwitch("Payments")).toBeChecked();
  expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
});

test("offline, the switches are disabled with the reason", async () => {
  const app = await renderApp({ url });

  await app.setOnline(false);

  expect(getSwitch("Lessons")).toBeDisabled();
  expect(screen.getByText(/Reconnect to change these settings/)).toBeOnTheScreen();
});

test("the category of a disabled feature is hidden", async () => {
  await renderApp({ url, arrange: ({ server }) => server.disableFeatures("chat", "invoices") });

  expect(screen.getAllByRole("switch")).toEqual([getSwitch("Lessons"), getSwitch("Bookings")]);
});

import { screen } from "@testing-library/react-native";

import { accountIds } from "../../dev/server/state/accounts";
import { renderApp } from "../helpers/render-app";

test('submitting a deletion request shows "Request sent" and opens a request', async () => {
  const app = await renderApp();
  await app.press("More", "tab");
  await app.press("Delete my data");
  await app.press("Request deletion");

  await app.press("Send request");

  expect(screen.getByText("Request sent")).toBeOnTheScreen();
  expect(app.server.state.notifications.deletionRequests).toMatchObject([
    { accountId: accountIds.guardian, state: "Open" },
  ]);
});

import { screen } from "@testing-library/react-native";

import { INACTIVE_EMAIL } from "../../dev/server/state/accounts";
import { renderApp } from "../helpers/render-app";

test("signing in with an inactive account shows the message and no data", async () => {
  const app = await renderApp({ signedInAs: null, tenantId: "alpenhorn" });
  app.gateways.signInBrowser.setEmail(INACTIVE_EMAIL);

  await app.press("Sign in");

  expect(screen.getByText("No active account at this center")).toBeOnTheScreen();
  expect(screen).toHavePathname("/sign-in");
  expect(screen.queryByText("Ingrid")).not.toBeOnTheScreen();
  expect(app.server.getRequests("GET /me")).toEqual([]);
});

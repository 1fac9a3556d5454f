import { screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { readStorage } from "../helpers/device";
import { renderApp } from "../helpers/render-app";

const renderSignIn = () => renderApp({ signedInAs: null, tenantId: "alpenhorn" });

test("closing the hosted page returns to Sign-in with no error", async () => {
  const app = await renderSignIn();
  app.gateways.signInBrowser.setEmail(null);

  await app.press("Sign in");

  expect(screen.getByRole("button", { name: "Sign in" })).toBeEnabled();
  expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
});

test("a failed code exchange is explained", async () => {
  const app = await renderSignIn();
  app.server.addFault("POST /oauth/token", { drop: "request" });

  await app.press("Sign in");

  expect(screen.getByRole("alert")).toHaveTextContent(/No connection/);
});

test("the center cannot be changed during a sign-in", async () => {
  const app = await renderSignIn();
  app.server.holdReplies("POST /oauth/token");

  await app.press("Sign in");

  expect(screen.getByRole("button", { name: "Change center" })).toBeDisabled();
});

test("Sign in is disabled offline and says why", async () => {
  const app = await renderSignIn();

  await app.setOnline(false);

  expect(screen.getByRole("button", { name: "Sign in" })).toBeDisabled();
  expect(screen.getByText("You’re offline. Reconnect to sign in.")).toBeOnTheScreen();
});

test("Change center opens the picker", async () => {
  const app = await renderSignIn();

  await app.press("Change center");

  expect(screen.getByText("4 centers")).toBeOnTheScreen();
});

test("tokens are kept in secure storage only", async () => {
  const app = await renderSignIn();

  await app.press("Sign in");

  expect(app.gateways.secureStorage.items.get("tokens")).toMatch(/refresh-\d+/);
  expect(JSON.stringify(await readStorage())).not.toMatch(/(access|refresh)-\d+/);
});

test("the session survives a restart", async () => {
  const app = await renderSignIn();
  await app.press("Sign in");

  await app.restart();

  expect(screen).toHavePathname("/lessons");
});

test("a link to Sign-in leads Home while signed in", async () => {
  const app = await renderApp();

  await app.navigate("/sign-in");

  expect(screen).toHavePathname("/lessons");
  expect(router.canDismiss()).toBe(false);
});

test("a link to a signed-in screen leads to Sign-in and requests no data", async () => {
  const app = await renderApp({ signedInAs: null, tenantId: "alpenhorn", url: "/wallet" });

  expect(screen).toHavePathname("/sign-in");
  expect(app.server.getRequests()).toEqual([]);
});

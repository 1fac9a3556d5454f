import { screen } from "@testing-library/react-native";
import { BackHandler, DeviceEventEmitter } from "react-native";

import { renderApp } from "../helpers/render-app";
import { actAndFlush } from "../helpers/time";
import { typeNote } from "../requests/helpers";

const exitApp = jest.spyOn(BackHandler, "exitApp").mockImplementation();

function pressBackButton() {
  return actAndFlush(() => DeviceEventEmitter.emit("hardwareBackPress"));
}

async function renderSignIn() {
  const app = await renderApp({ signedInAs: null });
  await app.press(/^Alpenhorn/);
  return app;
}

beforeEach(() => exitApp.mockClear());

test.each(["/more", "/profile"])("Back leads from a link to %s to Home", async (url) => {
  await renderApp({ url });

  await pressBackButton();

  expect(screen).toHavePathname("/lessons");
});

test("Back leads from a screen to the tab that opened it", async () => {
  const app = await renderApp({ url: "/more" });
  await app.press(/^Profile/);

  await pressBackButton();

  expect(screen).toHavePathname("/more");
});

test("Back closes the app from Home", async () => {
  await renderApp();

  await pressBackButton();

  expect(exitApp).toHaveBeenCalled();
});

test("Back closes the app from Home when the center has no Lessons tab", async () => {
  await renderApp({ arrange: ({ server }) => server.disableFeatures("lessons") });

  await pressBackButton();

  expect(exitApp).toHaveBeenCalled();
});

test("Back leads from Sign-in to the center picker", async () => {
  await renderSignIn();

  await pressBackButton();

  expect(screen).toHavePathname("/centers");
});

test("Back closes the app after Sign in", async () => {
  const app = await renderSignIn();
  await app.press("Sign in");

  await pressBackButton();

  expect(exitApp).toHaveBeenCalled();
});

test("Back closes the app after the session expired", async () => {
  const app = await renderApp({ url: "/profile" });
  app.server.expireSessions();
  await app.returnToForeground();

  await pressBackButton();

  expect(exitApp).toHaveBeenCalled();
});

test("Back asks before it discards a typed request", async () => {
  await renderApp({ url: "/request" });
  await typeNote("Mornings");

  await pressBackButton();

  expect(screen.getByText("Discard this request?")).toBeOnTheScreen();
});

import { screen } from "@testing-library/react-native";

import { STUDENT_EMAIL } from "../../dev/server/state/accounts";
import { readStorage } from "../helpers/device";
import { CACHE_WRITE_DELAY_MS, renderApp, type TestApp } from "../helpers/render-app";
import { actAndFlush, advanceTime } from "../helpers/time";

async function expireSession(app: TestApp) {
  await advanceTime(CACHE_WRITE_DELAY_MS);
  app.server.expireSessions();
  await app.returnToForeground();
}

test("an expired session leads to Sign-in, which says why", async () => {
  const app = await renderApp();

  await expireSession(app);

  expect(screen).toHavePathname("/sign-in");
  expect(screen.getByText("Please sign in again")).toBeOnTheScreen();
});

test.each(["/wallet", "/profile", "/invoice/1"])("signing in again returns to %s", async (url) => {
  const app = await renderApp();
  await app.navigate(url);
  await expireSession(app);

  await app.press("Sign in");

  expect(screen).toHavePathname(url);
});

test("Back from the restored screen leads Home", async () => {
  const app = await renderApp({ url: "/profile" });
  await expireSession(app);
  await app.press("Sign in");

  await app.press("Back");

  expect(screen).toHavePathname("/lessons");
});

test("a link opened while the session is expired is followed after sign-in", async () => {
  const app = await renderApp();
  await expireSession(app);
  await app.restart({ url: "/messages" });

  await app.press("Sign in");

  expect(screen).toHavePathname("/messages");
});

test("the same account keeps its selected student and its data", async () => {
  const app = await renderApp();
  const eraseData = jest.fn();
  app.services.session.onErase(eraseData);
  await app.selectStudent("Mia");
  await expireSession(app);

  await app.press("Sign in");

  expect(screen.getByRole("radio", { name: "Mia, Blue 2" })).toBeChecked();
  expect(eraseData).not.toHaveBeenCalled();
});

test("another account starts at Home with none of the first account's data", async () => {
  const app = await renderApp({ url: "/wallet" });
  await expireSession(app);
  app.gateways.signInBrowser.setEmail(STUDENT_EMAIL);

  await app.press("Sign in");
  await advanceTime(CACHE_WRITE_DELAY_MS);

  expect(screen).toHavePathname("/lessons");
  expect(JSON.stringify(await readStorage())).not.toMatch(/Anna Berger|Mia/);
});

describe("Change center with a queued message", () => {
  async function pressChangeCenter() {
    const app = await renderApp();
    const { outbox } = app.services.messaging;
    await app.setOnline(false);
    await actAndFlush(() => outbox.setDraftText("We are running late"));
    await actAndFlush(() => outbox.enqueueDraft());
    await actAndFlush(() => app.services.session.endSession("expired"));
    await app.restart();
    await app.press("Change center");
    return app;
  }

  test("warns before erasing it", async () => {
    await pressChangeCenter();

    expect(screen.getByText("1 message not sent yet")).toBeOnTheScreen();
    expect(JSON.stringify(await readStorage())).toContain("We are running late");
  });

  test("erases it once confirmed", async () => {
    const app = await pressChangeCenter();

    await app.pressAndDismiss("Change center anyway");

    expect(screen).toHavePathname("/centers");
    expect(JSON.stringify(await readStorage())).not.toContain("We are running late");
  });
});

test("a device backup restored without its tokens asks for a sign-in", async () => {
  await renderApp({ arrange: ({ gateways }) => gateways.secureStorage.items.clear() });

  expect(screen.getByText("Please sign in again")).toBeOnTheScreen();
});

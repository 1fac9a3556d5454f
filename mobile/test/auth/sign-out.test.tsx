import { screen } from "@testing-library/react-native";

import { accountIds } from "../../dev/server/state/accounts";
import { getAccount } from "../../dev/server/state/server-state";
import { readStorage } from "../helpers/device";
import { CACHE_WRITE_DELAY_MS, renderApp, type TestApp } from "../helpers/render-app";
import { actAndFlush, advanceTime } from "../helpers/time";

const signOut = (app: TestApp) => actAndFlush(() => app.services.session.signOut());
const changeCenter = (app: TestApp) => actAndFlush(() => app.services.session.changeCenter());

async function deactivateAccount(app: TestApp) {
  getAccount(app.server.state).status = "inactive";
  await app.returnToForeground();
}

describe.each([
  ["sign-out", signOut],
  ["Change center", changeCenter],
  ["deactivation", deactivateAccount],
])("%s", (_description, endSession) => {
  test("erases the tokens and everything stored for the account", async () => {
    const app = await renderApp();
    await advanceTime(CACHE_WRITE_DELAY_MS);

    await endSession(app);
    await advanceTime(CACHE_WRITE_DELAY_MS);

    expect(Object.keys(await readStorage()).sort()).toEqual(["center", "session"]);
    expect(app.gateways.secureStorage.items.size).toBe(0);
    expect(app.services.queryClient.getQueryData(["me"])).toBeUndefined();
  });

  test("erases files, reminders and each subscriber's data", async () => {
    const app = await renderApp();
    const eraseData = jest.fn();
    const clearReminders = jest.spyOn(app.gateways.push, "clearAll");
    app.services.session.onErase(eraseData);
    await app.gateways.files.storeFile("file:///photo.jpg");

    await endSession(app);

    expect(app.gateways.files.storedFiles.size).toBe(0);
    expect(clearReminders).toHaveBeenCalled();
    expect(eraseData).toHaveBeenCalledWith(accountIds.guardian);
  });
});

test("sign-out leads to the same center's Sign-in", async () => {
  const app = await renderApp({ url: "/more" });

  await signOut(app);

  expect(screen).toHavePathname("/sign-in");
  expect(screen.getByRole("heading", { name: "Alpenhorn Ski School" })).toBeOnTheScreen();
});

test("the sign-in after a sign-out starts at Home with the self student", async () => {
  const app = await renderApp({ url: "/more" });
  await app.selectStudent("Theo");
  await signOut(app);

  await app.press("Sign in");

  expect(screen).toHavePathname("/lessons");
  expect(screen.getByRole("radio", { name: "Anna, Red 1" })).toBeChecked();
});

test("Change center leads through the picker to the other center's account", async () => {
  const app = await renderApp({ url: "/more" });
  await changeCenter(app);

  await app.press(/Yukimori/);
  await app.press("Sign in");

  expect(screen.getByRole("heading", { name: "Yukimori Snow Academy" })).toBeOnTheScreen();
  expect(screen.queryByText("Mia")).not.toBeOnTheScreen();
});

test("an account that becomes inactive is signed out with the message", async () => {
  const app = await renderApp();

  await deactivateAccount(app);

  expect(screen).toHavePathname("/sign-in");
  expect(screen.getByText("No active account at this center")).toBeOnTheScreen();
});

test("sign-out revokes the session on the server", async () => {
  const app = await renderApp();

  await signOut(app);

  expect(app.server.state.deviceSessions).toEqual([]);
});

test("an offline sign-out is revoked when the network returns, also after a restart", async () => {
  const app = await renderApp();
  await app.setOnline(false);
  await signOut(app);
  await app.restart();

  await app.setOnline(true);

  expect(app.server.state.deviceSessions).toEqual([]);
  expect(app.gateways.secureStorage.items.size).toBe(0);
});

test("an erasure that failed is repeated at the next launch", async () => {
  const app = await renderApp();
  await app.gateways.files.storeFile("file:///photo.jpg");
  jest.spyOn(app.gateways.files, "deleteAllFiles").mockRejectedValueOnce(new Error("EIO"));
  await signOut(app);

  await app.restart();

  expect(app.gateways.files.storedFiles.size).toBe(0);
});

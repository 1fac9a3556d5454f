import { screen } from "@testing-library/react-native";

import { redirectSystemPath } from "@/app/+native-intent";

import { renderApp } from "../helpers/render-app";

test("an unknown link at launch offers Home", async () => {
  const app = await renderApp({ url: "/no/such/page" });

  await app.press("Go to Home");

  expect(screen).toHavePathname("/lessons");
});

test("an unknown link in the running app returns to the mounted Home", async () => {
  const app = await renderApp();
  await app.navigate("/no/such/page");

  await app.press("Go to Home");

  expect(screen).toHavePathname("/lessons");
  expect(screen.getAllByRole("tab", { name: "More", includeHiddenElements: true })).toHaveLength(1);
});

test("a render error shows the error screen, and Retry recovers", async () => {
  // React logs the error that its boundary catches.
  const logError = jest.spyOn(console, "error").mockImplementation();
  const app = await renderApp({
    arrange: ({ gateways }) =>
      jest.spyOn(gateways.secureStorage, "getItem").mockRejectedValueOnce(new Error("Locked")),
  });
  logError.mockRestore();
  expect(screen.getByText(/couldn’t show this screen/)).toBeOnTheScreen();

  await app.press("Retry");

  expect(screen).toHavePathname("/lessons");
});

test.each([
  ["app.slopeday:/oauth-callback?code=1&state=2", null],
  ["exp://192.168.1.5:8081/--/oauth-callback?error=access_denied", null],
  ["app.slopeday://lesson/7", "app.slopeday://lesson/7"],
])("the system link %s routes to %s", (path, expectedPath) => {
  expect(redirectSystemPath({ path })).toBe(expectedPath);
});

import { screen } from "@testing-library/react-native";

import { applyFilter } from "../booking/helpers";
import { renderApp } from "../helpers/render-app";
import { chooseDate } from "../requests/helpers";

test("with no matching slots, a sent request is Pending until it is withdrawn", async () => {
  const app = await renderApp({ url: "/book" });
  await applyFilter(app, "Snowboard");
  expect(screen.getByText("No lessons match")).toBeOnTheScreen();
  await app.press("Request a lesson");
  await chooseDate(app);

  await app.press("Send request");
  expect(screen.getByText("Pending")).toBeOnTheScreen();

  await app.press("Withdraw");
  await app.pressAndDismiss("Yes, withdraw");
  expect(screen.getByText("Withdrawn")).toBeOnTheScreen();
});

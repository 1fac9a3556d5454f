import { screen } from "@testing-library/react-native";

import { MINUTE_MS } from "@/lib/datetime";

import { advanceTime } from "../helpers/time";
import { renderMessages } from "../messages/render-messages";

test("a message sent in airplane mode shows as queued", async () => {
  const app = await renderMessages();
  await app.setOnline(false);

  await app.sendText("We’ll come by at ten.");

  expect(screen.getByText("We’ll come by at ten.")).toBeOnTheScreen();
  expect(screen.getByText("Queued")).toBeOnTheScreen();
});

test("a queued message is sent as soon as the network returns", async () => {
  const app = await renderMessages();
  await app.setOnline(false);
  await app.sendText("We’ll come by at ten.");
  await advanceTime(5 * MINUTE_MS);

  await app.setOnline(true);

  expect(screen.getByText("09:17 · Sent")).toBeOnTheScreen();
  expect(app.getLastStoredMessage()?.text).toBe("We’ll come by at ten.");
});

import { screen } from "@testing-library/react-native";

import { setAppState } from "../helpers/device";
import { actAndFlush } from "../helpers/time";
import { renderMessages } from "./render-messages";

test("the tab's badge counts a reply that arrives on another tab", async () => {
  const app = await renderMessages({ url: "/more" });

  await actAndFlush(() => app.server.sockets.sendStaffMessage("See you soon"));

  expect(screen.getByRole("tab", { name: "Messages, 3 unread" })).toBeOnTheScreen();
});

test("opening the thread clears the badge and tells the center", async () => {
  const app = await renderMessages({ url: "/more" });

  await app.press("Messages, 2 unread", "tab");

  expect(screen.getByRole("tab", { name: "Messages" })).toBeOnTheScreen();
  expect(app.getLastStoredMessage()?.readAt).toEqual(expect.any(String));
});

test("a reply stays unread after the user has left the thread", async () => {
  const app = await renderMessages();
  await app.press("More", "tab");

  await actAndFlush(() => app.server.sockets.sendStaffMessage("See you soon"));

  expect(app.getLastStoredMessage()?.readAt).toBeNull();
});

test("a reply stays unread while the app is in the background", async () => {
  const app = await renderMessages();
  await actAndFlush(() => setAppState("background"));

  await actAndFlush(() => app.server.sockets.sendStaffMessage("See you soon"));

  expect(app.getLastStoredMessage()?.readAt).toBeNull();
});

test("a thread that is opened offline is marked read on reconnect", async () => {
  const app = await renderMessages({ url: "/more" });
  await app.setOnline(false);
  await app.press(/^Messages/, "tab");

  await app.setOnline(true);

  expect(app.getLastStoredMessage()?.readAt).toEqual(expect.any(String));
});

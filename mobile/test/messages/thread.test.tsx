import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import { MINUTE_MS } from "@/lib/datetime";

import { STUDENT_EMAIL } from "../../dev/server/state/accounts";
import { getLastAnnouncement } from "../helpers/device";
import { actAndFlush, advanceTime } from "../helpers/time";
import { sendLiveNotification } from "../notifications/helpers";
import { renderMessages, typeMessage } from "./render-messages";

async function renderFailedMessage() {
  const app = await renderMessages();
  app.fakeSocket.dropEvents("message.send");
  await app.sendText("See you at ten");
  await advanceTime(MINUTE_MS);
  app.fakeSocket.dropEvents();
  return app;
}

async function renderExpiredSessionWithQueue() {
  const app = await renderMessages();
  await app.setOnline(false);
  await app.sendText("See you at ten");
  app.server.expireSessions();
  await app.setOnline(true);
  return app;
}

describe("the thread", () => {
  test("separates the days", async () => {
    await renderMessages();

    expect(screen.getByRole("heading", { name: "Tuesday 5 January" })).toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: "Today" })).toBeOnTheScreen();
  });

  test("names a reply's sender and its time at the center", async () => {
    await renderMessages();

    expect(screen.getByText("Marta · 09:10")).toBeOnTheScreen();
  });

  test("invites a first message when it is empty", async () => {
    await renderMessages({ arrange: ({ server }) => (server.state.messaging.messages = []) });

    expect(screen.getByText("No messages yet")).toBeOnTheScreen();
  });

  test("loads on Retry after an error", async () => {
    const app = await renderMessages({
      arrange: ({ server }) => server.addFault("GET /messages", { status: 500 }),
    });
    app.server.clearFaults();

    await app.press("Retry");

    expect(screen.getByText(/blue glove/)).toBeOnTheScreen();
  });

  test("opens offline after a restart, though it was never visited", async () => {
    const app = await renderMessages({ url: "/more" });
    await app.setOnline(false);

    await app.restart({ url: "/messages" });

    expect(screen.getByText(/blue glove/)).toBeOnTheScreen();
  });

  test("shows a live reply with no request for the history", async () => {
    const app = await renderMessages();
    const requestCount = app.server.getRequests("GET /messages").length;

    await actAndFlush(() => app.server.sockets.sendStaffMessage("See you soon"));

    expect(screen.getByText("See you soon")).toBeOnTheScreen();
    expect(app.server.getRequests("GET /messages")).toHaveLength(requestCount);
  });

  test("announces a live reply to screen readers", async () => {
    const app = await renderMessages();

    await actAndFlush(() => app.server.sockets.sendStaffMessage("See you soon"));

    expect(getLastAnnouncement()).toBe("Marta, See you soon");
  });

  test("recovers a reply whose event was lost when the next one arrives", async () => {
    const app = await renderMessages();
    app.fakeSocket.dropEvents("message.new");
    await actAndFlush(() => app.server.sockets.sendStaffMessage("Lost reply"));
    app.fakeSocket.dropEvents();

    await actAndFlush(() => app.server.sockets.sendStaffMessage("Next reply"));

    expect(screen.getByText("Lost reply")).toBeOnTheScreen();
  });

  test("recovers a lost reply even if the first refetch fails", async () => {
    const app = await renderMessages();
    app.fakeSocket.dropEvents("message.new");
    await actAndFlush(() => app.server.sockets.sendStaffMessage("Lost reply"));
    app.fakeSocket.dropEvents();
    app.server.addFault("GET /messages", { drop: "request", times: 1 });
    await actAndFlush(() => app.server.sockets.sendStaffMessage("Next reply"));
    await actAndFlush(() => app.server.sockets.markReadByStaff());

    await advanceTime(MINUTE_MS);

    expect(screen.getByText("Lost reply")).toBeOnTheScreen();
  });

  test("recovers the latest reply from its notification if its event was lost", async () => {
    const app = await renderMessages();
    app.fakeSocket.dropEvents("message.new");
    await actAndFlush(() => app.server.sockets.sendStaffMessage("Lost reply"));

    await sendLiveNotification(app, { kind: "message_received" });

    expect(screen.getByText("Lost reply")).toBeOnTheScreen();
  });

  test("keeps a message that was sent while an older history response was in flight", async () => {
    const app = await renderMessages();
    const releaseReplies = app.server.holdReplies("GET /messages");
    await app.returnToForeground();
    await app.sendText("See you at ten");

    await actAndFlush(releaseReplies);

    expect(screen.getByText("See you at ten")).toBeOnTheScreen();
  });

  test("closes when the center switches chat off, and the socket reconnects", async () => {
    const app = await renderMessages();
    app.server.disableFeatures("chat");

    await actAndFlush(() => app.server.sockets.checkAccess());
    await advanceTime(1000);

    expect(screen.queryByRole("tab", { name: /^Messages/ })).not.toBeOnTheScreen();
    expect(app.services.socket.store.getState().status).toBe("connected");
  });
});

describe("a message", () => {
  test("shows as read once staff open it", async () => {
    const app = await renderMessages();
    await app.sendText("See you at ten");

    await actAndFlush(() => app.server.sockets.markReadByStaff());

    expect(screen.getByText("09:12 · Read")).toBeOnTheScreen();
  });

  test("whose ack is lost has one copy, marked sent, and the reply appears unprompted", async () => {
    const app = await renderMessages();
    app.fakeSocket.dropEvents("message.ack", "message.new");
    await app.sendText("See you at ten");
    await actAndFlush(() => app.server.sockets.sendStaffMessage("Ten is fine"));

    await actAndFlush(() => app.server.sockets.closeSockets());
    await advanceTime(1000);

    expect(screen.getAllByText("See you at ten")).toHaveLength(1);
    expect(screen.getByText("09:12 · Sent")).toBeOnTheScreen();
    expect(screen.getByText("Ten is fine")).toBeOnTheScreen();
    expect(app.getLastStoredMessage()?.text).toBe("Ten is fine");
  });

  test("that failed is sent on Retry", async () => {
    const app = await renderFailedMessage();

    await app.press("Retry");

    expect(screen.getByText("09:13 · Sent")).toBeOnTheScreen();
  });

  test("that failed is removed on Delete, after a confirmation", async () => {
    const app = await renderFailedMessage();

    await app.press("Delete");
    await app.pressAndDismiss("Delete message");

    expect(screen.queryByText("See you at ten")).not.toBeOnTheScreen();
  });

  test("that failed is announced to screen readers", async () => {
    await renderFailedMessage();

    expect(getLastAnnouncement()).toBe("1 message not sent");
  });

  test("that failed still waits for the user after a restart", async () => {
    const app = await renderFailedMessage();

    await app.restart({ url: "/messages" });

    expect(screen.getByText("Not sent")).toBeOnTheScreen();
  });

  test("queued before the session expired is sent when the same account signs in", async () => {
    const app = await renderExpiredSessionWithQueue();

    await app.press("Sign in");

    expect(app.getLastStoredMessage()?.text).toBe("See you at ten");
  });

  test("queued before the session expired is erased when another account signs in", async () => {
    const app = await renderExpiredSessionWithQueue();
    app.gateways.signInBrowser.setEmail(STUDENT_EMAIL);

    await app.press("Sign in");
    await app.navigate("/messages");

    expect(screen.getByText("No messages yet")).toBeOnTheScreen();
    expect(app.fakeSocket.getSentTexts()).toEqual([]);
  });
});

describe("the composer", () => {
  test("is cleared by sending", async () => {
    const app = await renderMessages();

    await app.sendText("See you at ten");

    expect(screen.getByLabelText("Message")).toHaveDisplayValue("");
  });

  test("keeps its draft and photo over a restart", async () => {
    const app = await renderMessages();
    typeMessage("Could we move");
    await app.addPhoto();

    await app.restart({ url: "/messages" });

    expect(screen.getByLabelText("Message")).toHaveDisplayValue("Could we move");
    expect(screen.getByText("Photo attached")).toBeOnTheScreen();
  });

  test("cannot send blank text", async () => {
    await renderMessages();

    typeMessage(" \n ");

    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  });

  test("counts an emoji as one of its 4,000 characters", async () => {
    const app = await renderMessages();

    await app.sendText("🎿".repeat(4000));

    expect(app.getLastStoredMessage()?.text).toBe("🎿".repeat(4000));
  });

  test("keeps text that is too long and says by how much", async () => {
    await renderMessages();

    typeMessage("a".repeat(4001));

    expect(screen.getByText("Too long by 1 character")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  });

  test("warns when the phone cannot store a queued message", async () => {
    const app = await renderMessages();
    await app.setOnline(false);
    await advanceTime(2000);
    typeMessage("See you at ten");
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("The disk is full."));

    await app.press("Send");

    expect(screen.getByText(/Keep the app open until it’s sent/)).toBeOnTheScreen();
    expect(screen.getByText("Queued")).toBeOnTheScreen();
  });
});

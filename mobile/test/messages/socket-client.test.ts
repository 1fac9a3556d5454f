import { focusManager } from "@tanstack/react-query";

import { REQUEST_TIMEOUT_MS } from "@/services/api/send-request";
import { THREAD_QUERY_KEY } from "@/services/messaging/thread-pages";
import { PING_INTERVAL_MS } from "@/services/socket/connection";

import { getAccount } from "../../dev/server/state/server-state";
import { startChat } from "./start-chat";

beforeEach(() => jest.spyOn(Math, "random").mockReturnValue(0));
afterEach(() => jest.mocked(Math.random).mockRestore());

async function startChatDuringOutage(durationMs: number) {
  const chat = await startChat();
  chat.fakeSocket.setRefusing(true);
  chat.server.sockets.closeSockets();
  await jest.advanceTimersByTimeAsync(durationMs);
  chat.fakeSocket.setRefusing(false);
  return chat;
}

test("the delay between failed connections doubles up to 10 seconds", async () => {
  const { fakeSocket } = await startChatDuringOutage(35_000);

  const secondsAgo = fakeSocket.connectTimes.map((time) => (Date.now() - time) / 1000);

  expect(secondsAgo).toEqual([35, 34, 32, 28, 20, 10, 0]);
});

test("the socket connects at once when the network returns", async () => {
  const chat = await startChatDuringOutage(35_000);

  await chat.setOnline(false);
  await chat.setOnline(true);

  expect(chat.getStatus()).toBe("connected");
});

test("the socket connects at once when the app returns", async () => {
  const chat = await startChatDuringOutage(35_000);

  focusManager.setFocused(false);
  focusManager.setFocused(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(chat.getStatus()).toBe("connected");
});

test("no connection is attempted offline", async () => {
  const chat = await startChat();

  await chat.setOnline(false);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(chat.fakeSocket.connectTimes).toHaveLength(1);
});

test("no connection is attempted in the background", async () => {
  const chat = await startChat();
  focusManager.setFocused(false);

  chat.server.sockets.closeSockets();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(chat.fakeSocket.connectTimes).toHaveLength(1);
});

test("an idle connection that answers pings is kept", async () => {
  const chat = await startChat();

  await jest.advanceTimersByTimeAsync(10 * PING_INTERVAL_MS);

  expect(chat.fakeSocket.connectTimes).toHaveLength(1);
});

test("a connection that stops answering pings counts as failed", async () => {
  const chat = await startChat();
  chat.fakeSocket.dropEvents("pong");

  await jest.advanceTimersByTimeAsync(PING_INTERVAL_MS + REQUEST_TIMEOUT_MS);

  expect(chat.getStatus()).toBe("failed");
});

test("an expired token is refreshed once and the socket reconnects", async () => {
  const chat = await startChat();
  chat.server.expireAccessTokens();

  chat.server.sockets.checkAccess();
  await jest.advanceTimersByTimeAsync(1000);

  expect(chat.getStatus()).toBe("connected");
  expect(chat.server.getRequests("POST /oauth/token")).toHaveLength(1);
});

test("a refresh that gets no answer is repeated and signs nobody out", async () => {
  const chat = await startChat();
  chat.server.expireAccessTokens();
  chat.server.addFault("POST /oauth/token", { status: 503, times: 2 });

  chat.server.sockets.checkAccess();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(chat.getStatus()).toBe("connected");
});

test("a revoked session expires", async () => {
  const chat = await startChat();
  chat.server.expireSessions();

  chat.server.sockets.checkAccess();
  await jest.advanceTimersByTimeAsync(1000);

  expect(chat.services.stores.session.getState().status).toBe("expired");
});

test("a deactivated account is signed out", async () => {
  const chat = await startChat();
  getAccount(chat.server.state).status = "inactive";

  chat.server.sockets.checkAccess();
  await jest.advanceTimersByTimeAsync(0);

  expect(chat.services.stores.session.getState().status).toBe("inactive");
});

test("an event that follows the sign-out is not cached for the next account", async () => {
  const chat = await startChat();
  await chat.services.session.signOut();

  chat.server.sockets.sendStaffMessage("Private reply");
  await jest.advanceTimersByTimeAsync(0);

  expect(chat.services.queryClient.getQueryData(THREAD_QUERY_KEY)).toBeUndefined();
});

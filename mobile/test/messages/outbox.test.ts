import AsyncStorage from "@react-native-async-storage/async-storage";

import { MINUTE_MS } from "@/lib/datetime";
import { createServices } from "@/services/services";

import { SAMPLE_PHOTO } from "../../dev/gateways/sample-photo";
import { readStorage } from "../helpers/device";
import { type Chat, startChat } from "./start-chat";

async function repeatAction(count: number, runAction: () => Promise<void>) {
  for (let index = 0; index < count; index += 1) {
    await runAction();
  }
}

async function refuseFirstMessage(chat: Chat, code: "invalid" | "throttled") {
  const clientId = chat.getUnsentMessages()[0]?.clientId ?? null;
  chat.fakeSocket.replayEvent({ type: "error", code, detail: "Refused.", clientId });
  await jest.advanceTimersByTimeAsync(10_000);
}

test("a message is not sent until it is stored", async () => {
  const chat = await startChat();
  const { outbox } = chat.services.messaging;
  outbox.setDraftText("Hello");
  jest.mocked(AsyncStorage.setItem).mockReturnValueOnce(new Promise(() => undefined));

  outbox.enqueueDraft();
  await jest.advanceTimersByTimeAsync(1000);

  expect(chat.fakeSocket.getSentTexts()).toEqual([]);
});

test("an outbox in the format of version 1 is sent", async () => {
  const chat = await startChat();
  await AsyncStorage.setItem(
    "outbox:1",
    `{"version": 1, "draft": {"text": "", "photo": null}, "messages": [
      {"clientId": "a", "text": "Hello", "photo": null, "localState": "queued", "failureReason": null}
    ]}`,
  );

  await chat.restartApp();

  expect(chat.getStoredTexts()).toEqual(["Hello"]);
});

test("a message written before the outbox is read joins the stored queue", async () => {
  const chat = await startChat();
  await chat.setOnline(false);
  await chat.sendText("First");
  const { outbox } = createServices(chat.gateways).messaging;

  const opening = outbox.openOutbox("1");
  outbox.setDraftText("Second");
  outbox.enqueueDraft();
  await opening;

  expect(outbox.store.getState().messages).toMatchObject([{ text: "First" }, { text: "Second" }]);
});

test("a double tap on Send queues one message", async () => {
  const chat = await startChat();
  await chat.setOnline(false);
  await chat.sendText("Hello");

  chat.services.messaging.outbox.enqueueDraft();

  expect(chat.getUnsentMessages()).toHaveLength(1);
});

test("a message fails after three unanswered attempts", async () => {
  const chat = await startChat();
  chat.fakeSocket.dropEvents("message.send");

  await chat.sendText("Hello");
  await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

  expect(chat.fakeSocket.getSentTexts()).toEqual(["Hello", "Hello", "Hello"]);
  expect(chat.getUnsentMessages()).toMatchObject([{ localState: "failed" }]);
});

test("losing the network during a send uses no attempt, even if it is reported late", async () => {
  const chat = await startChat();
  chat.fakeSocket.dropEvents("message.send");
  await chat.sendText("Hello");

  await repeatAction(5, async () => {
    chat.server.sockets.closeSockets();
    await jest.advanceTimersByTimeAsync(100);
    await chat.setOnline(false);
    await chat.setOnline(true);
  });

  expect(chat.getUnsentMessages()).toMatchObject([{ localState: "queued" }]);
});

test("a server that cannot be reached uses no attempt", async () => {
  const chat = await startChat();
  chat.fakeSocket.setRefusing(true);
  await chat.restartApp();

  await chat.sendText("Hello");
  await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

  expect(chat.getUnsentMessages()).toMatchObject([{ localState: "queued" }]);
});

test("a refused message fails at once and does not block the next", async () => {
  const chat = await startChat();
  chat.fakeSocket.dropEvents("message.send");
  await chat.sendText("Refused");
  await chat.sendText("Next");
  chat.fakeSocket.dropEvents();

  await refuseFirstMessage(chat, "invalid");

  expect(chat.getUnsentMessages()).toMatchObject([{ text: "Refused", localState: "failed" }]);
  expect(chat.getStoredTexts()).toEqual(["Next"]);
});

test("the frame rate limit uses no attempt", async () => {
  const chat = await startChat();
  chat.fakeSocket.dropEvents("message.send");
  await chat.sendText("Hello");

  await repeatAction(5, () => refuseFirstMessage(chat, "throttled"));

  expect(chat.getUnsentMessages()).toMatchObject([{ localState: "queued" }]);
});

test("a queued photo survives a restart and is sent before a later text", async () => {
  const chat = await startChat();
  await chat.setOnline(false);
  await chat.sendPhoto("Photo");
  await chat.sendText("Text");
  chat.server.addFault("POST /attachments", { delayMs: 3000 });

  await chat.restartApp();
  await chat.setOnline(true);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(chat.server.state.messaging.messages).toMatchObject([
    { text: "Photo", attachment: { kind: "photo" } },
    { text: "Text", attachment: null },
  ]);
  expect(chat.gateways.files.storedFiles.size).toBe(0);
});

test("a stalled upload does not delay sending once the network returns", async () => {
  const chat = await startChat();
  chat.server.holdReplies("POST /attachments", { times: 1 });
  await chat.sendPhoto("Photo");

  await chat.setOnline(false);
  await chat.setOnline(true);

  expect(chat.getStoredTexts()).toEqual(["Photo"]);
});

test("a photo is uploaded once when its message is resent", async () => {
  const chat = await startChat();
  chat.fakeSocket.dropEvents("message.send");
  await chat.sendPhoto("Photo");

  chat.fakeSocket.dropEvents();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(chat.getStoredTexts()).toEqual(["Photo"]);
  expect(chat.server.getRequests("POST /attachments")).toHaveLength(1);
});

test("a photo is uploaded again after the server has deleted the unused upload", async () => {
  const chat = await startChat();
  chat.fakeSocket.dropEvents("message.send");
  await chat.sendPhoto("Photo");

  chat.server.state.messaging.attachments = [];
  chat.fakeSocket.dropEvents();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(chat.server.state.messaging.messages).toMatchObject([{ attachment: { kind: "photo" } }]);
});

test("sign-out erases the queue, the draft and the photos", async () => {
  const chat = await startChat();
  await chat.setOnline(false);
  await chat.sendPhoto("Private message");
  chat.services.messaging.outbox.setDraftText("Private draft");

  await chat.services.session.signOut();

  expect(JSON.stringify(await readStorage())).not.toContain("Private");
  expect(chat.getUnsentMessages()).toEqual([]);
  expect(chat.gateways.files.storedFiles.size).toBe(0);
});

test("a photo that the picker returns after sign-out is not kept", async () => {
  const chat = await startChat();
  await chat.services.session.signOut();

  await chat.services.messaging.outbox.setDraftPhoto(SAMPLE_PHOTO);

  expect(chat.gateways.files.storedFiles.size).toBe(0);
});

import fc from "fast-check";

import { MINUTE_MS } from "@/lib/datetime";

import { type Chat, startChat } from "./start-chat";

const STEPS = {
  sendText: (chat, text) => chat.sendText(text),
  sendPhoto: (chat, text) => chat.sendPhoto(text),
  goOffline: (chat) => chat.setOnline(false),
  goOnline: (chat) => chat.setOnline(true),
  closeSocket: (chat) => chat.server.sockets.closeSockets(),
  expireToken: (chat) => chat.server.expireAccessTokens(),
  dropAcks: (chat) => chat.fakeSocket.dropEvents("message.ack", "message.new"),
  dropSends: (chat) => chat.fakeSocket.dropEvents("message.send"),
  dropNothing: (chat) => chat.fakeSocket.dropEvents(),
  delayUpload: (chat) => chat.server.addFault("POST /attachments", { delayMs: 5000, times: 1 }),
  dropUploadReply: (chat) => chat.server.addFault("POST /attachments", { drop: "reply", times: 1 }),
  restartApp: (chat) => chat.restartApp(),
  waitForReconnect: () => jest.advanceTimersByTimeAsync(1000),
  waitForTimeout: () => jest.advanceTimersByTimeAsync(20_000),
} satisfies Record<string, (chat: Chat, text: string) => unknown>;

type StepName = keyof typeof STEPS;

const stepNames = Object.keys(STEPS) as StepName[];

beforeEach(() => jest.spyOn(Math, "random").mockReturnValue(0));
afterEach(() => jest.mocked(Math.random).mockRestore());

/** Later messages overtake a failed one by design, so this user presses Retry as it appears. */
function retryEachFailure({ services }: Chat) {
  const { outbox } = services.messaging;
  return outbox.store.subscribe(({ messages }) => {
    const failedMessages = messages.filter(({ localState }) => localState === "failed");
    failedMessages.forEach(({ clientId }) => outbox.retryMessage(clientId));
  });
}

/** Runs the steps, then restores the connection. Each message's text is the index of its step. */
async function runSteps(steps: StepName[]) {
  const chat = await startChat();
  for (const [index, step] of [...steps, "dropNothing" as const, "goOnline" as const].entries()) {
    const stopRetrying = retryEachFailure(chat);
    await STEPS[step](chat, String(index));
    stopRetrying();
  }
  retryEachFailure(chat);
  await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
  return chat;
}

function listSentTexts(steps: StepName[]) {
  return steps.flatMap((step, index) => (step.startsWith("send") ? [String(index)] : []));
}

test("each message arrives once and in order after any disconnects, lost acks and restarts", async () => {
  const stepLists = fc.array(fc.constantFrom(...stepNames), {
    minLength: 10,
    maxLength: 50,
    size: "max",
  });

  await fc.assert(
    fc.asyncProperty(stepLists, async (steps) => {
      const chat = await runSteps(steps);

      expect(chat.getStoredTexts()).toEqual(listSentTexts(steps));
      expect(chat.getUnsentMessages()).toEqual([]);
      expect(chat.gateways.files.storedFiles.size).toBe(0);
    }),
    { seed: 20270108, numRuns: 100 },
  );
});

import { createServices } from "@/services/services";

import { SAMPLE_PHOTO } from "../../dev/gateways/sample-photo";
import { accountIds } from "../../dev/server/state/accounts";
import { installFakeSocket } from "../helpers/fake-socket";
import { startServices } from "../helpers/render-app";

let stopMessaging: (() => void) | undefined;

afterEach(() => stopMessaging?.());

/** Runs the socket and the queue on an empty thread, with no React tree. */
export async function startChat() {
  stopMessaging?.();
  const { server, gateways, services } = await startServices();
  server.state.messaging.messages = [];

  async function launchMessaging() {
    await chat.services.session.restoreSession();
    stopMessaging = chat.services.messaging.startMessaging(accountIds.guardian);
    await jest.advanceTimersByTimeAsync(0);
  }

  const chat = {
    server,
    gateways,
    services,
    fakeSocket: installFakeSocket(server),
    getStatus: () => chat.services.socket.store.getState().status,
    getUnsentMessages: () => chat.services.messaging.outbox.store.getState().messages,
    getStoredTexts: () => server.state.messaging.messages.map(({ text }) => text),
    async sendText(text: string) {
      chat.services.messaging.outbox.setDraftText(text);
      chat.services.messaging.outbox.enqueueDraft();
      await jest.advanceTimersByTimeAsync(0);
    },
    async sendPhoto(text: string) {
      await chat.services.messaging.outbox.setDraftPhoto(SAMPLE_PHOTO);
      await chat.sendText(text);
    },
    async setOnline(isOnline: boolean) {
      gateways.network.setOnline(isOnline);
      await jest.advanceTimersByTimeAsync(0);
    },
    /** Ends the process and launches again. Storage and the server remain. */
    async restartApp() {
      stopMessaging?.();
      jest.clearAllTimers();
      chat.services = createServices(gateways);
      await launchMessaging();
    },
  };
  await launchMessaging();
  return chat;
}

export type Chat = Awaited<ReturnType<typeof startChat>>;

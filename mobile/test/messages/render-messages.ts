import { fireEvent, screen } from "@testing-library/react-native";

import type { MemoryApp } from "../../dev/start-memory-app";
import { type FakeSocket, installFakeSocket } from "../helpers/fake-socket";
import { renderApp } from "../helpers/render-app";

interface RenderOptions {
  url?: string;
  arrange?: (app: MemoryApp) => unknown;
}

export function typeMessage(text: string) {
  fireEvent.changeText(screen.getByLabelText("Message"), text);
}

/** Renders the app, by default on Messages, behind a fake socket. */
export async function renderMessages({ url = "/messages", arrange }: RenderOptions = {}) {
  let fakeSocket!: FakeSocket;
  const app = await renderApp({
    url,
    arrange: (memoryApp) => {
      fakeSocket = installFakeSocket(memoryApp.server);
      return arrange?.(memoryApp);
    },
  });

  return Object.assign(app, {
    fakeSocket,
    getLastStoredMessage: () => app.server.state.messaging.messages.at(-1),
    async sendText(text: string) {
      typeMessage(text);
      await app.press("Send");
    },
    async addPhoto(source = "Choose from library") {
      await app.press("Add a photo");
      await app.pressAndDismiss(source);
    },
  });
}

import { randomUUID } from "expo-crypto";

import { readData } from "@/services/api/api-client";
import { sendMessage } from "@/services/messaging/send-message";
import { uploadPhoto } from "@/services/messaging/upload-photo";
import { openConnection } from "@/services/socket/connection";
import type { MessageSendEvent } from "@/types/api";

import { SAMPLE_PHOTO } from "../../dev/gateways/sample-photo";
import { GUARDIAN_EMAIL, STUDENT_EMAIL } from "../../dev/server/state/accounts";
import { SERVERS } from "./servers";

function buildSendEvent(fields: Partial<MessageSendEvent> = {}): MessageSendEvent {
  return { type: "message.send", clientId: randomUUID(), text: "Hello", ...fields };
}

describe.each(SERVERS)("$name", ({ createGateways, signIn }) => {
  let closeSocket: (() => void) | undefined;
  afterEach(() => closeSocket?.());

  /** Connects as the student, as a message cannot be undone and other tests read the guardian's. */
  async function connectSocket() {
    const services = await signIn({ email: STUDENT_EMAIL });
    const { socket } = services;
    closeSocket = socket.maintainConnection();
    await new Promise<void>((resolve) => socket.subscribeToConnect(resolve));
    const listMessages = async () => (await readData(services.api.GET("/messages"))).results;
    return { ...services, listMessages };
  }

  test("GET /messages pages the thread, newest first", async () => {
    const { api } = await signIn();

    const firstPage = await readData(api.GET("/messages", { params: { query: { limit: 2 } } }));
    const cursor = firstPage.next ?? undefined;
    const lastPage = await readData(api.GET("/messages", { params: { query: { cursor } } }));

    expect(firstPage.results).toMatchObject([
      { sequence: 5, fromStaff: true, senderName: "Marta", clientId: null, readAt: null },
      { sequence: 4, attachment: { kind: "photo", contentType: "image/jpeg" } },
    ]);
    expect(lastPage).toMatchObject({
      results: [{ sequence: 3 }, { sequence: 2 }, { sequence: 1 }],
      next: null,
    });
  });

  test("POST /messages/read leaves later replies unread", async () => {
    const { api } = await signIn();

    const reply = await readData(api.POST("/messages/read", { body: { upToSequence: 4 } }));

    expect(reply).toEqual({ unreadCount: 1 });
    expect(await readData(api.GET("/messages/unread"))).toEqual(reply);
  });

  test("a repeated message.send is acknowledged and stored once", async () => {
    const { socket, listMessages } = await connectSocket();
    const event = buildSendEvent({ text: " Grüezi 🎿 " });

    await sendMessage(socket, event);
    await sendMessage(socket, event);

    const copies = (await listMessages()).filter(({ clientId }) => clientId === event.clientId);
    expect(copies).toMatchObject([{ text: "Grüezi 🎿", fromStaff: false, readAt: null }]);
  });

  test("a message carries an uploaded photo, which its account can download", async () => {
    const services = await connectSocket();
    const { files, server } = services.gateways;
    const attachmentUrl = await uploadPhoto(services, await files.storeFile(SAMPLE_PHOTO.uri));

    await sendMessage(services.socket, buildSendEvent({ text: "", attachmentUrl }));

    const [message] = await services.listMessages();
    expect(message?.attachment).toMatchObject({ url: attachmentUrl, width: 640, height: 480 });
    const { uri, headers } = await services.credentials.getFileSource(attachmentUrl);
    const download = await (await server.fetch(new Request(uri, { headers }))).blob();
    expect(download.type).toBe("image/jpeg");
  });

  test("POST /attachments refuses a renamed text file", async () => {
    const services = await signIn();
    const fileKey = await services.gateways.files.storeFile("data:image/jpeg,text");

    await expect(uploadPhoto(services, fileKey)).rejects.toMatchObject({
      status: 400,
      code: "unsupported_media",
    });
  });

  test.each([
    ["blank text", { text: " " }, "invalid"],
    ["4,001 characters", { text: "a".repeat(4001) }, "invalid"],
    ["another account's attachment", { attachmentUrl: "/attachments/1" }, "not_found"],
  ])("message.send with %s gets an error event", async (_name, fields, code) => {
    const { socket } = await connectSocket();

    await expect(sendMessage(socket, buildSendEvent(fields))).rejects.toMatchObject({ code });
  });

  test("a socket with an invalid token closes with 4401", async () => {
    const { server } = createGateways(GUARDIAN_EMAIL);

    const closeCode = await new Promise((resolve, reject) =>
      openConnection(server, "invalid", { onClose: resolve, onEvent: reject }),
    );

    expect(closeCode).toBe(4401);
  });
});

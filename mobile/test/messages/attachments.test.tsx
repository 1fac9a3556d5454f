import { fireEvent, screen } from "@testing-library/react-native";

import { SAMPLE_PHOTO } from "../../dev/gateways/sample-photo";
import { actAndFlush } from "../helpers/time";
import { renderMessages } from "./render-messages";

function failPhotoLoad() {
  fireEvent(screen.getByTestId("remote-photo"), "error", { nativeEvent: { error: "Timed out" } });
}

async function renderVideoViewer() {
  const app = await renderMessages({
    arrange: ({ server }) => server.sockets.sendStaffMessage("Mia’s first run", "video"),
  });
  await app.press("Play video");
  return { app, player: screen.getByTestId("video").props.player };
}

describe("choosing a photo", () => {
  test.each(["Take a photo", "Choose from library"])("%s sends it with no text", async (source) => {
    const app = await renderMessages();

    await app.addPhoto(source);
    await app.press("Send");

    expect(app.getLastStoredMessage()).toMatchObject({ text: "", attachment: { kind: "photo" } });
    expect(screen.getByText("09:12 · Sent")).toBeOnTheScreen();
  });

  test("the library works after camera permission is denied", async () => {
    const app = await renderMessages();
    app.gateways.photos.setResult("camera", { type: "denied" });
    await app.addPhoto("Take a photo");
    expect(screen.getByText("Camera access is off")).toBeOnTheScreen();

    await app.pressAndDismiss("Choose from library");

    expect(screen.getByText("Photo attached")).toBeOnTheScreen();
  });

  test("a photo above 10 MB is refused before it is attached", async () => {
    const app = await renderMessages();
    const photo = { ...SAMPLE_PHOTO, sizeBytes: 10 * 1024 * 1024 + 1 };
    app.gateways.photos.setResult("library", { type: "picked", photo });

    await app.addPhoto();

    expect(screen.getByText("Photo too large")).toBeOnTheScreen();
    expect(app.gateways.files.storedFiles.size).toBe(0);
  });

  test("a photo that cannot be stored is reported", async () => {
    const app = await renderMessages();
    jest.spyOn(app.gateways.files, "storeFile").mockRejectedValue(new Error("The disk is full."));

    await app.addPhoto();

    expect(screen.getByText("Couldn’t add the photo")).toBeOnTheScreen();
  });

  test("removing the photo deletes its stored copy", async () => {
    const app = await renderMessages();
    await app.addPhoto();

    await app.press("Remove photo");

    expect(app.gateways.files.storedFiles.size).toBe(0);
  });

  test("a photo that the server refuses fails with the reason", async () => {
    const app = await renderMessages();
    app.server.addFault("POST /attachments", { status: 413 });
    await app.addPhoto();

    await app.press("Send");

    expect(screen.getByText("Not sent · Photo too large")).toBeOnTheScreen();
  });
});

describe("a photo in the thread", () => {
  test("that failed to load is loaded again on reconnect", async () => {
    const app = await renderMessages();
    await app.setOnline(false);
    failPhotoLoad();
    expect(screen.getByText("Photo not loaded")).toBeOnTheScreen();

    await app.setOnline(true);

    expect(screen.getByTestId("remote-photo")).toBeOnTheScreen();
  });

  test("is shared from the viewer as a downloaded file", async () => {
    const app = await renderMessages();
    await app.press("Open photo");

    await app.press("Share");

    expect(app.gateways.sharing.sharedFiles).toEqual([
      { uri: "file:///downloads/photo-1.jpg", mimeType: "image/jpeg", title: "Share photo" },
    ]);
  });

  test("that cannot be downloaded for sharing is reported", async () => {
    const app = await renderMessages();
    app.server.addFault("GET /attachments/{id}", { drop: "request" });
    await app.press("Open photo");

    await app.press("Share");

    expect(screen.getByText("Couldn’t share the photo")).toBeOnTheScreen();
  });
});

describe("a video", () => {
  test("plays with the account's token", async () => {
    const { app, player } = await renderVideoViewer();

    expect(player).toMatchObject({
      playing: true,
      source: {
        uri: `${app.server.baseUrl}${app.getLastStoredMessage()?.attachmentUrl}`,
        headers: { Authorization: `Bearer ${await app.services.credentials.getAccessToken()}` },
      },
    });
  });

  test("that fails to play is loaded again on Retry", async () => {
    const { app, player } = await renderVideoViewer();
    player.pause();
    await actAndFlush(() => player.emit("statusChange", { status: "error" }));

    await app.press("Retry");

    expect(player.playing).toBe(true);
  });

  test("is shared as a video file", async () => {
    const { app } = await renderVideoViewer();

    await app.press("Share");

    expect(app.gateways.sharing.sharedFiles).toMatchObject([{ mimeType: "video/mp4" }]);
  });
});

test("a link to a file outside the thread leads back to Messages", async () => {
  const app = await renderMessages({ url: "/attachment?name=photo-999.jpg" });

  await app.press("Open Messages");

  expect(screen.getByText(/blue glove/)).toBeOnTheScreen();
});

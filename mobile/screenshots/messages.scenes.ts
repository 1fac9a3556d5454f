import { expect, type Page } from "@playwright/test";

import { defineScenes, type SceneContext } from "./define-scenes";
import { disconnectNetwork, pressExactButton } from "./steps";

const route = "/messages";

/** The list scrolls to its end while its first rows are measured. */
const INITIAL_SCROLL_MS = 1000;
const GESTURE_STEP_COUNT = 20;

function typeMessage(page: Page, text: string) {
  return page.getByRole("textbox", { name: "Message" }).fill(text);
}

async function sendText(page: Page, text: string) {
  await typeMessage(page, text);
  await pressExactButton(page, "Send");
}

async function attachPhoto(page: Page) {
  await pressExactButton(page, "Add a photo");
  await pressExactButton(page, "Choose from library");
  await page.getByText("Photo attached").waitFor();
}

async function goOffline({ page, changeApp }: SceneContext) {
  await page
    .getByText(/Found it/)
    .first()
    .waitFor();
  await changeApp(disconnectNetwork);
}

type TouchPoints = { x: number; y: number }[];

/** Moves one finger per point. `getPoints` receives the gesture's progress, from 0 to 1. */
async function performGesture(page: Page, getPoints: (progress: number) => TouchPoints) {
  const session = await page.context().newCDPSession(page);
  await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: getPoints(0) });
  for (let step = 1; step <= GESTURE_STEP_COUNT; step += 1) {
    const touchPoints = getPoints(step / GESTURE_STEP_COUNT);
    await session.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

/** The browser's player bypasses the in-memory server, so the page records a clip to serve it. */
async function serveVideo(page: Page) {
  const bytes = await page.evaluate(async () => {
    const canvas = Object.assign(document.createElement("canvas"), { width: 640, height: 480 });
    const photo = document.querySelector<HTMLImageElement>('img[src^="blob:"]') ?? new Image();
    const recorder = new MediaRecorder(canvas.captureStream());
    const timer = setInterval(() => canvas.getContext("2d")?.drawImage(photo, 0, 0, 640, 480), 50);
    recorder.start();
    setTimeout(() => recorder.stop(), 1000);
    const { data } = await new Promise<BlobEvent>(
      (resolve) => (recorder.ondataavailable = resolve),
    );
    clearInterval(timer);
    return [...new Uint8Array(await data.arrayBuffer())];
  });
  await page.route("**/attachments/*", (request) =>
    request.fulfill({ body: Buffer.from(bytes), contentType: "video/webm" }),
  );
}

defineScenes({
  thread: { route, readyText: /Found it/, height: 1100 },
  queued: {
    route,
    arrange: ({ server }) => {
      const { messaging } = server.state;
      messaging.messages = messaging.messages.filter(({ text }) => !text.includes("open from"));
    },
    act: async (context) => {
      await goOffline(context);
      await sendText(context.page, "Thank you, we’ll come by at ten.");
    },
    readyText: "Queued",
  },
  "sent-photo": {
    route,
    act: async ({ page }) => {
      await attachPhoto(page);
      await sendText(page, "Our view from the lift!");
    },
    readyText: /· Sent/,
  },
  failed: {
    route,
    arrange: ({ server }) => server.addFault("POST /attachments", { status: 413 }),
    act: async ({ page }) => {
      await attachPhoto(page);
      await sendText(page, "Our view from the lift!");
    },
    readyText: /Not sent/,
  },
  draft: {
    route,
    act: async ({ page }) => {
      await attachPhoto(page);
      await typeMessage(page, "Could Mia join the group on Saturday? ".repeat(106));
    },
    readyText: /Too long/,
  },
  "camera-denied": {
    route,
    arrange: ({ gateways }) => gateways.photos.setResult("camera", { type: "denied" }),
    act: async ({ page }) => {
      await pressExactButton(page, "Add a photo");
      await pressExactButton(page, "Take a photo");
    },
    readyText: "Camera access is off",
  },
  video: {
    route,
    arrange: ({ server }) => server.sockets.sendStaffMessage("Mia’s first parallel turns", "video"),
    readyText: /parallel turns/,
  },
  "older-messages": {
    route,
    arrange: ({ server }) => server.sockets.sendStaffMessage("Mia’s first parallel turns", "video"),
    act: async ({ page, changeApp }) => {
      await page.getByText(/parallel turns/).hover();
      await page.waitForTimeout(INITIAL_SCROLL_MS);
      await page.mouse.wheel(0, -1000);
      await page.getByRole("button", { name: "Go to the latest message" }).waitFor();
      await changeApp(({ server }) => server.sockets.sendStaffMessage("See you tomorrow!"));
      await page.getByRole("tab", { name: "Messages, 1 unread" }).waitFor();
    },
  },
  "long-thread": {
    route,
    arrange: ({ server }) =>
      Array.from({ length: 300 }, (_, index) =>
        server.sockets.sendStaffMessage(`Report ${index + 1}.${" Fresh snow.".repeat(index % 9)}`),
      ),
    act: async ({ page }) => {
      await expect(page.getByText("Report 300.")).toBeInViewport();
      await page.getByText("Report 300.").hover();
      await expect(async () => {
        await page.mouse.wheel(0, -400);
        await expect(page.getByText(/Report 23\d\./).first()).toBeVisible({ timeout: 100 });
      }).toPass({ intervals: [50] });
      await sendText(page, "Thank you!");
      await expect(page.getByText(/· Sent/)).toBeInViewport();
    },
  },
  "photo-viewer": {
    route,
    act: ({ page }) => pressExactButton(page, "Open photo"),
    readyText: "Share",
  },
  "photo-zoomed": {
    route,
    act: async ({ page }) => {
      await pressExactButton(page, "Open photo");
      await page.getByRole("button", { name: "Zoom in" }).waitFor();
      await performGesture(page, (progress) => [
        { x: 170 - 100 * progress, y: 400 },
        { x: 220 + 100 * progress, y: 400 },
      ]);
      await page.getByRole("button", { name: "Zoom out" }).waitFor();
      await performGesture(page, (progress) => [{ x: 200, y: 150 + 450 * progress }]);
    },
  },
  "video-viewer": {
    route,
    arrange: ({ server }) => server.sockets.sendStaffMessage("Mia’s first parallel turns", "video"),
    act: async ({ page }) => {
      await page.locator('img[src^="blob:"]').first().waitFor();
      await serveVideo(page);
      await pressExactButton(page, "Play video");
    },
    readyText: "Share",
  },
  "photo-not-loaded": {
    route,
    arrange: ({ server }) => server.addFault("GET /attachments/{id}", { drop: "request" }),
    readyText: "Photo not loaded",
  },
  "viewer-error": {
    route,
    arrange: ({ server }) => server.addFault("GET /attachments/{id}", { drop: "request" }),
    act: async ({ page }) => {
      await pressExactButton(page, "Open photo");
      await pressExactButton(page, "Share");
    },
    readyText: "Couldn’t share the photo",
  },
  empty: { route, signedInAs: "student@example.com", readyText: "No messages yet" },
  loading: {
    route,
    arrange: ({ server }) => server.holdReplies("GET /messages"),
    readyText: "Messages",
  },
  error: {
    route,
    arrange: ({ server }) => server.addFault("GET /messages", { status: 500 }),
    readyText: "Retry",
  },
  "queued-with-no-history": {
    route,
    arrange: ({ server }) => server.addFault("GET /messages", { drop: "request" }),
    act: async ({ page, changeApp }) => {
      await page.getByRole("button", { name: "Retry" }).waitFor();
      await changeApp(disconnectNetwork);
      await sendText(page, "We’re running ten minutes late.");
    },
    readyText: "Queued",
  },
});

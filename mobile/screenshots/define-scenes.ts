import path from "node:path";

import { expect, type Page, test } from "@playwright/test";

import type { MemoryApp, MemoryAppOptions } from "../dev/start-memory-app";
import { captureVariants, emulateDefaultPhone } from "./capture";

/** Friday 8 January 2027, 09:12 at Alpenhorn. The clock runs on from here, so animations end. */
const START_TIME = new Date("2027-01-08T09:12:00+01:00");

/** Serialized and run in the page, so it can use only its parameter: no import, no closure. */
type AppChange = (app: MemoryApp) => unknown;

export interface SceneContext {
  page: Page;
  /** Changes the server or the device while the app runs. */
  changeApp(change: AppChange): Promise<void>;
}

/** A scene is signed in as the guardian unless `signedInAs` says otherwise. */
export interface Scene extends Partial<MemoryAppOptions> {
  route: string;
  /** Runs before the first render. */
  arrange?: AppChange;
  /** Runs after the first render. */
  act?: (context: SceneContext) => Promise<unknown>;
  /** The capture waits until this text is visible. */
  readyText?: string | RegExp;
  /** Replaces the phone's height, to show the whole of a long screen. */
  height?: number;
  /** Page errors that match do not fail the scene. */
  expectedError?: RegExp;
}

async function openScene(page: Page, scene: Scene): Promise<void> {
  const { signedInAs = "guardian@example.com", tenantId, arrange } = scene;
  const options = JSON.stringify({ signedInAs, tenantId });
  // Metro's sockets stay unconnected, so an edit during a run cannot reload the scene.
  await page.routeWebSocket(/./, () => undefined);
  await page.clock.setSystemTime(START_TIME);
  await page.addInitScript(`window.sceneSetup = { options: ${options}, arrange: ${arrange} };`);
  await emulateDefaultPhone(page);
  const bundleResponse = page.waitForResponse(/\.bundle\?/, { timeout: 0 });
  await page.goto(scene.route);
  const response = await bundleResponse;
  if (!response.ok()) {
    // The browser discards the body of a failed script, which holds Metro's error.
    const { message } = await (await page.request.get(response.url())).json();
    throw new Error(`Metro could not build the bundle: ${message}`);
  }
}

/** Registers one Playwright test per scene. An error in the page fails its scene. */
export function defineScenes(scenes: Record<string, Scene>): void {
  for (const [name, scene] of Object.entries(scenes)) {
    test(name, async ({ page }, { titlePath: [fileName = ""] }) => {
      const pageErrors: string[] = [];
      page.on("pageerror", (error) => pageErrors.push(error.message));
      page.on("console", (message) => {
        if (message.type() === "error") pageErrors.push(message.text());
      });

      await openScene(page, scene);
      try {
        await page.locator("#root :is([role], [dir])").first().waitFor({ state: "attached" });
        const app = await page.evaluateHandle(() => window.sceneApp);
        await scene.act?.({ page, changeApp: async (change) => void (await app.evaluate(change)) });
        if (scene.readyText) {
          await page.getByText(scene.readyText).filter({ visible: true }).first().waitFor();
        }
      } finally {
        // A failed scene is captured too, as its picture usually shows the cause.
        const feature = path.basename(fileName, ".scenes.ts");
        await captureVariants(page, path.join(__dirname, "output", feature, name), scene.height);
        expect.soft(pageErrors.filter((error) => !scene.expectedError?.test(error))).toEqual([]);
      }
    });
  }
}

import { setTimeout } from "node:timers/promises";

import { expect, type Page } from "@playwright/test";

import { findViolations } from "./find-violations";

interface Phone {
  width: number;
  height: number;
  insets: { top: number; bottom: number };
}

const DEFAULT_PHONE: Phone = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE: Phone = { width: 320, height: 640, insets: { top: 24, bottom: 16 } };

/** Longer than the app's slowest transition, which Playwright cannot see as it runs in script. */
const SETTLE_MS = 500;

async function emulatePhone(page: Page, { width, height, insets }: Phone): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
  await page.setViewportSize({ width, height });
}

export function emulateDefaultPhone(page: Page): Promise<void> {
  return emulatePhone(page, DEFAULT_PHONE);
}

/** Writes `<pathPrefix>-<width>-<scheme>.png` for both phones and schemes, and checks each layout. */
export async function captureVariants(
  page: Page,
  pathPrefix: string,
  height?: number,
): Promise<void> {
  for (const phone of [DEFAULT_PHONE, SMALL_PHONE]) {
    await emulatePhone(page, { ...phone, height: height ?? phone.height });
    // A resized list measures its rows again before it restores its scroll position.
    await setTimeout(SETTLE_MS);
    for (const colorScheme of ["light", "dark"] as const) {
      await page.emulateMedia({ colorScheme });
      await setTimeout(SETTLE_MS);
      await page.screenshot({ path: `${pathPrefix}-${phone.width}-${colorScheme}.png` });
    }
    expect.soft(await page.evaluate(findViolations), `At width ${phone.width}`).toEqual([]);
  }
}

import type { Page } from "@playwright/test";

import type { MemoryApp } from "../dev/start-memory-app";

export const MONDAY = "Monday 11 January";
export const TUESDAY = "Tuesday 12 January";

export const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name }).last().click();
export const pressExactButton = (page: Page, name: string) =>
  page.getByRole("button", { name, exact: true }).last().click();
export const selectTab = (page: Page, name: string) => page.getByRole("tab", { name }).click();
export const selectRadio = (page: Page, name: string) =>
  page.getByRole("radio", { name }).last().click();

// These two run in the page, as `arrange` or through `changeApp`.
export const disconnectNetwork = ({ gateways }: MemoryApp) => gateways.network.setOnline(false);
export const grantPermission = ({ gateways }: MemoryApp) =>
  (gateways.push.permissionStatus = "granted");

export async function openSlot(page: Page, studentName: string, slotName: string) {
  await selectRadio(page, studentName);
  await pressButton(page, slotName);
}

import type { Page } from "@playwright/test";

export const MONDAY = "Monday 11 January";
export const TUESDAY = "Tuesday 12 January";

export const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name }).last().click();
export const selectRadio = (page: Page, name: string) =>
  page.getByRole("radio", { name }).last().click();

export async function openSlot(page: Page, studentName: string, slotName: string) {
  await selectRadio(page, studentName);
  await pressButton(page, slotName);
}

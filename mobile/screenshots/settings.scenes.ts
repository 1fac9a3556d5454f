import type { Page } from "@playwright/test";

import { defineScenes, type Scene } from "./define-scenes";

const grantPermission: Scene["arrange"] = ({ gateways }) =>
  (gateways.push.permissionStatus = "granted");

async function pressButtons(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) {
    await page.getByRole("button", { name }).click();
  }
}

defineScenes({
  more: {
    route: "/more",
    arrange: grantPermission,
    act: ({ page }) => page.getByRole("radio", { name: "Mia" }).click(),
    readyText: /^On$/,
  },
  "more-full": { route: "/more", readyText: /^Off$/, height: 960 },
  profile: { route: "/profile", readyText: "Your details" },
  notifications: {
    route: "/notification-settings",
    arrange: grantPermission,
    readyText: "Payments",
  },
  "notifications-denied-offline": {
    route: "/notification-settings",
    arrange: ({ gateways }) => (gateways.push.permissionStatus = "denied"),
    act: async ({ page, changeApp }) => {
      await page.getByRole("switch", { name: "Payments" }).waitFor();
      await changeApp(({ gateways }) => gateways.network.setOnline(false));
    },
    readyText: /Reconnect to/,
  },
  appearance: { route: "/appearance", readyText: "Dark" },
  contact: { route: "/contact", readyText: "Get in touch" },
  "change-center": {
    route: "/more",
    act: ({ page }) => pressButtons(page, "Change center"),
    readyText: "Stay signed in",
  },
  "sign-out-queued-message": {
    route: "/messages",
    arrange: ({ server }) => (server.state.messaging.messages = []),
    act: async ({ page, changeApp }) => {
      await page.getByRole("textbox").fill("Running late");
      await changeApp(({ gateways }) => gateways.network.setOnline(false));
      await pressButtons(page, "Send");
      await page.getByRole("tab", { name: "More" }).click();
      await pressButtons(page, "Sign out");
    },
    readyText: "1 message not sent yet",
  },
  "delete-data": { route: "/delete-data", readyText: "Before you go" },
  "delete-data-failed": {
    route: "/delete-data",
    arrange: ({ server }) => server.addFault("POST /deletion-requests", { status: 503 }),
    act: ({ page }) => pressButtons(page, "Request deletion", "Send request"),
    readyText: /Can’t reach the center/,
  },
  "delete-data-sent": {
    route: "/delete-data",
    act: ({ page }) => pressButtons(page, "Request deletion", "Send request"),
    readyText: "Request sent",
  },
});

import type { Page } from "@playwright/test";

import { defineScenes } from "./define-scenes";
import { disconnectNetwork, grantPermission, pressButton, selectRadio, selectTab } from "./steps";

async function pressButtons(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) {
    await pressButton(page, name);
  }
}

defineScenes({
  more: {
    route: "/more",
    arrange: grantPermission,
    act: ({ page }) => selectRadio(page, "Mia"),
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
      await changeApp(disconnectNetwork);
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
      await changeApp(disconnectNetwork);
      await pressButtons(page, "Send");
      await selectTab(page, "More");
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

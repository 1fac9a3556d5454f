import { createPhotosGateway } from "@/services/gateways/expo/photos";
import type { Gateways } from "@/services/gateways/gateways";

import { createFakeBackgroundTask } from "../fake-background-task";
import { browserCalendar } from "./browser-calendar";
import { createBrowserFiles } from "./browser-files";
import { createBrowserPush } from "./browser-push";
import { saveFile } from "./save-file";

/** Replaces those of `gateways` that cannot run in the browser preview. */
export function addBrowserStandIns(gateways: Gateways): Gateways {
  return {
    ...gateways,
    backgroundTask: createFakeBackgroundTask(),
    calendar: browserCalendar,
    files: createBrowserFiles(gateways.server),
    links: {
      ...gateways.links,
      openSettings: async () => window.alert("On a phone, this opens the system settings."),
    },
    photos: createPhotosGateway(async (uri) => (await (await fetch(uri)).blob()).size),
    push: createBrowserPush(),
    secureStorage: {
      getItem: async (key) => localStorage.getItem(`secure:${key}`),
      setItem: async (key, value) => localStorage.setItem(`secure:${key}`, value),
      removeItem: async (key) => localStorage.removeItem(`secure:${key}`),
    },
    sharing: { shareFile: async ({ uri, title }) => saveFile(uri, title) },
  };
}

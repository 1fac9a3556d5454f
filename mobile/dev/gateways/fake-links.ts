import type { LinksGateway } from "@/services/gateways/links-gateway";

export interface FakeLinks extends LinksGateway {
  openedUrls: string[];
  hasOpenedSettings(): boolean;
}

export function createFakeLinks(): FakeLinks {
  const openedUrls: string[] = [];
  let hasOpenedSettings = false;
  return {
    openedUrls,
    openUrl: async (url) => void openedUrls.push(url),
    async openSettings() {
      hasOpenedSettings = true;
    },
    hasOpenedSettings: () => hasOpenedSettings,
  };
}

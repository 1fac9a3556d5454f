import type { Gateways } from "../gateways";
import { backgroundTaskGateway } from "./background-task";
import { calendarGateway } from "./calendar";
import { filesGateway } from "./files";
import { linksGateway } from "./links";
import { createNetworkGateway } from "./network";
import { createPhotosGateway } from "./photos";
import { createPushGateway } from "./push";
import { secureStorageGateway } from "./secure-storage";
import { createServerGateway } from "./server";
import { sharingGateway } from "./sharing";
import { signInBrowserGateway } from "./sign-in-browser";

export function createExpoGateways(apiBaseUrl: string): Gateways {
  return {
    backgroundTask: backgroundTaskGateway,
    calendar: calendarGateway,
    files: filesGateway,
    links: linksGateway,
    network: createNetworkGateway(),
    photos: createPhotosGateway(),
    push: createPushGateway(),
    secureStorage: secureStorageGateway,
    server: createServerGateway(apiBaseUrl),
    sharing: sharingGateway,
    signInBrowser: signInBrowserGateway,
  };
}

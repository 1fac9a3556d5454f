import type { Gateways } from "@/services/gateways/gateways";

import { createFakeBackgroundTask, type FakeBackgroundTask } from "./fake-background-task";
import { createFakeCalendar, type FakeCalendar } from "./fake-calendar";
import { createFakeFiles, type FakeFiles } from "./fake-files";
import { createFakeLinks, type FakeLinks } from "./fake-links";
import { createFakeNetwork, type FakeNetwork } from "./fake-network";
import { createFakePhotos, type FakePhotos } from "./fake-photos";
import { createFakePush, type FakePush } from "./fake-push";
import { createFakeSecureStorage, type FakeSecureStorage } from "./fake-secure-storage";
import { createFakeSharing, type FakeSharing } from "./fake-sharing";

export interface FakeGateways extends Gateways {
  backgroundTask: FakeBackgroundTask;
  calendar: FakeCalendar;
  files: FakeFiles;
  links: FakeLinks;
  network: FakeNetwork;
  photos: FakePhotos;
  push: FakePush;
  secureStorage: FakeSecureStorage;
  sharing: FakeSharing;
}

/** An in-memory device that talks to `server`, with controls for tests and screenshots. */
export function createFakeGateways({
  server,
  signInBrowser,
}: Pick<Gateways, "server" | "signInBrowser">): FakeGateways {
  return {
    backgroundTask: createFakeBackgroundTask(),
    calendar: createFakeCalendar(),
    files: createFakeFiles(server),
    links: createFakeLinks(),
    network: createFakeNetwork(),
    photos: createFakePhotos(),
    push: createFakePush(),
    secureStorage: createFakeSecureStorage(),
    server,
    sharing: createFakeSharing(),
    signInBrowser,
  };
}

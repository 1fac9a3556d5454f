import type { BackgroundTaskGateway } from "./background-task-gateway";
import type { CalendarGateway } from "./calendar-gateway";
import type { FilesGateway } from "./files-gateway";
import type { LinksGateway } from "./links-gateway";
import type { NetworkGateway } from "./network-gateway";
import type { PhotosGateway } from "./photos-gateway";
import type { PushGateway } from "./push-gateway";
import type { SecureStorageGateway } from "./secure-storage-gateway";
import type { ServerGateway } from "./server-gateway";
import type { SharingGateway } from "./sharing-gateway";
import type { SignInBrowserGateway } from "./sign-in-browser-gateway";

/** Everything that the app needs from the device and the network. An entry point supplies it. */
export interface Gateways {
  backgroundTask: BackgroundTaskGateway;
  calendar: CalendarGateway;
  files: FilesGateway;
  links: LinksGateway;
  network: NetworkGateway;
  photos: PhotosGateway;
  push: PushGateway;
  secureStorage: SecureStorageGateway;
  server: ServerGateway;
  sharing: SharingGateway;
  signInBrowser: SignInBrowserGateway;
}

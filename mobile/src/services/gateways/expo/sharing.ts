import { shareAsync } from "expo-sharing";

import type { SharingGateway } from "../sharing-gateway";

export const sharingGateway: SharingGateway = {
  // iOS ignores `mimeType` and reads the type from the file's extension.
  shareFile: ({ uri, mimeType, title }) => shareAsync(uri, { mimeType, dialogTitle: title }),
};

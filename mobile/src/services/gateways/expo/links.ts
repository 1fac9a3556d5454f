import { Linking } from "react-native";

import type { LinksGateway } from "../links-gateway";

export const linksGateway: LinksGateway = {
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};

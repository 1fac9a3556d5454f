import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

import type { NetworkGateway } from "../network-gateway";

export function createNetworkGateway(): NetworkGateway {
  // NetInfo's probe polls a Google host, which says nothing about the app's own server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let wasOnline: boolean | undefined;
      const unsubscribe = NetInfo.addEventListener(({ isConnected }) => {
        const isOnline = isConnected !== false;
        if (isOnline === wasOnline) return;
        wasOnline = isOnline;
        listener(isOnline);
      });
      // iOS sends no network events to an app in the background.
      const appStateSubscription = AppState.addEventListener("change", (state) => {
        if (state === "active") void NetInfo.refresh();
      });
      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    },
  };
}

import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";

import { flushRevocations } from "@/services/session/revocation-queue";

import { useServices } from "./use-services";

/** Reports the network and the foreground to TanStack Query, which refetches on their return. */
export function useRefreshTriggers(): void {
  const { gateways } = useServices();

  useEffect(
    () =>
      gateways.network.subscribe((isOnline) => {
        onlineManager.setOnline(isOnline);
        if (isOnline) {
          void flushRevocations(gateways);
        }
      }),
    [gateways],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      focusManager.setFocused(state === "active");
    });
    return () => subscription.remove();
  }, []);
}

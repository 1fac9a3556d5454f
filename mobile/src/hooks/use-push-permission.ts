import { useEffect } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";

import type { PermissionStatus } from "@/services/gateways/push-gateway";

import { useServices } from "./use-services";

/** Null until the system has reported the status. */
export function usePushPermissionStatus(): PermissionStatus | null {
  return useStore(useServices().notifications.permission.store, (state) => state.status);
}

/** Call the result after a booking, once its sheet has closed. */
export function useRequestPushPermission(): () => void {
  const { permission } = useServices().notifications;
  return () => void permission.requestPermission();
}

/** Rereads the status when the app returns, because the user can change it in the settings. */
export function usePushPermissionRefresh(): void {
  const { permission } = useServices().notifications;
  useEffect(() => {
    void permission.refreshStatus();
    const subscription = AppState.addEventListener("change", () => void permission.refreshStatus());
    return () => subscription.remove();
  }, [permission]);
}

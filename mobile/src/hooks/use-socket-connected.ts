import { useStore } from "zustand";

import { useServices } from "./use-services";

export function useSocketConnected(): boolean {
  return useStore(useServices().socket.store, ({ status }) => status === "connected");
}

import { useEffect } from "react";
import { useStore } from "zustand";

import type { FileSource } from "@/services/session/credentials";

import { useServices } from "./use-services";

/**
 * An expo-image source for a protected file `path`. It never waits for a token refresh, so a
 * cached image shows offline; the headers change when the refresh completes.
 */
export function useFileSource(path: string): FileSource & { cacheKey: string } {
  const { credentials, gateways, tokenStorage } = useServices();
  const accessToken = useStore(tokenStorage.store, (state) => state.tokens?.accessToken ?? "");
  useEffect(() => {
    // A failed refresh shows as the image's own load error.
    credentials.getAccessToken().catch(() => undefined);
  }, [credentials, path]);
  return {
    uri: `${gateways.server.baseUrl}${path}`,
    headers: credentials.createHeaders(accessToken),
    cacheKey: path,
  };
}

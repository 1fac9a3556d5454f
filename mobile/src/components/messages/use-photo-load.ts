import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";

import { useServices } from "@/hooks/use-services";

export type PhotoLoadStatus = "loading" | "loaded" | "failed";

/** A failed photo returns to `loading` when the connection or the screen returns. */
export function usePhotoLoad(): [PhotoLoadStatus, (status: PhotoLoadStatus) => void] {
  const { socket } = useServices();
  const [status, setStatus] = useState<PhotoLoadStatus>("loading");
  useFocusEffect(
    useCallback(() => {
      const clearFailure = (): void =>
        setStatus((current) => (current === "failed" ? "loading" : current));
      clearFailure();
      return socket.subscribeToConnect(clearFailure);
    }, [socket]),
  );
  return [status, setStatus];
}

import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useEffect, useRef } from "react";

import { queryRoots } from "@/services/cache/query-roots";

import { useInvalidate } from "./use-refresh";
import { useServices } from "./use-services";

interface RemoteFile {
  /** A file path that the API returned. */
  path: string;
  fileName: string;
  mimeType: string;
  title: string;
  /** Omit it for a file that can be too large for any fixed timeout. */
  timeoutMs?: number;
}

/** Downloads the file and opens the share sheet. Leaving the screen cancels the download. */
export function useShareFile({
  path,
  fileName,
  mimeType,
  title,
  timeoutMs,
}: RemoteFile): UseMutationResult<void, Error, void> {
  const { credentials, gateways } = useServices();
  const invalidate = useInvalidate();
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  return useMutation({
    mutationFn: async () => {
      const controller = new AbortController();
      controllerRef.current = controller;
      const { uri: url, headers } = await credentials.getFileSource(path);
      const timer = timeoutMs ? setTimeout(() => controller.abort(), timeoutMs) : undefined;
      const uri = await gateways.files
        .downloadFile({ url, headers, fileName, signal: controller.signal })
        .finally(() => clearTimeout(timer));
      await gateways.sharing.shareFile({ uri, mimeType, title });
    },
    // A download reports no status code, so a read of `/me` handles a possible 401 or 403.
    onError: () => void invalidate(queryRoots.me),
  });
}

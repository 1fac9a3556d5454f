import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useEffect, useRef } from "react";

import type { Attachment } from "@/types/api";

import { useServices } from "./use-services";

/** Downloads the file and opens the share sheet. Leaving the screen cancels the download. */
export function useShareAttachment(attachment: Attachment): UseMutationResult<void, Error, void> {
  const { credentials, gateways } = useServices();
  const download = useRef<AbortController>(null);
  useEffect(() => () => download.current?.abort(), []);

  return useMutation({
    mutationFn: async () => {
      const { url, fileName, contentType, kind } = attachment;
      download.current = new AbortController();
      const { signal } = download.current;
      const { uri: remoteUrl, headers } = await credentials.getFileSource(url);
      const uri = await gateways.files.downloadFile({ url: remoteUrl, headers, fileName, signal });
      await gateways.sharing.shareFile({ uri, mimeType: contentType, title: `Share ${kind}` });
    },
  });
}

import { randomUUID } from "expo-crypto";

import type { FilesGateway } from "@/services/gateways/files-gateway";
import type { ServerGateway } from "@/services/gateways/server-gateway";

import { createPhotoPart, downloadBlob } from "../blobs";

const KEY_PREFIX = "stored-file-";

function readAsDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Stores files in localStorage, so that a queued photo survives a reload. */
export function createBrowserFiles(server: ServerGateway): FilesGateway {
  return {
    downloadFile: async (request) => URL.createObjectURL(await downloadBlob(server, request)),
    async storeFile(temporaryUri) {
      const key = `${KEY_PREFIX}${randomUUID()}.jpg`;
      const response = await fetch(temporaryUri);
      localStorage.setItem(key, await readAsDataUri(await response.blob()));
      return key;
    },
    getFileUri: (key) => localStorage.getItem(key) ?? "",
    createFormPart: (key) => createPhotoPart(key, localStorage.getItem(key)),
    deleteFile: async (key) => localStorage.removeItem(key),
    async deleteAllFiles() {
      Object.keys(localStorage)
        .filter((key) => key.startsWith(KEY_PREFIX))
        .forEach((key) => localStorage.removeItem(key));
    },
  };
}

import type { FilesGateway } from "@/services/gateways/files-gateway";
import type { ServerGateway } from "@/services/gateways/server-gateway";

import { createPhotoPart, downloadBlob } from "./blobs";

export interface FakeFiles extends FilesGateway {
  /** The content of each download, by local URI. */
  downloadedFiles: Map<string, Blob>;
  /** The data URI of each stored file, by key. */
  storedFiles: Map<string, string>;
}

export function createFakeFiles(server: ServerGateway): FakeFiles {
  const downloadedFiles = new Map<string, Blob>();
  const storedFiles = new Map<string, string>();
  let storedFileCount = 0;
  return {
    downloadedFiles,
    storedFiles,
    async downloadFile(request) {
      const uri = `file:///downloads/${request.fileName}`;
      downloadedFiles.set(uri, await downloadBlob(server, request));
      return uri;
    },
    async storeFile(temporaryUri) {
      storedFileCount += 1;
      const key = `photo-${storedFileCount}.jpg`;
      storedFiles.set(key, temporaryUri);
      return key;
    },
    getFileUri: (key) => storedFiles.get(key) ?? `file:///missing/${key}`,
    createFormPart: (key) => createPhotoPart(key, storedFiles.get(key)),
    deleteFile: async (key) => void storedFiles.delete(key),
    async deleteAllFiles() {
      downloadedFiles.clear();
      storedFiles.clear();
    },
  };
}

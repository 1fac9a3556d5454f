import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";

import type { FilesGateway } from "../files-gateway";

const STORED_DIRECTORY = "stored";
const DOWNLOAD_DIRECTORY = "downloads";
/** expo-image-picker and expo-image-manipulator leave their output in the last two. */
const CACHE_DIRECTORIES = [DOWNLOAD_DIRECTORY, "ImagePicker", "ImageManipulator"];

function getStoredFile(key: string): File {
  return new File(Paths.document, STORED_DIRECTORY, key);
}

function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const filesGateway: FilesGateway = {
  async downloadFile({ url, headers, fileName, signal }) {
    const file = new File(Paths.cache, DOWNLOAD_DIRECTORY, fileName.replaceAll("/", "-"));
    createParentDirectory(file);
    await File.downloadFileAsync(url, file, { headers, signal, idempotent: true });
    return file.uri;
  },

  async storeFile(temporaryUri) {
    const source = new File(temporaryUri);
    const key = `${randomUUID()}${source.extension}`;
    const destination = getStoredFile(key);
    createParentDirectory(destination);
    await source.copy(destination);
    return key;
  },

  getFileUri: (key) => getStoredFile(key).uri,

  // Expo's fetch throws on a `{uri, name, type}` form part, and accepts this `File`.
  async createFormPart(key) {
    const file = getStoredFile(key);
    if (!file.exists) throw new Error(`No file is stored under key "${key}".`);
    return file;
  },

  deleteFile: async (key) => deleteIfPresent(getStoredFile(key)),

  async deleteAllFiles() {
    deleteIfPresent(new Directory(Paths.document, STORED_DIRECTORY));
    CACHE_DIRECTORIES.forEach((name) => deleteIfPresent(new Directory(Paths.cache, name)));
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};

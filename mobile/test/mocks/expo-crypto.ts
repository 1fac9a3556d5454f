import { createHash, randomFillSync, randomUUID } from "node:crypto";

/** The library's own mock returns empty values. */
export const expoCryptoMock = {
  ...jest.requireActual("expo-crypto"),
  randomUUID,
  getRandomValues: randomFillSync,
  digestStringAsync: async (algorithm, data, options) =>
    createHash(algorithm)
      .update(data)
      .digest(options?.encoding ?? "hex"),
};

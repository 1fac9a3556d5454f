import type { PhotoResult, PhotosGateway, PhotoSource } from "@/services/gateways/photos-gateway";

import { SAMPLE_PHOTO } from "./sample-photo";

export interface FakePhotos extends PhotosGateway {
  /** Each source returns `SAMPLE_PHOTO` until this replaces its result. */
  setResult(source: PhotoSource, result: PhotoResult): void;
}

export function createFakePhotos(): FakePhotos {
  const results = new Map<PhotoSource, PhotoResult>();
  return {
    pickPhoto: async (source) => results.get(source) ?? { type: "picked", photo: SAMPLE_PHOTO },
    setResult: (source, result) => void results.set(source, result),
  };
}

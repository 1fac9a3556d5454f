import type { PhotosGateway, PhotoSource } from "../gateways/photos-gateway";
import type { Outbox } from "./outbox";

const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

export type PhotoFailure = "denied" | "tooLarge" | "unreadable";

/** Lets the user pick the draft's photo. Resolves to null when they picked one or cancelled. */
export async function attachPhoto(
  photos: PhotosGateway,
  outbox: Outbox,
  source: PhotoSource,
): Promise<PhotoFailure | null> {
  try {
    const result = await photos.pickPhoto(source);
    if (result.type !== "picked") {
      return result.type === "denied" ? "denied" : null;
    }
    if (result.photo.sizeBytes > MAX_PHOTO_BYTES) {
      return "tooLarge";
    }
    await outbox.setDraftPhoto(result.photo);
    return null;
  } catch {
    return "unreadable";
  }
}

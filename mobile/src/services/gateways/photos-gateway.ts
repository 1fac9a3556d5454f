export type PhotoSource = "camera" | "library";

/** A downscaled JPEG in temporary storage. */
export interface Photo {
  uri: string;
  width: number;
  height: number;
  sizeBytes: number;
}

export type PhotoResult =
  | { type: "picked"; photo: Photo }
  | { type: "cancelled" }
  /** Only the camera needs a permission. */
  | { type: "denied" };

export interface PhotosGateway {
  pickPhoto(source: PhotoSource): Promise<PhotoResult>;
}

import { readData } from "../api/api-client";
import type { CoreServices } from "../core-services";

/** Resolves to the `attachmentUrl` of the photo that is stored under `fileKey`. */
export async function uploadPhoto(
  { api, gateways }: CoreServices,
  fileKey: string,
): Promise<string> {
  const form = new FormData();
  form.append("file", await gateways.files.createFormPart(fileKey));
  // The generated type of a binary field is `string`, so the serializer supplies the real body.
  const attachment = await readData(
    api.POST("/attachments", { body: { file: fileKey }, bodySerializer: () => form }),
  );
  return attachment.url;
}

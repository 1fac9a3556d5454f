import { File } from "expo-file-system";
import { ImageManipulator, type ImageResult, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import type { PhotosGateway } from "../photos-gateway";

const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.8;

/** The pickers can return HEIC, even under a `.jpeg` name, and the server cannot read it. */
async function convertToJpeg(uri: string): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  // The picker can report a size of 0, so the decoded image is measured.
  const original = await context.renderAsync();
  const longerEdge = original.width >= original.height ? "width" : "height";
  if (original[longerEdge] > MAX_EDGE_PIXELS) context.resize({ [longerEdge]: MAX_EDGE_PIXELS });
  const resized = await context.renderAsync();
  try {
    return await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    // A decoded photo holds about 50 MB of native memory.
    [original, resized, context].forEach((nativeObject) => nativeObject.release());
  }
}

async function getLocalFileSize(uri: string): Promise<number> {
  return new File(uri).size;
}

export function createPhotosGateway(getFileSize = getLocalFileSize): PhotosGateway {
  return {
    async pickPhoto(source) {
      const isCamera = source === "camera";
      if (isCamera && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
        return { type: "denied" };
      }
      const launchPicker = isCamera
        ? ImagePicker.launchCameraAsync
        : ImagePicker.launchImageLibraryAsync;
      const asset = (await launchPicker({ mediaTypes: "images" })).assets?.[0];
      if (!asset) return { type: "cancelled" };

      const { uri, width, height } = await convertToJpeg(asset.uri);
      return { type: "picked", photo: { uri, width, height, sizeBytes: await getFileSize(uri) } };
    },
  };
}

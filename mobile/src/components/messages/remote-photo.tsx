import { Image, type ImageContentFit } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useFileSource } from "@/hooks/use-file-source";

import type { PhotoLoadStatus } from "./use-photo-load";

interface RemotePhotoProps {
  url: string;
  contentFit: ImageContentFit;
  onSettled: (status: PhotoLoadStatus) => void;
}

/** Fills its parent with an attachment, which the disk cache keeps for use with no signal. */
export function RemotePhoto({ url, contentFit, onSettled }: RemotePhotoProps): ReactElement {
  const source = useFileSource(url);
  return (
    <Image
      testID="remote-photo"
      source={source}
      contentFit={contentFit}
      // The viewer zooms in, so it needs every pixel.
      allowDownscaling={contentFit === "cover"}
      style={StyleSheet.absoluteFill}
      onLoad={() => onSettled("loaded")}
      onError={() => onSettled("failed")}
    />
  );
}

import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useServices } from "@/hooks/use-services";
import type { StoredPhoto } from "@/services/messaging/outbox-storage";

/** Fills its parent with a photo from the outbox. */
export function LocalPhoto({ photo }: { photo: StoredPhoto }): ReactElement {
  const uri = useServices().gateways.files.getFileUri(photo.fileKey);
  return <Image source={{ uri }} style={StyleSheet.absoluteFill} />;
}

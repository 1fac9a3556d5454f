import ImageOff from "lucide-react-native/icons/image-off";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { StoredPhoto } from "@/services/messaging/outbox-storage";
import type { Attachment } from "@/types/api";

import { LocalPhoto } from "./local-photo";
import { RemotePhoto } from "./remote-photo";
import { usePhotoLoad } from "./use-photo-load";

export function PhotoThumbnail({ photo }: { photo: Attachment | StoredPhoto }): ReactElement {
  const [status, setStatus] = usePhotoLoad();
  // A photo that was just sent stays on screen until the server's copy has loaded.
  const [localPhoto] = useState("fileKey" in photo ? photo : null);
  return (
    <View className="flex-1 items-center justify-center gap-1">
      {status === "failed" && !localPhoto && (
        <>
          <Icon icon={ImageOff} size={28} tone="muted" />
          <Text variant="secondary" tone="muted">
            Photo not loaded
          </Text>
        </>
      )}
      {localPhoto && status !== "loaded" && <LocalPhoto photo={localPhoto} />}
      {"url" in photo && status !== "failed" && (
        <RemotePhoto url={photo.url} contentFit="cover" onSettled={setStatus} />
      )}
    </View>
  );
}

import { router } from "expo-router";
import type { ReactElement } from "react";

import { Pressable } from "@/components/ui/pressable";
import type { StoredPhoto } from "@/services/messaging/outbox-storage";
import type { Attachment } from "@/types/api";

import { PhotoThumbnail } from "./photo-thumbnail";
import { VideoThumbnail } from "./video-thumbnail";

const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 16 / 9;

/** Its size comes from the message, so the thread does not move when the photo loads. */
export function MessageMedia({ media }: { media: Attachment | StoredPhoto }): ReactElement {
  const attachment = "url" in media ? media : null;
  const isVideo = attachment?.kind === "video";
  const aspectRatio = media.width && media.height ? media.width / media.height : MAX_ASPECT_RATIO;
  return (
    <Pressable
      role="button"
      label={isVideo ? "Play video" : "Open photo"}
      disabled={!attachment}
      onPress={() =>
        router.navigate({ pathname: "/attachment", params: { name: attachment?.fileName } })
      }
      className="overflow-hidden rounded-2xl bg-fill"
      style={{ aspectRatio: Math.min(Math.max(aspectRatio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO) }}
    >
      {isVideo ? <VideoThumbnail /> : <PhotoThumbnail photo={media} />}
    </Pressable>
  );
}

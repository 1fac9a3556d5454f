import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";

import { MessageMedia } from "./message-media";
import { isUnsent, type ThreadMessage } from "./thread-rows";

interface MessageBubbleProps {
  message: ThreadMessage;
  isOwn: boolean;
  /** Keeps a recycled row from showing the photo of its previous message. */
  recyclingKey: string;
}

export function MessageBubble({ message, isOwn, recyclingKey }: MessageBubbleProps): ReactElement {
  const media = isUnsent(message) ? message.photo : message.attachment;
  return (
    <View
      className={clsx(
        "max-w-[82%] rounded-card",
        isOwn ? "rounded-br-md bg-solid" : "rounded-bl-md border border-border bg-card",
        media && "w-[264px] p-1",
      )}
    >
      {media && <MessageMedia key={recyclingKey} media={media} />}
      {message.text !== "" && (
        <Text
          selectable
          variant="rowTitle"
          weight="regular"
          tone={isOwn ? "onSolid" : "default"}
          className={media ? "px-2.5 py-1.5" : "px-3.5 py-2"}
        >
          {message.text}
        </Text>
      )}
    </View>
  );
}

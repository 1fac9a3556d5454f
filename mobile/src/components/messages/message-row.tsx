import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";

import { MessageBubble } from "./message-bubble";
import { MessageStatus } from "./message-status";
import { isUnsent, type ThreadRow } from "./thread-rows";

export function MessageRow({ row }: { row: ThreadRow }): ReactElement {
  const { key, dayLabel, message } = row;
  const isOwn = isUnsent(message) || !message.fromStaff;
  return (
    <View className={clsx("gap-1 px-page pb-2.5", isOwn ? "items-end" : "items-start")}>
      {dayLabel !== null && (
        <Text role="heading" variant="secondary" tone="muted" className="self-center py-2">
          {dayLabel}
        </Text>
      )}
      <MessageBubble recyclingKey={key} message={message} isOwn={isOwn} />
      <MessageStatus message={message} />
    </View>
  );
}

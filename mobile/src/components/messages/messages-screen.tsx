import { type ReactElement, useRef } from "react";
import { View } from "react-native";

import { Composer } from "./composer";
import { KeyboardSpacer } from "./keyboard-spacer";
import { Thread } from "./thread";
import type { ThreadListRef } from "./thread-list";

export function MessagesScreen(): ReactElement {
  const listRef: ThreadListRef = useRef(null);
  return (
    <View className="flex-1">
      <Thread listRef={listRef} />
      <Composer onSend={() => listRef.current?.scrollToLatest()} />
      <KeyboardSpacer />
    </View>
  );
}

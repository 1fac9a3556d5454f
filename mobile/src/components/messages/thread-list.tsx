import { FlashList, type FlashListRef } from "@shopify/flash-list";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactElement, type RefObject, useState } from "react";
import { type NativeScrollEvent, View } from "react-native";

import { NextPageFooter } from "@/components/query/paged-list";
import { IconButton } from "@/components/ui/icon-button";
import { useMessages } from "@/hooks/use-messages";
import { useReadReceipt } from "@/hooks/use-read-receipt";
import { useUnreadMessageCount } from "@/hooks/use-unread-message-count";
import { useTheme } from "@/theme/theme-context";

import { MessageRow } from "./message-row";
import type { ThreadRow } from "./thread-rows";

/** As a fraction of the list's height. Within it, a new message scrolls into view. */
const END_THRESHOLD = 0.5;

const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: END_THRESHOLD,
};

export type ThreadListRef = RefObject<FlashListRef<ThreadRow> | null>;

export function ThreadList({
  rows,
  listRef,
}: {
  rows: ThreadRow[];
  listRef: ThreadListRef;
}): ReactElement {
  const query = useMessages();
  const unreadCount = useUnreadMessageCount();
  const { shadows } = useTheme();
  const [isAtEnd, setIsAtEnd] = useState(true);
  useReadReceipt((isAtEnd && query.data) || []);

  function loadOlderMessages(): void {
    if (query.hasNextPage && !query.isFetchNextPageError) {
      void query.fetchNextPage({ cancelRefetch: false });
    }
  }

  return (
    <View className="flex-1">
      <FlashList
        ref={listRef}
        testID="thread"
        data={rows}
        keyExtractor={(row) => row.key}
        renderItem={({ item }) => <MessageRow row={item} />}
        ListHeaderComponent={
          <View className="pt-2">
            <NextPageFooter query={query} />
          </View>
        }
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onStartReached={loadOlderMessages}
        onStartReachedThreshold={1}
        onScroll={({ nativeEvent }) => setIsAtEnd(isNearEnd(nativeEvent))}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      {!isAtEnd && (
        <View
          className="absolute bottom-2 right-page rounded-full bg-fill"
          style={shadows.floating}
        >
          <IconButton
            icon={ChevronDown}
            label="Go to the latest message"
            badgeCount={unreadCount}
            onPress={() => listRef.current?.scrollToEnd({ animated: true })}
          />
        </View>
      )}
    </View>
  );
}

function isNearEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
  return distanceToEnd <= layoutMeasurement.height * END_THRESHOLD;
}

import { FlashList, type FlashListRef } from "@shopify/flash-list";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactElement, type RefObject, useImperativeHandle, useRef, useState } from "react";
import { type NativeScrollEvent, View } from "react-native";

import { NextPageFooter } from "@/components/query/paged-list";
import { IconButton } from "@/components/ui/icon-button";
import { useMessages } from "@/hooks/use-messages";
import { useReadReceipt } from "@/hooks/use-read-receipt";
import { useUnreadMessageCount } from "@/hooks/use-unread-message-count";
import { useTheme } from "@/theme/theme-context";

import { MessageRow } from "./message-row";
import type { ThreadRow } from "./thread-rows";

const END_TOLERANCE = 24;

export type ThreadListRef = RefObject<{ scrollToLatest: () => void } | null>;

interface ThreadListProps {
  rows: ThreadRow[];
  ref: ThreadListRef;
}

export function ThreadList({ rows, ref }: ThreadListProps): ReactElement {
  const query = useMessages();
  const unreadCount = useUnreadMessageCount();
  const { shadows } = useTheme();
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const lastOffsetRef = useRef(0);
  // FlashList's own autoscroll goes by the distance to the end, so one tall photo stops it.
  const [isPinnedToEnd, setIsPinnedToEnd] = useState(true);
  useReadReceipt((isPinnedToEnd && query.data) || []);

  function scrollToLatest(): void {
    setIsPinnedToEnd(true);
    listRef.current?.scrollToEnd({ animated: true });
  }
  useImperativeHandle(ref, () => ({ scrollToLatest }));

  function keepEndVisible(options: { animated: boolean }): void {
    if (isPinnedToEnd) {
      listRef.current?.scrollToEnd(options);
    }
  }

  function handleScroll({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    if (distanceToEnd <= END_TOLERANCE) {
      setIsPinnedToEnd(true);
    } else if (contentOffset.y < lastOffsetRef.current) {
      setIsPinnedToEnd(false);
    }
    lastOffsetRef.current = contentOffset.y;
  }

  function loadOlderMessages(): void {
    if (query.hasNextPage && !query.isFetchNextPageError) {
      void query.fetchNextPage({ cancelRefetch: false });
    }
  }

  return (
    <View className="flex-1" onLayout={() => keepEndVisible({ animated: false })}>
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
        maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
        onStartReached={loadOlderMessages}
        onStartReachedThreshold={1}
        onContentSizeChange={() => keepEndVisible({ animated: true })}
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      {!isPinnedToEnd && (
        <View
          className="absolute bottom-2 right-page rounded-full bg-fill"
          style={shadows.floating}
        >
          <IconButton
            icon={ChevronDown}
            label="Go to the latest message"
            badgeCount={unreadCount}
            onPress={scrollToLatest}
          />
        </View>
      )}
    </View>
  );
}

import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, ReactNode, Ref } from "react";
import { ActivityIndicator, View } from "react-native";

import { Button } from "@/components/ui/button";
import { RefreshControl } from "@/components/ui/refresh-control";
import { useListPadding } from "@/components/ui/use-list-padding";
import { useRefresh } from "@/hooks/use-refresh";
import { useTheme } from "@/theme/theme-context";

import { type QueryResult, QueryState } from "./query-state";

interface PagedQueryResult extends QueryResult<unknown> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: (options: { cancelRefetch: boolean }) => Promise<unknown>;
}

interface PagedListProps<Row> extends FlashListProps<Row> {
  /** Decides the loading, error and paging states. `data` holds the rows derived from it. */
  query: PagedQueryResult;
  screenType: "tab" | "detail";
  skeleton: ReactNode;
  empty: ReactNode;
  offlineMessage?: string;
  ref?: Ref<FlashListRef<Row>>;
}

export function PagedList<Row>({
  query,
  screenType,
  skeleton,
  empty,
  offlineMessage,
  ...listProps
}: PagedListProps<Row>): ReactElement {
  const refresh = useRefresh();
  const padding = useListPadding(screenType);
  return (
    <FlashList
      contentContainerStyle={padding}
      // The default keeps the scroll anchor, which hides a row inserted at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<RefreshControl onRefresh={refresh} />}
      onEndReachedThreshold={1}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetchNextPageError) {
          loadNextPage(query);
        }
      }}
      ListEmptyComponent={
        <QueryState query={query} skeleton={skeleton} offlineMessage={offlineMessage}>
          {() => empty}
        </QueryState>
      }
      ListFooterComponent={<NextPageFooter query={query} />}
      {...listProps}
    />
  );
}

/** Include this in a custom `ListFooterComponent`. */
export function NextPageFooter({ query }: { query: PagedQueryResult }): ReactElement | null {
  const { colors } = useTheme();
  if (!query.hasNextPage) {
    return null;
  }
  return (
    <View className="min-h-20 items-center justify-center">
      {query.isFetchingNextPage ? (
        <ActivityIndicator aria-label="Loading more" color={colors.primary} />
      ) : (
        <Button
          variant="plain"
          size="small"
          label={query.isFetchNextPageError ? "Couldn’t load more. Retry" : "Show more"}
          onPress={() => loadNextPage(query)}
        />
      )}
    </View>
  );
}

function loadNextPage(query: PagedQueryResult): void {
  // Cancelling a running refetch would leave the loaded pages stale.
  void query.fetchNextPage({ cancelRefetch: false });
}

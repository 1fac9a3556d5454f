import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { View } from "react-native";

import { CenterLogo } from "@/components/center/center-logo";
import { QueryState } from "@/components/query/query-state";
import { CardRow, getRowPosition } from "@/components/ui/card-row";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-row";
import { ListSkeleton } from "@/components/ui/list-skeleton";
import { RefreshControl } from "@/components/ui/refresh-control";
import { SectionLabel } from "@/components/ui/section-label";
import { useListPadding } from "@/components/ui/use-list-padding";
import { useCenters } from "@/hooks/use-centers";
import { formatCount } from "@/lib/plural";
import type { Center } from "@/types/api";

import { searchCenters } from "./search-centers";

interface CenterListProps {
  header: ReactElement;
  searchText: string;
  onClearSearch: () => void;
  onSelect: (center: Center) => void;
}

export function CenterList({
  header,
  searchText,
  onClearSearch,
  onSelect,
}: CenterListProps): ReactElement {
  const query = useCenters();
  const padding = useListPadding("detail");
  const centers = searchCenters(query.data ?? [], searchText);
  return (
    <FlashList
      data={centers}
      keyExtractor={(center) => center.id}
      contentContainerStyle={padding}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<RefreshControl onRefresh={query.refetch} />}
      ListHeaderComponent={
        <>
          {header}
          {centers.length > 0 && <SectionLabel title={formatCount(centers.length, "center")} />}
        </>
      }
      ListEmptyComponent={
        <QueryState
          query={query}
          skeleton={<ListSkeleton rowCount={4} />}
          offlineMessage="The list of centers will load as soon as you have a signal."
        >
          {(allCenters) =>
            allCenters.length === 0 ? (
              <EmptyState
                illustration="mountains"
                title="No centers yet"
                message="Ask your ski center when it opens on Slopeday."
              />
            ) : (
              <EmptyState
                illustration="signpost"
                title="No centers match"
                message="Check the spelling, or search for the town instead."
                action={{ label: "Show all centers", onPress: onClearSearch }}
              />
            )
          }
        </QueryState>
      }
      renderItem={({ item: center, index }) => (
        <CardRow position={getRowPosition(index, centers.length)}>
          <ListRow
            title={center.name}
            subtitle={center.town}
            leading={
              <View className="py-1">
                <CenterLogo center={center} size={48} />
              </View>
            }
            hasChevron
            onPress={() => onSelect(center)}
          />
        </CardRow>
      )}
    />
  );
}

import type { FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useEffect, useRef } from "react";
import { ScrollView, View } from "react-native";

import { NextPageFooter, PagedList } from "@/components/query/paged-list";
import { useRequestAction } from "@/components/requests/use-request-action";
import { CardRow } from "@/components/ui/card-row";
import { ListSkeleton } from "@/components/ui/list-skeleton";
import { SectionLabel } from "@/components/ui/section-label";
import { groupIntoSections, type SectionRow } from "@/components/ui/section-rows";
import { useActiveStudent } from "@/hooks/use-active-student";
import { useNow } from "@/hooks/use-now";
import { useInvalidate } from "@/hooks/use-refresh";
import { useSlotDays, useSlots } from "@/hooks/use-slots";
import { formatDate } from "@/lib/format-datetime";
import { queryRoots } from "@/services/cache/query-roots";
import type { ListedSlot } from "@/types/api";

import { DateFilter } from "./date-filter";
import { DayStrip, DayStripSkeleton } from "./day-strip";
import { LessonFilter } from "./lesson-filter";
import { NoMoreSlots, NoSlots } from "./no-slots";
import { useSlotFilter } from "./use-slot-filter";

interface SlotListProps {
  renderSlot: (slot: ListedSlot) => ReactElement;
  /** The height of what floats over the list's end, besides the tab bar. */
  bottomInset: number;
}

/** The filters, the day strip, and the matching slots from the selected day on. */
export function SlotList({ renderSlot, bottomInset }: SlotListProps): ReactElement {
  const student = useActiveStudent();
  const now = useNow();
  const invalidate = useInvalidate();
  const { startDate, setStartDate, ...filterControl } = useSlotFilter(student);
  const { filter } = filterControl;
  const requestAction = useRequestAction(filter);
  const { data: days, isPending: isLoadingDays } = useSlotDays(student.id, filter);
  // Another student or level can have no slot from `startDate` on.
  const hasLaterDay = days?.some(({ date }) => date >= (startDate ?? date)) ?? true;
  const from = (hasLaterDay ? startDate : undefined) ?? filter.from;
  const selectedDate = days?.find(({ date }) => date >= (from ?? date))?.date;
  const query = useSlots(student.id, { ...filter, from });
  const listRef = useRef<FlashListRef<SectionRow<ListedSlot>>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [student.id, filter.includeFull]);

  const rows = groupIntoSections(
    (query.data ?? []).filter(({ start }) => Date.parse(start) > now),
    ({ start }) => formatDate(start, "weekdayLong"),
  );

  return (
    <PagedList
      ref={listRef}
      screenType="tab"
      // Retry also reloads the day strip.
      query={{ ...query, refetch: () => invalidate(queryRoots.slots) }}
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item: row, index }) =>
        row.type === "label" ? (
          <SectionLabel title={row.title} action={index === 0 ? requestAction : undefined} />
        ) : (
          <CardRow position={row.position}>{renderSlot(row.item)}</CardRow>
        )
      }
      ListHeaderComponent={
        <View className="-mx-page gap-3">
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerClassName="gap-2 px-page"
          >
            <DateFilter {...filterControl} />
            <LessonFilter {...filterControl} />
          </ScrollView>
          {days && selectedDate ? (
            <DayStrip
              range={filter}
              days={days}
              selectedDate={selectedDate}
              onSelect={setStartDate}
            />
          ) : null}
          {isLoadingDays && <DayStripSkeleton />}
        </View>
      }
      ListFooterComponent={
        <View style={{ paddingBottom: bottomInset }}>
          <NextPageFooter query={query} />
          {rows.length > 0 && !query.hasNextPage && <NoMoreSlots {...filterControl} />}
        </View>
      }
      skeleton={<ListSkeleton />}
      empty={<NoSlots {...filterControl} />}
      offlineMessage="Places fill up all the time, so finding a lesson needs a connection."
    />
  );
}

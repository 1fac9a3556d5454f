import type { FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { View } from "react-native";

import { PagedList } from "@/components/query/paged-list";
import { CardRow } from "@/components/ui/card-row";
import { ListSkeleton } from "@/components/ui/list-skeleton";
import { SectionLabel } from "@/components/ui/section-label";
import { groupIntoSections, type SectionRow } from "@/components/ui/section-rows";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Skeleton } from "@/components/ui/skeleton";
import { useLessons, type LessonPeriod } from "@/hooks/use-lessons";
import { useToday } from "@/hooks/use-today";
import type { Booking, Student } from "@/types/api";

import { LessonRow } from "./lesson-row";
import { getSectionTitle } from "./lesson-sections";
import { LessonShortcuts } from "./lesson-shortcuts";
import { NextLessonCard } from "./next-lesson-card";
import { NoLaterLessons, NoLessons } from "./no-lessons";
import { useBookingsAction } from "./use-lesson-actions";

const PERIOD_OPTIONS = [
  { value: "upcoming", label: "Upcoming" },
  { value: "completed", label: "Completed" },
] as const;

export function LessonList({ student }: { student: Student }): ReactElement {
  const [period, setPeriod] = useState<LessonPeriod>("upcoming");
  const { query, lessons } = useLessons(student.id, period);
  const today = useToday();
  const bookingsAction = useBookingsAction();
  const listRef = useRef<FlashListRef<SectionRow<Booking>>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [student.id]);

  const isUpcoming = period === "upcoming";
  const nextLesson = isUpcoming ? lessons.find(({ state }) => state !== "Cancelled") : undefined;
  const rows = groupIntoSections(
    lessons.filter((lesson) => lesson !== nextLesson),
    ({ slot }) => getSectionTitle(slot.start, today, period),
  );

  return (
    <PagedList
      ref={listRef}
      screenType="tab"
      query={query}
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item: row, index }) =>
        row.type === "label" ? (
          <SectionLabel title={row.title} action={index === 0 ? bookingsAction : undefined} />
        ) : (
          <CardRow position={row.position}>
            <LessonRow booking={row.item} />
          </CardRow>
        )
      }
      ListHeaderComponent={
        <View className="gap-3">
          <SegmentedControl options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
          {isUpcoming && query.isPending && <Skeleton radius="card" className="h-[170px]" />}
          {nextLesson && <NextLessonCard booking={nextLesson} />}
          <LessonShortcuts />
        </View>
      }
      skeleton={<ListSkeleton rowCount={isUpcoming ? 3 : 5} />}
      empty={
        nextLesson ? (
          <NoLaterLessons />
        ) : (
          <NoLessons period={period} studentName={student.firstName} />
        )
      }
    />
  );
}

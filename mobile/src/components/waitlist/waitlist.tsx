import { type ReactElement, useState } from "react";
import { ScrollView, View } from "react-native";

import { BookingSheet } from "@/components/booking/booking-sheet";
import { openTab } from "@/components/navigation/open-tab";
import { QueryState } from "@/components/query/query-state";
import { EmptyState } from "@/components/ui/empty-state";
import { ListSkeleton } from "@/components/ui/list-skeleton";
import { RefreshControl } from "@/components/ui/refresh-control";
import { SectionLabel } from "@/components/ui/section-label";
import { useListPadding } from "@/components/ui/use-list-padding";
import { useRefresh } from "@/hooks/use-refresh";
import { useWaitlist } from "@/hooks/use-waitlist";
import type { Student, WaitlistEntry } from "@/types/api";

import { LeaveSheet } from "./leave-sheet";
import { WaitlistCard } from "./waitlist-card";

/** The sheets are mounted here, because a successful write removes the entry's card. */
export function Waitlist({ student }: { student: Student }): ReactElement {
  const query = useWaitlist(student.id);
  const refresh = useRefresh();
  const padding = useListPadding("detail");
  const [entryToAccept, setEntryToAccept] = useState<WaitlistEntry | null>(null);
  const [entryToLeave, setEntryToLeave] = useState<WaitlistEntry | null>(null);

  const renderEntries = (entries: WaitlistEntry[]) =>
    entries.length === 0 ? (
      <EmptyState
        illustration="signpost"
        title="Not on any waitlist"
        message={`When a lesson is full, ${student.firstName} can wait for a place. Turn on “Show full lessons” in the filters to find one.`}
        action={{ label: "Find a lesson", onPress: () => openTab("/book") }}
      />
    ) : (
      <>
        <SectionLabel title={`${student.firstName}’s waitlist`} />
        <View className="gap-3">
          {entries.map((entry) => (
            <WaitlistCard
              key={entry.id}
              entry={entry}
              onAccept={() => setEntryToAccept(entry)}
              onLeave={() => setEntryToLeave(entry)}
            />
          ))}
        </View>
      </>
    );

  return (
    <>
      <ScrollView
        contentContainerStyle={padding}
        refreshControl={<RefreshControl onRefresh={refresh} />}
      >
        <QueryState query={query} skeleton={<ListSkeleton rowCount={2} />}>
          {renderEntries}
        </QueryState>
      </ScrollView>
      {entryToAccept && (
        <BookingSheet line={entryToAccept} onClosed={() => setEntryToAccept(null)} />
      )}
      {entryToLeave && <LeaveSheet entry={entryToLeave} onClosed={() => setEntryToLeave(null)} />}
    </>
  );
}

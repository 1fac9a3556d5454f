import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import { StudentSwitcher } from "@/components/navigation/student-switcher";
import { DataScreen } from "@/components/query/data-screen";
import { RequestList } from "@/components/requests/request-list";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Waitlist } from "@/components/waitlist/waitlist";
import { useActiveStudent } from "@/hooks/use-active-student";
import { useMe } from "@/hooks/use-me";
import type { Feature } from "@/types/api";

import { BookingList } from "./booking-list";
import type { BookingsSegment } from "./open-bookings";

const SEGMENTS: { value: BookingsSegment; label: string; feature?: Feature }[] = [
  { value: "bookings", label: "Bookings" },
  { value: "requests", label: "Requests", feature: "requests" },
  { value: "waitlist", label: "Waitlist", feature: "booking" },
];

export function BookingsScreen(): ReactElement {
  const params = useLocalSearchParams<{ segment?: string }>();
  const student = useActiveStudent();
  const { center, students } = useMe();
  const options = SEGMENTS.filter(({ feature }) => !feature || center.features.includes(feature));
  const segment = options.find(({ value }) => value === params.segment)?.value ?? "bookings";

  return (
    <DataScreen title="Bookings & requests" scrollable={false}>
      <View className="gap-2 pt-2">
        {students.length > 1 && <StudentSwitcher />}
        <SegmentedControl
          options={options}
          value={segment}
          onChange={(value) => router.setParams({ segment: value })}
          className="mx-page"
        />
      </View>
      {/* The key starts each student's list at its top. */}
      <View key={student.id} className="flex-1">
        {segment === "bookings" && <BookingList student={student} />}
        {segment === "requests" && <RequestList student={student} screenType="detail" />}
        {segment === "waitlist" && <Waitlist student={student} />}
      </View>
    </DataScreen>
  );
}

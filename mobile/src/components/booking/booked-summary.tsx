import type { ReactElement } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { SegmentedMeter } from "@/components/ui/segmented-meter";
import { SuccessMessage } from "@/components/ui/success-message";
import { Text } from "@/components/ui/text";
import { useMe } from "@/hooks/use-me";
import { formatDate, formatTime } from "@/lib/format-datetime";
import { formatMoney } from "@/lib/money";
import { formatCount } from "@/lib/plural";
import { joinDetails } from "@/lib/text";
import type { Booking, Discipline, PunchCard, Student } from "@/types/api";

import { formatStudentNames, groupByStudent } from "./student-groups";

const DISCIPLINE_VERBS: Record<Discipline, string> = {
  ski: "skis",
  snowboard: "snowboards",
  other: "has a lesson",
};

function describeBookings(bookings: Booking[], students: Student[]): string {
  const names = formatStudentNames(bookings, students);
  const slot = bookings[0]?.slot;
  if (!slot || bookings.length > 1)
    return `${formatCount(bookings.length, "lesson")} for ${names}.`;
  const start = `${formatDate(slot.start, "weekdayLong")} at ${formatTime(slot.start)}`;
  return `${names} ${DISCIPLINE_VERBS[slot.discipline]} on ${start}.\nMeet ${slot.instructorFirstName} at ${slot.meetingPoint}.`;
}

function listPunchCards(bookings: Booking[]): PunchCard[] {
  const cards = bookings.flatMap(({ punchCard }) => punchCard ?? []);
  return [...new Map(cards.map((card) => [card.id, card])).values()];
}

function BalanceLine({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <Text>{label}</Text>
      <Text weight="bold">{value}</Text>
    </View>
  );
}

/** Confirms `bookings`, with the money that is due and the credits that remain. */
export function BookedSummary({ bookings }: { bookings: Booking[] }): ReactElement {
  const { center, students } = useMe();
  const groups = groupByStudent(bookings, students);
  const dueCents = bookings.reduce((sum, { charge }) => sum + charge.amountCents, 0);
  const invoiceNumber = bookings.find((booking) => booking.invoiceNumber)?.invoiceNumber;

  return (
    <View className="gap-2">
      <SuccessMessage title="Booked" message={describeBookings(bookings, students)} />
      {dueCents > 0 && (
        <Card variant="inset">
          <BalanceLine
            label={invoiceNumber ? `Invoice ${invoiceNumber}` : "Pay at the center"}
            value={formatMoney(dueCents, center)}
          />
        </Card>
      )}
      {groups.flatMap(({ student, lines }) =>
        listPunchCards(lines).map((card) => (
          <Card key={card.id} variant="inset" className="gap-2.5">
            <BalanceLine
              label={joinDetails([groups.length > 1 && student.firstName, card.name])}
              value={`${formatCount(card.creditsLeft, "credit")} left`}
            />
            <SegmentedMeter value={card.creditsLeft} max={card.total} label="Credits left" />
          </Card>
        )),
      )}
    </View>
  );
}

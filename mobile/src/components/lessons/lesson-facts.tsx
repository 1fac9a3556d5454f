import type { ReactElement } from "react";
import MapPin from "lucide-react-native/icons/map-pin";
import UsersRound from "lucide-react-native/icons/users-round";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { formatCount } from "@/lib/plural";
import { joinDetails } from "@/lib/text";
import type { Slot } from "@/types/api";

import { DISCIPLINE_LABELS } from "./lesson-labels";

function formatGroupSize({ capacity, booked }: Slot): string {
  if (capacity === 1) return "One to one";
  const students = formatCount(capacity, "student");
  return booked === 0 ? `Up to ${students}` : `${booked} of ${students}`;
}

export function LessonFacts({ slot }: { slot: Slot }): ReactElement {
  return (
    <Card variant="rows">
      <ListRow
        leading={<IconTile icon={MapPin} tone="primary" />}
        title={slot.meetingPoint}
        subtitle="Meeting point"
      />
      <ListRow
        leading={<IconTile icon={UsersRound} tone="info" />}
        title={formatGroupSize(slot)}
        subtitle={joinDetails([
          DISCIPLINE_LABELS[slot.discipline],
          slot.levelName,
          `with ${slot.instructorFirstName}`,
        ])}
      />
      {slot.description !== "" && (
        <Text selectable className="py-3">
          {slot.description}
        </Text>
      )}
      {slot.notes !== "" && (
        <View className="gap-0.5 py-3">
          <Text variant="secondary" tone="muted">
            Notes from the center
          </Text>
          <Text selectable>{slot.notes}</Text>
        </View>
      )}
    </Card>
  );
}

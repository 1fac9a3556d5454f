import type { ReactElement } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { pluralizeNoun } from "@/lib/plural";
import type { Progress } from "@/types/api";

function Total({ value, label }: { value: number; label: string }): ReactElement {
  return (
    <Card accessible aria-label={`${value} ${label}`} className="flex-1">
      <Text variant="title">{value}</Text>
      <Text variant="secondary" tone="muted" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Card>
  );
}

export function AttendanceTotals({ progress }: { progress: Progress }): ReactElement {
  const lessonCount = progress.attendedLessonCount;
  const hours = Number((progress.attendedMinutes / 60).toFixed(1));

  return (
    <View className="mt-3 flex-row gap-3">
      <Total value={lessonCount} label={`${pluralizeNoun(lessonCount, "lesson")} attended`} />
      <Total value={hours} label={`${pluralizeNoun(hours, "hour")} on snow`} />
    </View>
  );
}

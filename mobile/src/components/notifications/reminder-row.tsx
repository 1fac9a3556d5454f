import AlarmClock from "lucide-react-native/icons/alarm-clock";
import type { ReactElement } from "react";
import { View } from "react-native";

import { openLesson } from "@/components/lessons/open-lesson";
import { DateTile } from "@/components/ui/date-tile";
import { IconText } from "@/components/ui/icon-text";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useSelectStudent } from "@/hooks/use-active-student";
import { formatDateTime, formatRelativeDate, formatTime } from "@/lib/format-datetime";
import { joinDetails, joinLabel } from "@/lib/text";
import type { Reminder } from "@/types/api";

interface ReminderRowProps {
  reminder: Reminder;
  today: string;
}

export function ReminderRow({ reminder, today }: ReminderRowProps): ReactElement {
  const { studentId, studentName, bookingId, lessonTitle, lessonStart, dueAt } = reminder;
  const selectStudent = useSelectStudent();
  const dueLabel = `Reminder: ${formatRelativeDate(dueAt, today, "short")}, ${formatTime(dueAt)}`;
  return (
    <Pressable
      role="button"
      label={joinLabel([studentName, lessonTitle, formatDateTime(lessonStart), dueLabel])}
      onPress={() => {
        selectStudent(studentId);
        openLesson(bookingId);
      }}
      className="flex-row items-center gap-3 py-3"
    >
      <DateTile date={lessonStart} />
      <View className="flex-1 gap-px">
        <Text variant="rowTitle">{joinDetails([studentName, formatTime(lessonStart)])}</Text>
        <Text variant="secondary" tone="muted">
          {lessonTitle}
        </Text>
        <IconText icon={AlarmClock} variant="secondary" tone="primary" className="mt-0.5">
          {dueLabel}
        </IconText>
      </View>
    </Pressable>
  );
}

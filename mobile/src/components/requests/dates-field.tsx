import { clsx } from "clsx";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { MultiDateCalendar } from "@/components/ui/multi-date-calendar";
import { Pressable } from "@/components/ui/pressable";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/components/ui/use-announcement";
import { useSheet } from "@/components/ui/use-sheet";
import { useToday } from "@/hooks/use-today";

import { formatDateList } from "./request-labels";
import { getLastRequestDate } from "./request-rules";

const LABEL = "Preferred dates";

interface DatesFieldProps {
  dates: string[];
  error?: string;
  onChange: (dates: string[]) => void;
}

export function DatesField({ dates, error, onChange }: DatesFieldProps): ReactElement {
  const today = useToday();
  const sheet = useSheet();
  const summary = formatDateList(dates) || "Choose dates";
  useAnnouncement(error);

  const editDates = () => {
    // The calendar disables past dates, so the user could not deselect one.
    if (dates.some((date) => date < today)) onChange(dates.filter((date) => date >= today));
    sheet.openSheet();
  };

  return (
    <View className="gap-2">
      <Text variant="label" tone="muted">
        {LABEL}
      </Text>
      <Pressable
        role="button"
        label={`${LABEL}, ${summary}`}
        accessibilityHint={error}
        onPress={editDates}
        className={clsx(
          "min-h-[52px] flex-row items-center gap-3 rounded-input border bg-card px-4 py-3",
          error ? "border-danger" : "border-graphic-soft",
        )}
      >
        <Text tone={dates.length > 0 ? "default" : "muted"} className="flex-1">
          {summary}
        </Text>
        <Icon icon={CalendarDays} tone="primary" />
      </Pressable>
      {error ? (
        <Text variant="secondary" tone="danger">
          {error}
        </Text>
      ) : null}
      <Sheet
        {...sheet.props}
        title={LABEL}
        footer={<Button label="Done" onPress={sheet.props.onClose} />}
      >
        <Text tone={error ? "danger" : "muted"}>{error ?? "Tap every day that would suit."}</Text>
        <MultiDateCalendar
          dates={dates}
          minDate={today}
          maxDate={getLastRequestDate(today)}
          onChange={onChange}
        />
      </Sheet>
    </View>
  );
}

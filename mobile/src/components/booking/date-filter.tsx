import CalendarDays from "lucide-react-native/icons/calendar-days";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { RangeCalendar } from "@/components/ui/range-calendar";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useSheet } from "@/components/ui/use-sheet";
import { useToday } from "@/hooks/use-today";
import { addDays, type DateRange, DAYS_PER_WEEK } from "@/lib/datetime";
import { formatDateRange } from "@/lib/format-datetime";

import { ANY_DATE, type SlotFilterControl } from "./use-slot-filter";

export function DateFilter({
  filter: { from, to },
  updateFilter,
}: SlotFilterControl): ReactElement {
  const today = useToday();
  const sheet = useSheet();
  const initialRange = { from: from ?? today, to: to ?? addDays(today, DAYS_PER_WEEK - 1) };
  const [draft, setDraft] = useState(initialRange);
  const label = from && to ? formatDateRange(from, to) : "Any date";

  const editRange = () => {
    setDraft(initialRange);
    sheet.openSheet();
  };
  const applyRange = (range: Partial<DateRange>) => {
    updateFilter(range);
    sheet.closeSheet();
  };

  return (
    <>
      <Chip
        icon={CalendarDays}
        label={label}
        accessibilityLabel={`Dates, ${label}`}
        selected={from !== undefined}
        onPress={editRange}
      />
      <Sheet
        {...sheet.props}
        title="Dates"
        footer={
          <>
            <Button
              label={`Show ${formatDateRange(draft.from, draft.to)}`}
              onPress={() => applyRange(draft)}
            />
            {from !== undefined && (
              <Button
                variant="plain"
                size="small"
                label="Show any date"
                onPress={() => applyRange(ANY_DATE)}
              />
            )}
          </>
        }
      >
        <Text tone="muted">Tap the first day, then the last.</Text>
        <RangeCalendar range={draft} minDate={today} onChange={setDraft} />
      </Sheet>
    </>
  );
}

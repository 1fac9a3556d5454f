import { useState } from "react";

import { getInitialSlotFilter, type SlotFilter } from "@/hooks/use-slots";
import { useToday } from "@/hooks/use-today";
import type { Student } from "@/types/api";

export interface SlotFilterControl {
  filter: SlotFilter;
  updateFilter: (changes: Partial<SlotFilter>) => void;
}

interface SlotSearchState extends SlotFilterControl {
  /** The day that was tapped in the strip. A new date range clears it. */
  startDate?: string;
  setStartDate: (date: string) => void;
}

export const ANY_DATE = { from: undefined, to: undefined };

/** Each student has a level filter that starts at their own level. The other fields are shared. */
export function useSlotFilter(student: Student): SlotSearchState {
  const today = useToday();
  const [sharedFilter, setSharedFilter] = useState<Partial<Omit<SlotFilter, "level">>>({});
  const [levelFilters, setLevelFilters] = useState<Record<string, Pick<SlotFilter, "level">>>({});
  const [startDate, setStartDate] = useState<string>();

  const hasRangeEnded = sharedFilter.to !== undefined && sharedFilter.to < today;
  const filter = {
    ...getInitialSlotFilter(student),
    ...sharedFilter,
    ...(hasRangeEnded && ANY_DATE),
    ...levelFilters[student.id],
  };

  const updateFilter = (changes: Partial<SlotFilter>) => {
    const { level, ...sharedFields } = { ...filter, ...changes };
    setSharedFilter(sharedFields);
    if (level !== filter.level) setLevelFilters({ ...levelFilters, [student.id]: { level } });
    if (sharedFields.from !== filter.from || sharedFields.to !== filter.to) setStartDate(undefined);
  };
  return { filter, updateFilter, startDate, setStartDate };
}

import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { DISCIPLINE_LABELS } from "@/components/lessons/lesson-labels";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { ChipGroup } from "@/components/ui/chip-group";
import { Sheet } from "@/components/ui/sheet";
import { useSheet } from "@/components/ui/use-sheet";
import { useActiveStudent } from "@/hooks/use-active-student";
import { useMe } from "@/hooks/use-me";

import { DISCIPLINE_OPTIONS } from "./booking-labels";
import { FullLessonsSwitch } from "./full-lessons-switch";
import type { SlotFilterControl } from "./use-slot-filter";

/** The discipline and level chips, and the sheet that edits both. */
export function LessonFilter({ filter, updateFilter }: SlotFilterControl): ReactElement {
  const student = useActiveStudent();
  const levelOptions = useMe().levels.map(({ code, name }) => ({ value: code, label: name }));
  const sheet = useSheet();
  const [draft, setDraft] = useState(filter);
  // The level is set from the start, so it comes first and stays in view on a narrow phone.
  const chips = [
    { name: "Level", selection: levelOptions.find(({ value }) => value === filter.level)?.label },
    { name: "Discipline", selection: filter.discipline && DISCIPLINE_LABELS[filter.discipline] },
  ];

  const editFilter = () => {
    setDraft(filter);
    sheet.openSheet();
  };
  const applyDraft = () => {
    updateFilter(draft);
    sheet.closeSheet();
  };

  return (
    <>
      {chips.map(({ name, selection }) => (
        <Chip
          key={name}
          hasMenu
          label={selection ?? name}
          accessibilityLabel={`${name}, ${selection ?? "All"}`}
          selected={selection !== undefined}
          onPress={editFilter}
        />
      ))}
      <Sheet
        {...sheet.props}
        title="Filters"
        footer={<Button label="Show lessons" onPress={applyDraft} />}
      >
        <View className="gap-5 py-1">
          <ChipGroup
            label="Discipline"
            options={[{ value: undefined, label: "All" }, ...DISCIPLINE_OPTIONS]}
            value={draft.discipline}
            onChange={(discipline) => setDraft({ ...draft, discipline })}
          />
          <ChipGroup
            label={`Level · ${student.firstName} is at ${student.levelName}`}
            options={[{ value: undefined, label: "All levels" }, ...levelOptions]}
            value={draft.level}
            onChange={(level) => setDraft({ ...draft, level })}
          />
          <Card variant="insetRows">
            <FullLessonsSwitch
              value={draft.includeFull}
              onChange={(includeFull) => setDraft({ ...draft, includeFull })}
            />
          </Card>
        </View>
      </Sheet>
    </>
  );
}

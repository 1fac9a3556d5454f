import type { ReactElement } from "react";

import { useContactCenter } from "@/components/center/use-contact-center";
import { useRequestAction } from "@/components/requests/use-request-action";
import type { Action } from "@/components/ui/action";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { SectionLabel } from "@/components/ui/section-label";
import { useActiveStudent } from "@/hooks/use-active-student";

import { FullLessonsSwitch } from "./full-lessons-switch";
import { ANY_DATE, type SlotFilterControl } from "./use-slot-filter";

function getWiderSearchAction({ filter, updateFilter }: SlotFilterControl): Action | null {
  if (filter.from || filter.discipline || filter.level) {
    return {
      label: "Clear filters",
      onPress: () => updateFilter({ ...ANY_DATE, discipline: undefined, level: undefined }),
    };
  }
  if (filter.includeFull) return null;
  return { label: "Show full lessons", onPress: () => updateFilter({ includeFull: true }) };
}

export function NoSlots(props: SlotFilterControl): ReactElement {
  const { firstName } = useActiveStudent();
  const contactAction = useContactCenter();
  const { label, onPress } = useRequestAction(props.filter) ?? contactAction;

  return (
    <EmptyState
      title="No lessons match"
      message={`Tell the center which days suit ${firstName} and they will look for a place.`}
      action={{ label, onPress }}
      secondaryAction={getWiderSearchAction(props)}
    />
  );
}

/** Follows the last slot of a search. */
export function NoMoreSlots({ filter, updateFilter }: SlotFilterControl): ReactElement {
  const contactAction = useContactCenter();
  const { icon, label, onPress } = useRequestAction(filter) ?? contactAction;

  return (
    <>
      <SectionLabel title="Nothing suitable?" />
      <Card variant="rows">
        <FullLessonsSwitch
          value={filter.includeFull}
          onChange={(includeFull) => updateFilter({ includeFull })}
        />
        <ListRow
          leading={<IconTile icon={icon} tone="primary" />}
          title={label}
          titleWeight="medium"
          subtitle="Say which days suit you"
          onPress={onPress}
        />
      </Card>
    </>
  );
}

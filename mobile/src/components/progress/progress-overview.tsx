import type { ReactElement } from "react";
import ChartLine from "lucide-react-native/icons/chart-line";

import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { SectionLabel } from "@/components/ui/section-label";
import type { Progress } from "@/types/api";

import { AttendanceTotals } from "./attendance-totals";
import { LevelCard } from "./level-card";
import { LevelSteps } from "./level-steps";
import { SkillHistory } from "./skill-history";

export function ProgressOverview({ progress }: { progress: Progress }): ReactElement {
  return (
    <>
      <LevelCard progress={progress} />
      <AttendanceTotals progress={progress} />
      <SectionLabel title="Skills" />
      <Card variant="rows">
        {progress.skills.map((skill) => (
          <SkillHistory key={skill.name} skill={skill} />
        ))}
        {progress.skills.length === 0 && (
          <ListRow
            leading={<IconTile icon={ChartLine} tone="primary" />}
            title="No scores yet"
            subtitle="Each skill gets a chart after the first evaluated lesson."
          />
        )}
      </Card>
      <SectionLabel title="Levels" />
      <LevelSteps progress={progress} />
    </>
  );
}

import type { ReactElement } from "react";
import { View } from "react-native";

import { ScoreMeter } from "@/components/progress/score-meter";
import { SkillHeading } from "@/components/progress/skill-heading";
import { Card } from "@/components/ui/card";
import { StatusBadge } from "@/components/ui/status-badge";
import { Text } from "@/components/ui/text";
import type { Evaluation } from "@/types/api";

import { NewLevelCard } from "./new-level-card";

interface EvaluationCardProps {
  evaluation: Evaluation;
  instructorName: string;
}

export function EvaluationCard({ evaluation, instructorName }: EvaluationCardProps): ReactElement {
  const { skills, comment, levelRaised } = evaluation;
  const resultingLevelName = evaluation.newLevelName ?? evaluation.previousLevelName;

  return (
    <View className="gap-3">
      {levelRaised && <NewLevelCard evaluation={evaluation} />}
      <Card className="gap-3">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text role="heading" variant="rowTitle">
            Evaluation
          </Text>
          {!levelRaised && <StatusBadge tone="primary" label={`Level: ${resultingLevelName}`} />}
        </View>
        {skills.map(({ name, score }) => (
          <View key={name} className="gap-1.5">
            <SkillHeading name={name} score={score} />
            <ScoreMeter name={name} score={score} />
          </View>
        ))}
        {comment !== "" && (
          <Card variant="inset" className="gap-0.5">
            <Text selectable>{comment}</Text>
            <Text variant="secondary" tone="muted">
              {instructorName}, instructor
            </Text>
          </Card>
        )}
      </Card>
    </View>
  );
}

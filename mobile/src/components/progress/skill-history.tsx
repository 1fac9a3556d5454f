import type { ReactElement } from "react";
import { View } from "react-native";

import { StatusBadge } from "@/components/ui/status-badge";
import { Text } from "@/components/ui/text";
import { formatDate } from "@/lib/format-datetime";
import type { Progress } from "@/types/api";

import { ScoreChart } from "./score-chart";
import { ScoreMeter } from "./score-meter";
import { MAX_SCORE, SkillHeading } from "./skill-heading";

const SPOKEN_SCORE_COUNT = 5;

export function SkillHistory({
  skill: { name, scores },
}: {
  skill: Progress["skills"][number];
}): ReactElement | null {
  const first = scores[0];
  const latest = scores.at(-1);
  if (!first || !latest) return null;

  const scoreGain = latest.score - first.score;
  const spokenScores = scores
    .slice(-SPOKEN_SCORE_COUNT)
    .map(({ score, date }) => `${score} on ${formatDate(date, "long")}`)
    .join(", ");

  return (
    <View
      accessible
      role="img"
      aria-label={`${name}, scores out of ${MAX_SCORE}: ${spokenScores}`}
      className="gap-1.5 py-4"
    >
      <SkillHeading
        name={name}
        score={latest.score}
        badge={scoreGain > 0 && <StatusBadge label={`+${scoreGain}`} tone="success" />}
      />
      {scores.length > 1 ? (
        <ScoreChart scores={scores.map(({ score }) => score)} />
      ) : (
        <ScoreMeter name={name} score={latest.score} />
      )}
      <View className="flex-row flex-wrap justify-between gap-x-2">
        {[...new Set([first, latest])].map(({ bookingId, date }) => (
          <Text key={bookingId} variant="badge" weight="regular" tone="muted">
            {formatDate(date, "shortWithYear")}
          </Text>
        ))}
      </View>
    </View>
  );
}

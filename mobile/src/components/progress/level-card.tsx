import type { ReactElement } from "react";
import { View } from "react-native";

import { GradientCard } from "@/components/ui/gradient-card";
import { Text } from "@/components/ui/text";
import { formatDate } from "@/lib/format-datetime";
import { joinDetails } from "@/lib/text";
import type { Progress } from "@/types/api";

export function LevelCard({
  progress: { levels, levelCode },
}: {
  progress: Progress;
}): ReactElement | null {
  const levelIndex = levels.findIndex(({ code }) => code === levelCode);
  const level = levels[levelIndex];
  const nextLevel = levels[levelIndex + 1];
  if (!level) return null;

  return (
    <GradientCard>
      <Text variant="label">
        {joinDetails(["Current level", `${levelIndex + 1} of ${levels.length}`])}
      </Text>
      <Text variant="figure">{level.name}</Text>
      <View className="w-4/5">
        {level.reachedOn !== null && (
          <Text weight="medium">Since {formatDate(level.reachedOn, "longWithYear")}</Text>
        )}
        <Text>{nextLevel ? `Next up: ${nextLevel.name}` : "The center’s highest level"}</Text>
      </View>
    </GradientCard>
  );
}

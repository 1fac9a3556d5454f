import type { ReactElement } from "react";
import { View } from "react-native";

import { GradientCard } from "@/components/ui/gradient-card";
import { Text } from "@/components/ui/text";
import { formatDate } from "@/lib/format-datetime";
import { joinDetails } from "@/lib/text";
import type { Progress } from "@/types/api";

const MAX_SHORT_NAME_LENGTH = 10;

export function LevelCard({
  progress: { levels, levelCode },
}: {
  progress: Progress;
}): ReactElement | null {
  const levelIndex = levels.findIndex(({ code }) => code === levelCode);
  const level = levels[levelIndex];
  const nextLevel = levels[levelIndex + 1];
  if (!level) return null;
  const isNameLong = level.name.length > MAX_SHORT_NAME_LENGTH;

  return (
    <GradientCard wideText={isNameLong}>
      <Text variant="label">
        {joinDetails(["Current level", `${levelIndex + 1} of ${levels.length}`])}
      </Text>
      <View className="w-4/5">
        <Text variant={isNameLong ? "heading" : "figure"}>{level.name}</Text>
        {level.reachedOn !== null && (
          <Text weight="medium">Since {formatDate(level.reachedOn, "longWithYear")}</Text>
        )}
        <Text>{nextLevel ? `Next up: ${nextLevel.name}` : "The center’s highest level"}</Text>
      </View>
    </GradientCard>
  );
}

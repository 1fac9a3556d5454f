import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";

export const MIN_SCORE = 1;
export const MAX_SCORE = 5;

interface SkillHeadingProps {
  name: string;
  score: number;
  badge?: ReactNode;
}

/** Hidden from screen readers, which get the same facts from the meter or chart below it. */
export function SkillHeading({ name, score, badge }: SkillHeadingProps): ReactElement {
  return (
    <View aria-hidden className="flex-row items-center gap-2">
      <Text className="flex-1">{name}</Text>
      {badge}
      <Text weight="bold">
        {score}
        <Text variant="secondary" weight="bold" tone="muted">
          {` / ${MAX_SCORE}`}
        </Text>
      </Text>
    </View>
  );
}

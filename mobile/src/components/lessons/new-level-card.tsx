import type { ReactElement } from "react";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import { View } from "react-native";

import { GradientCard } from "@/components/ui/gradient-card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { Evaluation } from "@/types/api";

const MAX_SHORT_LINE_LENGTH = 14;

export function NewLevelCard({ evaluation }: { evaluation: Evaluation }): ReactElement {
  const { previousLevelName, newLevelName } = evaluation;
  const hasLongLine = `${previousLevelName}${newLevelName}`.length > MAX_SHORT_LINE_LENGTH;

  return (
    <GradientCard mountains="medium" wideText={hasLongLine}>
      <View
        accessible
        aria-label={`New level reached: from ${previousLevelName} to ${newLevelName}`}
      >
        <Text variant="label">New level reached</Text>
        <View className="mt-1 w-4/5 flex-row flex-wrap items-center gap-x-2.5">
          <Text variant="heading" weight="medium" className="shrink">
            {previousLevelName}
          </Text>
          <Icon icon={ArrowRight} />
          <Text variant="title" className="shrink">
            {newLevelName}
          </Text>
        </View>
      </View>
    </GradientCard>
  );
}

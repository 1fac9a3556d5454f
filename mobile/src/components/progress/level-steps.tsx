import type { ReactElement } from "react";
import { clsx } from "clsx";
import Check from "lucide-react-native/icons/check";
import Flag from "lucide-react-native/icons/flag";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { StatusBadge } from "@/components/ui/status-badge";
import { Text } from "@/components/ui/text";
import { formatDate } from "@/lib/format-datetime";
import { joinLabel } from "@/lib/text";
import type { Progress } from "@/types/api";

const STEP_STATES = {
  passed: { label: "reached", marker: "bg-primary-tint" },
  current: { label: "current level", marker: "bg-solid" },
  future: { label: "not reached yet", marker: "border-2 border-graphic-soft" },
};

interface LevelStepProps {
  level: Progress["levels"][number];
  isCurrent: boolean;
  isLast: boolean;
}

function getStepState({ level, isCurrent }: LevelStepProps): keyof typeof STEP_STATES {
  if (isCurrent) return "current";
  return level.isReached ? "passed" : "future";
}

function LevelStep(props: LevelStepProps): ReactElement {
  const { level, isLast } = props;
  const state = getStepState(props);
  const { label, marker } = STEP_STATES[state];
  const date = level.reachedOn && formatDate(level.reachedOn, "shortWithYear");

  return (
    <View
      accessible
      aria-label={joinLabel([level.name, label, date, level.description])}
      className="flex-row gap-3"
    >
      <View className="items-center">
        <View className={clsx("h-7 w-7 items-center justify-center rounded-full", marker)}>
          {state === "passed" && <Icon icon={Check} size={16} strokeWidth={3} tone="primary" />}
          {state === "current" && <Icon icon={Flag} size={14} strokeWidth={2.5} tone="onSolid" />}
        </View>
        {!isLast && (
          <View
            className={clsx(
              "my-1 w-0.5 grow rounded-full",
              state === "passed" ? "bg-accent" : "bg-border",
            )}
          />
        )}
      </View>
      <View className={clsx("flex-1", !isLast && "pb-4")}>
        <View className="min-h-7 flex-row flex-wrap content-center items-center gap-x-2">
          <Text variant="rowTitle" tone={state === "future" ? "muted" : "default"}>
            {level.name}
          </Text>
          {state === "current" && <StatusBadge label="Current" tone="primary" />}
          <Text variant="secondary" tone="muted" className="grow text-right">
            {date}
          </Text>
        </View>
        {level.description !== "" && (
          <Text variant="secondary" tone="muted">
            {level.description}
          </Text>
        )}
      </View>
    </View>
  );
}

export function LevelSteps({
  progress: { levels, levelCode },
}: {
  progress: Progress;
}): ReactElement {
  return (
    <Card>
      {levels.map((level, index) => (
        <LevelStep
          key={level.code}
          level={level}
          isCurrent={level.code === levelCode}
          isLast={index === levels.length - 1}
        />
      ))}
    </Card>
  );
}

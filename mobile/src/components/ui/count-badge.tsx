import type { ReactElement } from "react";
import { clsx } from "clsx";
import { View } from "react-native";

import { Text } from "./text";

const MAX_COUNT = 99;

interface CountBadgeProps {
  count: number;
  className?: string;
}

/** Renders nothing for a `count` of 0. The parent control states the count in its label. */
export function CountBadge({ count, className }: CountBadgeProps): ReactElement | null {
  if (count <= 0) return null;

  return (
    <View
      className={clsx(
        "h-[18px] min-w-[18px] items-center justify-center rounded-full bg-alert px-1",
        className,
      )}
    >
      <Text variant="tab" weight="bold" tone="onSolid" numberOfLines={1}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

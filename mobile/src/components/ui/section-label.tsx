import type { ReactElement } from "react";
import { clsx } from "clsx";
import { View } from "react-native";

import type { Action } from "./action";
import { Pressable } from "./pressable";
import { Text } from "./text";

interface SectionLabelProps {
  title: string;
  action?: Action;
  className?: string;
}

/** Its height includes the space between two cards, so it needs no margin. */
export function SectionLabel({ title, action, className }: SectionLabelProps): ReactElement {
  return (
    <View
      className={clsx(
        "flex-row flex-wrap-reverse items-center justify-between gap-x-3 pt-1",
        className,
      )}
    >
      <Text role="heading" variant="label" tone="muted" className="shrink py-3.5">
        {title}
      </Text>
      {action && (
        <Pressable role="button" className="min-h-11 min-w-11 items-end justify-center" {...action}>
          <Text variant="secondary" weight="bold" tone="primary">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

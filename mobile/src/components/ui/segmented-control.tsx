import type { ReactElement } from "react";
import { clsx } from "clsx";
import { View } from "react-native";

import { Pressable } from "./pressable";
import { TAB_LIST_PROPS } from "./tab-list-props";
import { Text } from "./text";

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View {...TAB_LIST_PROPS} className={clsx("flex-row rounded-input bg-fill", className)}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            label={option.label}
            selected={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-1 p-[3px]"
          >
            <View
              className={clsx(
                "grow items-center justify-center rounded-[11px] p-1",
                isSelected ? "bg-card" : "bg-fill",
              )}
            >
              <Text
                weight={isSelected ? "bold" : "medium"}
                tone={isSelected ? "primary" : "muted"}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.5}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

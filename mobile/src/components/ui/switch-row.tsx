import type { ReactElement } from "react";
import { Switch, View } from "react-native";

import { useTheme } from "@/theme/theme-context";

import { ListRow, type ListRowProps } from "./list-row";
import { Pressable } from "./pressable";

interface SwitchRowProps extends Pick<ListRowProps, "title" | "leading" | "disabled"> {
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, because the native switch is under 44 points high. */
export function SwitchRow({
  title,
  subtitle,
  leading,
  value,
  onChange,
  disabled,
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Pressable
      role="switch"
      label={title}
      accessibilityHint={subtitle}
      checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <ListRow
        title={title}
        titleWeight="medium"
        subtitle={subtitle}
        leading={leading}
        control={
          <View aria-hidden className="pointer-events-none">
            <Switch
              value={value}
              disabled={disabled}
              trackColor={{ false: colors.graphic, true: colors.accent }}
              ios_backgroundColor={colors.graphic}
              thumbColor={colors.white}
            />
          </View>
        }
      />
    </Pressable>
  );
}

import type { ReactElement } from "react";

import { ListRow, type ListRowProps } from "./list-row";
import { Pressable } from "./pressable";
import { SwitchIndicator } from "./switch-indicator";

interface SwitchRowProps extends Pick<ListRowProps, "title" | "leading" | "disabled"> {
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, because a switch alone is under 44 points high. */
export function SwitchRow({
  title,
  subtitle,
  leading,
  value,
  onChange,
  disabled,
}: SwitchRowProps): ReactElement {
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
        control={<SwitchIndicator value={value} disabled={disabled} />}
      />
    </Pressable>
  );
}

import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { joinLabel } from "@/lib/text";
import type { FontWeight } from "@/theme/typography";

import { Icon } from "./icon";
import { Pressable } from "./pressable";
import { Text } from "./text";
import { useIsNarrow } from "./use-is-narrow";

const MIN_INLINE_WIDTH = 300;

export interface ListRowProps {
  title: string;
  titleWeight?: FontWeight;
  /** One line, or several. Empty lines are omitted. */
  subtitle?: string | null | readonly (string | null | undefined)[];
  leading?: ReactNode;
  /** Badges or amounts at the right. With large text they move below the subtitle. */
  trailing?: ReactNode;
  /** Secondary text at the right, placed like `trailing`. */
  value?: string;
  /** A fixed-size control that always stays at the right. */
  control?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  /** The accessibility label of a pressable row. Defaults to its title, subtitle and value. */
  label?: string;
  /** Defaults to true for a pressable row with neither `trailing` nor `control`. */
  hasChevron?: boolean;
}

export function ListRow({
  title,
  titleWeight,
  subtitle,
  leading,
  trailing,
  value,
  control,
  onPress,
  disabled,
  label,
  hasChevron,
}: ListRowProps): ReactElement {
  const isStacked = useIsNarrow(MIN_INLINE_WIDTH);
  const subtitleLines = [subtitle].flat().filter(Boolean);
  const details = Boolean(value || trailing) && (
    <View className={isStacked ? "items-start gap-1" : "items-end gap-1 py-1"}>
      {value ? (
        <Text variant="secondary" tone="muted">
          {value}
        </Text>
      ) : null}
      {trailing}
    </View>
  );
  const content = (
    <View className="min-h-14 flex-row items-center gap-3 py-2">
      {leading}
      <View className="flex-1 items-start gap-px py-1">
        <Text variant="rowTitle" weight={titleWeight} className="self-stretch">
          {title}
        </Text>
        {subtitleLines.map((line, index) => (
          <Text key={index} variant="secondary" tone="muted" className="self-stretch">
            {line}
          </Text>
        ))}
        {isStacked && details}
      </View>
      {!isStacked && details}
      {control}
      {(hasChevron ?? (onPress && !trailing && !control)) && (
        <Icon icon={ChevronRight} tone="muted" />
      )}
    </View>
  );

  if (!onPress) return content;
  return (
    <Pressable
      role="button"
      label={label ?? joinLabel([title, ...subtitleLines, value])}
      disabled={disabled}
      onPress={onPress}
    >
      {content}
    </Pressable>
  );
}

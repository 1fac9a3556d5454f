import { clsx } from "clsx";
import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { View } from "react-native";

import { DISCIPLINE_LABELS } from "@/components/lessons/lesson-labels";
import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { StatusBadge } from "@/components/ui/status-badge";
import { Text } from "@/components/ui/text";
import { useIsNarrow } from "@/components/ui/use-is-narrow";
import { useCenter } from "@/hooks/use-me";
import { formatDate, formatTime, formatTimeRange } from "@/lib/format-datetime";
import { joinDetails, joinLabel } from "@/lib/text";
import type { ListedSlot } from "@/types/api";

import { getSlotBadge, listPriceParts } from "./booking-labels";

interface SlotRowProps {
  slot: ListedSlot;
  /** Whether the slot is in the basket. Any boolean makes the row a checkbox. */
  checked?: boolean;
  onPress: () => void;
}

function CheckMark({ checked }: { checked: boolean }): ReactElement {
  return (
    <View
      className={clsx(
        "h-7 w-7 items-center justify-center self-center rounded-full",
        checked ? "bg-solid" : "bg-primary-tint",
      )}
    >
      <Icon icon={checked ? Check : Plus} size={17} tone={checked ? "onSolid" : "primary"} />
    </View>
  );
}

export function SlotRow({ slot, checked, onPress }: SlotRowProps): ReactElement {
  const isNarrow = useIsNarrow();
  const [price = "Free", fallbackPrice] = listPriceParts(
    slot.priceCredits,
    slot.priceCents,
    useCenter(),
  );
  const priceNote = fallbackPrice && `or ${fallbackPrice}`;
  const badge = getSlotBadge(slot);
  const details = [DISCIPLINE_LABELS[slot.discipline], slot.levelName, slot.instructorFirstName];
  const label = joinLabel([
    slot.title,
    formatDate(slot.start, "weekdayLong"),
    formatTimeRange(slot.start, slot.end),
    ...details,
    slot.meetingPoint,
    price,
    priceNote,
    badge.label,
  ]);

  return (
    <Pressable
      role={checked === undefined ? "button" : "checkbox"}
      label={label}
      checked={checked}
      onPress={onPress}
      className="flex-row gap-2.5 py-3.5"
    >
      <View className="min-w-12 gap-px">
        <Text variant="rowTitle">{formatTime(slot.start)}</Text>
        <Text variant="secondary" tone="muted">
          {formatTime(slot.end)}
        </Text>
      </View>
      <View className={clsx("flex-1 gap-1.5", !isNarrow && "flex-row")}>
        <View className={clsx("gap-px", !isNarrow && "flex-1")}>
          <Text variant="rowTitle">{slot.title}</Text>
          <Text variant="secondary" tone="muted">
            {joinDetails(details)}
          </Text>
          <Text variant="secondary" tone="muted" numberOfLines={2}>
            {slot.meetingPoint}
          </Text>
        </View>
        <View className={isNarrow ? "flex-row flex-wrap items-center gap-x-2" : "items-end"}>
          <Text variant="rowTitle">{price}</Text>
          {priceNote ? (
            <Text variant="secondary" tone="muted">
              {priceNote}
            </Text>
          ) : null}
          <StatusBadge {...badge} className="my-0.5" />
        </View>
      </View>
      {checked !== undefined && <CheckMark checked={checked} />}
    </Pressable>
  );
}

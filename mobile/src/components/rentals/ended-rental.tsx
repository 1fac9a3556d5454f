import CalendarX from "lucide-react-native/icons/calendar-x";
import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { View } from "react-native";

import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { formatDate } from "@/lib/format-datetime";
import type { RentalCard } from "@/types/api";

/** Replaces the QR code, so that an ended rental cannot pass for a current one at the desk. */
export function EndedRental({
  card: { returnedOn, validTo, code },
}: {
  card: RentalCard;
}): ReactElement {
  return (
    <View className="items-center gap-1 pt-2">
      <IconTile icon={returnedOn ? Check : CalendarX} tone={returnedOn ? "success" : "warning"} />
      <Text variant="rowTitle" className="mt-2 text-center">
        {returnedOn
          ? `Returned on ${formatDate(returnedOn, "long")}`
          : `Expired on ${formatDate(validTo, "long")}`}
      </Text>
      {!returnedOn && (
        <Text tone="muted" className="text-center">
          If you still have it, please bring it back to the rental desk.
        </Text>
      )}
      <Text
        selectable
        variant="secondary"
        tone="muted"
        className="text-center"
      >{`Code ${code}`}</Text>
    </View>
  );
}

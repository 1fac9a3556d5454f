import { router } from "expo-router";
import QrCode from "lucide-react-native/icons/qr-code";
import type { ReactElement } from "react";

import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { StatusBadge } from "@/components/ui/status-badge";
import { useIsNarrow } from "@/components/ui/use-is-narrow";
import { formatDateRange } from "@/lib/format-datetime";
import { joinDetails, joinLabel } from "@/lib/text";
import type { RentalCard } from "@/types/api";

import { hasRentalEnded } from "./rental-state";

export function RentalCardRow({ card }: { card: RentalCard }): ReactElement {
  const isNarrow = useIsNarrow();
  const hasEnded = hasRentalEnded(card);
  const period = formatDateRange(card.validFrom, card.validTo);
  return (
    <ListRow
      title={card.item}
      subtitle={joinDetails([period, card.state === "Upcoming" && "Upcoming"])}
      leading={
        !(isNarrow && hasEnded) && <IconTile icon={QrCode} tone={hasEnded ? "neutral" : "info"} />
      }
      trailing={hasEnded && <StatusBadge label={card.state} tone="neutral" />}
      label={joinLabel([card.item, period, card.state])}
      onPress={() => router.navigate(`/rental-card/${card.id}`)}
    />
  );
}

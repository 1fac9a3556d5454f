import { router } from "expo-router";
import Ticket from "lucide-react-native/icons/ticket";
import type { ReactElement } from "react";

import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { StatusBadge } from "@/components/ui/status-badge";
import { useIsNarrow } from "@/components/ui/use-is-narrow";
import type { PunchCard } from "@/types/api";

import {
  formatCreditsLeft,
  formatExpiry,
  getPunchCardBadge,
  getPunchCardLabel,
} from "./punch-card-labels";

export function PunchCardRow({ card }: { card: PunchCard }): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <ListRow
      title={card.name}
      subtitle={[formatCreditsLeft(card), formatExpiry(card, "shortWithYear")]}
      leading={
        !isNarrow && (
          <IconTile icon={Ticket} tone={card.state === "Active" ? "primary" : "neutral"} />
        )
      }
      trailing={<StatusBadge {...getPunchCardBadge(card)} />}
      label={getPunchCardLabel(card)}
      onPress={() => router.navigate(`/punch-card/${card.id}`)}
    />
  );
}

import type { ReactElement } from "react";
import { View } from "react-native";

import { SlotSummary } from "@/components/lessons/slot-summary";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { CardFooter } from "@/components/ui/card-footer";
import { InlineNotice } from "@/components/ui/inline-notice";
import { StatusBadge, type StatusBadgeProps } from "@/components/ui/status-badge";
import { useWriteDisabledReason } from "@/hooks/use-connection";
import { useNow } from "@/hooks/use-now";
import { useToday } from "@/hooks/use-today";
import { formatTimestamp } from "@/lib/format-datetime";
import type { WaitlistEntry } from "@/types/api";

interface WaitlistCardProps {
  entry: WaitlistEntry;
  onAccept: () => void;
  onLeave: () => void;
}

function getEntryBadge({ state, position }: WaitlistEntry): StatusBadgeProps {
  if (state === "Waiting") return { label: `Number ${position} in line`, tone: "info" };
  if (state === "Cancelled") return { label: "Lesson cancelled", tone: "danger" };
  return { label: "Offer expired", tone: "neutral" };
}

export function WaitlistCard({ entry, onAccept, onLeave }: WaitlistCardProps): ReactElement {
  const now = useNow();
  const today = useToday();
  const { state, offerExpiresAt } = entry;
  // A cached offer can have expired since it was fetched.
  const hasOffer =
    state === "Offered" && offerExpiresAt !== null && now < Date.parse(offerExpiresAt);
  const offlineReason = useWriteDisabledReason(hasOffer ? "answer" : "leave");

  return (
    <Card variant="rows">
      <SlotSummary slot={entry.slot} />
      {hasOffer ? (
        <View className="gap-3 pb-2 pt-4">
          <InlineNotice
            tone="success"
            title="A place opened up"
            message={`It’s held for you until ${formatTimestamp(offerExpiresAt, today)}.`}
          />
          <Button label="Review and book" disabledReason={offlineReason} onPress={onAccept} />
          <Button
            variant="plain"
            size="small"
            label="Decline"
            disabled={Boolean(offlineReason)}
            onPress={onLeave}
            className="-mt-1"
          />
        </View>
      ) : (
        <CardFooter
          action={state === "Waiting" ? { label: "Leave", onPress: onLeave } : null}
          disabledReason={offlineReason}
        >
          <StatusBadge {...getEntryBadge(entry)} />
        </CardFooter>
      )}
    </Card>
  );
}

import type { ReactElement } from "react";

import { SlotSummary } from "@/components/lessons/slot-summary";
import { MutationSheet } from "@/components/query/mutation-sheet";
import { useWriteDisabledReason } from "@/hooks/use-connection";
import { useLeaveWaitlist } from "@/hooks/use-waitlist";
import type { WaitlistEntry } from "@/types/api";

const LEAVE_TEXT = {
  title: "Leave the waitlist?",
  message: "If you join again, you start at the end of the line.",
  confirmLabel: "Yes, leave",
  cancelLabel: "Stay in line",
  successMessage: "You left the waitlist",
};

const DECLINE_TEXT = {
  title: "Decline this place?",
  message: "It goes to the next person in line.",
  confirmLabel: "Yes, decline",
  cancelLabel: "Keep the offer",
  successMessage: "Place declined",
};

interface LeaveSheetProps {
  entry: WaitlistEntry;
  onClosed: () => void;
}

export function LeaveSheet({ entry, onClosed }: LeaveSheetProps): ReactElement {
  const mutation = useLeaveWaitlist(entry);
  const offlineReason = useWriteDisabledReason("leave");

  return (
    <MutationSheet
      {...(entry.state === "Offered" ? DECLINE_TEXT : LEAVE_TEXT)}
      mutation={mutation}
      disabledReason={offlineReason}
      onClosed={onClosed}
    >
      <SlotSummary slot={entry.slot} />
    </MutationSheet>
  );
}

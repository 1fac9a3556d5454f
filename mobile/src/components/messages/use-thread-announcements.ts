import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { announceMessage, useAnnouncement } from "@/components/ui/use-announcement";
import { useUnsentMessages } from "@/hooks/use-outbox";
import { useServices } from "@/hooks/use-services";
import { formatCount } from "@/lib/plural";
import { joinLabel } from "@/lib/text";
import type { MessageNewEvent } from "@/types/api";

/** Has the screen reader speak a failed send, and a reply that arrives in the open thread. */
export function useThreadAnnouncements(): void {
  const { socket } = useServices();
  const failedCount = useUnsentMessages().filter(
    ({ localState }) => localState === "failed",
  ).length;

  useAnnouncement(failedCount > 0 ? `${formatCount(failedCount, "message")} not sent` : null);
  useFocusEffect(useCallback(() => socket.subscribe("message.new", announceReply), [socket]));
}

function announceReply({ message }: MessageNewEvent): void {
  if (message.fromStaff) {
    announceMessage(joinLabel([message.senderName, message.attachment?.kind, message.text]));
  }
}

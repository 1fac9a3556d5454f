import RotateCw from "lucide-react-native/icons/rotate-cw";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { useOutbox } from "@/hooks/use-outbox";

export function FailedMessageActions({ clientId }: { clientId: string }): ReactElement {
  const outbox = useOutbox();
  const [deletion, setDeletion] = useState<"idle" | "confirming" | "confirmed">("idle");
  return (
    <View className="flex-row flex-wrap justify-end gap-1 pt-0.5">
      <Button
        variant="plain"
        size="small"
        label="Delete"
        onPress={() => setDeletion("confirming")}
      />
      <Button
        variant="outline"
        size="small"
        icon={RotateCw}
        label="Retry"
        onPress={() => outbox.retryMessage(clientId)}
      />
      <ConfirmSheet
        visible={deletion === "confirming"}
        title="Delete this message?"
        message="It will be removed from this phone. You can’t undo this."
        confirmLabel="Delete message"
        cancelLabel="Keep it"
        destructive
        onConfirm={() => setDeletion("confirmed")}
        onClose={() => setDeletion("idle")}
        // Removing the message unmounts the sheet, so it waits for the closing animation.
        onClosed={() => deletion === "confirmed" && outbox.removeMessage(clientId)}
      />
    </View>
  );
}

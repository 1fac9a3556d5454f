import { type ReactElement, useState } from "react";

import { getUnsentWarning } from "@/components/messages/unsent-warning";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { useServices } from "@/hooks/use-services";
import { readOutbox } from "@/services/messaging/outbox-storage";

interface EndSessionButtonProps {
  label: string;
  disabled?: boolean;
  endSession: () => Promise<void>;
}

/** For screens outside Home, where the outbox is not open. Asks first if messages would be lost. */
export function EndSessionButton({
  label,
  disabled,
  endSession,
}: EndSessionButtonProps): ReactElement {
  const { stores } = useServices();
  const [unsentCount, setUnsentCount] = useState(0);
  const [status, setStatus] = useState<"idle" | "confirming" | "confirmed">("idle");

  async function handlePress(): Promise<void> {
    const { accountId } = stores.session.getState();
    const messages = accountId ? (await readOutbox(accountId)).messages : [];
    if (messages.length === 0) {
      return endSession();
    }
    setUnsentCount(messages.length);
    setStatus("confirming");
  }

  return (
    <>
      <Button
        variant="plain"
        label={label}
        disabled={disabled}
        onPress={() => void handlePress()}
      />
      <ConfirmSheet
        destructive
        visible={status === "confirming"}
        {...getUnsentWarning(unsentCount)}
        confirmLabel={`${label} anyway`}
        onConfirm={() => setStatus("confirmed")}
        onClose={() => setStatus("idle")}
        onClosed={status === "confirmed" ? () => void endSession() : undefined}
      />
    </>
  );
}

import type { LucideIcon } from "lucide-react-native";
import { type ReactElement, useState } from "react";

import { getUnsentWarning } from "@/components/messages/unsent-warning";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { InlineNotice } from "@/components/ui/inline-notice";
import { useUnsentMessageCount } from "@/hooks/use-unsent-message-count";

import { MenuRow } from "./menu-row";

interface SignOutRowProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** Runs once the sheet has closed, because ending the session unmounts it. */
  onConfirmed: () => void;
}

/** A menu row for an action that ends the session, with its confirmation. */
export function SignOutRow({ icon, title, message, onConfirmed }: SignOutRowProps): ReactElement {
  const [status, setStatus] = useState<"idle" | "confirming" | "confirmed">("idle");
  const unsentCount = useUnsentMessageCount();
  const hasUnsentMessages = unsentCount > 0;
  return (
    <>
      <MenuRow icon={icon} title={title} onPress={() => setStatus("confirming")} />
      <ConfirmSheet
        visible={status === "confirming"}
        title={`${title}?`}
        message={message}
        confirmLabel={hasUnsentMessages ? `${title} anyway` : `Yes, ${title.toLowerCase()}`}
        cancelLabel="Stay signed in"
        destructive={hasUnsentMessages}
        onConfirm={() => setStatus("confirmed")}
        onClose={() => setStatus("idle")}
        onClosed={status === "confirmed" ? onConfirmed : undefined}
      >
        {hasUnsentMessages && <InlineNotice tone="warning" {...getUnsentWarning(unsentCount)} />}
      </ConfirmSheet>
    </>
  );
}

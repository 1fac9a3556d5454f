import type { ReactElement } from "react";

import { ErrorNotice } from "@/components/query/error-notice";
import { Button } from "@/components/ui/button";
import { InlineNotice } from "@/components/ui/inline-notice";
import { useWriteDisabledReason } from "@/hooks/use-connection";
import { getRefusalMessage } from "@/services/api/error-message";

interface JoinWaitlistActionsProps {
  /** The list showed a free seat when the user chose the slot. */
  hasJustFilled: boolean;
  pending: boolean;
  error: Error | null;
  onJoin: () => void;
}

export function JoinWaitlistActions({
  hasJustFilled,
  pending,
  error,
  onJoin,
}: JoinWaitlistActionsProps): ReactElement {
  const offlineReason = useWriteDisabledReason("join the waitlist");

  return (
    <>
      {hasJustFilled ? (
        <InlineNotice tone="danger" {...getRefusalMessage("slot_full")} />
      ) : (
        <InlineNotice
          title="This lesson is full"
          message="A place that opens up goes to the waitlist. You only pay if you accept."
        />
      )}
      <ErrorNotice error={error} />
      <Button
        label="Join the waitlist"
        pending={pending}
        disabledReason={offlineReason}
        onPress={onJoin}
      />
    </>
  );
}

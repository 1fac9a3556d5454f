import type { ReactElement } from "react";

import { MutationSheet } from "@/components/query/mutation-sheet";
import { useWriteDisabledReason } from "@/hooks/use-connection";
import { useWithdrawRequest } from "@/hooks/use-requests";
import type { LessonRequest } from "@/types/api";

import { formatDateList } from "./request-labels";

interface WithdrawSheetProps {
  request: LessonRequest;
  onClosed: () => void;
}

export function WithdrawSheet({ request, onClosed }: WithdrawSheetProps): ReactElement {
  const mutation = useWithdrawRequest(request.id);
  const offlineReason = useWriteDisabledReason("withdraw");

  return (
    <MutationSheet
      mutation={mutation}
      title="Withdraw this request?"
      message={`The center will stop looking for a lesson on ${formatDateList(request.preferredDates)}.`}
      confirmLabel="Yes, withdraw"
      cancelLabel="Keep request"
      successMessage="Request withdrawn"
      disabledReason={offlineReason}
      onClosed={onClosed}
    />
  );
}

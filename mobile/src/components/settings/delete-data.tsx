import { type ReactElement, useState } from "react";

import { useContactCenter } from "@/components/center/use-contact-center";
import { DataScreen } from "@/components/query/data-screen";
import { QueryState } from "@/components/query/query-state";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { ListSkeleton } from "@/components/ui/list-skeleton";
import { useWriteDisabledReason } from "@/hooks/use-connection";
import { useCreateDeletionRequest, useDeletionRequest } from "@/hooks/use-deletion-request";
import { getErrorMessage } from "@/services/api/error-message";

import { DeletionDetails, RESPONSE_DAY_COUNT } from "./deletion-details";

export function DeleteData(): ReactElement {
  const query = useDeletionRequest();
  const creation = useCreateDeletionRequest();
  const contactAction = useContactCenter();
  const disabledReason = useWriteDisabledReason("send this request");
  const [isConfirming, setIsConfirming] = useState(false);

  const footer = query.data ? (
    <Button variant="outline" {...contactAction} />
  ) : (
    <Button
      variant="danger"
      label="Request deletion"
      disabledReason={disabledReason}
      onPress={() => setIsConfirming(true)}
    />
  );

  return (
    <DataScreen title="Delete my data" footer={query.data !== undefined && footer}>
      <QueryState query={query} skeleton={<ListSkeleton />}>
        {(request) => <DeletionDetails request={request} />}
      </QueryState>
      <ConfirmSheet
        destructive
        visible={isConfirming && !query.data}
        title="Delete your data?"
        message={`Your profile, students, cards, messages and photos will be erased and future lessons cancelled. Invoices are kept. The center answers within ${RESPONSE_DAY_COUNT} days, and the deletion can’t be undone.`}
        confirmLabel="Send request"
        cancelLabel="Keep my data"
        pending={creation.isPending}
        error={creation.error && getErrorMessage(creation.error)}
        disabledReason={disabledReason}
        onConfirm={() => creation.mutate()}
        onClose={() => setIsConfirming(false)}
        onClosed={creation.reset}
      />
    </DataScreen>
  );
}

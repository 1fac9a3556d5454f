import type { UseMutationResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";

import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { showToast } from "@/components/ui/toast";
import { useSheet } from "@/components/ui/use-sheet";
import { getErrorMessage } from "@/services/api/error-message";

interface MutationSheetProps {
  mutation: UseMutationResult<unknown, Error, void>;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  successMessage: string;
  disabledReason?: string;
  onClosed: () => void;
  children?: ReactNode;
}

/** Confirms a destructive write. It opens on mount, and stays open to explain a failure. */
export function MutationSheet({
  mutation,
  successMessage,
  onClosed,
  ...props
}: MutationSheetProps): ReactElement {
  const sheet = useSheet({ initiallyVisible: true, onClosed });
  const handleSuccess = () => sheet.closeSheet(() => showToast(successMessage));

  return (
    <ConfirmSheet
      {...props}
      {...sheet.props}
      destructive
      pending={mutation.isPending}
      error={mutation.error && getErrorMessage(mutation.error)}
      onConfirm={() => mutation.mutate(undefined, { onSuccess: handleSuccess })}
    />
  );
}

import type { ReactElement } from "react";
import { EmptyState } from "./empty-state";
import { useAnnouncement } from "./use-announcement";

const TITLE = "That didn’t load";

interface ErrorStateProps {
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  message = "Something went wrong on our side. Please try again in a moment.",
  onRetry,
}: ErrorStateProps): ReactElement {
  useAnnouncement(TITLE);

  return (
    <EmptyState
      illustration="error"
      title={TITLE}
      message={message}
      action={{ label: "Retry", onPress: onRetry }}
    />
  );
}

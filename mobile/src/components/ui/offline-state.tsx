import type { ReactElement } from "react";
import { EmptyState } from "./empty-state";
import { useAnnouncement } from "./use-announcement";

const TITLE = "You’re offline";

interface OfflineStateProps {
  message?: string;
  onRetry: () => void;
}

/** For a screen that is offline with nothing cached. */
export function OfflineState({
  message = "This isn’t saved on your phone yet. It will load as soon as you have a signal.",
  onRetry,
}: OfflineStateProps): ReactElement {
  useAnnouncement(TITLE);

  return (
    <EmptyState
      illustration="offline"
      title={TITLE}
      message={message}
      action={{ label: "Retry", onPress: onRetry }}
    />
  );
}

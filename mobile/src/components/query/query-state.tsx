import type { ReactNode } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { ErrorState } from "@/components/ui/error-state";
import { OfflineState } from "@/components/ui/offline-state";
import { hasErrorCode } from "@/services/api/api-error";
import { formatError, getErrorMessage } from "@/services/api/error-message";

export interface QueryResult<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

interface QueryStateProps<Data> {
  query: QueryResult<Data>;
  skeleton: ReactNode;
  /** Replaces the default, which says that the data is not saved on the phone yet. */
  offlineMessage?: string;
  children: (data: Data) => ReactNode;
}

/** Renders the query's data, also from the cache after a failed read, or else why it has none. */
export function QueryState<Data>({
  query,
  skeleton,
  offlineMessage,
  children,
}: QueryStateProps<Data>): ReactNode {
  const { data, error } = query;
  const refetch = (): void => void query.refetch();

  if (hasErrorCode(error, "not_found")) {
    return <EmptyState illustration="signpost" {...getErrorMessage(error)} />;
  }
  if (data !== undefined) {
    return children(data);
  }
  if (hasErrorCode(error, "network_error", "timeout")) {
    return <OfflineState message={offlineMessage} onRetry={refetch} />;
  }
  if (error) {
    return <ErrorState message={formatError(error)} onRetry={refetch} />;
  }
  return skeleton;
}

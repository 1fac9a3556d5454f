import type { ReactNode } from "react";

import type { QueryResult } from "@/components/query/query-state";
import { InlineNotice } from "@/components/ui/inline-notice";
import { ListSkeleton } from "@/components/ui/list-skeleton";
import { formatError } from "@/services/api/error-message";

interface SectionStateProps<Data> {
  /** Null hides the section. */
  query: QueryResult<Data> | null;
  /** Completes "Couldn’t load …". */
  subject: string;
  children: (data: Data) => ReactNode;
}

/** A compact `QueryState`, so that one failed section leaves the others in view. */
export function SectionState<Data>({
  query,
  subject,
  children,
}: SectionStateProps<Data>): ReactNode {
  if (!query) return null;
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <ListSkeleton rowCount={1} />;
  return (
    <InlineNotice
      tone="warning"
      title={`Couldn’t load ${subject}`}
      message={formatError(query.error)}
      action={{ label: "Retry", onPress: () => void query.refetch() }}
      className="mt-4"
    />
  );
}

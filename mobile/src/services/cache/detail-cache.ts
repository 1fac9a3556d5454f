import type { QueryClient } from "@tanstack/react-query";

import type { QueryRoot } from "./query-roots";

type Rows = { id: string }[];

export function getDetailKey(root: QueryRoot, id: string): readonly string[] {
  return [root, "detail", id];
}

/** Stores each row of a list or page as its detail query's data, so that it opens offline. */
export async function cacheDetails<List extends Rows | { results: Rows }>(
  queryClient: QueryClient,
  root: QueryRoot,
  listRequest: Promise<List>,
): Promise<List> {
  const requestedAt = Date.now();
  const list = await listRequest;
  for (const row of getRows(list)) {
    const queryKey = getDetailKey(root, row.id);
    // A slow list must not replace a detail that was read in the meantime.
    if ((queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0) <= requestedAt) {
      queryClient.setQueryData(queryKey, row, { updatedAt: requestedAt });
    }
  }
  return list;
}

function getRows(list: Rows | { results: Rows }): Rows {
  return Array.isArray(list) ? list : list.results;
}

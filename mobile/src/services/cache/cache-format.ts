import type { DehydratedState, InfiniteData } from "@tanstack/react-query";
import type { PersistedClient } from "@tanstack/react-query-persist-client";
import { z } from "zod";

import { parseJson } from "../parse-json";
import { queryRoots } from "./query-roots";

/** Increment this when the shape of a cached response changes. Older caches are then dropped. */
export const CACHE_VERSION = "1";
/** In UTF-16 code units of at most 3 UTF-8 bytes each. Android cannot read a row over 2 MB. */
const MAX_CACHE_LENGTH = 600_000;
const MAX_STORED_PAGE_COUNT = 3;

type StoredQuery = DehydratedState["queries"][number];

const storedCacheSchema = z.object({
  clientState: z.object({
    queries: z.array(
      z.object({
        queryKey: z.array(z.unknown()),
        queryHash: z.string(),
        state: z.object({ dataUpdatedAt: z.number() }),
      }),
    ),
  }),
});
const persistedClientSchema = z.custom<PersistedClient>(
  (value) => storedCacheSchema.safeParse(value).success,
);

/** Keeps the queries that fit in `MAX_CACHE_LENGTH`, by priority and then by update time. */
export function serializeCache(client: PersistedClient): string {
  const queries: StoredQuery[] = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of client.clientState.queries.map(prepareQuery).sort(compareByPriority)) {
    const { length } = JSON.stringify(query);
    if (length <= remainingLength) {
      queries.push(query);
      remainingLength -= length;
    }
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** Corrupt text yields a client with no version, which the restore discards. */
export function deserializeCache(text: string): PersistedClient {
  return (
    parseJson(text, persistedClientSchema) ?? {
      timestamp: 0,
      buster: "",
      clientState: { queries: [], mutations: [] },
    }
  );
}

/** A stored query is successful, whatever its last fetch was. */
function prepareQuery(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: query.queryType === "infinite" ? trimPages(data as InfiniteData<unknown>) : data,
      status: "success",
      error: null,
      fetchFailureCount: 0,
      fetchFailureReason: null,
      fetchMeta: null,
    },
  };
}

function trimPages({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return {
    pages: pages.slice(0, MAX_STORED_PAGE_COUNT),
    pageParams: pageParams.slice(0, MAX_STORED_PAGE_COUNT),
  };
}

function compareByPriority(first: StoredQuery, second: StoredQuery): number {
  return (
    getPriority(second) - getPriority(first) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

/** Upcoming lessons and cards are fetched first, so by update time alone they would be dropped first. */
function getPriority({ queryKey, meta }: StoredQuery): number {
  if (queryKey[0] === queryRoots.me) return 2;
  return meta?.refetchWhenInactive ? 1 : 0;
}

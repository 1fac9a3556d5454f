import type { InfiniteData } from "@tanstack/react-query";

export interface Page<Item> {
  results: Item[];
  next: string | null;
}

type Cursor = string | undefined;

export interface PagedQueryOptions<Item> {
  queryKey: readonly unknown[];
  queryFn: (context: { pageParam: string | null }) => Promise<Page<Item>>;
  initialPageParam: string | null;
  getNextPageParam: (page: Page<Item>) => string | null;
  select: (data: InfiniteData<Page<Item>>) => Item[];
}

/**
 * Options for `useInfiniteQuery` and `prefetchInfiniteQuery` over a cursor-paged route.
 * The query's `data` is the flat list of the loaded items.
 */
export function createPagedQueryOptions<Item>(
  queryKey: readonly unknown[],
  fetchPage: (cursor: Cursor) => Promise<Page<Item>>,
): PagedQueryOptions<Item> {
  return {
    queryKey,
    // The first page's parameter is null because JSON cannot store undefined.
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: flattenPages,
  };
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.results);
}

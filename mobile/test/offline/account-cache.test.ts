import AsyncStorage from "@react-native-async-storage/async-storage";

import { createPagedQueryOptions } from "@/hooks/paged-query-options";
import { createAccountCache, getCacheStorageKey } from "@/services/cache/account-cache";
import { createQueryClient } from "@/services/cache/query-client";

import { resetDevice } from "../helpers/device";
import { CACHE_WRITE_DELAY_MS } from "../helpers/render-app";

const STORAGE_KEY = getCacheStorageKey("1", "1");
const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;

async function openCache(accountId = "1") {
  const queryClient = createQueryClient();
  await createAccountCache(queryClient).openCache("1", accountId);
  return queryClient;
}

/** Stores the entries one second apart, so the last is the most recently updated. */
async function storeQueries(...entries: [unknown[], unknown][]) {
  const queryClient = await openCache();
  for (const [queryKey, data] of entries) {
    queryClient.setQueryData(queryKey, data);
    await jest.advanceTimersByTimeAsync(CACHE_WRITE_DELAY_MS);
  }
}

beforeEach(async () => {
  jest.useFakeTimers();
  await resetDevice();
});

test("another account does not read the cache", async () => {
  await storeQueries([["bookings"], "lessons"]);

  expect((await openCache("2")).getQueryData(["bookings"])).toBeUndefined();
});

test.each(["slots", "quotes", "centers"])("%s are not stored", async (root) => {
  await storeQueries([[root], "results"]);

  expect((await openCache()).getQueryData([root])).toBeUndefined();
});

test("multi-byte text stays below Android's row limit", async () => {
  const text = "雪".repeat(190_000);

  await storeQueries(
    [["messages", 1], text],
    [["messages", 2], text],
    [["messages", 3], text],
    [["messages", 4], text],
  );

  const storedText = await AsyncStorage.getItem(STORAGE_KEY);
  expect(Buffer.byteLength(storedText)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
});

test("a full cache drops the least recently updated query, but never /me", async () => {
  const text = "x".repeat(250_000);

  await storeQueries([["me"], text], [["invoices"], text], [["bookings"], text]);

  const queries = (await openCache()).getQueryCache().getAll();
  expect(queries.map(({ queryKey }) => queryKey)).toEqual([["me"], ["bookings"]]);
});

test("a full cache keeps upcoming lessons before more recently updated history", async () => {
  const text = "x".repeat(400_000);
  const queryClient = await openCache();
  await queryClient.prefetchQuery({
    queryKey: ["bookings", "upcoming"],
    queryFn: () => text,
    meta: { refetchWhenInactive: true },
  });
  await jest.advanceTimersByTimeAsync(CACHE_WRITE_DELAY_MS);

  await storeQueries([["bookings", "completed"], text]);

  expect((await openCache()).getQueryState(["bookings", "upcoming"])).toBeDefined();
});

test("one oversized query does not displace the others", async () => {
  await storeQueries([["bookings"], "lessons"], [["messages"], "x".repeat(700_000)]);

  expect((await openCache()).getQueryData(["bookings"])).toBe("lessons");
});

test("only the first three pages of a list are stored", async () => {
  const options = createPagedQueryOptions(["bookings"], async (cursor = "0") => ({
    results: [cursor],
    next: String(Number(cursor) + 1),
  }));
  await (await openCache()).prefetchInfiniteQuery({ ...options, pages: 5 });

  await jest.advanceTimersByTimeAsync(CACHE_WRITE_DELAY_MS);

  expect((await openCache()).getQueryData(["bookings"])).toMatchObject({
    pages: [{ next: "1" }, { next: "2" }, { next: "3" }],
    pageParams: [null, "1", "2"],
  });
});

test.each([
  ["truncated", (text) => text.slice(0, 40)],
  ["malformed", (text) => text.replace('"queries":[', '"queries":[null,')],
  ["outdated", (text) => text.replace(/"buster":"\w+"/, '"buster":"0"')],
])("a cache that is %s is dropped", async (_description, changeText) => {
  await storeQueries([["bookings"], "lessons"]);
  await AsyncStorage.setItem(STORAGE_KEY, changeText(await AsyncStorage.getItem(STORAGE_KEY)));

  const queryClient = await openCache();

  expect(queryClient.getQueryData(["bookings"])).toBeUndefined();
  expect(await AsyncStorage.getItem(STORAGE_KEY)).toBeNull();
});

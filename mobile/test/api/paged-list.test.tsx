import { QueryClientProvider, useInfiniteQuery } from "@tanstack/react-query";
import { render, screen, userEvent } from "@testing-library/react-native";
import { RefreshControl, Text } from "react-native";

import { PagedList } from "@/components/query/paged-list";
import { createPagedQueryOptions } from "@/hooks/paged-query-options";
import { ApiError } from "@/services/api/api-error";
import { createQueryClient } from "@/services/cache/query-client";

import { actAndFlush, flushUpdates } from "../helpers/time";

const FIRST_PAGE = { results: ["First row"], next: "cursor-2" };
const LAST_PAGE = { results: ["Last row"], next: null };
const NETWORK_ERROR = new ApiError("network_error", "The network is offline.");

function RowList({ fetchPage }) {
  const query = useInfiniteQuery(createPagedQueryOptions<string>(["invoices"], fetchPage));
  return (
    <PagedList
      query={query}
      data={query.data}
      screenType="detail"
      skeleton={null}
      empty={<Text>No rows</Text>}
      renderItem={({ item }) => <Text>{item}</Text>}
    />
  );
}

async function renderList(fetchPage) {
  jest.useFakeTimers();
  render(
    <QueryClientProvider client={createQueryClient()}>
      <RowList fetchPage={fetchPage} />
    </QueryClientProvider>,
  );
  await flushUpdates();
}

test("reaching the end requests the next page with its cursor", async () => {
  const fetchPage = jest.fn().mockResolvedValueOnce(FIRST_PAGE).mockResolvedValue(LAST_PAGE);

  await renderList(fetchPage);

  expect(fetchPage.mock.calls).toEqual([[undefined], ["cursor-2"]]);
  expect(screen.getByText("Last row")).toBeOnTheScreen();
});

test("a failed next page keeps the loaded rows and can be retried", async () => {
  await renderList(
    jest
      .fn()
      .mockResolvedValueOnce(FIRST_PAGE)
      .mockRejectedValueOnce(NETWORK_ERROR)
      .mockResolvedValue(LAST_PAGE),
  );
  expect(screen.getByText("First row")).toBeOnTheScreen();

  await userEvent.press(screen.getByRole("button", { name: "Couldn’t load more. Retry" }));
  await flushUpdates();

  expect(screen.getByText("Last row")).toBeOnTheScreen();
});

test("a failed first page is not shown as an empty list", async () => {
  await renderList(jest.fn().mockRejectedValue(NETWORK_ERROR));

  expect(screen.getByText("You’re offline")).toBeOnTheScreen();
  expect(screen.queryByText("No rows")).not.toBeOnTheScreen();
});

test("pulling down replaces the rows", async () => {
  await renderList(
    jest.fn().mockResolvedValueOnce(LAST_PAGE).mockResolvedValue({ results: [], next: null }),
  );

  await actAndFlush(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);

  expect(screen.getByText("No rows")).toBeOnTheScreen();
});

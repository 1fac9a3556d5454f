import { InfiniteQueryObserver } from "@tanstack/react-query";
import { screen } from "@testing-library/react-native";

import { PagedList } from "@/components/query/paged-list";

import { punchCardIds } from "../../dev/server/billing/sample-punch-cards";
import { requireRow } from "../../dev/server/http";
import { studentIds } from "../../dev/server/state/accounts";
import type { ServerState } from "../../dev/server/state/server-state";
import { renderApp, type TestApp } from "../helpers/render-app";
import { actAndFlush } from "../helpers/time";
import { addLessons } from "../lessons/helpers";

const ROW_COUNT = 200;
/** The viewport of test/setup.ts fits 20 rows, and FlashList draws a few beyond it. */
const MAX_MOUNTED_COUNT = 30;
const ROW_TEXT = "Long list row";

function repeatRow<Row>(row: Row | undefined, fields: Partial<Row>) {
  return Array.from({ length: ROW_COUNT }, (_, index) => ({
    ...requireRow(row),
    ...fields,
    id: String(1000 + index),
  }));
}

function addLongLists(state: ServerState) {
  const { billing, booking } = state;
  const slot = { meetingPoint: ROW_TEXT, levelCode: "red-1" };
  const card = requireRow(billing.punchCards.find(({ id }) => id === punchCardIds.anna));
  state.lessons = { slots: [], bookings: [] };
  booking.waitlist = [];
  addLessons(state, studentIds.anna, Array(ROW_COUNT).fill(slot));
  booking.requests = repeatRow(booking.requests[0], { studentId: studentIds.anna, note: ROW_TEXT });
  billing.invoices = repeatRow(billing.invoices[0], { number: ROW_TEXT });
  card.transactions = repeatRow(card.transactions[0], { description: ROW_TEXT });
}

/** Loads the remaining pages of every mounted list, without scrolling. */
async function loadAllPages({ services }: TestApp) {
  const observers = services.queryClient
    .getQueryCache()
    .getAll()
    .flatMap((query) => query.observers)
    .filter((observer) => observer instanceof InfiniteQueryObserver);
  for (const observer of observers) {
    while (observer.getCurrentResult().hasNextPage) await observer.fetchNextPage();
  }
}

test.each([
  "/lessons",
  "/book",
  "/bookings",
  "/bookings?segment=requests",
  "/invoices",
  `/punch-card/${punchCardIds.anna}`,
])("%s mounts only the visible rows of a long list", async (url) => {
  const app = await renderApp({ url, arrange: ({ server }) => addLongLists(server.state) });

  await actAndFlush(() => loadAllPages(app));

  const topmostList = screen.UNSAFE_getAllByType(PagedList).at(-1);
  expect(topmostList?.props.data.length).toBeGreaterThanOrEqual(ROW_COUNT);
  expect(screen.getAllByText(ROW_TEXT, { exact: false }).length).toBeLessThan(MAX_MOUNTED_COUNT);
});

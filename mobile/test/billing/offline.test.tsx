import { screen } from "@testing-library/react-native";

import { cacheDetails, getDetailKey } from "@/services/cache/detail-cache";
import { queryRoots } from "@/services/cache/query-roots";

import { getRentalCard } from "../../dev/server/billing/rental-cards";
import { invoiceIds } from "../../dev/server/billing/sample-invoices";
import { punchCardIds } from "../../dev/server/billing/sample-punch-cards";
import { rentalCardIds } from "../../dev/server/billing/sample-rental-cards";
import { renderApp, startServices, type TestApp } from "../helpers/render-app";
import { advanceTime } from "../helpers/time";

function restartOffline(app: TestApp, url: string) {
  return app.restart({ url, arrange: ({ gateways }) => gateways.network.setOnline(false) });
}

test.each([
  ["/wallet", "7 of 10 credits left"],
  [`/punch-card/${punchCardIds.mia}`, "Lift closed by wind"],
  ["/invoices", "2026-0341"],
  [`/invoice/${invoiceIds.partPaid}`, "AT61 1904 3002 3457 3201"],
  [`/rental-card/${rentalCardIds.mia}`, "AH-4471-0932"],
])("%s opens after an offline launch without an earlier visit", async (url, text) => {
  const app = await renderApp({ url: "/more" });

  await restartOffline(app, url);

  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.getByText("Offline, updated 09:12")).toBeOnTheScreen();
});

test("a refreshed list also updates the detail that opens offline", async () => {
  const app = await renderApp({ url: "/more" });
  getRentalCard(app.server.state, rentalCardIds.mia).code = "AH-0000-0001";
  await advanceTime(60_000);
  await app.returnToForeground();

  await restartOffline(app, `/rental-card/${rentalCardIds.mia}`);

  expect(screen.getByText("AH-0000-0001")).toBeOnTheScreen();
});

test("a slow list does not replace a newer detail", async () => {
  const { queryClient } = (await startServices()).services;
  const detailKey = getDetailKey(queryRoots.invoices, "1");
  const slowList = cacheDetails(
    queryClient,
    queryRoots.invoices,
    Promise.resolve([{ id: "1", status: "Open" }]),
  );

  queryClient.setQueryData(detailKey, { id: "1", status: "Paid" }, { updatedAt: Date.now() + 1 });
  await slowList;

  expect(queryClient.getQueryData(detailKey)).toEqual({ id: "1", status: "Paid" });
});

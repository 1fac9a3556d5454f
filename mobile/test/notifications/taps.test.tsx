import { screen } from "@testing-library/react-native";

import { invoiceIds } from "../../dev/server/billing/sample-invoices";
import { requireRow } from "../../dev/server/http";
import { bookingIds } from "../../dev/server/lessons/sample-bookings";
import { accountIds } from "../../dev/server/state/accounts";
import type { MemoryApp } from "../../dev/start-memory-app";
import { actAndFlush } from "../helpers/time";
import { renderWithPermission } from "./helpers";

function tapFirstReminder({ gateways: { push } }: MemoryApp) {
  push.tapNotification(requireRow(push.pendingReminders[0]));
}

function tapNotification({ gateways }: MemoryApp, fields: Record<string, unknown>) {
  const data = { accountId: accountIds.guardian, ...fields };
  return actAndFlush(() => gateways.push.tapNotification({ id: "1", title: "", body: "", data }));
}

test("tapping a reminder opens its lesson", async () => {
  const app = await renderWithPermission();

  await actAndFlush(() => tapFirstReminder(app));

  expect(screen).toHavePathname(`/lesson/${bookingIds.miaTomorrow}`);
});

test("a tap that launches the app opens the lesson", async () => {
  const app = await renderWithPermission();

  await app.restart({ arrange: tapFirstReminder });

  expect(screen).toHavePathname(`/lesson/${bookingIds.miaTomorrow}`);
});

test("going back after a launching tap shows Home for the reminder's student", async () => {
  const app = await renderWithPermission();
  await app.restart({ arrange: tapFirstReminder });

  await app.press("Back");

  expect(screen).toHavePathname("/lessons");
  expect(screen.getByRole("radio", { name: /^Mia/ })).toBeChecked();
});

test.each([
  ["evaluation_recorded", bookingIds.miaEvaluated, `/lesson/${bookingIds.miaEvaluated}`],
  ["request_accepted", bookingIds.miaLater, `/lesson/${bookingIds.miaLater}`],
  ["booking_created", null, "/schedule"],
  ["request_declined", "1", "/bookings"],
  ["waitlist_offered", "1", "/bookings"],
  ["invoice_overdue", invoiceIds.overdue, `/invoice/${invoiceIds.overdue}`],
  ["message_received", null, "/messages"],
])("tapping %s with target %s opens %s", async (kind, targetId, expectedPathname) => {
  const app = await renderWithPermission();

  await tapNotification(app, { kind, targetId });

  expect(screen).toHavePathname(expectedPathname);
});

test.each([
  ["another account's", { kind: "message_received", accountId: accountIds.student }],
  ["a malformed", { kind: "unknown", targetId: 5 }],
])("tapping %s notification opens nothing", async (_name, fields) => {
  const app = await renderWithPermission();

  await tapNotification(app, fields);

  expect(screen).toHavePathname("/lessons");
});

test("tapping a notification of a disabled feature leads to Home", async () => {
  const app = await renderWithPermission({
    url: "/more",
    arrange: ({ server }) => server.disableFeatures("invoices"),
  });

  await tapNotification(app, { kind: "invoice_issued", targetId: invoiceIds.open });

  expect(screen).toHavePathname("/lessons");
});

import { screen } from "@testing-library/react-native";
import * as Clipboard from "expo-clipboard";

import { getInvoice } from "../../dev/server/billing/invoices";
import { invoiceIds } from "../../dev/server/billing/sample-invoices";
import { STUDENT_EMAIL } from "../../dev/server/state/accounts";
import type { MemoryApp } from "../../dev/start-memory-app";
import { renderApp } from "../helpers/render-app";

function fillTwoPages({ server: { state } }: MemoryApp) {
  const invoice = getInvoice(state, invoiceIds.paid);
  state.billing.invoices = Array.from({ length: 21 }, (_, index) => ({
    ...invoice,
    id: state.createId(),
    number: `2026-${1021 - index}`,
  }));
}

describe("list", () => {
  test("See all lists each invoice with its date, amount, status and balance", async () => {
    const app = await renderApp({ url: "/wallet" });

    await app.press("See all");

    const name = "Invoice 2026-0452, 27 December 2026, €83.00, Paid, €68.00 refund due";
    expect(screen.getByRole("button", { name })).toBeOnTheScreen();
  });

  test("the end of the list loads the next page", async () => {
    await renderApp({ url: "/invoices", arrange: fillTwoPages });

    expect(await screen.findByText("2026-1001")).toBeOnTheScreen();
  });

  test("an account with no invoices sees the empty state", async () => {
    await renderApp({ url: "/invoices", signedInAs: STUDENT_EMAIL });

    expect(screen.getByText("No invoices yet")).toBeOnTheScreen();
  });
});

describe("detail", () => {
  test("a part-paid invoice shows its lines, its payment and its due date", async () => {
    const app = await renderApp({ url: "/wallet" });

    await app.press(/^Invoice 2027-0014/);

    expect(screen.getByText("Season rental")).toBeOnTheScreen();
    expect(screen.getByText("Bank transfer")).toBeOnTheScreen();
    expect(screen.getByText("€100.00 of €163.00 paid")).toBeOnTheScreen();
    expect(screen.getByText("Pay by 3 February")).toBeOnTheScreen();
  });

  test.each([
    ["overdue", "Was due 31 December"],
    ["refundDue", "Refund due"],
    ["refundDue", "CN-2027-0003"],
    ["cancelled", "This invoice was credited in full."],
    ["cancelled", "Refunded to you"],
  ] as const)("the %s invoice shows %s", async (key, text) => {
    await renderApp({ url: `/invoice/${invoiceIds[key]}` });

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test("a paid invoice has no payment instructions", async () => {
    await renderApp({ url: `/invoice/${invoiceIds.paid}` });

    expect(screen.getByText("Amount paid")).toBeOnTheScreen();
    expect(screen.queryByText("How to pay")).not.toBeOnTheScreen();
  });

  test("8500 minor units of yen are ¥8,500", async () => {
    await renderApp({ url: `/invoice/${invoiceIds.yen}`, tenantId: "yukimori" });

    expect(screen.getByText("¥0 of ¥8,500 paid")).toBeOnTheScreen();
  });

  test.each([
    ["IBAN", "AT611904300234573201"],
    ["Recipient", "Alpenhorn Ski School"],
    ["Reference", "2027-0014"],
    ["Amount", "63.00"],
  ])("the %s is copied as %s", async (name, expectedText) => {
    const setStringAsync = jest.spyOn(Clipboard, "setStringAsync").mockResolvedValue(true);
    const app = await renderApp({ url: `/invoice/${invoiceIds.partPaid}` });

    await app.press(new RegExp(`^Copy ${name}`));

    expect(setStringAsync).toHaveBeenLastCalledWith(expectedText);
    expect(screen.getByText(`${name} copied`)).toBeOnTheScreen();
  });
});

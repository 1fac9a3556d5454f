import { addDays, getToday } from "@/lib/datetime";
import type { Center, Invoice, InvoiceLine, InvoiceStatus } from "@/types/api";

import { requireRow } from "../http";
import type { InvoiceRow } from "../state/billing";
import type { ServerState } from "../state/server-state";

const SAMPLE_IBAN = "AT61 1904 3002 3457 3201";
const PAYMENT_TERM_DAYS = 29;

export function getInvoice(state: ServerState, id: string): InvoiceRow {
  return requireRow(state.billing.invoices.find((invoice) => invoice.id === id));
}

export function issueInvoice(
  state: ServerState,
  center: Center,
  accountId: string,
  lines: Pick<InvoiceLine, "text" | "detail" | "amountCents">[],
): InvoiceRow {
  const issuedOn = getToday(center.utcOffsetMinutes);
  const invoice = {
    id: state.createId(),
    accountId,
    number: formatInvoiceNumber(issuedOn, ++state.billing.lastInvoiceNumber),
    issuedOn,
    lines: lines.map((line) => ({ ...line, id: state.createId(), creditNoteId: null })),
    creditNotes: [],
    payments: [],
  };
  state.billing.invoices.unshift(invoice);
  return invoice;
}

/** Credits the invoice's first line of `amountCents` that is not credited yet. */
export function issueCreditNote(
  state: ServerState,
  center: Center,
  invoiceId: string,
  amountCents: number,
): void {
  const { lines, creditNotes } = getInvoice(state, invoiceId);
  const line = requireRow(
    lines.find((row) => row.amountCents === amountCents && !row.creditNoteId),
  );
  const issuedOn = getToday(center.utcOffsetMinutes);
  line.creditNoteId = state.createId();
  creditNotes.push({
    id: line.creditNoteId,
    number: `CN-${formatInvoiceNumber(issuedOn, creditNotes.length + 1)}`,
    issuedOn,
    reason: "Booking cancelled",
    amountCents,
  });
}

export function formatInvoiceNumber(issuedOn: string, sequenceNumber: number): string {
  return `${issuedOn.slice(0, 4)}-${String(sequenceNumber).padStart(4, "0")}`;
}

export function serializeInvoice(center: Center, row: InvoiceRow): Invoice {
  const amountCents = sumAmounts(row.lines);
  const creditedCents = sumAmounts(row.creditNotes);
  const paidCents =
    sumAmounts(row.payments.filter(({ isRefund }) => !isRefund)) -
    sumAmounts(row.payments.filter(({ isRefund }) => isRefund));
  const balanceCents = amountCents - creditedCents - paidCents;
  const dueOn = addDays(row.issuedOn, PAYMENT_TERM_DAYS);
  const unpaidStatus: InvoiceStatus =
    getToday(center.utcOffsetMinutes) > dueOn ? "Overdue" : "Open";
  const settledStatus: InvoiceStatus = creditedCents === amountCents ? "Cancelled" : "Paid";
  const paymentDetails = {
    recipient: center.name,
    iban: center.currency === "EUR" ? SAMPLE_IBAN : "",
    reference: row.number,
    instructions: "Card and cash are welcome at the front desk.",
  };
  return {
    ...row,
    dueOn,
    status: balanceCents > 0 ? unpaidStatus : settledStatus,
    currency: center.currency,
    currencyExponent: center.currencyExponent,
    amountCents,
    creditedCents,
    paidCents,
    dueCents: Math.max(balanceCents, 0),
    refundDueCents: Math.max(-balanceCents, 0),
    pdfUrl: `/invoices/${row.id}/pdf`,
    paymentDetails: balanceCents > 0 ? paymentDetails : null,
  };
}

function sumAmounts(rows: { amountCents: number }[]): number {
  return rows.reduce((sum, row) => sum + row.amountCents, 0);
}

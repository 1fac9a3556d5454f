import type { CreditNote, InvoiceLine, Payment } from "@/types/api";

import { formatSampleDate, getSampleDate } from "../sample-dates";
import { accountIds } from "../state/accounts";
import type { InvoiceRow } from "../state/billing";
import { formatInvoiceNumber } from "./invoices";

export const invoiceIds = {
  open: "1",
  partPaid: "2",
  refundDue: "3",
  overdue: "4",
  cancelled: "5",
  paid: "6",
  yen: "7",
};
export const LAST_SAMPLE_INVOICE_NUMBER = 21;

/** Newest first. */
export function createSampleInvoices(): InvoiceRow[] {
  const { open, partPaid, refundDue, overdue, cancelled, paid, yen } = invoiceIds;
  return [
    {
      ...createHeader(open, LAST_SAMPLE_INVOICE_NUMBER, -1),
      lines: [createLessonLine("11", "Theo", 5)],
    },
    {
      ...createHeader(partPaid, 14, -3),
      lines: [
        createLessonLine("21", "Theo", -2),
        createLine("22", "Season rental", "Mia · Junior skis and boots", 9500),
      ],
      payments: [createPayment(partPaid, 10000, -1)],
    },
    {
      ...createHeader(refundDue, 452, -12),
      lines: [
        { ...createLessonLine("31", "Anna", -6), creditNoteId: refundDue },
        createLine("32", "Helmet rental", "Theo", 1500),
      ],
      creditNotes: [createCreditNote(refundDue, "Lifts closed by a storm", -6)],
      payments: [{ ...createPayment(refundDue, 8300, -11), method: "Card" }],
    },
    { ...createHeader(overdue, 388, -37), lines: [createLessonLine("41", "Mia", -34)] },
    {
      ...createHeader(cancelled, 360, -44),
      lines: [{ ...createLessonLine("51", "Anna", -40), creditNoteId: cancelled }],
      creditNotes: [createCreditNote(cancelled, "Booking cancelled", -42)],
      payments: [
        createPayment(cancelled, 6800, -43),
        { ...createPayment(cancelled, 6800, -41), id: "52", isRefund: true },
      ],
    },
    {
      ...createHeader(paid, 341, -49),
      lines: [createLine("61", "10-lesson card", "Mia", 39000)],
      payments: [createPayment(paid, 39000, -46)],
    },
    {
      ...createHeader(yen, 9, -2),
      accountId: accountIds.yukimori,
      lines: [{ ...createLessonLine("71", "Anna", 2), amountCents: 8500 }],
    },
  ];
}

function createHeader(
  id: string,
  sequenceNumber: number,
  dayOffset: number,
): Omit<InvoiceRow, "lines"> {
  const issuedOn = getSampleDate(dayOffset);
  const number = formatInvoiceNumber(issuedOn, sequenceNumber);
  return { id, accountId: accountIds.guardian, number, issuedOn, creditNotes: [], payments: [] };
}

function createLine(id: string, text: string, detail: string, amountCents: number): InvoiceLine {
  return { id, text, detail, amountCents, creditNoteId: null };
}

function createLessonLine(id: string, firstName: string, dayOffset: number): InvoiceLine {
  const lessonDate = formatSampleDate(dayOffset);
  return createLine(id, "Private lesson", `${firstName} · ${lessonDate}, 15:15`, 6800);
}

function createPayment(invoiceId: string, amountCents: number, dayOffset: number): Payment {
  const paidOn = getSampleDate(dayOffset);
  return {
    id: invoiceId,
    invoiceId,
    isRefund: false,
    paidOn,
    amountCents,
    method: "Bank transfer",
  };
}

function createCreditNote(id: string, reason: string, dayOffset: number): CreditNote {
  const issuedOn = getSampleDate(dayOffset);
  const number = `CN-${formatInvoiceNumber(issuedOn, Number(id))}`;
  return { id, number, issuedOn, reason, amountCents: 6800 };
}

import type { Tone } from "@/theme/tones";
import type { Invoice, InvoiceStatus } from "@/types/api";
import { formatMoney } from "@/lib/money";

const STATUS_TONES: Record<InvoiceStatus, Tone> = {
  Open: "warning",
  Overdue: "danger",
  Paid: "success",
  Cancelled: "neutral",
};

export function getInvoiceBadge({ status }: Invoice): { label: string; tone: Tone } {
  return { label: status, tone: STATUS_TONES[status] };
}

/** The balance, or null where the invoice's amount and status already tell it. */
export function formatBalance(invoice: Invoice): string | null {
  const { amountCents, dueCents, refundDueCents } = invoice;
  if (refundDueCents > 0) return `${formatMoney(refundDueCents, invoice)} refund due`;
  return dueCents > 0 && dueCents < amountCents
    ? `${formatMoney(dueCents, invoice)} left to pay`
    : null;
}

import type { ReactElement } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { ProgressBar } from "@/components/ui/progress-bar";
import { StatusBadge } from "@/components/ui/status-badge";
import { Text } from "@/components/ui/text";
import { formatDate } from "@/lib/format-datetime";
import { formatMoney } from "@/lib/money";
import type { Invoice } from "@/types/api";

import { getInvoiceBadge } from "./invoice-labels";

export function InvoiceBalance({ invoice }: { invoice: Invoice }): ReactElement {
  const { label, amountCents } = getHeadline(invoice);
  return (
    <Card className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="label" tone="muted">
          {label}
        </Text>
        <StatusBadge {...getInvoiceBadge(invoice)} />
      </View>
      <Text
        variant="figure"
        tone={invoice.refundDueCents > 0 ? "success" : "default"}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatMoney(amountCents, invoice)}
      </Text>
      {invoice.dueCents > 0 ? (
        <PaymentProgress invoice={invoice} />
      ) : (
        <Text tone="muted">{describeSettlement(invoice)}</Text>
      )}
    </Card>
  );
}

function PaymentProgress({ invoice }: { invoice: Invoice }): ReactElement {
  const payableCents = invoice.amountCents - invoice.creditedCents;
  const dueDate = formatDate(invoice.dueOn, "long");
  return (
    <>
      <ProgressBar value={invoice.paidCents} max={payableCents} label="Paid so far" />
      <View className="mt-2 flex-row flex-wrap justify-between gap-x-3">
        <Text variant="secondary" tone="muted">
          {`${formatMoney(invoice.paidCents, invoice)} of ${formatMoney(payableCents, invoice)} paid`}
        </Text>
        {invoice.status === "Overdue" ? (
          <Text variant="secondary" tone="danger" weight="bold">{`Was due ${dueDate}`}</Text>
        ) : (
          <Text variant="secondary" tone="muted">{`Pay by ${dueDate}`}</Text>
        )}
      </View>
    </>
  );
}

function getHeadline(invoice: Invoice): { label: string; amountCents: number } {
  const { status, dueCents, paidCents, refundDueCents } = invoice;
  if (refundDueCents > 0) return { label: "Refund due", amountCents: refundDueCents };
  if (status === "Paid") return { label: "Amount paid", amountCents: paidCents };
  return { label: "Left to pay", amountCents: dueCents };
}

function describeSettlement({ refundDueCents, status }: Invoice): string {
  if (refundDueCents > 0) return "The center will pay this back.";
  return status === "Cancelled" ? "This invoice was credited in full." : "Paid in full. Thank you.";
}

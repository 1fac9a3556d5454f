import Check from "lucide-react-native/icons/check";
import FileMinus from "lucide-react-native/icons/file-minus";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";

import { IconTile } from "@/components/ui/icon-tile";
import { formatDate } from "@/lib/format-datetime";
import { formatMoney } from "@/lib/money";
import type { Invoice } from "@/types/api";

import { AmountRow } from "./amount-row";
import { RowSection } from "./row-section";

export function InvoiceLines({ invoice }: { invoice: Invoice }): ReactElement {
  return (
    <RowSection title={`Issued ${formatDate(invoice.issuedOn, "longWithYear")}`}>
      {invoice.lines.map((line) => (
        <AmountRow
          key={line.id}
          title={line.text}
          subtitle={[line.detail, line.creditNoteId && "Credited"]}
          amount={formatMoney(line.amountCents, invoice)}
        />
      ))}
      <AmountRow
        title="Total"
        titleWeight="regular"
        amount={formatMoney(invoice.amountCents, invoice)}
      />
    </RowSection>
  );
}

export function InvoiceCreditNotes({ invoice }: { invoice: Invoice }): ReactElement {
  return (
    <RowSection title="Credit notes">
      {invoice.creditNotes.map((note) => (
        <AmountRow
          key={note.id}
          title={note.number}
          subtitle={[formatDate(note.issuedOn, "long"), note.reason]}
          leading={<IconTile icon={FileMinus} tone="primary" />}
          amount={formatMoney(-note.amountCents, invoice)}
        />
      ))}
    </RowSection>
  );
}

const PAYMENT_SECTIONS = [
  { isRefund: false, title: "Payments received", icon: Check, tone: "success" },
  { isRefund: true, title: "Refunded to you", icon: Undo2, tone: "info" },
] as const;

export function InvoicePayments({ invoice }: { invoice: Invoice }): ReactElement[] {
  return PAYMENT_SECTIONS.map(({ isRefund, title, icon, tone }) => (
    <RowSection key={title} title={title}>
      {invoice.payments
        .filter((payment) => payment.isRefund === isRefund)
        .map((payment) => (
          <AmountRow
            key={payment.id}
            title={payment.method}
            subtitle={formatDate(payment.paidOn, "long")}
            leading={<IconTile icon={icon} tone={tone} />}
            amount={formatMoney(payment.amountCents, invoice)}
          />
        ))}
    </RowSection>
  ));
}

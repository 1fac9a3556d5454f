import { router } from "expo-router";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import type { ReactElement } from "react";

import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import type { Invoice, InvoiceStatus } from "@/types/api";

import { InvoiceRow } from "./invoice-row";
import { RowSection } from "./row-section";

const PREVIEW_COUNT = 3;
const STATUS_RANKS: Record<InvoiceStatus, number> = { Overdue: 0, Open: 1, Paid: 2, Cancelled: 2 };

/** The latest invoices, except that a settled one never displaces one that is unpaid. */
export function InvoicePreview({ invoices }: { invoices: Invoice[] }): ReactElement {
  if (invoices.length === 0) {
    return (
      <RowSection title="Invoices">
        <ListRow
          title="No invoices yet"
          subtitle="You have nothing to pay."
          leading={<IconTile icon={ReceiptText} />}
        />
      </RowSection>
    );
  }
  const selectedInvoices = [...invoices]
    .sort((left, right) => STATUS_RANKS[left.status] - STATUS_RANKS[right.status])
    .slice(0, PREVIEW_COUNT);
  return (
    <RowSection
      title="Invoices"
      action={{ label: "See all", onPress: () => router.navigate("/invoices") }}
    >
      {invoices
        .filter((invoice) => selectedInvoices.includes(invoice))
        .map((invoice) => (
          <InvoiceRow key={invoice.id} invoice={invoice} />
        ))}
    </RowSection>
  );
}

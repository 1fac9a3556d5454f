import type { ReactElement } from "react";

import { DataScreen } from "@/components/query/data-screen";
import { QueryState } from "@/components/query/query-state";
import { ListSkeleton } from "@/components/ui/list-skeleton";
import { useInvoice } from "@/hooks/use-invoices";

import { InvoiceBalance } from "./invoice-balance";
import { InvoiceCreditNotes, InvoiceLines, InvoicePayments } from "./invoice-entries";
import { PaymentInstructions } from "./payment-instructions";
import { SharePdfButton } from "./share-pdf-button";

export function InvoiceDetail({ invoiceId }: { invoiceId: string }): ReactElement {
  const query = useInvoice(invoiceId);
  return (
    <DataScreen
      title={query.data ? `Invoice ${query.data.number}` : "Invoice"}
      footer={query.data && <SharePdfButton invoice={query.data} />}
    >
      <QueryState query={query} skeleton={<ListSkeleton hasHero rowCount={3} />}>
        {(invoice) => (
          <>
            <InvoiceBalance invoice={invoice} />
            <InvoiceLines invoice={invoice} />
            <InvoiceCreditNotes invoice={invoice} />
            <InvoicePayments invoice={invoice} />
            <PaymentInstructions invoice={invoice} />
          </>
        )}
      </QueryState>
    </DataScreen>
  );
}

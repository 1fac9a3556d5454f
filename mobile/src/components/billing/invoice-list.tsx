import type { ReactElement } from "react";

import { DataScreen } from "@/components/query/data-screen";
import { PagedList } from "@/components/query/paged-list";
import { CardRow, getRowPosition } from "@/components/ui/card-row";
import { EmptyState } from "@/components/ui/empty-state";
import { ListSkeleton } from "@/components/ui/list-skeleton";
import { useInvoices } from "@/hooks/use-invoices";

import { InvoiceRow } from "./invoice-row";

export function InvoiceList(): ReactElement {
  const query = useInvoices();
  const invoices = query.data ?? [];
  return (
    <DataScreen title="Invoices" scrollable={false}>
      <PagedList
        query={query}
        data={invoices}
        screenType="detail"
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <CardRow position={getRowPosition(index, invoices.length)}>
            <InvoiceRow invoice={item} />
          </CardRow>
        )}
        skeleton={<ListSkeleton rowCount={6} />}
        empty={
          <EmptyState
            illustration="wallet"
            title="No invoices yet"
            message="Invoices for lessons, cards and rentals will appear here."
          />
        }
      />
    </DataScreen>
  );
}

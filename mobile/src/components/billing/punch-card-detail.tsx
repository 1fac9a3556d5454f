import type { ReactElement } from "react";

import { DataScreen } from "@/components/query/data-screen";
import { PagedList } from "@/components/query/paged-list";
import { QueryState } from "@/components/query/query-state";
import { CardRow, getRowPosition } from "@/components/ui/card-row";
import { EmptyState } from "@/components/ui/empty-state";
import { ListSkeleton } from "@/components/ui/list-skeleton";
import { SectionLabel } from "@/components/ui/section-label";
import { useCreditHistory, usePunchCard } from "@/hooks/use-punch-cards";
import { hasErrorCode } from "@/services/api/api-error";
import type { PunchCard } from "@/types/api";

import { CreditTransactionRow } from "./credit-transaction-row";
import { ExpiryWarning } from "./expiry-warning";
import { PunchCardSummary } from "./punch-card-summary";

export function PunchCardDetail({ punchCardId }: { punchCardId: string }): ReactElement {
  const query = usePunchCard(punchCardId);
  const showsList = query.data !== undefined && !hasErrorCode(query.error, "not_found");
  return (
    <DataScreen title="Punch card" scrollable={!showsList}>
      <QueryState query={query} skeleton={<ListSkeleton hasHero />}>
        {(card) => <CreditHistory card={card} />}
      </QueryState>
    </DataScreen>
  );
}

function CreditHistory({ card }: { card: PunchCard }): ReactElement {
  const query = useCreditHistory(card.id);
  const transactions = query.data ?? [];
  return (
    <PagedList
      query={query}
      data={transactions}
      screenType="detail"
      keyExtractor={({ id }) => id}
      ListHeaderComponent={
        <>
          <PunchCardSummary card={card} />
          <ExpiryWarning card={card} />
          {transactions.length > 0 && <SectionLabel title="History" />}
        </>
      }
      renderItem={({ item, index }) => (
        <CardRow position={getRowPosition(index, transactions.length)}>
          <CreditTransactionRow transaction={item} />
        </CardRow>
      )}
      skeleton={<ListSkeleton />}
      empty={
        <EmptyState
          illustration="calendar"
          title="Not used yet"
          message="Each charge and refund on this card will appear here."
        />
      }
    />
  );
}

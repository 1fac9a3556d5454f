import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { useContactCenter } from "@/components/center/use-contact-center";
import { type QueryResult, QueryState } from "@/components/query/query-state";
import { EmptyState } from "@/components/ui/empty-state";
import { ListSkeleton } from "@/components/ui/list-skeleton";
import { RefreshControl } from "@/components/ui/refresh-control";
import { Text } from "@/components/ui/text";
import { useListPadding } from "@/components/ui/use-list-padding";
import { useOptionalActiveStudent } from "@/hooks/use-active-student";
import { useRefresh } from "@/hooks/use-refresh";
import { useWalletQueries, type WalletQueries } from "@/hooks/use-wallet-queries";

import { WalletSections } from "./wallet-sections";

export function WalletOverview(): ReactElement {
  const student = useOptionalActiveStudent();
  const queries = useWalletQueries(student);
  const contactAction = useContactCenter();
  const refresh = useRefresh();
  const padding = useListPadding("tab");
  return (
    <ScrollView
      key={student?.id}
      contentContainerStyle={padding}
      refreshControl={<RefreshControl onRefresh={refresh} />}
    >
      <Text role="heading" variant="heading">
        Wallet & Billing
      </Text>
      <QueryState
        query={countLoadedRows(queries)}
        skeleton={
          <View className="mt-3">
            <ListSkeleton hasHero={queries.punchCards !== null} rowCount={3} />
          </View>
        }
      >
        {(rowCount) =>
          rowCount > 0 ? (
            <WalletSections {...queries} />
          ) : (
            <EmptyState
              illustration="wallet"
              title="Nothing here yet"
              message={`${describeContents(queries)} from your ski center will appear here.`}
              action={contactAction}
            />
          )
        }
      </QueryState>
    </ScrollView>
  );
}

/** The state of the whole screen. It has data once any query has rows, or all have answered. */
function countLoadedRows({
  punchCards,
  rentalCards,
  invoices,
}: WalletQueries): QueryResult<number> {
  const queries = [punchCards, rentalCards, invoices].filter((query) => query !== null);
  const rowCount = queries.reduce((sum, { data }) => sum + (data?.length ?? 0), 0);
  const missingQueries = queries.filter(({ data }) => data === undefined);
  return {
    data: rowCount > 0 || missingQueries.length === 0 ? rowCount : undefined,
    error: missingQueries.find(({ error }) => error)?.error ?? null,
    refetch: () => Promise.all(missingQueries.map(({ refetch }) => refetch())),
  };
}

function describeContents({ punchCards, rentalCards, invoices }: WalletQueries): string {
  if (!invoices) return "Cards";
  return punchCards || rentalCards ? "Cards and invoices" : "Invoices";
}

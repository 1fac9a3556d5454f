import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import { ListRow } from "@/components/ui/list-row";
import { StatusBadge } from "@/components/ui/status-badge";
import { Text } from "@/components/ui/text";
import { useIsNarrow } from "@/components/ui/use-is-narrow";
import { formatDate } from "@/lib/format-datetime";
import { formatMoney } from "@/lib/money";
import { joinLabel } from "@/lib/text";
import type { Invoice } from "@/types/api";

import { formatBalance, getInvoiceBadge } from "./invoice-labels";

const MIN_INLINE_BADGE_WIDTH = 375;

export function InvoiceRow({ invoice }: { invoice: Invoice }): ReactElement {
  const isNarrow = useIsNarrow(MIN_INLINE_BADGE_WIDTH);
  const date = formatDate(invoice.issuedOn, "longWithYear");
  const amount = formatMoney(invoice.amountCents, invoice);
  const balance = formatBalance(invoice);
  const summary = (
    <>
      <Text variant="rowTitle">{amount}</Text>
      <StatusBadge {...getInvoiceBadge(invoice)} />
    </>
  );
  return (
    <ListRow
      title={invoice.number}
      subtitle={[date, balance]}
      trailing={
        isNarrow ? (
          summary
        ) : (
          <View className="flex-row-reverse items-center gap-2.5">{summary}</View>
        )
      }
      label={joinLabel([`Invoice ${invoice.number}`, date, amount, invoice.status, balance])}
      onPress={() => router.navigate(`/invoice/${invoice.id}`)}
    />
  );
}

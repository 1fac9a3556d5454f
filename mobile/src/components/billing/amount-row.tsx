import type { ReactElement } from "react";
import { View } from "react-native";

import { ListRow, type ListRowProps } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useIsNarrow } from "@/components/ui/use-is-narrow";

interface AmountRowProps extends Pick<
  ListRowProps,
  "title" | "titleWeight" | "subtitle" | "leading"
> {
  amount: string;
}

export function AmountRow({ amount, leading, ...rowProps }: AmountRowProps): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <View accessible>
      <ListRow
        {...rowProps}
        leading={!isNarrow && leading}
        trailing={<Text variant="rowTitle">{amount}</Text>}
      />
    </View>
  );
}

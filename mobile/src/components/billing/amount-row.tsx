import type { ReactElement } from "react";
import { View } from "react-native";

import { ListRow, type ListRowProps } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";

interface AmountRowProps extends Pick<
  ListRowProps,
  "title" | "titleWeight" | "subtitle" | "leading"
> {
  amount: string;
}

export function AmountRow({ amount, ...rowProps }: AmountRowProps): ReactElement {
  return (
    <View accessible>
      <ListRow {...rowProps} trailing={<Text variant="rowTitle">{amount}</Text>} />
    </View>
  );
}

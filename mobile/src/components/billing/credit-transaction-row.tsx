import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import Ticket from "lucide-react-native/icons/ticket";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";
import { View } from "react-native";

import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { formatDate } from "@/lib/format-datetime";
import { formatCount } from "@/lib/plural";
import { joinLabel } from "@/lib/text";
import type { CreditTransaction } from "@/types/api";

const KINDS = {
  charge: { verb: "Charged", icon: Ticket, tone: "primary" },
  refund: { verb: "Refunded", icon: Undo2, tone: "success" },
  adjustment: { verb: "Adjusted", icon: SlidersHorizontal, tone: "info" },
} as const;

export function CreditTransactionRow({
  transaction,
}: {
  transaction: CreditTransaction;
}): ReactElement {
  const { kind, creditsDelta, description, createdAt } = transaction;
  const { verb, icon, tone } = KINDS[kind];
  const [title = "", ...details] = description.split(" · ");
  const dateText = `${verb} ${formatDate(createdAt, "shortWithYear")}`;
  const creditCount = Math.abs(creditsDelta);
  const isIncrease = creditsDelta > 0;
  const changeLabel = `${formatCount(creditCount, "credit")} ${isIncrease ? "added" : "deducted"}`;
  return (
    <View accessible aria-label={joinLabel([title, ...details, dateText, changeLabel])}>
      <ListRow
        title={title}
        subtitle={[...details, dateText]}
        leading={<IconTile icon={icon} tone={tone} />}
        control={
          <Text variant="rowTitle" tone={isIncrease ? "success" : "default"}>
            {`${isIncrease ? "+" : "−"}${creditCount}`}
          </Text>
        }
      />
    </View>
  );
}

import CircleAlert from "lucide-react-native/icons/circle-alert";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { IconText } from "@/components/ui/icon-text";
import { Text } from "@/components/ui/text";
import { useCenter } from "@/hooks/use-me";
import { formatDateTime } from "@/lib/format-datetime";
import { joinDetails } from "@/lib/text";
import type { QuoteLine, Slot } from "@/types/api";

import { listPriceParts } from "./booking-labels";
import { PAYMENT_METHODS } from "./payment-panel";
import { useRefusalTitle } from "./use-refusal-title";

interface BasketLineProps {
  slot: Slot;
  studentName: string;
  /** Undefined until the server has quoted. */
  quoteLine?: QuoteLine;
  disabled: boolean;
  onRemove: () => void;
}

function LineWarning({ line }: { line: QuoteLine }): ReactElement | null {
  const getRefusalTitle = useRefusalTitle();
  if (line.refusal) {
    return (
      <IconText icon={CircleAlert} variant="secondary" weight="bold" tone="danger">
        {getRefusalTitle(line)}
      </IconText>
    );
  }
  const warning = joinDetails([
    line.levelMismatch && `Other level: ${line.slot.levelName}`,
    line.cancelDeadlinePassed && "Can’t be cancelled",
  ]);
  return warning ? (
    <Text variant="secondary" weight="medium" tone="warning">
      {warning}
    </Text>
  ) : null;
}

export function BasketLine({
  slot,
  studentName,
  quoteLine,
  disabled,
  onRemove,
}: BasketLineProps): ReactElement {
  const center = useCenter();
  const start = formatDateTime(slot.start);
  const charge = quoteLine?.refusal ? null : quoteLine?.charge;
  const paymentMethod =
    charge && (quoteLine?.punchCard?.name ?? PAYMENT_METHODS[charge.kind].title);

  return (
    <View className="flex-row items-center gap-1 py-2.5">
      <View accessible className="flex-1 gap-px">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text weight="bold">{start}</Text>
          {charge && (
            <Text weight="bold">{listPriceParts(charge.credits, charge.amountCents, center)}</Text>
          )}
        </View>
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="secondary" tone="muted">
            {slot.title}
          </Text>
          <Text variant="secondary" tone="muted">
            {paymentMethod}
          </Text>
        </View>
        {quoteLine && <LineWarning line={quoteLine} />}
      </View>
      <IconButton
        variant="plain"
        icon={X}
        label={`Remove ${studentName}’s ${slot.title}, ${start}`}
        disabled={disabled}
        onPress={onRemove}
        className="-mr-3"
      />
    </View>
  );
}

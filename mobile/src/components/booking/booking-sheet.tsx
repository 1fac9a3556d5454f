import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { View } from "react-native";

import { SlotSummary } from "@/components/lessons/slot-summary";
import { openTab } from "@/components/navigation/open-tab";
import { Button } from "@/components/ui/button";
import { InlineNotice } from "@/components/ui/inline-notice";
import { useSheet } from "@/components/ui/use-sheet";
import { JoinWaitlistActions } from "@/components/waitlist/join-waitlist-actions";
import { WaitlistConfirmation } from "@/components/waitlist/waitlist-confirmation";
import { useCheckout } from "@/hooks/use-checkout";
import { useStudentName } from "@/hooks/use-student-name";
import { useJoinWaitlist } from "@/hooks/use-waitlist";
import { hasErrorCode } from "@/services/api/api-error";
import { getErrorMessage } from "@/services/api/error-message";
import type { BookingLine } from "@/services/booking/basket";

import { CheckoutSheet } from "./checkout-sheet";
import { ConfirmButton } from "./confirm-button";
import { QuoteDetails, QuoteSkeleton } from "./quote-details";
import { RefusalActions } from "./refusal-actions";
import { useAddToBasket } from "./use-add-to-basket";

interface BookingSheetProps {
  line: BookingLine;
  onClosed: () => void;
}

/** The confirm sheet for one lesson. It opens on mount, and offers the waitlist for a full slot. */
export function BookingSheet({ line, onClosed }: BookingSheetProps): ReactElement {
  const sheet = useSheet({ initiallyVisible: true, onClosed });
  const checkout = useCheckout([line], sheet.props.visible);
  const joinMutation = useJoinWaitlist();
  const addToBasket = useAddToBasket();
  const studentName = useStudentName(line.studentId);
  const quoteLine = checkout.quote?.lines[0];
  const refusal = quoteLine?.refusal;
  const { slot } = quoteLine ?? line;

  const addAnother = () => {
    addToBasket(line);
    sheet.closeSheet(() => openTab("/book"));
  };

  const renderFooter = () => {
    if (refusal === "slot_full") {
      return (
        <JoinWaitlistActions
          hasJustFilled={line.slot.freeSeatCount > 0}
          pending={joinMutation.isPending}
          error={joinMutation.error}
          onJoin={() => joinMutation.mutate({ studentId: line.studentId, slotId: slot.id })}
        />
      );
    }
    if (refusal) return <RefusalActions refusal={refusal} slot={slot} sheet={sheet} />;
    return (
      <>
        {hasErrorCode(joinMutation.error, "slot_not_full") && (
          <InlineNotice tone="success" {...getErrorMessage(joinMutation.error)} />
        )}
        <ConfirmButton checkout={checkout} />
        {!checkout.isUnconfirmed && (
          <Button
            variant="plain"
            size="small"
            icon={Plus}
            label="Add another"
            disabled={checkout.isBooking}
            onPress={addAnother}
            className="-my-1"
          />
        )}
      </>
    );
  };

  if (joinMutation.data) {
    return (
      <CheckoutSheet
        sheet={sheet}
        checkout={checkout}
        footer={<Button label="Done" onPress={sheet.props.onClose} />}
      >
        <WaitlistConfirmation entry={joinMutation.data} />
      </CheckoutSheet>
    );
  }
  return (
    <CheckoutSheet
      sheet={sheet}
      checkout={checkout}
      title={`Book for ${studentName}`}
      footer={renderFooter()}
    >
      <View className="-mt-2 gap-3">
        <SlotSummary slot={slot} />
        {quoteLine && !refusal && <QuoteDetails line={quoteLine} />}
        {!quoteLine && checkout.isQuoting && <QuoteSkeleton />}
      </View>
    </CheckoutSheet>
  );
}

import type { ReactElement } from "react";

import { useContactCenter } from "@/components/center/use-contact-center";
import { Button } from "@/components/ui/button";
import { InlineNotice } from "@/components/ui/inline-notice";
import type { SheetControl } from "@/components/ui/use-sheet";
import { formatCount } from "@/lib/plural";
import { getRefusalMessage } from "@/services/api/error-message";
import type { BookingRefusal, Slot } from "@/types/api";

interface RefusalActionsProps {
  refusal: BookingRefusal;
  slot: Slot;
  sheet: SheetControl;
}

/** Says why a lesson cannot be booked, and offers the next step. */
export function RefusalActions({ refusal, slot, sheet }: RefusalActionsProps): ReactElement {
  const contactAction = useContactCenter();
  const { title, message } = getRefusalMessage(refusal);

  if (refusal === "insufficient_credits") {
    const price = formatCount(slot.priceCredits ?? 0, "credit");
    return (
      <>
        <InlineNotice
          tone="danger"
          title={title}
          message={`This lesson costs ${price}. ${message}`}
        />
        <Button {...contactAction} onPress={() => sheet.closeSheet(contactAction.onPress)} />
      </>
    );
  }
  return (
    <>
      <InlineNotice tone="danger" title={title} message={message} />
      <Button variant="outline" label="Choose another lesson" onPress={sheet.props.onClose} />
    </>
  );
}

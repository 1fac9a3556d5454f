import ShieldCheck from "lucide-react-native/icons/shield-check";
import { Fragment, type ReactElement } from "react";

import { Card } from "@/components/ui/card";
import { IconText } from "@/components/ui/icon-text";
import { SectionLabel } from "@/components/ui/section-label";
import { useSheet } from "@/components/ui/use-sheet";
import { useBasket } from "@/hooks/use-basket";
import { useCheckout } from "@/hooks/use-checkout";
import { useMe } from "@/hooks/use-me";
import { formatCount } from "@/lib/plural";
import { joinDetails } from "@/lib/text";
import { type BookingLine, findLine } from "@/services/booking/basket";

import { BasketBar } from "./basket-bar";
import { BasketFooter } from "./basket-footer";
import { BasketLine } from "./basket-line";
import { CheckoutSheet } from "./checkout-sheet";
import { groupByStudent } from "./student-groups";

interface BasketProps {
  lines: BookingLine[];
  onBarHeightChange: (height: number) => void;
}

/** The bar and the review. It stays mounted when empty, since booking empties it under "Booked". */
export function Basket({ lines, onBarHeightChange }: BasketProps): ReactElement {
  const { center, students } = useMe();
  const basket = useBasket();
  const sheet = useSheet();
  const checkout = useCheckout(lines, sheet.props.visible);

  const removeLines = (removedLines: BookingLine[]) => {
    if (checkout.isBooking) return;
    if (removedLines.length < lines.length) basket.removeLines(removedLines);
    else sheet.closeSheet(basket.clearLines);
  };

  const renderLine = (line: BookingLine, studentName: string) => {
    const quoteLine = findLine(checkout.quote?.lines ?? [], line);
    return (
      <BasketLine
        key={line.slot.id}
        slot={(quoteLine ?? line).slot}
        studentName={studentName}
        quoteLine={quoteLine}
        disabled={checkout.isBooking}
        onRemove={() => removeLines([line])}
      />
    );
  };

  return (
    <>
      {lines.length > 0 && (
        <BasketBar lines={lines} onReview={sheet.openSheet} onHeightChange={onBarHeightChange} />
      )}
      <CheckoutSheet
        sheet={sheet}
        checkout={checkout}
        title={`Book ${formatCount(lines.length, "lesson")}`}
        footer={<BasketFooter checkout={checkout} onRemove={removeLines} />}
      >
        <IconText icon={ShieldCheck} variant="secondary" tone="muted">
          Free cancellation until {formatCount(center.cancelWindowHours, "hour")} before a lesson
        </IconText>
        {groupByStudent(lines, students).map(({ student, lines: studentLines }) => (
          <Fragment key={student.id}>
            <SectionLabel
              title={joinDetails([student.firstName, formatCount(studentLines.length, "lesson")])}
              action={{ label: "Remove all", onPress: () => removeLines(studentLines) }}
            />
            <Card variant="insetRows">
              {studentLines.map((line) => renderLine(line, student.firstName))}
            </Card>
          </Fragment>
        ))}
      </CheckoutSheet>
    </>
  );
}

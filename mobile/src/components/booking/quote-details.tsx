import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";

import { IconText } from "@/components/ui/icon-text";
import { InlineNotice } from "@/components/ui/inline-notice";
import { Skeleton } from "@/components/ui/skeleton";
import { SkeletonGroup } from "@/components/ui/skeleton-group";
import { Text } from "@/components/ui/text";
import { useMe } from "@/hooks/use-me";
import { formatDateTime } from "@/lib/format-datetime";
import type { QuoteLine } from "@/types/api";

import { PaymentPanel } from "./payment-panel";

/** The terms of one bookable lesson. Warnings come first, so that they need no scrolling. */
export function QuoteDetails({ line }: { line: QuoteLine }): ReactElement {
  const student = useMe().students.find(({ id }) => id === line.studentId);
  const deadline = formatDateTime(line.cancelDeadline);

  return (
    <>
      {line.cancelDeadlinePassed && (
        <InlineNotice
          tone="warning"
          title="You can’t cancel this booking"
          message={`Cancelling closed on ${deadline}.`}
        />
      )}
      {line.levelMismatch && student && (
        <InlineNotice
          message={`This lesson is for ${line.slot.levelName}. ${student.firstName} is at ${student.levelName}.`}
        />
      )}
      <Text variant="label" tone="muted">
        {line.punchCard ? "Paid with" : "Price"}
      </Text>
      {line.charge && <PaymentPanel line={line} charge={line.charge} />}
      {!line.cancelDeadlinePassed && (
        <IconText icon={ShieldCheck} variant="secondary" tone="muted">
          Free cancellation until {deadline}
        </IconText>
      )}
    </>
  );
}

/** As tall as a punch card's quote, so that the sheet does not move when that arrives. */
export function QuoteSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton className="h-4 w-20" />
      <Skeleton radius="input" className="my-3 h-[119px]" />
      <Skeleton className="h-[18px] w-3/4" />
    </SkeletonGroup>
  );
}

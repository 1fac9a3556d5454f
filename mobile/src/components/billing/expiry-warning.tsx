import Hourglass from "lucide-react-native/icons/hourglass";
import type { ReactElement } from "react";

import { useContactCenter } from "@/components/center/use-contact-center";
import { openTab } from "@/components/navigation/open-tab";
import { InlineNotice } from "@/components/ui/inline-notice";
import { useSelectStudent } from "@/hooks/use-active-student";
import { useRouteAvailable } from "@/hooks/use-me";
import { useToday } from "@/hooks/use-today";
import type { PunchCard } from "@/types/api";

import { formatExpiryWarning } from "./punch-card-labels";

export function ExpiryWarning({ card }: { card: PunchCard }): ReactElement | null {
  const today = useToday();
  const canBook = useRouteAvailable("book");
  const contactAction = useContactCenter();
  const selectStudent = useSelectStudent();
  if (!card.expiresSoon || !card.expiresOn) return null;

  const openBookTab = (): void => {
    selectStudent(card.studentId);
    openTab("/book");
  };
  return (
    <InlineNotice
      tone="warning"
      icon={Hourglass}
      title={formatExpiryWarning(card.creditsLeft, card.expiresOn, today)}
      action={canBook ? { label: "Book a lesson", onPress: openBookTab } : contactAction}
      className="mt-3"
    />
  );
}

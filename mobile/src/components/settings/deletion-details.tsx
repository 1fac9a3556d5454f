import CalendarX from "lucide-react-native/icons/calendar-x";
import MessageCircle from "lucide-react-native/icons/message-circle";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import Ticket from "lucide-react-native/icons/ticket";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { SectionLabel } from "@/components/ui/section-label";
import { SuccessMessage } from "@/components/ui/success-message";
import { Text } from "@/components/ui/text";
import { useCenter } from "@/hooks/use-me";
import { addDays } from "@/lib/datetime";
import { formatDate } from "@/lib/format-datetime";
import type { DeletionRequest } from "@/types/api";

import { MenuRow } from "./menu-row";

export const RESPONSE_DAY_COUNT = 30;

export function DeletionDetails({ request }: { request: DeletionRequest | null }): ReactElement {
  const center = useCenter();
  return (
    <>
      {request ? (
        <SuccessMessage title="Request sent" message={describeRequest(request, center.name)} />
      ) : (
        <View className="gap-1.5 pb-1">
          <Text role="heading" variant="heading">
            Before you go
          </Text>
          <Text tone="muted">
            {`${center.name} answers your request within ${RESPONSE_DAY_COUNT} days and confirms by e-mail. After that you can no longer sign in.`}
          </Text>
        </View>
      )}
      <SectionLabel title="What is erased" />
      <Card variant="rows">
        <MenuRow
          icon={Users}
          tone="danger"
          title="Profile and students"
          subtitle="Names, contact details and evaluations"
        />
        <MenuRow
          icon={MessageCircle}
          tone="danger"
          title="Messages"
          subtitle="With all photos and videos"
        />
        <MenuRow
          icon={CalendarX}
          tone="danger"
          title="Bookings and requests"
          subtitle="Future lessons are cancelled"
        />
        <MenuRow
          icon={Ticket}
          tone="danger"
          title="Punch cards and rental cards"
          subtitle="Unused credits are lost, and rental cards stop working"
        />
      </Card>
      <SectionLabel title="What is kept" />
      <Card variant="rows">
        <MenuRow
          icon={ReceiptText}
          title="Invoices and payments"
          subtitle="The center needs them for its accounts"
        />
      </Card>
    </>
  );
}

function describeRequest({ requestedAt }: DeletionRequest, centerName: string): string {
  const deadline = formatDate(addDays(requestedAt, RESPONSE_DAY_COUNT), "longWithYear");
  return `${centerName} received it on ${formatDate(requestedAt, "long")} and will e-mail you by ${deadline}. You can use the app until then.`;
}

import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import CheckCheck from "lucide-react-native/icons/check-check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useSocketConnected } from "@/hooks/use-socket-connected";
import { formatTime } from "@/lib/format-datetime";
import { joinDetails } from "@/lib/text";
import type { TextTone } from "@/theme/tones";

import { FailedMessageActions } from "./failed-message-actions";
import { isUnsent, type ThreadMessage } from "./thread-rows";

export function MessageStatus({ message }: { message: ThreadMessage }): ReactElement {
  const isConnected = useSocketConnected();
  if (!isUnsent(message)) {
    const time = formatTime(message.sentAt);
    return message.fromStaff ? (
      <StatusLine text={joinDetails([message.senderName, time])} />
    ) : (
      <StatusLine
        text={joinDetails([time, message.readAt ? "Read" : "Sent"])}
        icon={message.readAt ? CheckCheck : Check}
      />
    );
  }
  if (message.localState === "queued") {
    return <StatusLine text={isConnected ? "Sending" : "Queued"} icon={Clock} />;
  }
  return (
    <>
      <StatusLine
        text={joinDetails(["Not sent", message.failureReason])}
        icon={CircleAlert}
        tone="danger"
      />
      <FailedMessageActions key={message.clientId} clientId={message.clientId} />
    </>
  );
}

interface StatusLineProps {
  text: string;
  icon?: LucideIcon;
  tone?: TextTone;
}

function StatusLine({ text, icon, tone = "muted" }: StatusLineProps): ReactElement {
  return (
    <View className="flex-row items-center gap-1">
      <Text variant="secondary" tone={tone} className="shrink">
        {text}
      </Text>
      {icon && <Icon icon={icon} size={14} tone={tone} />}
    </View>
  );
}

import type { LucideIcon } from "lucide-react-native";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import Award from "lucide-react-native/icons/award";
import Banknote from "lucide-react-native/icons/banknote";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CalendarX from "lucide-react-native/icons/calendar-x";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import ClipboardX from "lucide-react-native/icons/clipboard-x";
import Hourglass from "lucide-react-native/icons/hourglass";
import MessageCircle from "lucide-react-native/icons/message-circle";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import type { ReactElement } from "react";
import { View } from "react-native";

import { IconTile } from "@/components/ui/icon-tile";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { formatTime } from "@/lib/format-datetime";
import { joinLabel } from "@/lib/text";
import type { Tone } from "@/theme/tones";
import type { Notification, NotificationKind } from "@/types/api";

const MESSAGE_PREVIEW_LINE_COUNT = 3;

const TILES: Record<NotificationKind, { icon: LucideIcon; tone: Tone }> = {
  reminder: { icon: AlarmClock, tone: "primary" },
  evaluation_recorded: { icon: Award, tone: "primary" },
  booking_created: { icon: CalendarCheck, tone: "success" },
  booking_changed: { icon: CalendarClock, tone: "warning" },
  booking_cancelled: { icon: CalendarX, tone: "danger" },
  request_accepted: { icon: ClipboardCheck, tone: "success" },
  request_declined: { icon: ClipboardX, tone: "neutral" },
  waitlist_offered: { icon: Hourglass, tone: "primary" },
  invoice_issued: { icon: ReceiptText, tone: "warning" },
  invoice_overdue: { icon: ReceiptText, tone: "danger" },
  payment_received: { icon: Banknote, tone: "success" },
  message_received: { icon: MessageCircle, tone: "info" },
};

interface NotificationRowProps {
  notification: Notification;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactElement {
  const { kind, title, body, createdAt, readAt } = notification;
  const isUnread = readAt === null;
  const time = formatTime(createdAt);
  return (
    <Pressable
      role="button"
      label={joinLabel([isUnread && "Unread", title, body, time])}
      onPress={onPress}
      className="flex-row gap-3 py-3.5"
    >
      <View>
        <IconTile {...TILES[kind]} />
        {isUnread && (
          <View className="absolute -right-1 -top-1 h-3.5 w-3.5 rounded-full border-2 border-card bg-accent" />
        )}
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-baseline gap-2">
          <Text weight={isUnread ? "bold" : "medium"} className="flex-1">
            {title}
          </Text>
          <Text variant="badge" weight="medium" tone={isUnread ? "primary" : "muted"}>
            {time}
          </Text>
        </View>
        <Text
          variant="secondary"
          tone={isUnread ? "default" : "muted"}
          numberOfLines={kind === "message_received" ? MESSAGE_PREVIEW_LINE_COUNT : undefined}
        >
          {body}
        </Text>
      </View>
    </Pressable>
  );
}

import type { ReactElement } from "react";
import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { View } from "react-native";

import { joinLabel } from "@/lib/text";
import type { Tone } from "@/theme/tones";

import type { Action } from "./action";
import { Icon } from "./icon";
import { Pressable } from "./pressable";
import { Text } from "./text";
import { TintedView } from "./tinted-view";
import { useAnnouncement } from "./use-announcement";

const DEFAULT_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  primary: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface InlineNoticeProps {
  /** A `danger` notice is an alert, and is announced to screen readers. */
  tone?: Tone;
  title?: string;
  message?: string;
  icon?: LucideIcon;
  action?: Action | null;
  className?: string;
}

export function InlineNotice({
  tone = "info",
  title,
  message,
  icon,
  action,
  className,
}: InlineNoticeProps): ReactElement {
  const isAlert = tone === "danger";
  useAnnouncement(isAlert ? joinLabel([title, message]) : null);

  return (
    <TintedView tone={tone} className={clsx("flex-row gap-2.5 rounded-input p-3.5", className)}>
      <Icon icon={icon ?? DEFAULT_ICONS[tone]} tone={tone} />
      <View className="flex-1">
        <View accessible role={isAlert ? "alert" : undefined} className="gap-0.5">
          {title ? (
            <Text weight="bold" tone={tone}>
              {title}
            </Text>
          ) : null}
          {message ? <Text tone={tone}>{message}</Text> : null}
        </View>
        {action && (
          <Pressable
            role="button"
            label={action.label}
            onPress={action.onPress}
            className="-mb-3 -mt-1 min-h-11 flex-row items-center gap-0.5 self-start"
          >
            <Text weight="bold" tone={tone} className="shrink">
              {action.label}
            </Text>
            <Icon icon={ChevronRight} size={17} strokeWidth={2.5} tone={tone} />
          </Pressable>
        )}
      </View>
    </TintedView>
  );
}

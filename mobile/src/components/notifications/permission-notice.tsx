import BellOff from "lucide-react-native/icons/bell-off";
import BellRing from "lucide-react-native/icons/bell-ring";
import type { ReactElement } from "react";

import { InlineNotice } from "@/components/ui/inline-notice";
import { usePushPermissionStatus, useRequestPushPermission } from "@/hooks/use-push-permission";
import { useServices } from "@/hooks/use-services";

/** Renders nothing while the phone may display notifications. */
export function PermissionNotice(): ReactElement | null {
  const { links } = useServices().gateways;
  const status = usePushPermissionStatus();
  const requestPermission = useRequestPushPermission();

  if (status === "denied") {
    return (
      <InlineNotice
        tone="warning"
        icon={BellOff}
        title="Notifications are off on this phone"
        message="Reminders and updates only appear in the app."
        action={{ label: "Open settings", onPress: () => void links.openSettings() }}
      />
    );
  }
  if (status === "undetermined") {
    return (
      <InlineNotice
        icon={BellRing}
        title="Never miss a lesson"
        message="Get a reminder 24 hours and 2 hours before each lesson."
        action={{ label: "Turn on notifications", onPress: requestPermission }}
      />
    );
  }
  return null;
}

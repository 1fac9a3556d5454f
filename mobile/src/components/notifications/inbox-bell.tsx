import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import type { ReactElement } from "react";

import { IconButton } from "@/components/ui/icon-button";
import { useUnreadNotificationCount } from "@/hooks/use-notifications";
import { joinLabel } from "@/lib/text";

export function InboxBell(): ReactElement {
  const unreadCount = useUnreadNotificationCount();
  return (
    <IconButton
      icon={Bell}
      label={joinLabel(["Inbox", unreadCount > 0 && `${unreadCount} unread`])}
      badgeCount={unreadCount}
      onPress={() => router.navigate("/inbox")}
    />
  );
}

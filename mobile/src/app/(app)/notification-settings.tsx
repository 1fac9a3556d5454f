import type { ReactElement } from "react";

import { NotificationSettings } from "@/components/settings/notification-settings";

export default function NotificationSettingsRoute(): ReactElement {
  return <NotificationSettings />;
}

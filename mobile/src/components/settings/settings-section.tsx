import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Phone from "lucide-react-native/icons/phone";
import SunMoon from "lucide-react-native/icons/sun-moon";
import type { ReactElement } from "react";

import { Card } from "@/components/ui/card";
import { SectionLabel } from "@/components/ui/section-label";
import { useOptionalActiveStudent } from "@/hooks/use-active-student";
import { useAppearance } from "@/hooks/use-appearance";
import { useRouteAvailable } from "@/hooks/use-me";
import { useNotifyPrefs } from "@/hooks/use-notify-prefs";
import { usePushPermissionStatus } from "@/hooks/use-push-permission";
import { useRequests } from "@/hooks/use-requests";

import { APPEARANCE_LABELS } from "./appearance-option";
import { MenuRow } from "./menu-row";
import { useNotificationCategories } from "./use-notification-categories";

export function SettingsSection(): ReactElement {
  const student = useOptionalActiveStudent();
  const hasBookings = useRouteAvailable("bookings") && student !== undefined;
  const notificationSummary = useNotificationSummary();
  const { preference } = useAppearance();
  return (
    <>
      <SectionLabel title={hasBookings ? "Lessons and settings" : "Settings"} />
      <Card variant="rows">
        {hasBookings && <BookingsRow studentId={student.id} />}
        <MenuRow
          icon={Bell}
          tone="info"
          title="Notifications"
          value={notificationSummary}
          onPress={() => router.navigate("/notification-settings")}
        />
        <MenuRow
          icon={SunMoon}
          tone="success"
          title="Appearance"
          value={APPEARANCE_LABELS[preference]}
          onPress={() => router.navigate("/appearance")}
        />
        <MenuRow
          icon={Phone}
          tone="warning"
          title="Contact the center"
          onPress={() => router.navigate("/contact")}
        />
      </Card>
    </>
  );
}

function BookingsRow({ studentId }: { studentId: string }): ReactElement {
  const requests = useRequests(studentId).data ?? [];
  const pendingCount = requests.filter(({ state }) => state === "Pending").length;
  return (
    <MenuRow
      icon={ClipboardList}
      tone="primary"
      title="Bookings & requests"
      value={pendingCount > 0 ? `${pendingCount} pending` : undefined}
      onPress={() => router.navigate("/bookings")}
    />
  );
}

function useNotificationSummary(): string | undefined {
  const prefs = useNotifyPrefs().data;
  const categories = useNotificationCategories();
  const permissionStatus = usePushPermissionStatus();
  if (!prefs || permissionStatus === null) {
    return undefined;
  }
  const enabledCount = categories.filter(({ category }) => prefs[category]).length;
  if (permissionStatus !== "granted" || enabledCount === 0) {
    return "Off";
  }
  return enabledCount === categories.length ? "On" : `${enabledCount} of ${categories.length} on`;
}

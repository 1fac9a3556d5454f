import { router } from "expo-router";
import Settings from "lucide-react-native/icons/settings";
import { type ReactElement, useState } from "react";

import { DataScreen } from "@/components/query/data-screen";
import { IconButton } from "@/components/ui/icon-button";
import { SegmentedControl } from "@/components/ui/segmented-control";

import { NotificationList } from "./notification-list";
import { ReminderList } from "./reminder-list";

const SEGMENTS = [
  { value: "updates", label: "Updates" },
  { value: "reminders", label: "Reminders" },
] as const;

export function Inbox(): ReactElement {
  const [segment, setSegment] = useState<"updates" | "reminders">("updates");
  return (
    <DataScreen
      title="Inbox"
      scrollable={false}
      headerAction={
        <IconButton
          icon={Settings}
          label="Notification settings"
          onPress={() => router.navigate("/notification-settings")}
        />
      }
    >
      <SegmentedControl
        options={SEGMENTS}
        value={segment}
        onChange={setSegment}
        className="mx-page mb-1 mt-2"
      />
      {segment === "updates" ? <NotificationList /> : <ReminderList />}
    </DataScreen>
  );
}

import { router } from "expo-router";
import type { ReactElement } from "react";

import { openTab } from "@/components/navigation/open-tab";
import { EmptyState } from "@/components/ui/empty-state";
import { useFeature } from "@/hooks/use-me";
import { useNotifyPrefs } from "@/hooks/use-notify-prefs";

export function NoReminders({ isRelayed }: { isRelayed: boolean }): ReactElement {
  const prefs = useNotifyPrefs().data;
  const canBook = useFeature("booking");

  if (prefs && !prefs.lessons) {
    return (
      <EmptyState
        illustration="inbox"
        title="Lesson reminders are off"
        message="Turn them on to be reminded 24 hours and 2 hours before each lesson."
        action={{
          label: "Change settings",
          onPress: () => router.navigate("/notification-settings"),
        }}
      />
    );
  }
  return (
    <EmptyState
      illustration="calendar"
      // The server lists no reminders for a relayed device, even when some are scheduled.
      title={isRelayed ? "Lesson reminders are on" : "No reminders coming up"}
      message="You’re reminded 24 hours and 2 hours before each booked lesson."
      action={canBook ? { label: "Book a lesson", onPress: () => openTab("/book") } : null}
    />
  );
}

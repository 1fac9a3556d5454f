import type { ReactElement } from "react";
import { useMutation } from "@tanstack/react-query";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";

import { Button } from "@/components/ui/button";
import { InlineNotice } from "@/components/ui/inline-notice";
import { showToast } from "@/components/ui/toast";
import { useCenter } from "@/hooks/use-me";
import { useServices } from "@/hooks/use-services";
import { joinDetails } from "@/lib/text";
import type { CalendarEvent } from "@/services/gateways/calendar-gateway";
import type { Center, Slot } from "@/types/api";

import { DISCIPLINE_LABELS } from "./lesson-labels";

interface AddToCalendarButtonProps {
  slot: Slot;
  studentName?: string;
}

function buildCalendarEvent(
  { slot, studentName }: AddToCalendarButtonProps,
  center: Center,
): CalendarEvent {
  const details = joinDetails([
    DISCIPLINE_LABELS[slot.discipline],
    slot.levelName,
    `with ${slot.instructorFirstName}`,
  ]);
  return {
    title: joinDetails([studentName, slot.title]),
    startDate: new Date(slot.start),
    endDate: new Date(slot.end),
    timeZone: center.timezone,
    location: `${slot.meetingPoint}, ${center.name}, ${center.town}`,
    notes: `${details}\n\n${slot.notes}`.trim(),
  };
}

export function AddToCalendarButton(props: AddToCalendarButtonProps): ReactElement {
  const center = useCenter();
  const { calendar, links } = useServices().gateways;
  const eventForm = useMutation({
    mutationFn: () => calendar.openEventForm(buildCalendarEvent(props, center)),
    onSuccess: (result) => {
      if (result === "saved") showToast("Added to your calendar");
    },
    onError: () => showToast("Couldn’t open your calendar", "danger"),
  });

  return (
    <>
      {eventForm.data === "denied" && (
        <InlineNotice
          tone="danger"
          title="Calendar access is off"
          message="Allow Slopeday to add events to your calendar, then try again."
          action={{ label: "Open settings", onPress: () => void links.openSettings() }}
        />
      )}
      <Button
        icon={CalendarPlus}
        label="Add to calendar"
        pending={eventForm.isPending}
        onPress={() => eventForm.mutate()}
      />
    </>
  );
}

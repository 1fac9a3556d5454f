import type { StatusBadgeProps } from "@/components/ui/status-badge";
import type { Booking, Slot } from "@/types/api";

export const DISCIPLINE_LABELS: Record<Slot["discipline"], string> = {
  ski: "Ski",
  snowboard: "Snowboard",
  other: "Other",
};

export const BOOKING_STATE_BADGES: Record<Booking["state"], StatusBadgeProps> = {
  Booked: { label: "Booked", tone: "success" },
  Cancelled: { label: "Cancelled", tone: "danger" },
  Attended: { label: "Attended", tone: "info" },
  NoShow: { label: "Missed", tone: "warning" },
};

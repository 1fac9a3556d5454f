import type { LucideIcon } from "lucide-react-native";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import MessageCircle from "lucide-react-native/icons/message-circle";
import MountainSnow from "lucide-react-native/icons/mountain-snow";
import ReceiptText from "lucide-react-native/icons/receipt-text";

import { useCenter } from "@/hooks/use-me";
import type { Tone } from "@/theme/tones";
import type { Feature, NotificationCategory } from "@/types/api";

interface CategoryOption {
  category: NotificationCategory;
  title: string;
  description: string;
  icon: LucideIcon;
  tone: Tone;
  requiredFeature?: Feature;
}

const CATEGORY_OPTIONS: CategoryOption[] = [
  {
    category: "lessons",
    title: "Lessons",
    description: "Reminders and new evaluations",
    icon: MountainSnow,
    tone: "primary",
  },
  {
    category: "bookings",
    title: "Bookings",
    description: "Changes, answers to requests and waitlist offers",
    icon: CalendarCheck,
    tone: "success",
  },
  {
    category: "payments",
    title: "Payments",
    description: "New and overdue invoices, and payments received",
    icon: ReceiptText,
    tone: "warning",
    requiredFeature: "invoices",
  },
  {
    category: "messages",
    title: "Messages",
    description: "New messages from the center",
    icon: MessageCircle,
    tone: "info",
    requiredFeature: "chat",
  },
];

/** The categories in which this center sends notifications. */
export function useNotificationCategories(): CategoryOption[] {
  const { features } = useCenter();
  return CATEGORY_OPTIONS.filter(
    ({ requiredFeature }) => !requiredFeature || features.includes(requiredFeature),
  );
}

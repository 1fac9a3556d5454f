import { router } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";

import type { Action } from "@/components/ui/action";
import { useFeature } from "@/hooks/use-me";
import { useServices } from "@/hooks/use-services";
import type { SlotFilter } from "@/hooks/use-slots";
import { useToday } from "@/hooks/use-today";
import { listDates } from "@/lib/datetime";

import { MAX_DATE_COUNT } from "./request-rules";

/** Opens the request form with a search's discipline and dates. Undefined if requests are off. */
export function useRequestAction({ discipline, from, to }: Partial<SlotFilter> = {}):
  (Action & { icon: LucideIcon }) | undefined {
  const { requestDraft } = useServices().booking;
  const today = useToday();
  const canRequest = useFeature("requests");

  const openForm = () => {
    const dates = from && to ? listDates(from, to).filter((date) => date >= today) : [];
    const preferredDates = dates.length <= MAX_DATE_COUNT ? dates : [];
    requestDraft.setState({ values: { discipline, preferredDates } });
    router.navigate("/request");
  };
  return canRequest
    ? { label: "Request a lesson", icon: CalendarPlus, onPress: openForm }
    : undefined;
}

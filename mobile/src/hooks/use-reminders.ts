import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { createRemindersQueryOptions } from "@/services/notifications/reminders";
import type { ReminderList } from "@/types/api";

import { useServices } from "./use-services";

export function useReminders(): UseQueryResult<ReminderList> {
  return useQuery(createRemindersQueryOptions(useServices().api));
}

/** True when the server's push relay displays this device's notifications. */
export function useIsRelayed(): boolean {
  return useReminders().data?.isRelayed ?? false;
}

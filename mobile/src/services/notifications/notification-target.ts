import { z } from "zod";

import type { NotificationKind } from "@/types/api";

import { AFFECTED_QUERY_ROOTS } from "./affected-query-roots";

const targetSchema = z.object({
  /** The inbox entry. A reminder that was scheduled on the phone has none. */
  id: z.string().optional(),
  accountId: z.string(),
  kind: z.enum(Object.keys(AFFECTED_QUERY_ROOTS) as NotificationKind[]),
  studentId: z.string().nullish(),
  targetId: z.string().nullish(),
});

/** What a notification concerns. It is the `data` of a system notification. */
export type NotificationTarget = z.infer<typeof targetSchema>;

/** Returns null if `data` is malformed or belongs to an account other than `accountId`. */
export function parseNotificationTarget(
  data: unknown,
  accountId: string,
): NotificationTarget | null {
  const target = targetSchema.safeParse(data).data;
  return target?.accountId === accountId ? target : null;
}

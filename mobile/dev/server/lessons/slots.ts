import { addDays, getToday, MINUTE_MS, parseWallClock, toOffsetDateTime } from "@/lib/datetime";
import type { Slot } from "@/types/api";

import { requireRow } from "../http";
import { centerIds, createCenters, getLevelName } from "../state/centers";
import type { SlotRow } from "../state/lessons";
import type { ServerState } from "../state/server-state";

export interface SlotOptions extends Partial<Omit<SlotRow, "id" | "start" | "end">> {
  /** Days from today at the center. Defaults to 3. */
  dayOffset?: number;
  /** `HH:mm` at the center. */
  time?: string;
  /** The start in epoch milliseconds. It replaces `dayOffset` and `time`. */
  startsAt?: number;
  durationMinutes?: number;
}

export function buildSlot(id: string, options: SlotOptions = {}): SlotRow {
  const {
    centerId = centerIds.alpenhorn,
    dayOffset = 3,
    time = "10:00",
    startsAt,
    durationMinutes = 120,
    ...fields
  } = options;
  const { utcOffsetMinutes } = requireRow(createCenters().find((center) => center.id === centerId));
  const wallClock = parseWallClock(`${addDays(getToday(utcOffsetMinutes), dayOffset)}T${time}`);
  const start = startsAt ?? wallClock.valueOf() - utcOffsetMinutes * MINUTE_MS;
  return {
    id,
    centerId,
    title: "Parallel turns",
    description: "From wedge to parallel on gentle blue runs.",
    notes: "Bring a helmet and a lift pass. Please arrive 10 minutes early.",
    start: toOffsetDateTime(start, utcOffsetMinutes),
    end: toOffsetDateTime(start + durationMinutes * MINUTE_MS, utcOffsetMinutes),
    discipline: "ski",
    levelCode: "blue-2",
    instructorFirstName: "Jonas",
    meetingPoint: "Gondola base, flag 3",
    capacity: 8,
    booked: 3,
    held: 0,
    priceCredits: 1,
    priceCents: null,
    isCancelled: false,
    ...fields,
  };
}

export function addSlot(state: ServerState, options?: SlotOptions): SlotRow {
  const slot = buildSlot(state.createId(), options);
  state.lessons.slots.push(slot);
  return slot;
}

export function getSlot(state: ServerState, slotId: string): SlotRow {
  return requireRow(state.lessons.slots.find(({ id }) => id === slotId));
}

export function serializeSlot({ held, isCancelled, ...slot }: SlotRow): Slot {
  const freeSeatCount = isCancelled ? 0 : slot.capacity - slot.booked - held;
  return { ...slot, levelName: getLevelName(slot.levelCode), freeSeatCount };
}

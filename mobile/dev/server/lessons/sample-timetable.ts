import { centerIds } from "../state/centers";
import type { SlotRow } from "../state/lessons";
import { sampleLessons } from "./sample-lessons";
import { buildSlot, type SlotOptions } from "./slots";

const FIRST_SLOT_ID = 1000;

const DAILY_SLOTS: SlotOptions[] = [
  { ...sampleLessons.parallelTurns, time: "09:30", booked: 7 },
  { ...sampleLessons.shortTurns, time: "09:30", booked: 4 },
  { ...sampleLessons.forestRuns, time: "11:00", booked: 4 },
  { ...sampleLessons.snowboardTaster, time: "11:00", booked: 8 },
  { ...sampleLessons.edgeControl, time: "12:00" },
  { ...sampleLessons.carving, time: "12:00", priceCredits: 2, priceCents: 8500 },
  { ...sampleLessons.snowGarden, time: "13:00" },
  { ...sampleLessons.privateLesson, time: "16:00", levelCode: "red-1" },
];

function listCenterSlots(centerId: string): SlotOptions[] {
  const dayCount = centerId === centerIds.alpenhorn ? 14 : 3;
  return Array.from({ length: dayCount }, (_, index) =>
    DAILY_SLOTS.map((options) => ({ ...options, centerId, dayOffset: index + 1 })),
  ).flat();
}

/** The same open slots on each day from tomorrow, at every center. */
export function createTimetable(): SlotRow[] {
  return Object.values(centerIds)
    .flatMap(listCenterSlots)
    .map((options, index) => buildSlot(String(FIRST_SLOT_ID + index), options));
}

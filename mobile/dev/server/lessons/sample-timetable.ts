import { centerIds } from "../state/centers";
import type { SlotRow } from "../state/lessons";
import { sampleLessons } from "./sample-lessons";
import { buildSlot, type SlotOptions } from "./slots";

const FIRST_SLOT_ID = 1000;

/** The slots at Alpenhorn that take place once. */
export const slotIds = { free: "900", miaWaiting: "901", theoOffered: "902" };

const DAILY_SLOTS: SlotOptions[] = [
  { ...sampleLessons.parallelTurns, time: "09:30", booked: 7 },
  { ...sampleLessons.shortTurns, time: "09:30", booked: 4 },
  { ...sampleLessons.forestRuns, time: "11:00", booked: 4 },
  { ...sampleLessons.snowboardTaster, time: "11:00", booked: 8 },
  { ...sampleLessons.edgeControl, time: "12:00" },
  { ...sampleLessons.carving, time: "12:00", priceCredits: 2, priceCents: 8500 },
  { ...sampleLessons.snowGarden, time: "13:00", priceCents: 4500 },
  { ...sampleLessons.privateLesson, time: "16:00", levelCode: "red-1" },
];

function listCenterSlots(centerId: string): SlotOptions[] {
  const dayCount = centerId === centerIds.alpenhorn ? 14 : 3;
  return Array.from({ length: dayCount }, (_, index) =>
    DAILY_SLOTS.map((options) => ({ ...options, centerId, dayOffset: index + 1 })),
  ).flat();
}

function createSingleSlots(): SlotRow[] {
  const { forestRuns, privateLesson } = sampleLessons;
  return [
    buildSlot(slotIds.free, {
      title: "Torchlight descent",
      description: "An evening on the mountain, free for all our students.",
      discipline: "other",
      dayOffset: 2,
      time: "18:00",
      capacity: 20,
      priceCredits: null,
    }),
    buildSlot(slotIds.miaWaiting, {
      ...forestRuns,
      levelCode: "blue-2",
      dayOffset: 2,
      time: "14:00",
      booked: 8,
    }),
    buildSlot(slotIds.theoOffered, {
      ...privateLesson,
      levelCode: "green-1",
      dayOffset: 4,
      time: "15:15",
      held: 1,
    }),
  ];
}

/** The same slots on each day from tomorrow, at every center, and those in `slotIds`. */
export function createTimetable(): SlotRow[] {
  const dailySlots = Object.values(centerIds)
    .flatMap(listCenterSlots)
    .map((options, index) => buildSlot(String(FIRST_SLOT_ID + index), options));
  return [...dailySlots, ...createSingleSlots()];
}

import { HOUR_MS } from "@/lib/datetime";
import type { Cancellation, Evaluation } from "@/types/api";

import { invoiceIds } from "../billing/sample-invoices";
import { punchCardIds } from "../billing/sample-punch-cards";
import { getSampleDate } from "../sample-dates";
import { studentIds } from "../state/accounts";
import { centerIds, getLevelName } from "../state/centers";
import type { LessonsState } from "../state/lessons";
import { buildBooking, buildCreditCharge, FREE_CHARGE, type BookingOptions } from "./bookings";
import { sampleLessons } from "./sample-lessons";
import { buildSlot, type SlotOptions } from "./slots";

/** A sample booking's slot has the same id as the booking. */
export const bookingIds = {
  annaSoon: "1",
  annaLater: "2",
  annaCancelledByAccount: "3",
  annaEvaluated: "4",
  miaTomorrow: "5",
  miaLater: "6",
  miaCancelledByCenter: "7",
  miaEvaluated: "8",
  miaNoShow: "9",
  theoTomorrow: "10",
  theoInvoiced: "11",
  theoUnevaluated: "12",
  yukimoriInvoiced: "13",
};

const FIRST_UNNAMED_ID = 100;
const SKILL_NAMES = ["Balance", "Edge control", "Pole plant"];

interface SampleEvaluation {
  /** In the order of `SKILL_NAMES`. */
  scores: number[];
  comment?: string;
  previousLevelCode: string;
  newLevelCode?: string;
}

interface SampleBooking extends Omit<BookingOptions, "slot" | "evaluation"> {
  id?: string;
  slot: SlotOptions;
  evaluation?: SampleEvaluation;
}

function buildCancellation(cancelledBy: Cancellation["cancelledBy"], reason = "") {
  const cancelledAt = `${getSampleDate(-1)}T18:20:00+01:00`;
  return {
    state: "Cancelled",
    cancellation: { cancelledAt, cancelledBy, reason, refunded: true },
  } as const;
}

function buildEvaluation(
  bookingId: string,
  { scores, comment = "", previousLevelCode, newLevelCode }: SampleEvaluation,
): Evaluation {
  return {
    id: bookingId,
    bookingId,
    skills: SKILL_NAMES.map((name, index) => ({ name, score: scores[index] ?? 1 })),
    comment,
    previousLevelCode,
    previousLevelName: getLevelName(previousLevelCode),
    newLevelCode: newLevelCode ?? null,
    newLevelName: newLevelCode ? getLevelName(newLevelCode) : null,
    levelRaised: newLevelCode !== undefined,
  };
}

function listSamples(): SampleBooking[] {
  const {
    carving,
    edgeControl,
    forestRuns,
    parallelTurns,
    privateLesson,
    shortTurns,
    snowboardTaster,
    snowGarden,
    wedgeTurns,
  } = sampleLessons;
  const anna = { studentId: studentIds.anna, charge: buildCreditCharge(punchCardIds.anna) };
  const mia = { studentId: studentIds.mia, charge: buildCreditCharge(punchCardIds.mia) };
  const theo = { studentId: studentIds.theo, charge: buildCreditCharge(punchCardIds.theo) };
  const currentHour = Math.floor(Date.now() / HOUR_MS) * HOUR_MS;
  return [
    {
      ...anna,
      id: bookingIds.annaSoon,
      slot: { ...carving, startsAt: currentHour + 5 * HOUR_MS },
    },
    { ...anna, id: bookingIds.annaLater, slot: { ...shortTurns, dayOffset: 6, time: "14:00" } },
    {
      ...anna,
      ...buildCancellation("account"),
      id: bookingIds.annaCancelledByAccount,
      slot: { ...shortTurns, dayOffset: 2 },
    },
    {
      ...anna,
      id: bookingIds.annaEvaluated,
      slot: { ...shortTurns, dayOffset: -7 },
      evaluation: {
        scores: [4, 3, 3],
        comment: "Good rhythm. Keep your hands forward on the steep parts.",
        previousLevelCode: "red-1",
      },
    },
    { ...mia, id: bookingIds.miaTomorrow, slot: { ...parallelTurns, dayOffset: 1, booked: 6 } },
    { ...mia, id: bookingIds.miaLater, slot: { ...edgeControl, dayOffset: 5, time: "14:00" } },
    { ...mia, slot: { ...snowboardTaster, dayOffset: 8, time: "09:30" } },
    {
      ...mia,
      ...buildCancellation("center", "Lifts closed for wind"),
      id: bookingIds.miaCancelledByCenter,
      slot: { ...parallelTurns, dayOffset: 9, booked: 0, isCancelled: true },
    },
    {
      ...mia,
      id: bookingIds.miaEvaluated,
      slot: { ...parallelTurns, dayOffset: -6, levelCode: "blue-1", booked: 6 },
      evaluation: {
        scores: [5, 4, 3],
        comment: "Mia linked parallel turns down the whole blue run. Next: pole timing.",
        previousLevelCode: "blue-1",
        newLevelCode: "blue-2",
      },
    },
    {
      ...mia,
      slot: { ...forestRuns, dayOffset: -12 },
      evaluation: { scores: [4, 3, 3], previousLevelCode: "blue-1" },
    },
    { ...mia, id: bookingIds.miaNoShow, state: "NoShow", slot: { ...forestRuns, dayOffset: -16 } },
    {
      ...mia,
      slot: { ...forestRuns, dayOffset: -20 },
      evaluation: { scores: [4, 2, 2], previousLevelCode: "blue-1" },
    },
    {
      ...mia,
      slot: { ...wedgeTurns, dayOffset: -27 },
      evaluation: { scores: [3, 2, 1], previousLevelCode: "green-2", newLevelCode: "blue-1" },
    },
    { ...theo, id: bookingIds.theoTomorrow, slot: { ...snowGarden, dayOffset: 1, time: "10:30" } },
    {
      ...theo,
      id: bookingIds.theoInvoiced,
      slot: { ...privateLesson, dayOffset: 5, time: "15:15", levelCode: "green-1", booked: 1 },
      charge: { ...FREE_CHARGE, kind: "invoice", amountCents: 6800 },
      invoiceId: invoiceIds.open,
    },
    {
      ...theo,
      id: bookingIds.theoUnevaluated,
      state: "Attended",
      slot: { ...snowGarden, dayOffset: -2 },
    },
    {
      studentId: studentIds.yukimori,
      id: bookingIds.yukimoriInvoiced,
      slot: { ...privateLesson, centerId: centerIds.yukimori, dayOffset: 2, booked: 1 },
      charge: { ...FREE_CHARGE, kind: "invoice", amountCents: 8500 },
      invoiceId: invoiceIds.yen,
    },
  ];
}

export function createSampleBookings(): LessonsState {
  const rows = listSamples().map((sample, index) => {
    const {
      id = String(FIRST_UNNAMED_ID + index),
      slot: slotOptions,
      evaluation,
      ...fields
    } = sample;
    const slot = buildSlot(id, slotOptions);
    const result = evaluation && {
      state: "Attended" as const,
      evaluation: buildEvaluation(id, evaluation),
    };
    return { slot, booking: buildBooking(id, { ...fields, ...result, slot }) };
  });
  return { slots: rows.map(({ slot }) => slot), bookings: rows.map(({ booking }) => booking) };
}

import { addDays, getToday } from "@/lib/datetime";
import { readData } from "@/services/api/api-client";
import type { Booking, ListedSlot, operations, StudentSlotInput } from "@/types/api";

import { requireRow } from "../../dev/server/http";
import type { SERVERS } from "./servers";

type SlotQuery = operations["listSlots"]["parameters"]["query"];

/** Both servers have open slots, and no sample booking, on the date this many days ahead. */
const FREE_DAY_OFFSET = 11;

export async function createBookingClient(
  signIn: (typeof SERVERS)[number]["signIn"],
  firstName = "Anna",
) {
  const { api, me, getStudentId } = await signIn();
  const studentId = getStudentId(firstName);
  const today = getToday(me.center.utcOffsetMinutes);
  const date = addDays(today, FREE_DAY_OFFSET);
  const dayQuery = { studentId, from: date, to: date, level: "red-1" };

  async function listSlots(query: SlotQuery = dayQuery) {
    const page = await readData(api.GET("/slots", { params: { query: { limit: 100, ...query } } }));
    return page.results;
  }
  async function findLine(predicate: (slot: ListedSlot) => boolean, query?: SlotQuery) {
    return { studentId, slotId: requireRow((await listSlots(query)).find(predicate)).id };
  }

  return {
    api,
    studentId,
    today,
    dayQuery,
    listSlots,
    findLine,
    findCreditLine: () => findLine(({ priceCredits }) => priceCredits === 1),
    findMoneyLine: () => findLine(({ priceCents }) => priceCents === 6800),
    quoteLines: (lines: StudentSlotInput[]) => readData(api.POST("/quotes", { body: { lines } })),
    listWaitlist: () => readData(api.GET("/waitlist", { params: { query: { studentId } } })),
    cancelBookings: (bookings: Booking[]) =>
      Promise.all(
        bookings.map(({ id }) => api.POST("/bookings/{id}/cancel", { params: { path: { id } } })),
      ),
  };
}

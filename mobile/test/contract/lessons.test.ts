import { addDays, getToday } from "@/lib/datetime";
import { readData } from "@/services/api/api-client";
import type { Booking } from "@/types/api";

import { STUDENT_EMAIL } from "../../dev/server/state/accounts";
import { SERVERS } from "./servers";

const getStartTimes = (bookings: Booking[]) => bookings.map(({ slot }) => Date.parse(slot.start));
const sortAscending = (values: number[]) => [...values].sort((first, second) => first - second);
const buildPathParams = (booking?: Booking) => ({ params: { path: { id: booking?.id ?? "" } } });

describe.each(SERVERS)("$name", ({ signIn }) => {
  async function signInForStudent(firstName: string) {
    const { api, me, getStudentId } = await signIn();
    const studentId = getStudentId(firstName);
    return {
      api,
      studentId,
      async listBookings(period: "upcoming" | "completed" | "all") {
        const page = await readData(
          api.GET("/bookings", { params: { query: { studentId, period } } }),
        );
        return page.results;
      },
      async bookCreditSlot() {
        const from = addDays(getToday(me.center.utcOffsetMinutes), 13);
        const { results } = await readData(
          api.GET("/slots", { params: { query: { from, level: "blue-1" } } }),
        );
        const slotId = results.find(({ priceCredits }) => priceCredits === 1)?.id ?? "";
        return readData(api.POST("/bookings", { body: { studentId, slotId } }));
      },
      cancelBooking: (booking?: Booking) =>
        readData(api.POST("/bookings/{id}/cancel", buildPathParams(booking))),
      getProgress: () => readData(api.GET("/progress", { params: { query: { studentId } } })),
    };
  }

  describe("GET /bookings", () => {
    test("lists upcoming lessons from the soonest", async () => {
      const client = await signInForStudent("Mia");

      const startTimes = getStartTimes(await client.listBookings("upcoming"));

      expect(startTimes[0]).toBeGreaterThan(Date.now());
      expect(startTimes).toEqual(sortAscending(startTimes));
    });

    test("keeps a lesson that the center cancelled in upcoming, with the reason", async () => {
      const client = await signInForStudent("Mia");

      const bookings = await client.listBookings("upcoming");

      expect(bookings.find(({ state }) => state === "Cancelled")).toMatchObject({
        canCancel: false,
        cancellation: { cancelledBy: "center", reason: "Lifts closed for wind", refunded: true },
      });
    });

    test("lists the latest completed lesson first, with its evaluation", async () => {
      const client = await signInForStudent("Mia");

      const [latest] = await client.listBookings("completed");

      expect(latest).toMatchObject({
        state: "Attended",
        evaluation: {
          skills: [{ score: 5 }, { score: 4 }, { score: 3 }],
          previousLevelName: "Blue 1",
          newLevelName: "Blue 2",
          levelRaised: true,
        },
      });
    });
  });

  describe("GET /bookings/{id}", () => {
    test("equals the list's row", async () => {
      const client = await signInForStudent("Mia");
      const [row] = await client.listBookings("completed");

      const booking = await readData(client.api.GET("/bookings/{id}", buildPathParams(row)));

      expect(booking).toEqual(row);
    });

    test("is 404 for another account", async () => {
      const client = await signInForStudent("Mia");
      const [row] = await client.listBookings("upcoming");
      const { api } = await signIn({ email: STUDENT_EMAIL });

      const request = api.GET("/bookings/{id}", buildPathParams(row));

      await expect(request).rejects.toMatchObject({ status: 404, code: "not_found" });
    });
  });

  describe("POST /bookings/{id}/cancel", () => {
    test("refunds the credit once, also when it is repeated", async () => {
      const client = await signInForStudent("Anna");
      const booking = await client.bookCreditSlot();
      await client.cancelBooking(booking);

      const cancelled = await client.cancelBooking(booking);

      expect(cancelled).toMatchObject({
        state: "Cancelled",
        cancellation: { cancelledBy: "account", refunded: true },
        punchCard: { creditsLeft: Number(booking.punchCard?.creditsLeft) + 1 },
      });
    });

    test.each([
      ["upcoming", false],
      ["all", true],
    ] as const)("leaves the booking in the period %s: %s", async (period, expected) => {
      const client = await signInForStudent("Anna");
      const booking = await client.cancelBooking(await client.bookCreditSlot());

      const bookings = await client.listBookings(period);

      expect(bookings.some(({ id }) => id === booking.id)).toBe(expected);
    });

    test("is 409 for a lesson 5 hours away", async () => {
      const client = await signInForStudent("Anna");
      const [soonest] = await client.listBookings("upcoming");

      const request = client.cancelBooking(soonest);

      await expect(request).rejects.toMatchObject({ status: 409, code: "cancel_window_closed" });
    });
  });

  test("GET /schedule lists all the account's students by start time", async () => {
    const { api, me } = await signIn();

    const schedule = await readData(api.GET("/schedule"));

    expect(new Set(schedule.map(({ studentId }) => studentId))).toEqual(
      new Set(me.students.map(({ id }) => id)),
    );
    expect(getStartTimes(schedule)).toEqual(sortAscending(getStartTimes(schedule)));
  });

  describe("GET /progress", () => {
    test("totals the attended two-hour lessons", async () => {
      const client = await signInForStudent("Mia");
      const attended = (await client.listBookings("completed")).filter(
        ({ state }) => state === "Attended",
      );

      const progress = await client.getProgress();

      expect(progress).toMatchObject({
        attendedLessonCount: attended.length,
        attendedMinutes: attended.length * 120,
      });
    });

    test("dates the current level by the lesson that reached it", async () => {
      const client = await signInForStudent("Mia");
      const [latest] = await client.listBookings("completed");

      const { levels } = await client.getProgress();

      expect(levels.slice(3, 5)).toMatchObject([
        { code: "blue-2", isReached: true, reachedOn: latest?.slot.start.slice(0, 10) },
        { code: "red-1", isReached: false, reachedOn: null },
      ]);
    });

    test("lists a skill's scores from the oldest", async () => {
      const client = await signInForStudent("Mia");

      const { skills } = await client.getProgress();

      expect(skills.find(({ name }) => name === "Balance")?.scores.slice(-3)).toMatchObject([
        { score: 4 },
        { score: 4 },
        { score: 5 },
      ]);
    });
  });
});

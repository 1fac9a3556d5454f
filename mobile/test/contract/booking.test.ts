import { addDays } from "@/lib/datetime";
import { readData } from "@/services/api/api-client";

import { createBookingClient } from "./booking-client";
import { SERVERS } from "./servers";

const buildKeyParams = (key: string) => ({ header: { "Idempotency-Key": key } });

describe.each(SERVERS)("$name", ({ signIn }) => {
  test("GET /slots filters by date and level", async () => {
    const client = await createBookingClient(signIn);

    const slots = await client.listSlots();

    expect(
      new Set(slots.map(({ start, levelCode }) => `${start.slice(0, 10)} ${levelCode}`)),
    ).toEqual(new Set([`${client.dayQuery.from} red-1`]));
  });

  test("GET /slots/days counts the slots of the same query", async () => {
    const { api, dayQuery, listSlots } = await createBookingClient(signIn);

    const days = await readData(api.GET("/slots/days", { params: { query: dayQuery } }));

    expect(days).toEqual([{ date: dayQuery.from, slotCount: (await listSlots()).length }]);
  });

  describe("POST /quotes", () => {
    test("prices each line and totals them", async () => {
      const client = await createBookingClient(signIn);

      const quote = await client.quoteLines([
        await client.findCreditLine(),
        await client.findMoneyLine(),
      ]);

      expect(quote).toMatchObject({
        lines: [
          {
            charge: { kind: "credits", credits: 1 },
            creditsBefore: 7,
            creditsAfter: 6,
            levelMismatch: false,
            refusal: null,
          },
          {
            charge: { kind: "invoice", amountCents: 6800 },
            punchCard: null,
            cancelDeadlinePassed: false,
            refusal: null,
          },
        ],
        totalCredits: 1,
        totalAmountCents: 6800,
      });
    });

    test("refuses a line that overlaps an earlier one, and leaves it out of the totals", async () => {
      const client = await createBookingClient(signIn);
      const line = await client.findCreditLine();

      const quote = await client.quoteLines([line, line]);

      expect(quote).toMatchObject({
        lines: [{ refusal: null }, { refusal: "time_clash" }],
        totalCredits: 1,
      });
    });

    test("spends credits line by line until the card is empty", async () => {
      const { studentId, today, listSlots, quoteLines } = await createBookingClient(signIn);
      const slots = await listSlots({ from: addDays(today, 2), level: "blue-1" });
      const creditOnlySlots = slots.filter(
        ({ priceCredits, priceCents }) => priceCredits && !priceCents,
      );

      const { lines } = await quoteLines(
        creditOnlySlots.map(({ id }) => ({ studentId, slotId: id })),
      );

      expect(lines.slice(6, 8)).toMatchObject([
        { creditsAfter: 0, refusal: null },
        { charge: null, refusal: "insufficient_credits" },
      ]);
    });
  });

  describe("POST /bookings", () => {
    test("returns the first booking for a repeated key, with one charge", async () => {
      const client = await createBookingClient(signIn);
      const request = {
        params: buildKeyParams("repeated-booking"),
        body: await client.findCreditLine(),
      };
      const booking = await readData(client.api.POST("/bookings", request));

      const repeat = await readData(client.api.POST("/bookings", request));

      await client.cancelBookings([booking]);
      expect(repeat).toMatchObject({
        id: booking.id,
        state: "Booked",
        punchCard: { creditsLeft: 6 },
      });
    });

    test("refuses a key that was used for another body", async () => {
      const client = await createBookingClient(signIn);
      const params = buildKeyParams("reused-booking");
      const booking = await readData(
        client.api.POST("/bookings", { params, body: await client.findCreditLine() }),
      );
      await client.cancelBookings([booking]);

      const request = client.api.POST("/bookings", { params, body: await client.findMoneyLine() });

      await expect(request).rejects.toMatchObject({ status: 409, code: "idempotency_key_reused" });
    });

    test("marks the slot for its student", async () => {
      const client = await createBookingClient(signIn);
      const booking = await readData(
        client.api.POST("/bookings", { body: await client.findCreditLine() }),
      );

      const slots = await client.listSlots();

      await client.cancelBookings([booking]);
      expect(slots.filter(({ bookingId }) => bookingId)).toMatchObject([
        { id: booking.slotId, bookingId: booking.id },
      ]);
    });

    test("refuses a charge other than the expected one", async () => {
      const client = await createBookingClient(signIn);
      const body = {
        ...(await client.findMoneyLine()),
        expectedCharge: { credits: 0, amountCents: 6000 },
      };

      const request = client.api.POST("/bookings", { body });

      await expect(request).rejects.toMatchObject({ status: 409, code: "price_changed" });
    });
  });

  describe("POST /bookings/batch", () => {
    test("returns each booking with the card's final balance", async () => {
      const client = await createBookingClient(signIn);
      const nextDayQuery = { from: addDays(client.dayQuery.from, 1), level: "red-1" };
      const lines = [
        await client.findCreditLine(),
        await client.findLine(({ priceCredits }) => priceCredits === 1, nextDayQuery),
      ];

      const bookings = await readData(client.api.POST("/bookings/batch", { body: { lines } }));

      await client.cancelBookings(bookings);
      expect(bookings.map(({ punchCard }) => punchCard?.creditsLeft)).toEqual([5, 5]);
    });

    test("books nothing when one line is refused", async () => {
      const client = await createBookingClient(signIn);
      const mispricedLine = {
        ...(await client.findMoneyLine()),
        expectedCharge: { credits: 0, amountCents: 0 },
      };
      const lines = [await client.findCreditLine(), mispricedLine];

      const request = client.api.POST("/bookings/batch", { body: { lines } });

      await expect(request).rejects.toMatchObject({ status: 409 });
      expect((await client.listSlots()).filter(({ bookingId }) => bookingId)).toEqual([]);
    });
  });
});

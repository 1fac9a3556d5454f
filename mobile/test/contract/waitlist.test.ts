import { readData } from "@/services/api/api-client";

import { requireRow } from "../../dev/server/http";
import { createBookingClient } from "./booking-client";
import { SERVERS } from "./servers";

describe.each(SERVERS)("$name", ({ signIn }) => {
  async function getSampleEntry(firstName: string) {
    const client = await createBookingClient(signIn, firstName);
    return { client, entry: requireRow((await client.listWaitlist())[0]) };
  }

  test("GET /waitlist gives a waiting student's position", async () => {
    const { entry } = await getSampleEntry("Mia");

    expect(entry).toMatchObject({
      state: "Waiting",
      position: 2,
      offerExpiresAt: null,
      slot: { freeSeatCount: 0 },
    });
  });

  test("GET /slots lists a full slot that the student waits for", async () => {
    const { client, entry } = await getSampleEntry("Mia");

    const slots = await client.listSlots({ studentId: client.studentId, level: "blue-2" });

    expect(slots.find(({ id }) => id === entry.slotId)).toMatchObject({
      waitlistEntryId: entry.id,
      waitlistState: "Waiting",
    });
  });

  test.each([true, false])(
    "GET /slots lists other full slots if includeFull is true: %s",
    async (includeFull) => {
      const { client, entry } = await getSampleEntry("Mia");

      const slots = await client.listSlots({ level: "blue-2", includeFull });

      expect(slots.some(({ id }) => id === entry.slotId)).toBe(includeFull);
    },
  );

  test("POST /quotes lets the student book an offered seat", async () => {
    const { client, entry } = await getSampleEntry("Theo");

    const { lines } = await client.quoteLines([
      { studentId: entry.studentId, slotId: entry.slotId },
    ]);

    expect(lines).toMatchObject([{ refusal: null, slot: { freeSeatCount: 0 } }]);
  });

  test("a student joins at the end of the line, and is not listed after leaving", async () => {
    const { slotId } = (await getSampleEntry("Mia")).entry;
    const { api, studentId, listWaitlist } = await createBookingClient(signIn);

    const { id, position } = await readData(api.POST("/waitlist", { body: { studentId, slotId } }));
    await api.POST("/waitlist/{id}/leave", { params: { path: { id } } });

    expect(position).toBe(3);
    expect(await listWaitlist()).toEqual([]);
  });

  test("POST /waitlist refuses a slot with a free seat", async () => {
    const { api, findCreditLine } = await createBookingClient(signIn);

    const request = api.POST("/waitlist", { body: await findCreditLine() });

    await expect(request).rejects.toMatchObject({ status: 409, code: "slot_not_full" });
  });
});

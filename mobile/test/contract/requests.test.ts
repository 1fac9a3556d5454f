import { addDays } from "@/lib/datetime";
import { readData } from "@/services/api/api-client";
import type { LessonRequest, LessonRequestInput } from "@/types/api";

import { requireRow } from "../../dev/server/http";
import { createBookingClient } from "./booking-client";
import { SERVERS } from "./servers";

describe.each(SERVERS)("$name", ({ signIn }) => {
  async function createRequestClient(firstName: string) {
    const { api, studentId, today } = await createBookingClient(signIn, firstName);
    return {
      listRequests: async () =>
        (await readData(api.GET("/requests", { params: { query: { studentId } } }))).results,
      createRequest: (fields: Partial<LessonRequestInput>, key?: string) =>
        readData(
          api.POST("/requests", {
            params: { header: { "Idempotency-Key": key } },
            body: { studentId, discipline: "ski", preferredDates: [addDays(today, 3)], ...fields },
          }),
        ),
      withdrawRequest: ({ id }: LessonRequest) =>
        readData(api.POST("/requests/{id}/withdraw", { params: { path: { id } } })),
    };
  }

  test("GET /requests lists every state from the newest", async () => {
    const client = await createRequestClient("Mia");

    const requests = await client.listRequests();

    expect(requests).toMatchObject([
      { state: "Pending", bookingId: null },
      { state: "Accepted", bookingId: expect.any(String) },
      { state: "Declined", declineReason: "We don’t teach ski jumping this season." },
      { state: "Withdrawn" },
    ]);
  });

  describe("POST /requests", () => {
    test("returns the first request for a repeated key", async () => {
      const client = await createRequestClient("Theo");
      const request = await client.createRequest({}, "repeated-request");

      const repeat = await client.createRequest({}, "repeated-request");

      await client.withdrawRequest(request);
      expect(repeat).toMatchObject({ id: request.id, state: "Pending", note: "" });
    });

    test.each([
      ["a note of 501 characters", { note: "a".repeat(501) }],
      ["a past date", { preferredDates: ["2020-01-01"] }],
    ])("refuses %s", async (_name, fields) => {
      const client = await createRequestClient("Theo");

      const request = client.createRequest(fields);

      await expect(request).rejects.toMatchObject({ status: 400, code: "invalid" });
    });
  });

  describe("POST /requests/{id}/withdraw", () => {
    test("can be repeated", async () => {
      const client = await createRequestClient("Theo");
      const request = await client.withdrawRequest(await client.createRequest({}));

      const repeat = await client.withdrawRequest(request);

      expect(repeat.state).toBe("Withdrawn");
    });

    test("refuses an accepted request", async () => {
      const client = await createRequestClient("Mia");
      const accepted = requireRow(
        (await client.listRequests()).find(({ state }) => state === "Accepted"),
      );

      const request = client.withdrawRequest(accepted);

      await expect(request).rejects.toMatchObject({ status: 409, code: "invalid_state" });
    });
  });
});

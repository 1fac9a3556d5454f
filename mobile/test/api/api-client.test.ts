import { readData } from "@/services/api/api-client";
import { createIdempotentSender } from "@/services/api/idempotent-sender";

import { centerIds } from "../../dev/server/state/centers";
import { startServices } from "../helpers/render-app";

test("a request restores the session with no React tree and sends its credentials", async () => {
  const { server, services } = await startServices();

  await services.api.GET("/me");

  const [{ headers }] = server.getRequests("GET /me");
  expect(headers.get("Authorization")).toMatch(/^Bearer access-/);
  expect(headers.get("X-Center-Id")).toBe(centerIds.alpenhorn);
});

test("a refusal rejects with its status and code", async () => {
  const { server, services } = await startServices();
  server.addFault("GET /me", { status: 409, code: "slot_full" });

  await expect(services.api.GET("/me")).rejects.toMatchObject({ status: 409, code: "slot_full" });
});

test("a response just inside the timeout succeeds", async () => {
  const { server, services } = await startServices();
  server.addFault("GET /me", { delayMs: 14_999 });

  const request = readData(services.api.GET("/me"));
  await jest.advanceTimersByTimeAsync(14_999);

  expect((await request).account.name).toBe("Anna Berger");
});

test("a request times out after 15 seconds", async () => {
  const { server, services } = await startServices();
  server.holdReplies("GET /me");

  const error = services.api.GET("/me").catch((reason) => reason);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await error).toMatchObject({ code: "timeout" });
});

test.each([
  ["a captive portal's page", 200],
  ["a proxy's error page", 502],
])("%s is an invalid response", async (_description, status) => {
  const { server, services } = await startServices();
  const page = new Response("<html></html>", { status, headers: { "Content-Type": "text/html" } });
  jest.spyOn(server, "fetch").mockResolvedValue(page);

  await expect(services.api.GET("/me")).rejects.toMatchObject({ status, code: "invalid_response" });
});

test.each([
  ["a dropped connection", 1000, "invalid_response"],
  ["the timeout", 15_000, "timeout"],
])("a body that %s cut short is an API error", async (_description, delayMs, code) => {
  const { server, services } = await startServices();
  const response = new Response(null, { headers: { "Content-Type": "application/json" } });
  response.text = () => new Promise((resolve) => setTimeout(resolve, delayMs, '{"account":{'));
  jest.spyOn(server, "fetch").mockResolvedValue(response);

  const error = services.api.GET("/me").catch((reason) => reason);
  await jest.advanceTimersByTimeAsync(delayMs);

  expect(await error).toMatchObject({ code });
});

describe("idempotency keys", () => {
  const resolveWithKey = (key) => Promise.resolve(key);
  const rejectWithKey = (key) => Promise.reject(key);

  test("a retry after a failure reuses the key", async () => {
    const sendWithKey = createIdempotentSender();
    const firstKey = await sendWithKey({ slotId: "1" }, rejectWithKey).catch(resolveWithKey);

    expect(await sendWithKey({ slotId: "1" }, resolveWithKey)).toBe(firstKey);
  });

  test("a different body gets a new key", async () => {
    const sendWithKey = createIdempotentSender();
    const firstKey = await sendWithKey({ slotId: "1" }, rejectWithKey).catch(resolveWithKey);

    expect(await sendWithKey({ slotId: "2" }, resolveWithKey)).not.toBe(firstKey);
  });

  test("the same body gets a new key after a success", async () => {
    const sendWithKey = createIdempotentSender();
    const firstKey = await sendWithKey({ slotId: "1" }, resolveWithKey);

    expect(await sendWithKey({ slotId: "1" }, resolveWithKey)).not.toBe(firstKey);
  });
});

import { createServices } from "@/services/services";

import { getAccount } from "../../dev/server/state/server-state";
import { startServices } from "../helpers/render-app";

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;

const startWithRejectedToken = () =>
  startServices({ arrange: ({ server }) => server.expireAccessTokens() });

test("five calls that get 401 together share one refresh and are each retried", async () => {
  const { server, services } = await startWithRejectedToken();

  await Promise.all(Array.from({ length: 5 }, () => services.api.GET("/me")));

  expect(server.getRequests("POST /oauth/token")).toHaveLength(1);
  expect(server.getRequests("GET /me")).toHaveLength(10);
});

test("a 401 that arrives after the refresh reuses the new token", async () => {
  const { server, services } = await startWithRejectedToken();
  const releaseReply = server.holdReplies("GET /me", { times: 1 });
  const lateRequest = services.api.GET("/me");
  await services.api.GET("/me");

  releaseReply();
  await lateRequest;

  expect(server.getRequests("POST /oauth/token")).toHaveLength(1);
});

test("a retry after a refresh sends the same body", async () => {
  const { server, services } = await startWithRejectedToken();
  const body = { lessons: false, bookings: true, payments: true, messages: true };

  await services.api.PUT("/notify-prefs", { body });

  expect(server.getRequests("PUT /notify-prefs")).toMatchObject([{ body }, { body }]);
});

test("a second 401 is reported instead of refreshed again", async () => {
  const { server, services } = await startServices();
  server.addFault("GET /me", { status: 401 });

  await expect(services.api.GET("/me")).rejects.toMatchObject({ status: 401 });

  expect(server.getRequests("POST /oauth/token")).toHaveLength(1);
});

test("the call after a lost refresh response recovers the session", async () => {
  const { server, services } = await startWithRejectedToken();
  server.addFault("POST /oauth/token", { drop: "reply", times: 1 });
  await expect(services.api.GET("/me")).rejects.toMatchObject({ code: "network_error" });

  const { response } = await services.api.GET("/me");

  expect(response.status).toBe(200);
});

test.each([
  ["a timeout", { delayMs: 60_000 }, "timeout"],
  ["a server error", { status: 500 }, "server_error"],
  ["throttling", { status: 429 }, "throttled"],
] as const)("%s during a refresh keeps the session", async (_description, fault, code) => {
  const { server, services } = await startWithRejectedToken();
  server.addFault("POST /oauth/token", fault);

  const error = services.api.GET("/me").catch((reason) => reason);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await error).toMatchObject({ code });
  expect(services.stores.session.getState().status).toBe("signedIn");
});

test("a refresh for an inactive account ends the session as inactive", async () => {
  const { server, services } = await startWithRejectedToken();
  getAccount(server.state).status = "inactive";

  await expect(services.api.GET("/me")).rejects.toMatchObject({ code: "inactive" });

  expect(services.stores.session.getState()).toEqual({ status: "inactive", accountId: null });
});

test("rotated tokens survive a restart", async () => {
  const { server, gateways, services } = await startWithRejectedToken();
  await services.api.GET("/me");

  await createServices(gateways).api.GET("/me");

  expect(server.getRequests("POST /oauth/token")).toHaveLength(1);
});

test("a file source carries a refreshed token once the stored one has expired", async () => {
  const { services } = await startServices();
  const expiredSource = await services.credentials.getFileSource("/attachments/1");
  jest.advanceTimersByTime(ACCESS_TOKEN_LIFETIME_MS);

  const source = await services.credentials.getFileSource("/attachments/1");

  expect(source.uri).toBe("https://api.slopeday.invalid/attachments/1");
  expect(source.headers.Authorization).not.toBe(expiredSource.headers.Authorization);
});

test("a refresh that completes after sign-out stores no token", async () => {
  const { server, gateways, services } = await startWithRejectedToken();
  const releaseReply = server.holdReplies("POST /oauth/token");
  const error = services.api.GET("/me").catch((reason) => reason);
  await jest.advanceTimersByTimeAsync(1);

  await services.session.signOut();
  releaseReply();
  await jest.advanceTimersByTimeAsync(1);

  expect(await error).toMatchObject({ code: "session_ended" });
  expect(gateways.secureStorage.items.size).toBe(0);
});

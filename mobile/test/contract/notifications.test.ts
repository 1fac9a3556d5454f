import { HOUR_MS } from "@/lib/datetime";
import { readData } from "@/services/api/api-client";

import { requireRow } from "../../dev/server/http";
import { DEFAULT_PREFS } from "../../dev/server/notifications/inbox";
import { STUDENT_EMAIL } from "../../dev/server/state/accounts";
import { SERVERS } from "./servers";

describe.each(SERVERS)("$name", ({ signIn }) => {
  test("GET /notifications lists the newest entry first", async () => {
    const { api } = await signIn();

    const { results } = await readData(api.GET("/notifications"));

    const timestamps = results.map(({ createdAt }) => Date.parse(createdAt));
    expect(timestamps.length).toBeGreaterThan(1);
    expect(timestamps).toEqual([...timestamps].sort((first, second) => second - first));
  });

  test("marking an entry read lowers the unread count by one", async () => {
    const { api } = await signIn();
    const { unreadCount } = await readData(api.GET("/notifications/unread-count"));
    const { results } = await readData(api.GET("/notifications"));
    const { id } = requireRow(results.find(({ readAt }) => readAt === null));

    await api.POST("/notifications/{id}/read", { params: { path: { id } } });

    expect(await readData(api.GET("/notifications/unread-count"))).toEqual({
      unreadCount: unreadCount - 1,
    });
  });

  test("marking another account's entry is 404", async () => {
    const guardian = await signIn();
    const { id } = requireRow((await readData(guardian.api.GET("/notifications"))).results[0]);
    const { api } = await signIn({ email: STUDENT_EMAIL });

    const request = api.POST("/notifications/{id}/read", { params: { path: { id } } });

    await expect(request).rejects.toMatchObject({ status: 404 });
  });

  test("POST /notifications/read-all leaves no unread entry", async () => {
    const { api } = await signIn();

    await api.POST("/notifications/read-all");

    expect(await readData(api.GET("/notifications/unread-count"))).toEqual({ unreadCount: 0 });
  });

  test("GET /reminders lists reminders 24 and 2 hours before the lessons", async () => {
    const { api } = await signIn();

    const { results } = await readData(api.GET("/reminders"));

    const leadHours = results.map(
      ({ lessonStart, dueAt }) => (Date.parse(lessonStart) - Date.parse(dueAt)) / HOUR_MS,
    );
    expect(new Set(leadHours)).toEqual(new Set([24, 2]));
  });

  test("GET /reminders is empty while lesson notifications are off", async () => {
    const { api } = await signIn();
    await api.PUT("/notify-prefs", { body: { ...DEFAULT_PREFS, lessons: false } });

    const { results } = await readData(api.GET("/reminders"));

    await api.PUT("/notify-prefs", { body: DEFAULT_PREFS });
    expect(results).toEqual([]);
  });

  test("GET /notify-prefs returns what PUT stored", async () => {
    const { api } = await signIn({ email: STUDENT_EMAIL });
    const body = { ...DEFAULT_PREFS, payments: false };

    await api.PUT("/notify-prefs", { body });

    expect(await readData(api.GET("/notify-prefs"))).toEqual(body);
  });

  test("a device with a push token is not relayed by a server with no relay", async () => {
    const { api } = await signIn();

    await api.PUT("/me/push-token", { body: { pushToken: "contract-token" } });

    expect(await readData(api.GET("/reminders"))).toMatchObject({ isRelayed: false });
  });

  test("a repeated deletion request leaves one Open request", async () => {
    const { api } = await signIn({ email: STUDENT_EMAIL });
    const { id } = await readData(api.POST("/deletion-requests"));

    await api.POST("/deletion-requests");

    expect(await readData(api.GET("/deletion-requests"))).toMatchObject([{ id, state: "Open" }]);
  });
});

import { screen } from "@testing-library/react-native";

import { HOUR_MS, MINUTE_MS } from "@/lib/datetime";

import { requireRow } from "../../dev/server/http";
import { studentIds } from "../../dev/server/state/accounts";
import { bookSlot, getSlotTitles, renderWithSlots } from "../booking/helpers";
import { renderApp, type TestApp } from "../helpers/render-app";
import { advanceTime } from "../helpers/time";
import { getLessonLabels } from "../lessons/helpers";

/** Resolves to the routes that `action` requests for Theo, who is never selected. */
async function recordRequests({ server }: TestApp, action: () => Promise<void>) {
  const startIndex = server.getRequests().length;
  await action();
  const requests = server.getRequests().slice(startIndex);
  return requests
    .filter(({ query }) => query.get("studentId") === studentIds.theo)
    .map(({ routeName, query }) => `${routeName} ${query.get("period") ?? ""}`.trim());
}

describe("for a student who is not selected", () => {
  test.each([
    ["a cold start", (app: TestApp) => app.restart()],
    ["a return to the foreground", (app: TestApp) => app.returnToForeground()],
  ])("%s reads only upcoming lessons and cards, once each", async (_description, resume) => {
    const app = await renderApp();
    await advanceTime(MINUTE_MS);

    const requests = await recordRequests(app, () => resume(app));

    expect(requests).toEqual(["GET /bookings upcoming", "GET /punchcards", "GET /rental-cards"]);
  });

  test("the history is read again after six hours", async () => {
    const app = await renderApp();
    jest.setSystemTime(Date.now() + 6 * HOUR_MS);

    expect(await recordRequests(app, app.returnToForeground)).toContain("GET /progress");
  });

  test("a sibling's booking reads nothing", async () => {
    const app = await renderWithSlots();

    expect(await recordRequests(app, () => bookSlot(app))).toEqual([]);
  });

  test("a sibling's booking of the last seat removes the slot", async () => {
    const app = await renderWithSlots([{ booked: 7 }], {
      arrange: ({ server }) => (requireRow(server.state.students[1]).levelCode = "red-1"),
    });
    await app.selectStudent("Mia");
    await bookSlot(app);
    await app.pressAndDismiss("Book another");

    await app.selectStudent("Anna");

    expect(getSlotTitles()).toEqual([]);
  });
});

test("history that a booking changed is read at the next launch", async () => {
  const app = await renderWithSlots();
  await bookSlot(app);
  await app.restart();
  await app.setOnline(false);

  await app.navigate("/bookings");

  expect(getLessonLabels()).toEqual([expect.stringContaining("Moguls")]);
});

test("returning to a tab refetches its stale data", async () => {
  const app = await renderApp({ url: "/wallet" });
  await app.press("Lessons", "tab");
  app.server.state.billing.punchCards = [];
  await advanceTime(MINUTE_MS);

  await app.navigate("/wallet");

  expect(screen.getByText("No punch card yet")).toBeOnTheScreen();
});

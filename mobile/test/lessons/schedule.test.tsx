import { screen } from "@testing-library/react-native";

import { invalidateRoots } from "@/services/cache/query-client";
import { queryRoots } from "@/services/cache/query-roots";

import { studentIds } from "../../dev/server/state/accounts";
import { renderApp } from "../helpers/render-app";
import { actAndFlush } from "../helpers/time";
import { addLessons, getLessonLabels } from "./helpers";

describe("Family schedule", () => {
  test("shows every student's time and meeting point for a day", async () => {
    const app = await renderApp({ url: "/schedule" });

    await app.press("Next day");

    expect(getLessonLabels()).toEqual([
      expect.stringMatching(/^Mia.*10:00 – 12:00.*Gondola base, flag 3/),
      expect.stringMatching(/^Theo.*10:30 – 12:30.*Kids’ area, yellow flag/),
    ]);
  });

  test("opens on the center's date while the phone is still on the day before", async () => {
    await renderApp({ url: "/schedule", now: new Date("2027-01-09T00:30:00+01:00") });

    expect(screen.getByRole("heading", { name: "Today, 9 January" })).toBeOnTheScreen();
  });

  test("shows a week from Monday to Sunday", async () => {
    const app = await renderApp({ url: "/schedule" });
    await app.press("Week", "tab");

    await app.press("Next week");

    expect(getLessonLabels()).toEqual([
      expect.stringMatching(/^Mia.*Wednesday 13/),
      expect.stringMatching(/^Theo.*Wednesday 13/),
      expect.stringMatching(/^Anna.*Thursday 14/),
      expect.stringMatching(/^Mia.*Saturday 16/),
      expect.stringMatching(/^Mia.*Sunday 17.*Cancelled/),
    ]);
  });

  test("does not go before the current week", async () => {
    const app = await renderApp({ url: "/schedule" });

    await app.press("Week", "tab");

    expect(screen.getByRole("button", { name: "Previous week" })).toBeDisabled();
  });

  test("jumps from a free day to the next lesson", async () => {
    const app = await renderApp({ url: "/schedule" });
    await app.press("Next day");
    await app.press("Next day");

    await app.press("Show next lesson");

    expect(screen.getByRole("heading", { name: "Wednesday, 13 January" })).toBeOnTheScreen();
  });

  test("opens the lesson of a student who is not selected", async () => {
    const app = await renderApp({ url: "/schedule" });
    await app.press("Next day");

    await app.press(/^Theo, Snow garden/);

    expect(screen.getByRole("heading", { name: "Theo’s lesson" })).toBeOnTheScreen();
  });

  test("stores a change that happens while it is closed, for use offline", async () => {
    const app = await renderApp();
    addLessons(app.server.state, studentIds.theo, [{ dayOffset: 0, time: "11:00" }]);
    await actAndFlush(() => invalidateRoots(app.services.queryClient, queryRoots.bookings));
    await app.setOnline(false);

    await app.press("Family schedule");

    expect(getLessonLabels()).toContainEqual(expect.stringMatching(/^Theo.*11:00 – 13:00/));
  });

  test("is available after an offline start without an earlier visit", async () => {
    const app = await renderApp();
    await app.restart({ arrange: ({ gateways }) => gateways.network.setOnline(false) });

    await app.press("Family schedule");

    expect(getLessonLabels()).toEqual([expect.stringMatching(/^Anna, Carving clinic/)]);
  });
});

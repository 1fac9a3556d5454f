import { screen } from "@testing-library/react-native";

import { MINUTE_MS } from "@/lib/datetime";

import { cancelBooking } from "../../dev/server/lessons/cancel-booking";
import { bookingIds } from "../../dev/server/lessons/sample-bookings";
import { STUDENT_EMAIL, studentIds } from "../../dev/server/state/accounts";
import { renderApp } from "../helpers/render-app";
import { actAndFlush, advanceTime } from "../helpers/time";
import { addLessons, getLessonLabels } from "./helpers";

function renderStudentLessons(slots: Parameters<typeof addLessons>[2]) {
  return renderApp({
    signedInAs: STUDENT_EMAIL,
    arrange: ({ server }) => addLessons(server.state, studentIds.lukas, slots),
  });
}

describe("Upcoming", () => {
  test("shows the next lesson, then each later one with all its fields", async () => {
    const app = await renderApp();

    await app.selectStudent("Mia");

    expect(getLessonLabels()).toEqual([
      "Next lesson, Booked, Tomorrow, 10:00, Ski, Parallel turns, 2 h, Gondola base, flag 3, with Jonas",
      "Edge control, Wednesday 13 January, 14:00 – 16:00, Ski, Marta, Middle station, by the map, Booked",
      "Snowboard taster, Saturday 16 January, 09:30 – 11:00, Snowboard, Elif, Snow park entrance, Booked",
      "Parallel turns, Sunday 17 January, 10:00 – 12:00, Ski, Jonas, Gondola base, flag 3, Cancelled, Lifts closed for wind",
    ]);
  });

  test("shows the center's time on a phone in another zone", async () => {
    await renderStudentLessons([{ startsAt: Date.parse("2027-02-15T09:00:00Z") }]);

    expect(screen.getByText("Mon 15 Feb, 10:00")).toBeOnTheScreen();
  });

  test.each([
    [2, "This week"],
    [3, "Next week"],
    [9, "Next week"],
    [10, "Later in January"],
    [24, "February 2027"],
  ])("lists a lesson %i days after Friday under %s", async (dayOffset, title) => {
    await renderStudentLessons([{ dayOffset: 1 }, { dayOffset }]);

    expect(screen.getByRole("heading", { name: title })).toBeOnTheScreen();
  });

  test("does not present a lesson that the center cancelled as the next one", async () => {
    await renderApp({
      arrange: ({ server }) => cancelBooking(server.state, bookingIds.annaSoon, "center", "Storm"),
    });

    expect(getLessonLabels()).toEqual([
      expect.stringMatching(/^Next lesson.*Short turns/),
      expect.stringMatching(/^Carving clinic.*Cancelled, Storm$/),
    ]);
  });

  test("shows a lesson as current from its start", async () => {
    await renderStudentLessons([{ dayOffset: 0, time: "09:13" }]);

    await advanceTime(MINUTE_MS);

    expect(screen.getByText("Now, until 11:13")).toBeOnTheScreen();
  });

  test("leads to Book when it is empty", async () => {
    const app = await renderStudentLessons([]);

    await app.press("Book a lesson");

    expect(screen).toHavePathname("/book");
  });

  test.each([
    [["booking"], "Request a lesson"],
    [["booking", "requests"], "Message the center"],
    [["booking", "requests", "chat"], "Call the center"],
  ] as const)("with %j disabled, the empty state offers %s", async (features, name) => {
    await renderApp({
      signedInAs: STUDENT_EMAIL,
      arrange: ({ server }) => server.disableFeatures(...features),
    });

    expect(screen.getByRole("button", { name })).toBeOnTheScreen();
  });

  test("loads on Retry after an error", async () => {
    const app = await renderApp({
      arrange: ({ server }) => server.addFault("GET /bookings", { status: 500 }),
    });
    app.server.clearFaults();

    await app.press("Retry");

    expect(getLessonLabels()).toHaveLength(2);
  });
});

describe("Completed", () => {
  test("lists the latest lesson first, with its attendance", async () => {
    const app = await renderApp();
    await app.selectStudent("Mia");

    await app.press("Completed", "tab");

    expect(getLessonLabels().slice(0, 3)).toEqual([
      expect.stringMatching(/2 January.*Attended$/),
      expect.stringMatching(/27 December.*Attended$/),
      expect.stringMatching(/23 December.*Missed$/),
    ]);
  });

  test("loads the next page when the end of the first is near", async () => {
    const app = await renderStudentLessons(
      Array.from({ length: 21 }, (_, index) => ({ dayOffset: -10 - index })),
    );

    await app.press("Completed", "tab");

    expect(getLessonLabels()).toHaveLength(21);
  });

  test("receives a lesson at its end, still Booked, with no network", async () => {
    const app = await renderStudentLessons([{ dayOffset: 0, time: "07:13" }]);
    await app.setOnline(false);

    await advanceTime(MINUTE_MS);
    expect(getLessonLabels()).toEqual([]);
    await app.press("Completed", "tab");

    expect(getLessonLabels()).toEqual([expect.stringMatching(/07:13 – 09:13.*Booked$/)]);
  });

  test("lists an ended lesson once after its own refetch", async () => {
    const app = await renderStudentLessons([{ dayOffset: 0, time: "07:13" }]);
    await advanceTime(MINUTE_MS);

    await app.press("Completed", "tab");

    expect(getLessonLabels()).toHaveLength(1);
  });
});

describe("switching student", () => {
  test("shows a skeleton, not the previous student's lessons, while loading", async () => {
    const app = await renderApp();
    app.services.queryClient.removeQueries({ queryKey: ["bookings", studentIds.mia] });
    app.server.holdReplies("GET /bookings");

    await app.selectStudent("Mia");

    expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
    expect(getLessonLabels()).toEqual([]);
  });

  test("ignores the previous student's reply when it arrives last", async () => {
    const app = await renderApp();
    app.services.queryClient.removeQueries({ queryKey: ["bookings"], type: "inactive" });
    const releaseFirstReply = app.server.holdReplies("GET /bookings", { times: 1 });
    await app.selectStudent("Mia");
    await app.selectStudent("Theo");

    await actAndFlush(releaseFirstReply);

    expect(getLessonLabels()).toEqual([
      expect.stringContaining("Snow garden"),
      expect.stringContaining("Private lesson"),
    ]);
  });

  test("works after an offline start for a student who was never selected", async () => {
    const app = await renderApp();
    await app.restart({ arrange: ({ gateways }) => gateways.network.setOnline(false) });

    await app.selectStudent("Mia");

    expect(getLessonLabels()).toHaveLength(4);
  });
});

describe("links", () => {
  test.each([
    ["Bookings & requests", "/bookings"],
    ["Family schedule", "/schedule"],
    ["Progress", "/progress"],
  ])("%s opens %s", async (name, pathname) => {
    const app = await renderApp();

    await app.press(name);

    expect(screen).toHavePathname(pathname);
  });

  test("Family schedule is absent for an account with one student", async () => {
    await renderStudentLessons([]);

    expect(screen.queryByRole("button", { name: "Family schedule" })).not.toBeOnTheScreen();
  });

  test("Bookings & requests is absent when both features are disabled", async () => {
    await renderApp({ arrange: ({ server }) => server.disableFeatures("booking", "requests") });

    expect(screen.queryByRole("button", { name: "Bookings & requests" })).not.toBeOnTheScreen();
  });
});

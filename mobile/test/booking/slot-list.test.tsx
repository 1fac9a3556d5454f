import { screen } from "@testing-library/react-native";

import { MINUTE_MS } from "@/lib/datetime";

import { centerIds } from "../../dev/server/state/centers";
import { renderApp } from "../helpers/render-app";
import { advanceTime, NOW } from "../helpers/time";
import { applyDateRange, applyFilter, getSlotTitles, renderWithSlots } from "./helpers";

const WEEK_SLOTS = [
  { title: "Monday", dayOffset: 3 },
  { title: "Wednesday", dayOffset: 5 },
  { title: "Friday", dayOffset: 7 },
];
const LEVEL_SLOTS = [{ title: "Red" }, { title: "Blue", levelCode: "blue-2" }];

describe("a slot row", () => {
  test.each([
    [{}, "1 credit, 5 places"],
    [{ booked: 7 }, "1 credit, 1 place left"],
    [{ priceCredits: 2, priceCents: 8500 }, "2 credits, or €85.00, 5 places"],
    [{ priceCredits: null }, "Free, 5 places"],
  ])("shows the price and free seats of %j", async (slot, expected) => {
    await renderWithSlots([slot]);

    expect(screen.getByLabelText(`flag 3, ${expected}`, { exact: false })).toBeOnTheScreen();
  });

  test("uses the currency's exponent", async () => {
    await renderWithSlots(
      [{ centerId: centerIds.yukimori, priceCredits: null, priceCents: 8500 }],
      { tenantId: "yukimori" },
    );

    expect(screen.getByText("¥8,500")).toBeOnTheScreen();
  });

  test("shows the center's time on a phone in New York", async () => {
    await renderWithSlots([{ startsAt: Date.parse("2027-02-15T09:00Z") }]);

    expect(screen.getByLabelText(/^Moguls, Monday 15 February, 10:00/)).toBeOnTheScreen();
  });

  test("opens the booking that the student holds", async () => {
    const app = await renderApp({ url: "/book" });

    await app.press(/^Carving clinic, Friday 8 January.*Booked$/);

    expect(screen).toHavePathname("/lesson/1");
  });

  test("disappears when its lesson starts", async () => {
    await renderWithSlots([{ startsAt: NOW.getTime() + MINUTE_MS }]);

    await advanceTime(MINUTE_MS);

    expect(getSlotTitles()).toEqual([]);
  });
});

describe("the filters", () => {
  test("start at the student's level", async () => {
    await renderWithSlots(LEVEL_SLOTS);

    expect(getSlotTitles()).toEqual(["Red"]);
  });

  test("keep a separate level for each student", async () => {
    const app = await renderWithSlots(LEVEL_SLOTS);
    await applyFilter(app, "All levels");

    await app.selectStudent("Mia");

    expect(getSlotTitles()).toEqual(["Blue"]);
  });

  test("select a discipline", async () => {
    const app = await renderWithSlots([{}, { title: "Park", discipline: "snowboard" }]);

    await applyFilter(app, "Snowboard");

    expect(getSlotTitles()).toEqual(["Park"]);
  });

  test("discard a draft that is not confirmed", async () => {
    const app = await renderWithSlots(LEVEL_SLOTS);
    await app.press("Level, Red 1");
    await app.press("All levels", "radio");

    await app.pressAndDismiss("Close");

    expect(getSlotTitles()).toEqual(["Red"]);
  });

  test("include both ends of a date range", async () => {
    const app = await renderWithSlots(WEEK_SLOTS);

    await applyDateRange(app, "Monday 11 January", "Wednesday 13 January");

    expect(getSlotTitles()).toEqual(["Monday", "Wednesday"]);
  });

  test("add full slots on request", async () => {
    const app = await renderWithSlots([{ booked: 8 }]);
    expect(getSlotTitles()).toEqual([]);

    await applyFilter(app, "Show full lessons", "switch");

    expect(screen.getByLabelText(/^Moguls.*Full$/)).toBeOnTheScreen();
  });

  test("are cleared from the empty state", async () => {
    const app = await renderWithSlots([{ levelCode: "blue-2" }]);

    await app.press("Clear filters");

    expect(getSlotTitles()).toEqual(["Moguls"]);
  });
});

describe("the day strip", () => {
  test("starts the list at the selected day", async () => {
    const app = await renderWithSlots(WEEK_SLOTS);

    await app.press("Wednesday 13 January, 1 lesson");

    expect(getSlotTitles()).toEqual(["Wednesday", "Friday"]);
  });

  test("disables a day without slots", async () => {
    await renderWithSlots(WEEK_SLOTS);

    expect(screen.getByRole("button", { name: "Tuesday 12 January, 0 lessons" })).toBeDisabled();
  });

  test("ignores a selected day that is after the next student's last slot", async () => {
    const app = await renderWithSlots([...WEEK_SLOTS, { title: "Blue", levelCode: "blue-2" }]);
    await app.press("Friday 15 January, 1 lesson");

    await app.selectStudent("Mia");

    expect(getSlotTitles()).toEqual(["Blue"]);
  });
});

describe("the list", () => {
  test("loads the next page", async () => {
    const app = await renderWithSlots(Array.from({ length: 21 }, () => ({})));

    const cursors = app.server.getRequests("GET /slots").map(({ query }) => query.get("cursor"));

    expect(cursors).toEqual([null, "20"]);
  });

  test("hides the previous student's slots while the next student's load", async () => {
    const app = await renderWithSlots(LEVEL_SLOTS);
    app.server.holdReplies("GET /slots");

    await app.selectStudent("Mia");

    expect(getSlotTitles()).toEqual([]);
  });

  test("recovers with the day strip on Retry", async () => {
    const app = await renderWithSlots([{}], {
      arrange: ({ server }) => {
        server.addFault("GET /slots", { status: 500 });
        server.addFault("GET /slots/days", { status: 500 });
      },
    });
    app.server.clearFaults();

    await app.press("Retry");

    expect(screen.getByRole("button", { name: "Monday 11 January, 1 lesson" })).toBeSelected();
  });

  test("explains that a search needs a connection", async () => {
    const app = await renderApp();
    await app.restart({ arrange: ({ gateways }) => gateways.network.setOnline(false) });

    await app.press("Book", "tab");

    expect(screen.getByText(/finding a lesson needs a connection/)).toBeOnTheScreen();
  });
});

describe("feature flags", () => {
  test("without requests, the empty state offers a message", async () => {
    const app = await renderWithSlots([], {
      arrange: ({ server }) => server.disableFeatures("requests"),
    });

    await app.press("Message the center");

    expect(screen).toHavePathname("/messages");
  });

  test("without booking, the tab offers a request and reads no slots", async () => {
    const app = await renderWithSlots([{}], {
      arrange: ({ server }) => server.disableFeatures("booking"),
    });

    expect(screen.getByRole("button", { name: "Request a lesson" })).toBeOnTheScreen();
    expect(app.server.getRequests("GET /slots")).toEqual([]);
  });
});

import { screen } from "@testing-library/react-native";

import { MAX_BASKET_SIZE } from "@/services/booking/basket";

import { buildSlot, serializeSlot } from "../../dev/server/lessons/slots";
import { studentIds } from "../../dev/server/state/accounts";
import type { TestApp } from "../helpers/render-app";
import { actAndFlush } from "../helpers/time";
import { fillSlot, renderWithSlots } from "./helpers";

const BATCH_ROUTE = "POST /bookings/batch";
const TWO_SLOTS = [{}, { title: "Powder", dayOffset: 4, priceCredits: null, priceCents: 6800 }];
const WEEKDAYS = ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday"];
const FAMILY_WEEK_SLOTS = ["red-1", "blue-2", "green-1"].flatMap((levelCode) =>
  WEEKDAYS.map((_, index) => ({ levelCode, dayOffset: 3 + index, priceCents: 4500 })),
);

async function startBasket(app: TestApp) {
  await app.press(/^Moguls, Monday/);
  await app.pressAndDismiss("Add another");
}

function addBasketLines(app: TestApp, lineCount: number) {
  for (let index = 0; index < lineCount; index += 1) {
    const slot = serializeSlot(buildSlot(String(index)));
    app.services.booking.basket.addLine({ studentId: studentIds.mia, slot });
  }
}

async function addWeekdays(app: TestApp, studentName: string, weekdays: string[]) {
  await app.selectStudent(studentName);
  for (const weekday of weekdays) await app.press(new RegExp(`^Moguls, ${weekday}`), "checkbox");
}

async function renderWithBasket(slots: Parameters<typeof renderWithSlots>[0] = TWO_SLOTS) {
  const app = await renderWithSlots(slots);
  await startBasket(app);
  await app.press(/^Powder/, "checkbox");
  return app;
}

test("three students for five days take one confirmation and one invoice", async () => {
  const app = await renderWithSlots(FAMILY_WEEK_SLOTS);
  await startBasket(app);
  await addWeekdays(app, "Anna", WEEKDAYS.slice(1));
  await addWeekdays(app, "Mia", WEEKDAYS);
  await addWeekdays(app, "Theo", WEEKDAYS);
  await app.press("Review");

  await app.press("Book for 13 credits + €90.00");

  expect(screen.getByText("15 lessons for Anna, Mia and Theo.")).toBeOnTheScreen();
  expect(screen.getByText(/^Invoice 2027-/)).toBeOnTheScreen();
  expect(app.server.getRequests(BATCH_ROUTE)).toHaveLength(1);
});

describe("the basket", () => {
  test("drops a slot on a second tap", async () => {
    const app = await renderWithBasket();

    await app.press(/^Powder/, "checkbox");

    expect(screen.getByText("1 lesson to book")).toBeOnTheScreen();
  });

  test("accepts a 40th line and refuses a 41st", async () => {
    const app = await renderWithSlots(TWO_SLOTS);
    await actAndFlush(() => addBasketLines(app, MAX_BASKET_SIZE - 1));
    await app.press(/^Moguls/, "checkbox");

    await app.press(/^Powder/, "checkbox");

    expect(screen.getByText("40 lessons to book")).toBeOnTheScreen();
    expect(screen.getByText("You can book up to 40 lessons at once")).toBeOnTheScreen();
  });

  test("is empty after its booking", async () => {
    const app = await renderWithBasket();
    await app.press("Review");
    await app.press("Book for 1 credit + €68.00");

    await app.pressAndDismiss("Book another");

    expect(screen.queryByRole("button", { name: "Review" })).not.toBeOnTheScreen();
  });

  test("is erased on sign-out", async () => {
    const app = await renderWithBasket();

    await actAndFlush(app.services.session.signOut);

    expect(app.services.booking.basket.store.getState().lines).toEqual([]);
  });

  test("omits a student whom the center has unlinked", async () => {
    const app = await renderWithBasket();
    app.server.state.students.shift();

    await app.returnToForeground();

    expect(screen.queryByRole("button", { name: "Review" })).not.toBeOnTheScreen();
  });
});

describe("the review", () => {
  test("shows how each line is paid", async () => {
    const app = await renderWithBasket();

    await app.press("Review");

    expect(screen.getByText("10-lesson card")).toBeOnTheScreen();
    expect(screen.getByText("Invoice")).toBeOnTheScreen();
  });

  test("marks a line that overlaps another line", async () => {
    const app = await renderWithBasket([{}, { title: "Powder", time: "11:00" }]);

    await app.press("Review");

    expect(screen.getByText("Time clash")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Book for/ })).not.toBeOnTheScreen();
  });

  test("books nothing and marks the line when one slot fills", async () => {
    const app = await renderWithBasket();
    await app.press("Review");
    fillSlot(app, "Powder");

    await app.press(/^Book for/);

    expect(screen.getByText("Slot just filled")).toBeOnTheScreen();
    expect(screen.getByText("1 lesson can’t be booked")).toBeOnTheScreen();
    expect(app.server.state.lessons.bookings).toEqual([]);
  });

  test("offers the rest, with no error, once the refused line is removed", async () => {
    const app = await renderWithBasket();
    await app.press("Review");
    fillSlot(app, "Powder");
    await app.press(/^Book for/);

    await app.press("Remove 1 lesson");

    expect(screen.getByRole("button", { name: "Book for 1 credit" })).toBeEnabled();
    expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
  });

  test("updates the total when a line is removed", async () => {
    const app = await renderWithBasket();
    await app.press("Review");

    await app.press(/^Remove Anna’s Moguls/);

    expect(screen.getByRole("button", { name: "Book for €68.00" })).toBeEnabled();
  });

  test("closes when its last lines are removed", async () => {
    const app = await renderWithBasket();
    await app.press("Review");

    await app.pressAndDismiss("Remove all");

    expect(screen.queryByRole("button", { name: /^(Review|Close)$/ })).not.toBeOnTheScreen();
  });

  test("resolves a lost response after it is closed and reopened", async () => {
    const app = await renderWithBasket();
    app.server.addFault(BATCH_ROUTE, { drop: "reply", times: 1 });
    await app.press("Review");
    await app.press(/^Book for/);
    await app.pressAndDismiss("Close");
    await app.press("Review");

    await app.press("Try again");

    expect(screen.getByText("2 lessons for Anna.")).toBeOnTheScreen();
    expect(app.server.state.lessons.bookings).toHaveLength(2);
  });

  test("marks a line that a lost response booked, once the basket has changed", async () => {
    const app = await renderWithBasket();
    app.server.addFault(BATCH_ROUTE, { drop: "reply", times: 1 });
    await app.press("Review");
    await app.press(/^Book for/);

    await app.press(/^Remove Anna’s Powder/);

    expect(screen.getByText("Already booked")).toBeOnTheScreen();
  });
});

import { screen } from "@testing-library/react-native";

import { HOUR_MS } from "@/lib/datetime";

import { renderApp } from "../helpers/render-app";
import { applyFilter, fillSlot, getSlotRow, renderWithSlots } from "./helpers";

const url = "/bookings?segment=waitlist";

async function openFullSlot() {
  const app = await renderWithSlots([{ booked: 8 }]);
  await applyFilter(app, "Show full lessons", "switch");
  await app.press(/^Moguls/);
  return app;
}

async function renderWaitlist(studentName: string) {
  const app = await renderApp({ url });
  await app.selectStudent(studentName);
  return app;
}

describe("joining", () => {
  test("confirms the position", async () => {
    const app = await openFullSlot();

    await app.press("Join the waitlist");

    expect(screen.getByText(/^Anna is number 1 in line/)).toBeOnTheScreen();
  });

  test("marks the slot, which then opens the entry", async () => {
    const app = await openFullSlot();
    await app.press("Join the waitlist");
    await app.pressAndDismiss("Done");

    await app.press(/^Moguls.*On waitlist$/);

    expect(screen.getByText("Number 1 in line")).toBeOnTheScreen();
  });

  test("is offered to the loser of the last seat", async () => {
    const app = await renderWithSlots();
    await app.press(/^Moguls/);
    fillSlot(app);

    await app.press("Book for 1 credit");

    expect(screen.getByRole("button", { name: "Join the waitlist" })).toBeEnabled();
  });

  test("is replaced by booking when a seat has become free", async () => {
    const app = await openFullSlot();
    getSlotRow(app).booked = 7;

    await app.press("Join the waitlist");

    expect(screen.getByText("A place just opened")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Book for 1 credit" })).toBeEnabled();
  });

  test("is disabled offline, with the reason", async () => {
    const app = await openFullSlot();

    await app.setOnline(false);

    expect(screen.getByRole("button", { name: "Join the waitlist" })).toBeDisabled();
    expect(screen.getByText(/Reconnect to join the waitlist/)).toBeOnTheScreen();
  });
});

describe("leaving", () => {
  test("removes the entry even when the refetch fails", async () => {
    const app = await renderWaitlist("Mia");
    await app.press("Leave");
    app.server.addFault("GET /waitlist", { drop: "request" });

    await app.pressAndDismiss("Yes, leave");

    expect(screen.getByText("Not on any waitlist")).toBeOnTheScreen();
  });

  test("is disabled offline, with the reason", async () => {
    const app = await renderWaitlist("Mia");

    await app.setOnline(false);

    expect(screen.getByRole("button", { name: "Leave" })).toBeDisabled();
    expect(screen.getByText("You’re offline. Reconnect to leave.")).toBeOnTheScreen();
  });
});

describe("an offer", () => {
  test("says until when the seat is held", async () => {
    await renderWaitlist("Theo");

    expect(screen.getByText("It’s held for you until 10:42.")).toBeOnTheScreen();
  });

  test("is accepted through the confirm sheet", async () => {
    const app = await renderWaitlist("Theo");
    await app.press("Review and book");

    await app.press("Book for €68.00");

    expect(screen.getByRole("heading", { name: "Booked" })).toBeOnTheScreen();
    expect(screen.queryByText("A place opened up")).not.toBeOnTheScreen();
  });

  test("can be accepted from the Book tab", async () => {
    const app = await renderApp({ url: "/book" });
    await app.selectStudent("Theo");

    await app.press(/Place offered$/);

    expect(screen.getByRole("button", { name: "Book for €68.00" })).toBeEnabled();
  });

  test("can be declined", async () => {
    const app = await renderWaitlist("Theo");
    await app.press("Decline");

    await app.pressAndDismiss("Yes, decline");

    expect(screen.getByText("Not on any waitlist")).toBeOnTheScreen();
  });

  test("shows as expired from the cache once its time has passed", async () => {
    const app = await renderApp();

    await app.restart({
      url,
      arrange: ({ gateways }) => {
        gateways.network.setOnline(false);
        jest.setSystemTime(Date.now() + 2 * HOUR_MS);
      },
    });
    await app.selectStudent("Theo");

    expect(screen.getByText("Offer expired")).toBeOnTheScreen();
  });
});

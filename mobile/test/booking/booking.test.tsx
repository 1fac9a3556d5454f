import { screen } from "@testing-library/react-native";

import { punchCardIds } from "../../dev/server/billing/sample-punch-cards";
import { requireRow } from "../../dev/server/http";
import { studentIds } from "../../dev/server/state/accounts";
import { addLessons } from "../lessons/helpers";
import { getReminderTimes } from "../notifications/helpers";
import { bookSlot, fillSlot, getSlotRow, getSlotTitles, renderWithSlots } from "./helpers";

describe("a booking", () => {
  test("sends an idempotency key and the quoted charge", async () => {
    const app = await renderWithSlots();

    await bookSlot(app);

    const { headers, body } = requireRow(app.server.getRequests("POST /bookings")[0]);
    expect(headers.get("Idempotency-Key")).toEqual(expect.any(String));
    expect(body).toMatchObject({
      expectedCharge: { credits: 1, amountCents: 0, punchCardId: punchCardIds.anna },
    });
  });

  test("sends one request for two presses", async () => {
    const app = await renderWithSlots();
    app.server.holdReplies("POST /bookings");
    await bookSlot(app);

    await app.press("Book for 1 credit");

    expect(app.server.getRequests("POST /bookings")).toHaveLength(1);
  });

  test("names its invoice", async () => {
    const app = await renderWithSlots([{ priceCredits: null, priceCents: 6800 }]);

    await bookSlot(app);

    expect(screen.getByText(/^Invoice 2027-\d{4}$/)).toBeOnTheScreen();
  });

  test("opens from Booked", async () => {
    const app = await renderWithSlots();
    await bookSlot(app);

    await app.pressAndDismiss("View lesson");

    expect(screen.getByRole("button", { name: "Cancel lesson" })).toBeOnTheScreen();
  });

  test("appears in Upcoming", async () => {
    const app = await renderWithSlots([{}], { url: "/lessons" });
    await app.press("Book a lesson");
    await bookSlot(app);
    await app.pressAndDismiss("Book another");

    await app.press("Lessons", "tab");

    expect(screen.getByRole("button", { name: /^Next lesson, Booked/ })).toBeOnTheScreen();
  });
});

describe("the first booking", () => {
  test("asks for the notification permission only after its sheet has closed", async () => {
    const app = await renderWithSlots();
    await bookSlot(app);
    expect(app.gateways.push.permissionStatus).toBe("undetermined");

    await app.pressAndDismiss("Book another");

    expect(app.gateways.push.permissionStatus).toBe("granted");
  });

  test("has its reminders scheduled once the permission is granted", async () => {
    const app = await renderWithSlots();
    await bookSlot(app);

    await app.pressAndDismiss("Book another");

    const { id } = requireRow(app.server.state.lessons.bookings[0]);
    expect(getReminderTimes(app, id)).toEqual([
      "2027-01-10T09:00:00.000Z",
      "2027-01-11T07:00:00.000Z",
    ]);
  });
});

describe("a refusal", () => {
  test("for the last seat says Slot just filled and refreshes the list", async () => {
    const app = await renderWithSlots();
    await app.press(/^Moguls/);
    fillSlot(app);

    await app.press("Book for 1 credit");

    expect(screen.getByRole("alert")).toHaveTextContent(/Slot just filled/);
    expect(getSlotTitles()).toEqual([]);
  });

  test("for an overlap says Time clash and refreshes the list", async () => {
    const app = await renderWithSlots();
    await app.press(/^Moguls/);
    addLessons(app.server.state, studentIds.anna, [
      { title: "Powder", levelCode: "red-1", time: "11:00" },
    ]);

    await app.press("Book for 1 credit");

    expect(screen.getByRole("alert")).toHaveTextContent(/Time clash/);
    expect(getSlotTitles()).toEqual(["Moguls", "Powder"]);
  });

  test("for a cancelled slot says so", async () => {
    const app = await renderWithSlots();
    await app.press(/^Moguls/);
    getSlotRow(app).isCancelled = true;

    await app.press("Book for 1 credit");

    expect(screen.getByRole("alert")).toHaveTextContent(/Lesson cancelled/);
  });

  test("for a changed price books nothing and offers the new price", async () => {
    const app = await renderWithSlots();
    await app.press(/^Moguls/);
    getSlotRow(app).priceCredits = 3;

    await app.press("Book for 1 credit");

    expect(screen.getByRole("alert")).toHaveTextContent(/The price changed/);
    expect(screen.getByRole("button", { name: "Book for 3 credits" })).toBeEnabled();
    expect(app.server.state.lessons.bookings).toEqual([]);
  });
});

describe("a lost response", () => {
  async function loseResponse() {
    const app = await renderWithSlots();
    app.server.addFault("POST /bookings", { drop: "reply", times: 1 });
    await bookSlot(app);
    return app;
  }

  test("is retried as the same booking, with one charge", async () => {
    const app = await loseResponse();

    await app.press("Try again");

    expect(screen.getByText("6 credits left")).toBeOnTheScreen();
    expect(app.server.state.lessons.bookings).toHaveLength(1);
  });

  test("does not turn into a time clash when the network returns", async () => {
    const app = await loseResponse();
    await app.setOnline(false);

    await app.setOnline(true);

    expect(screen.queryByText("Time clash")).not.toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Try again" })).toBeEnabled();
  });

  test("shows as Booked in the list when the user closes the sheet", async () => {
    const app = await loseResponse();

    await app.pressAndDismiss("Close");

    expect(screen.getByLabelText(/^Moguls.*Booked$/)).toBeOnTheScreen();
  });
});

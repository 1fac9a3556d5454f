import { screen } from "@testing-library/react-native";

import { MINUTE_MS } from "@/lib/datetime";

import { studentIds } from "../../dev/server/state/accounts";
import { applyDateRange, applyFilter, renderWithSlots } from "../booking/helpers";
import { renderApp } from "../helpers/render-app";
import { advanceTime } from "../helpers/time";
import { chooseDate, getNoteInput, typeNote } from "./helpers";

const CREATE_ROUTE = "POST /requests";
const NOTE = "Mornings, please.";

async function renderFilledForm(note = NOTE) {
  const app = await renderApp({ url: "/request" });
  await chooseDate(app);
  await typeNote(note);
  return app;
}

describe("sending", () => {
  test("posts the fields for the selected student", async () => {
    const app = await renderFilledForm(`  ${NOTE}\n`);
    await app.selectStudent("Theo");
    await app.press("Snowboard", "radio");

    await app.press("Send request");

    expect(app.server.getRequests(CREATE_ROUTE)[0]?.body).toEqual({
      studentId: studentIds.theo,
      discipline: "snowboard",
      preferredDates: ["2027-01-11"],
      note: NOTE,
    });
  });

  test("lists the request even when the refetch fails", async () => {
    const app = await renderFilledForm();
    app.server.addFault("GET /requests", { drop: "request" });

    await app.press("Send request");

    expect(screen.getByText("Pending")).toBeOnTheScreen();
  });

  test("leaves no form to go back to", async () => {
    const app = await renderFilledForm();
    await app.press("Send request");

    await app.press("Back");

    expect(screen).toHavePathname("/lessons");
  });

  test("creates one request when a lost response is retried", async () => {
    const app = await renderFilledForm();
    app.server.addFault(CREATE_ROUTE, { drop: "reply", times: 1 });
    await app.press("Send request");

    await app.press("Send request");

    expect(screen.getAllByText("Pending")).toHaveLength(1);
  });

  test("is disabled offline, with the reason", async () => {
    const app = await renderApp({ url: "/request" });

    await app.setOnline(false);

    expect(screen.getByRole("button", { name: "Send request" })).toBeDisabled();
    expect(screen.getByText("You’re offline. Reconnect to send a request.")).toBeOnTheScreen();
  });
});

describe("the fields", () => {
  test("start from the search that found nothing", async () => {
    const app = await renderWithSlots([]);
    await applyFilter(app, "Snowboard");
    await applyDateRange(app, "Monday 11 January", "Wednesday 13 January");

    await app.press("Request a lesson");

    expect(screen.getByRole("radio", { name: "Snowboard" })).toBeChecked();
    expect(screen.getByRole("button", { name: "Preferred dates, 11–13 Jan" })).toBeOnTheScreen();
  });

  test("require a date", async () => {
    const app = await renderApp({ url: "/request" });

    await app.press("Send request");

    expect(screen.getByText("Choose at least one date.")).toBeOnTheScreen();
  });

  test("refuse a date that passed while the form was open", async () => {
    const app = await renderApp({ url: "/request", now: new Date("2027-01-08T23:59:00+01:00") });
    await chooseDate(app, "Friday 8 January");
    await advanceTime(MINUTE_MS);

    await app.press("Send request");

    expect(screen.getByText(/^A date has passed/)).toBeOnTheScreen();
  });

  test("accept a note of 500 emoji", async () => {
    const app = await renderFilledForm("🎿".repeat(500));

    await app.press("Send request");

    expect(screen.getByText("Pending")).toBeOnTheScreen();
  });

  test("refuse a note of 501 characters", async () => {
    const app = await renderFilledForm("a".repeat(501));

    await app.press("Send request");

    expect(screen.getByText("Shorten the note to 500 characters.")).toBeOnTheScreen();
    expect(app.server.getRequests(CREATE_ROUTE)).toEqual([]);
  });
});

describe("typed text", () => {
  test("survives a failed send", async () => {
    const app = await renderFilledForm();
    app.server.addFault(CREATE_ROUTE, { status: 500 });

    await app.press("Send request");

    expect(screen.getByRole("alert")).toHaveTextContent(/Can’t reach the center/);
    expect(getNoteInput()).toHaveDisplayValue(NOTE);
  });

  test("survives Back and Keep editing", async () => {
    const app = await renderFilledForm();
    await app.press("Back");

    await app.pressAndDismiss("Keep editing");

    expect(getNoteInput()).toHaveDisplayValue(NOTE);
  });

  test("survives an expired session", async () => {
    const app = await renderFilledForm();
    app.server.expireSessions();
    await app.press("Send request");

    await app.press(/^Sign in/);

    expect(getNoteInput()).toHaveDisplayValue(NOTE);
  });

  test("is dropped on Discard", async () => {
    const app = await renderFilledForm();
    await app.press("Back");

    await app.pressAndDismiss("Discard");
    await app.navigate("/request");

    expect(getNoteInput()).toHaveDisplayValue("");
  });
});

test("an untouched form closes without a question", async () => {
  const app = await renderApp({ url: "/request" });

  await app.press("Back");

  expect(screen).toHavePathname("/lessons");
});

import { screen } from "@testing-library/react-native";

import { studentIds } from "../../dev/server/state/accounts";
import { getSlotTitles, renderWithSlots } from "../booking/helpers";
import { renderApp, type TestApp } from "../helpers/render-app";
import { addLessons, getLessonLabels } from "../lessons/helpers";

function restartWithoutReplies(app: TestApp) {
  return app.restart({ arrange: ({ server }) => server.holdReplies("*") });
}

describe("before any request returns", () => {
  test("a cold start shows the next lesson", async () => {
    const app = await renderApp();

    await restartWithoutReplies(app);

    expect(screen.getByRole("button", { name: /^Next lesson/ })).toBeOnTheScreen();
  });

  test("a student switch shows that student's lessons", async () => {
    const app = await renderWithSlots([], {
      url: "/lessons",
      arrange: ({ server }) =>
        addLessons(server.state, studentIds.mia, [{ meetingPoint: "Igloo" }]),
    });
    await restartWithoutReplies(app);

    await app.selectStudent("Mia");

    expect(getLessonLabels()).toEqual([expect.stringContaining("Igloo")]);
  });

  test("the first visit to Wallet shows the punch card", async () => {
    const app = await renderApp();
    await restartWithoutReplies(app);

    await app.navigate("/wallet");

    expect(screen.getByText("7 of 10 credits left")).toBeOnTheScreen();
  });

  test("the first visit to Book shows the active student's slots and days", async () => {
    const app = await renderWithSlots([{ levelCode: "blue-2" }], { url: "/lessons" });
    await app.selectStudent("Mia");
    app.server.holdReplies("*");

    await app.press("Book", "tab");

    expect(getSlotTitles()).toEqual(["Moguls"]);
    expect(screen.getByRole("button", { name: "Monday 11 January, 1 lesson" })).toBeSelected();
  });
});

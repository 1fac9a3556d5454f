import { screen } from "@testing-library/react-native";

import { renderApp } from "../helpers/render-app";

async function renderProgress(firstName: string) {
  const app = await renderApp({ url: "/progress" });
  await app.selectStudent(firstName);
}

describe("Progress", () => {
  test("shows the student's position among the levels, with the dates reached", async () => {
    await renderProgress("Mia");

    expect(screen.getByLabelText(/^Blue 1, reached, 12 Dec 2026/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Blue 2, current level, 2 Jan 2027/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Red 1, not reached yet/)).toBeOnTheScreen();
  });

  test("totals the lessons attended", async () => {
    await renderProgress("Mia");

    expect(screen.getByLabelText("4 lessons attended")).toBeOnTheScreen();
    expect(screen.getByLabelText("8 hours on snow")).toBeOnTheScreen();
  });

  test("charts a skill's scores from the oldest", async () => {
    await renderProgress("Mia");

    expect(screen.getByLabelText(/^Pole plant/)).toHaveAccessibleName(
      "Pole plant, scores out of 5: 1 on 12 December, 2 on 19 December, 3 on 27 December, 3 on 2 January",
    );
  });

  test("explains that a student with no evaluation has no scores", async () => {
    await renderProgress("Theo");

    expect(screen.getByText("No scores yet")).toBeOnTheScreen();
  });

  test("is available after an offline start without an earlier visit", async () => {
    const app = await renderApp();
    await app.restart({ arrange: ({ gateways }) => gateways.network.setOnline(false) });

    await app.press("Progress");

    expect(screen.getByLabelText("1 lesson attended")).toBeOnTheScreen();
  });
});

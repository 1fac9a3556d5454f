import { renderApp } from "../helpers/render-app";
import { getLessonLabels } from "../lessons/helpers";

test("switching student changes Lessons to only the second student's lessons", async () => {
  const app = await renderApp();
  expect(getLessonLabels()).toEqual([
    expect.stringContaining("Carving clinic"),
    expect.stringContaining("Short turns"),
  ]);

  await app.selectStudent("Theo");

  expect(getLessonLabels()).toEqual([
    expect.stringContaining("Snow garden"),
    expect.stringContaining("Private lesson"),
  ]);
});

import { screen } from "@testing-library/react-native";

import { studentIds } from "../../dev/server/state/accounts";
import { renderApp } from "../helpers/render-app";

function unlinkStudents(server, ...ids) {
  server.state.students
    .filter(({ id }) => ids.includes(id))
    .forEach((student) => (student.accountId = "0"));
}

const renderWithNoStudents = (url) =>
  renderApp({
    url,
    arrange: ({ server }) => unlinkStudents(server, ...Object.values(studentIds)),
  });

test("pressing a tab opens and selects it", async () => {
  const app = await renderApp();

  await app.press("Wallet & Billing", "tab");

  expect(screen).toHavePathname("/wallet");
  expect(screen.getByRole("tab", { name: "Wallet & Billing" })).toBeSelected();
});

test("the self student is selected wherever it is in the list", async () => {
  await renderApp({ arrange: ({ server }) => server.state.students.reverse() });

  expect(screen.getByRole("radio", { name: "Anna, Red 1" })).toBeChecked();
});

test("the first student is selected when there is no self student", async () => {
  await renderApp({ arrange: ({ server }) => unlinkStudents(server, studentIds.anna) });

  expect(screen.getByRole("radio", { name: "Mia, Blue 2" })).toBeChecked();
});

test("the selection returns to the self student when the selected one is unlinked", async () => {
  const app = await renderApp();
  await app.selectStudent("Theo");
  unlinkStudents(app.server, studentIds.theo);

  await app.returnToForeground();

  expect(screen.getByRole("radio", { name: "Anna, Red 1" })).toBeChecked();
  expect(screen.queryByRole("radio", { name: /Theo/ })).not.toBeOnTheScreen();
});

test.each(["/lessons", "/book", "/progress"])(
  "%s shows the center's contact details to an account with no students",
  async (url) => {
    await renderWithNoStudents(url);

    expect(screen.getByText("No students yet")).toBeOnTheScreen();
    expect(screen.getByText("office@alpenhorn.example")).toBeOnTheScreen();
  },
);

test.each([
  ["/wallet", /^Wallet/],
  ["/messages", /^Messages/],
  ["/more", /^More/],
])("%s opens for an account with no students", async (url, name) => {
  await renderWithNoStudents(url);

  expect(screen.getByRole("tab", { name })).toBeSelected();
});

test("the center's phone number is dialled without its spaces", async () => {
  const app = await renderWithNoStudents("/");

  await app.press(/\+43 5254 555 0100/);

  expect(app.gateways.links.openedUrls).toEqual(["tel:+4352545550100"]);
});

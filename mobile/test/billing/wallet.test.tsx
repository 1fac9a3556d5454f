import { screen } from "@testing-library/react-native";

import { addPunchCard, getPunchCard } from "../../dev/server/billing/punch-cards";
import { punchCardIds } from "../../dev/server/billing/sample-punch-cards";
import { STUDENT_EMAIL, studentIds } from "../../dev/server/state/accounts";
import { renderApp } from "../helpers/render-app";

const url = "/wallet";
const SERVER_ERROR = { status: 500, code: "server_error" } as const;

test("switching student shows only that student's cards", async () => {
  const app = await renderApp({ url });

  await app.selectStudent("Theo");

  expect(screen.getByText("3 of 5 credits left")).toBeOnTheScreen();
  expect(screen.queryByText("Touring skis and skins")).not.toBeOnTheScreen();
});

test("several cards are listed in the order in which they are charged", async () => {
  await renderApp({
    url,
    arrange: ({ server }) => {
      addPunchCard(server.state, { studentId: studentIds.anna, total: 1 });
      addPunchCard(server.state, {
        studentId: studentIds.anna,
        total: 100,
        expiresOn: "2027-02-28",
      });
    },
  });

  const [first, second, third] = screen.getAllByText(/^\d+ of \d+ credits? left$/);

  expect(first).toHaveTextContent("100 of 100 credits left");
  expect(second).toHaveTextContent("7 of 10 credits left");
  expect(third).toHaveTextContent("1 of 1 credit left");
});

test.each([
  ["Anna", "Autumn glacier card, 2 of 3 credits left, Expired 30 November 2026, Expired"],
  ["Mia", "Taster voucher, 0 of 1 credit left, No expiry date, Empty"],
])("%s's past card is listed with its state", async (firstName, name) => {
  const app = await renderApp({ url });

  await app.selectStudent(firstName);

  expect(screen.getByRole("button", { name })).toBeOnTheScreen();
});

test("with no credits left, the user can message the center", async () => {
  await renderApp({
    url,
    arrange: ({ server }) => (getPunchCard(server.state, punchCardIds.anna).used = 10),
  });

  expect(screen.getByText("No credits to spend")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Message the center" })).toBeOnTheScreen();
});

test("an overdue invoice displaces a newer settled one from the preview", async () => {
  await renderApp({ url });

  expect(screen.getByText("2026-0388")).toBeOnTheScreen();
  expect(screen.queryByText("2026-0452")).not.toBeOnTheScreen();
});

test.each([
  ["punchcards", /credit/],
  ["wallet", /skis/],
] as const)("the %s section is hidden when the feature is off", async (feature, text) => {
  await renderApp({ url, arrange: ({ server }) => server.disableFeatures(feature) });

  expect(screen.getByText("2027-0014")).toBeOnTheScreen();
  expect(screen.queryByText(text)).not.toBeOnTheScreen();
});

test("an account with no students still sees its invoices", async () => {
  await renderApp({ url, arrange: ({ server }) => (server.state.students = []) });

  expect(screen.getByText("2027-0014")).toBeOnTheScreen();
});

test("an account with no cards or invoices sees the empty state", async () => {
  await renderApp({ url, signedInAs: STUDENT_EMAIL });

  expect(screen.getByText("Nothing here yet")).toBeOnTheScreen();
});

test("the empty state waits for every section", async () => {
  await renderApp({
    url,
    signedInAs: STUDENT_EMAIL,
    arrange: ({ server }) => server.holdReplies("GET /invoices"),
  });

  expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
});

test("a failed section leaves the others in view", async () => {
  await renderApp({ url, arrange: ({ server }) => server.addFault("GET /invoices", SERVER_ERROR) });

  expect(screen.getByText("Couldn’t load invoices")).toBeOnTheScreen();
  expect(screen.getByText("7 of 10 credits left")).toBeOnTheScreen();
});

test("Retry loads a failed section", async () => {
  const app = await renderApp({
    url,
    arrange: ({ server }) => server.addFault("GET /invoices", SERVER_ERROR),
  });
  app.server.clearFaults();

  await app.press("Retry");

  expect(screen.getByText("2027-0014")).toBeOnTheScreen();
});

import { screen } from "@testing-library/react-native";

import { rentalCardIds } from "../../dev/server/billing/sample-rental-cards";
import { renderApp } from "../helpers/render-app";

test("a current rental shows its item, validity and QR code", async () => {
  await renderApp({ url: `/rental-card/${rentalCardIds.mia}` });

  expect(screen.getByRole("heading", { name: "Junior skis and boots" })).toBeOnTheScreen();
  expect(screen.getByText("5 Jan 2027")).toBeOnTheScreen();
  expect(screen.getByText("28 Mar 2027")).toBeOnTheScreen();
  expect(screen.getByLabelText("QR code for AH-4471-0932")).toBeOnTheScreen();
});

test("an upcoming rental says when it starts", async () => {
  await renderApp({ url: `/rental-card/${rentalCardIds.annaUpcoming}` });

  expect(screen.getByText(/rental desk from 16 January/)).toBeOnTheScreen();
});

test.each([
  ["annaReturned", "Returned on 21 December"],
  ["theoExpired", "Expired on 3 January"],
] as const)("the %s rental shows %s in place of a usable card", async (key, text) => {
  await renderApp({ url: `/rental-card/${rentalCardIds[key]}` });

  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/QR code|Google Wallet/)).not.toBeOnTheScreen();
});

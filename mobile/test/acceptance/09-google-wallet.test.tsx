import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { getRentalCard, getWalletSaveUrl } from "../../dev/server/billing/rental-cards";
import { rentalCardIds } from "../../dev/server/billing/sample-rental-cards";
import { renderApp } from "../helpers/render-app";
import { advanceTime } from "../helpers/time";

const ADD_BUTTON = "Add to Google Wallet";
const SAVED_TEXT = "Saved to Google Wallet";
const url = `/rental-card/${rentalCardIds.mia}`;
const saveUrl = getWalletSaveUrl(rentalCardIds.mia);

// Each Jest preset runs the tests of its own platform.
if (Platform.OS === "android") {
  test("the button opens the wallet save screen", async () => {
    const app = await renderApp({ url: "/wallet" });
    await app.selectStudent("Mia");
    await app.press(/^Junior skis and boots/);

    await app.press(ADD_BUTTON);

    expect(app.gateways.links.openedUrls).toEqual([saveUrl]);
  });

  test("walletSaved is true after saving", async () => {
    const app = await renderApp({ url });
    await app.press(ADD_BUTTON);

    app.server.state.billing.savedPassUrls.push(saveUrl);
    await app.returnToForeground();

    expect(getRentalCard(app.server.state, rentalCardIds.mia).walletSaved).toBe(true);
    expect(screen.getByText(SAVED_TEXT)).toBeOnTheScreen();
  });

  test("closing the save screen leaves walletSaved false", async () => {
    const app = await renderApp({ url });
    await app.press(ADD_BUTTON);

    await app.returnToForeground();
    await advanceTime(30_000);

    expect(getRentalCard(app.server.state, rentalCardIds.mia).walletSaved).toBe(false);
    expect(screen.getByRole("button", { name: ADD_BUTTON })).toBeEnabled();
  });

  test("a save that Google reports late is shown", async () => {
    const app = await renderApp({ url });
    await app.press(ADD_BUTTON);
    await app.returnToForeground();

    app.server.state.billing.savedPassUrls.push(saveUrl);
    await advanceTime(2000);

    expect(screen.getByText(SAVED_TEXT)).toBeOnTheScreen();
  });

  test("a pass that was removed from the wallet can be added again", async () => {
    await renderApp({
      url,
      arrange: ({ server }) => (getRentalCard(server.state, rentalCardIds.mia).walletSaved = true),
    });

    expect(await screen.findByRole("button", { name: ADD_BUTTON })).toBeEnabled();
  });

  test("an outage at Google is explained and can be retried", async () => {
    const app = await renderApp({ url });
    const outage = { status: 503, code: "unavailable" } as const;
    app.server.addFault("POST /rental-cards/{id}/wallet-save", outage);
    app.server.addFault("POST /rental-cards/{id}/wallet-check", outage);

    await app.press(ADD_BUTTON);
    await app.returnToForeground();

    expect(screen.getByText("Can’t reach Google Wallet")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: ADD_BUTTON })).toBeEnabled();
  });

  test("the button is disabled offline", async () => {
    const app = await renderApp({ url });

    await app.setOnline(false);

    expect(screen.getByRole("button", { name: ADD_BUTTON })).toBeDisabled();
  });

  test("the button is absent when no issuer is configured", async () => {
    await renderApp({
      url,
      arrange: ({ server }) => (server.state.billing.isWalletConfigured = false),
    });

    expect(screen.getByText("AH-4471-0932")).toBeOnTheScreen();
    expect(screen.queryByText(ADD_BUTTON)).not.toBeOnTheScreen();
  });
} else {
  test("iOS shows the card's code and no Google Wallet button", async () => {
    await renderApp({ url });

    expect(screen.getByText("AH-4471-0932")).toBeOnTheScreen();
    expect(screen.queryByText(ADD_BUTTON)).not.toBeOnTheScreen();
  });
}

import { defineScenes } from "./define-scenes";
import { pressButton } from "./steps";

const route = "/rental-card/1";

defineScenes({
  active: { route, readyText: "Add to Google Wallet" },
  saved: {
    route,
    act: async ({ page, changeApp }) => {
      await pressButton(page, "Add to Google Wallet");
      await changeApp(({ server, gateways }) => {
        server.state.billing.savedPassUrls = gateways.links.openedUrls;
      });
    },
    readyText: "Saved to Google Wallet",
  },
  "google-unreachable": {
    route,
    arrange: ({ server }) =>
      server.addFault("POST /rental-cards/{id}/wallet-save", { status: 503, code: "unavailable" }),
    act: ({ page }) => pressButton(page, "Add to Google Wallet"),
    readyText: "Can’t reach Google Wallet",
  },
  "upcoming-light-brand": {
    route: "/rental-card/2",
    arrange: ({ server }) => {
      server.state.billing.isWalletConfigured = false;
      server.state.centers.forEach((center) => (center.brandColor = "#fde047"));
    },
    readyText: "Valid from",
  },
  returned: { route: "/rental-card/3", readyText: "Returned on" },
  expired: { route: "/rental-card/4", readyText: "Expired on" },
  loading: {
    route,
    arrange: ({ server }) => {
      server.holdReplies("GET /rental-cards");
      server.holdReplies("GET /rental-cards/{id}");
    },
    readyText: "Rental card",
  },
});

import { defineScenes } from "./define-scenes";
import { selectRadio } from "./steps";

const route = "/wallet";

defineScenes({
  overview: {
    route,
    act: ({ page }) => selectRadio(page, "Mia"),
    readyText: "Junior skis and boots",
  },
  "expiring-card": {
    route,
    act: ({ page }) => selectRadio(page, "Theo"),
    readyText: "Book a lesson",
    height: 1100,
  },
  "several-cards": {
    route,
    arrange: ({ server }) => {
      const card = { studentId: "1", transactions: [] };
      server.state.billing.punchCards.push(
        {
          ...card,
          id: "90",
          name: "Race team season pass with video analysis",
          total: 100,
          used: 36,
          expiresOn: "2027-02-28",
        },
        { ...card, id: "91", name: "Gift voucher", total: 1, used: 0, expiresOn: null },
      );
    },
    readyText: "Past cards",
    height: 1400,
  },
  "no-active-card": {
    route,
    arrange: ({ server }) => {
      server.state.billing.punchCards.forEach((card) => (card.used = card.total));
      server.state.billing.invoices = [];
    },
    readyText: "No credits to spend",
  },
  "without-invoices": {
    route,
    tenantId: "polderpiste",
    arrange: ({ server }) => server.state.billing.punchCards.forEach((card) => (card.total = 20)),
    readyText: "Skis and helmet",
  },
  empty: { route, signedInAs: "student@example.com", readyText: "Nothing here yet" },
  loading: {
    route,
    arrange: ({ server }) => {
      server.holdReplies("GET /punchcards");
      server.holdReplies("GET /rental-cards");
      server.holdReplies("GET /invoices");
    },
    readyText: "Theo",
  },
  error: {
    route,
    signedInAs: "student@example.com",
    arrange: ({ server }) =>
      server.addFault("GET /invoices", { status: 500, code: "server_error" }),
    readyText: "Retry",
  },
  "section-error": {
    route,
    arrange: ({ server }) =>
      server.addFault("GET /invoices", { status: 500, code: "server_error" }),
    readyText: "Couldn’t load invoices",
  },
  "punch-card": { route: "/punch-card/2", readyText: "History" },
  "punch-card-expired": { route: "/punch-card/4", readyText: "History" },
  "punch-card-single-credit": {
    route: "/punch-card/5",
    arrange: ({ server }) =>
      server.state.billing.punchCards.forEach((card) =>
        Object.assign(card, { used: 0, transactions: [] }),
      ),
    readyText: "Not used yet",
  },
});

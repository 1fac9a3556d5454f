import { defineScenes } from "./define-scenes";
import { disconnectNetwork, pressButton } from "./steps";

defineScenes({
  list: { route: "/invoices", readyText: "Overdue" },
  "list-empty": {
    route: "/invoices",
    signedInAs: "student@example.com",
    readyText: "No invoices yet",
  },
  "part-paid": { route: "/invoice/2", readyText: "How to pay", height: 1150 },
  overdue: {
    route: "/invoice/4",
    act: async ({ page, changeApp }) => {
      await page.getByText("How to pay").waitFor();
      await changeApp(disconnectNetwork);
    },
    readyText: "Offline, updated",
  },
  "refund-due": { route: "/invoice/3", readyText: "Refund due", height: 900 },
  cancelled: { route: "/invoice/5", readyText: "Refunded to you" },
  "paid-share-failed": {
    route: "/invoice/6",
    arrange: ({ server }) => server.addFault("GET /invoices/{id}/pdf", { drop: "request" }),
    act: ({ page }) => pressButton(page, "Share PDF"),
    readyText: "Couldn’t get the PDF",
  },
  yen: { route: "/invoice/7", tenantId: "yukimori", readyText: "How to pay" },
});

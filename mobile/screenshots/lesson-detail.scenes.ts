import type { Page } from "@playwright/test";

import { bookingIds } from "../dev/server/lessons/sample-bookings";
import { defineScenes } from "./define-scenes";
import { disconnectNetwork, pressExactButton } from "./steps";

async function cancelLesson(page: Page): Promise<void> {
  await pressExactButton(page, "Cancel lesson");
  await pressExactButton(page, "Yes, cancel lesson");
}

const route = `/lesson/${bookingIds.miaLater}`;

defineScenes({
  booked: { route, readyText: "Free cancellation" },
  "deadline-passed": {
    route: `/lesson/${bookingIds.annaSoon}`,
    readyText: "Cancelling has closed",
  },
  "new-level": { route: `/lesson/${bookingIds.miaEvaluated}`, readyText: "New level reached" },
  "same-level": { route: `/lesson/${bookingIds.annaEvaluated}`, readyText: "Evaluation" },
  unevaluated: { route: `/lesson/${bookingIds.theoUnevaluated}`, readyText: "No evaluation yet" },
  "cancelled-by-center": {
    route: `/lesson/${bookingIds.miaCancelledByCenter}`,
    readyText: "Cancelled by the center",
  },
  "cancel-credits": {
    route,
    act: ({ page }) => pressExactButton(page, "Cancel lesson"),
    readyText: "What comes back",
  },
  "cancel-invoice": {
    route: `/lesson/${bookingIds.theoInvoiced}`,
    act: ({ page }) => pressExactButton(page, "Cancel lesson"),
    readyText: "What comes back",
  },
  "cancel-expired-card": {
    route,
    arrange: ({ server }) => {
      for (const card of server.state.billing.punchCards) card.expiresOn = "2027-01-07";
    },
    act: ({ page }) => pressExactButton(page, "Cancel lesson"),
    readyText: "This punch card has expired",
  },
  "cancel-pending": {
    route,
    arrange: ({ server }) => server.holdReplies("POST /bookings/{id}/cancel"),
    act: ({ page }) => cancelLesson(page),
  },
  "cancel-refused": {
    route,
    arrange: ({ server }) =>
      server.addFault("POST /bookings/{id}/cancel", { status: 409, code: "cancel_window_closed" }),
    act: ({ page }) => cancelLesson(page),
    readyText: "Too late to cancel",
  },
  cancelled: { route, act: ({ page }) => cancelLesson(page), readyText: "Lesson cancelled" },
  "calendar-denied": {
    route,
    arrange: ({ gateways }) => gateways.calendar.setResult("denied"),
    act: ({ page }) => pressExactButton(page, "Add to calendar"),
    readyText: "Open settings",
  },
  offline: {
    route,
    act: async ({ page, changeApp }) => {
      await page.getByText("Meeting point").waitFor();
      await changeApp(disconnectNetwork);
    },
    readyText: "Reconnect to cancel",
  },
  loading: {
    route,
    arrange: ({ server }) => {
      server.holdReplies("GET /bookings");
      server.holdReplies("GET /bookings/{id}");
    },
    readyText: "Lesson",
  },
  "not-found": { route: "/lesson/999", readyText: "No longer available" },
});

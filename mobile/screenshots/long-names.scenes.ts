import { bookingIds } from "../dev/server/lessons/sample-bookings";
import { defineScenes, type Scene } from "./define-scenes";
import { pressButton } from "./steps";

const arrange: Scene["arrange"] = ({ server: { state } }) => {
  for (const center of state.centers) {
    center.name = "Ski- und Snowboardschule Obergurgl-Hochgurgl";
    center.town = "Sankt Leonhard im Pitztal";
    center.email = "reservierungen@skischule-obergurgl-hochgurgl.example.com";
  }
  for (const account of state.accounts) {
    account.name = "Anna-Katharina von Hohenberg-Lichtenstein";
    account.email = "anna-katharina.hohenberg-lichtenstein@example.com";
  }
  for (const student of state.students) {
    student.firstName += "-Maximiliane Theresia";
    student.levelName = "Advanced parallel, red runs";
  }
  for (const slot of state.lessons.slots) {
    slot.title = "Off-piste and avalanche awareness for teenagers";
    slot.instructorFirstName = "Jean-Baptiste Emmanuel";
    slot.meetingPoint = "Gaislachkogl middle station, behind the restaurant terrace";
  }
  for (const card of state.billing.punchCards) {
    card.name = "Race team season pass with video analysis";
  }
  for (const card of state.billing.rentalCards) {
    card.item = "Premium all-mountain skis, boots, poles and helmet";
  }
  for (const line of state.billing.invoices.flatMap(({ lines }) => lines)) {
    line.text = "Race team season pass with video analysis";
    line.amountCents *= 100;
  }
};

const signedOut = { route: "/", signedInAs: null, arrange };

defineScenes({
  centers: { ...signedOut, readyText: "Pitztal" },
  "sign-in": {
    ...signedOut,
    act: ({ page }) => pressButton(page, "Obergurgl"),
    readyText: "Change center",
  },
  lessons: { route: "/lessons", arrange, readyText: "Today, 14:00" },
  "lesson-detail": { route: `/lesson/${bookingIds.miaLater}`, arrange, readyText: "Meeting point" },
  schedule: { route: "/schedule", arrange, readyText: "1 lesson" },
  progress: { route: "/progress", arrange, readyText: "Balance" },
  book: { route: "/book", arrange, readyText: "Off-piste" },
  checkout: {
    route: "/book",
    arrange,
    act: ({ page }) => pressButton(page, "Sunday 10 January, 09:30"),
    readyText: "Paid with",
  },
  wallet: { route: "/wallet", arrange, readyText: "See all", height: 1000 },
  invoice: { route: "/invoice/2", arrange, readyText: "How to pay" },
  "rental-card": { route: "/rental-card/1", arrange, readyText: "Valid from" },
  messages: {
    route: "/messages",
    arrange,
    act: ({ changeApp }) =>
      changeApp(({ server }) =>
        server.sockets.sendStaffMessage(`The map: https://example.com/${"pistenplan".repeat(8)}`),
      ),
    readyText: "The map",
  },
  more: { route: "/more", arrange, readyText: "Appearance" },
  profile: { route: "/profile", arrange, readyText: "Your details" },
  contact: { route: "/contact", arrange, readyText: "Get in touch" },
});

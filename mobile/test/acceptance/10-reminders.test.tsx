import { actAndFlush } from "../helpers/time";
import { getDeliveredTitles, renderWithPermission } from "../notifications/helpers";

// Mia's lesson starts on Saturday 9 January at 10:00.
const DUE_TIME = new Date("2027-01-08T10:00:00+01:00");

test("a reminder arrives 24 hours before a lesson booked for tomorrow, even offline", async () => {
  const app = await renderWithPermission();
  await app.setOnline(false);

  await actAndFlush(() => app.gateways.push.deliverRemindersUntil(DUE_TIME));

  expect(getDeliveredTitles(app)).toEqual(["Mia’s lesson is tomorrow at 10:00"]);
});

test("no reminder arrives earlier", async () => {
  const app = await renderWithPermission();

  app.gateways.push.deliverRemindersUntil(new Date(DUE_TIME.getTime() - 1));

  expect(getDeliveredTitles(app)).toEqual([]);
});

test("no reminder arrives with lesson notifications off", async () => {
  const app = await renderWithPermission({ url: "/notification-settings" });
  await app.press("Lessons", "switch");

  app.gateways.push.deliverRemindersUntil(DUE_TIME);

  expect(getDeliveredTitles(app)).toEqual([]);
});

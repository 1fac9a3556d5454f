import { screen, waitFor } from "@testing-library/react-native";

import { runPython } from "../django/backend";
import { renderWithDjango } from "./render-with-django";

const EMAIL = "okafor@example.com";

/** No worker runs in this suite, so the script also dispatches the notification. */
function cancelAsStaff(bookingId: unknown) {
  return runPython(`
from slopeday.bookings.models import Booking
from slopeday.bookings.services.cancellation import cancel_booking_as_staff
from slopeday.notifications.tasks import dispatch_notifications

cancel_booking_as_staff(booking=Booking.objects.get(pk=${bookingId}), reason="Fog", refund=True)
dispatch_notifications()
`);
}

test("a cancellation by staff appears unprompted and removes the lesson's reminders", async () => {
  const app = await renderWithDjango({ url: "/inbox", email: EMAIL });
  const getBookingIds = () => app.gateways.push.pendingReminders.map(({ data }) => data.targetId);
  await app.press("Turn on notifications");
  await waitFor(() => expect(getBookingIds()).not.toEqual([]));
  const [bookingId] = getBookingIds();

  await cancelAsStaff(bookingId);

  expect(
    await screen.findByRole("button", { name: /^Unread, Lesson cancelled.+Fog/ }),
  ).toBeOnTheScreen();
  await waitFor(() => expect(getBookingIds()).not.toContain(bookingId));
});

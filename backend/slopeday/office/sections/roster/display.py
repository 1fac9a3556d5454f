from django.utils.safestring import SafeString

from slopeday.bookings.models import Booking, BookingState, Charge
from slopeday.office.base.display import Tone, render_badge
from slopeday.office.sections.slots.display import format_amounts

BOOKING_TONES: dict[str, Tone] = {
    BookingState.BOOKED: "success",
    BookingState.ATTENDED: "info",
    BookingState.NO_SHOW: "warning",
    BookingState.CANCELLED: "danger",
}


def format_charge(charge: Charge, currency: str) -> str:
    return " and ".join(format_amounts(charge.credits, charge.amount_cents, currency)) or "Free"


def render_booking_badge(booking: Booking) -> SafeString:
    return render_badge(booking.get_state_display(), BOOKING_TONES[booking.state])

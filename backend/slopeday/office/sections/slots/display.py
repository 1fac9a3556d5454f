from django.utils import timezone
from django.utils.safestring import SafeString

from slopeday.common.dates import format_local_datetime, format_local_time
from slopeday.common.money import format_money
from slopeday.lessons.models import Slot
from slopeday.office.base.display import format_count, render_badge


def format_slot_time(slot: Slot) -> str:
    zone = timezone.get_current_timezone()
    return f"{format_local_datetime(slot.start, zone)} – {format_local_time(slot.end, zone)}"


def format_slot_label(slot: Slot) -> str:
    return f"{slot.title} · {format_slot_time(slot)}"


def format_slot_summary(slot: Slot) -> str:
    """Return "Ski · Blue 2 · Jonas"."""
    return f"{slot.get_discipline_display()} · {slot.level} · {slot.instructor.first_name}"


def format_amounts(credits: int | None, amount_cents: int | None, currency: str) -> list[str]:
    """Return ["1 credit", "€68.00"], without an amount that is zero or None."""
    amounts = []
    if credits:
        amounts.append(format_count(credits, "credit"))
    if amount_cents:
        amounts.append(format_money(amount_cents, currency))
    return amounts


def format_slot_price(slot: Slot, currency: str) -> str:
    return " or ".join(format_amounts(slot.price_credits, slot.price_cents, currency)) or "Free"


def render_slot_badge(slot: Slot) -> SafeString:
    now = timezone.now()
    if slot.cancelled_at:
        return render_badge("Cancelled", "danger")
    if slot.end <= now:
        return render_badge("Finished", "success")
    if slot.start <= now:
        return render_badge("In progress", "info")
    if slot.free_seat_count:
        return render_badge(f"{format_count(slot.free_seat_count, 'place')} left", "neutral")
    if slot.held:
        return render_badge(f"{format_count(slot.held, 'place')} held", "warning")
    return render_badge(f"{slot.waiting} waiting" if slot.waiting else "Full", "warning")

from celery import shared_task

from slopeday.bookings.services.idempotency import delete_expired_keys
from slopeday.bookings.services.slot_cancellation import resume_slot_cancellations
from slopeday.bookings.services.waitlist_offers import expire_entries, offer_vacant_seats


@shared_task
def advance_waitlists() -> None:
    expire_entries()
    offer_vacant_seats()


@shared_task
def finish_slot_cancellations() -> None:
    resume_slot_cancellations()


@shared_task
def prune_idempotency_keys() -> None:
    delete_expired_keys()

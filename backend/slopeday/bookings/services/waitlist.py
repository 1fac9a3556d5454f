from slopeday.accounts.models import Account
from slopeday.bookings.models import ACTIVE_WAITLIST_STATES, WaitlistEntry, WaitlistState
from slopeday.bookings.selectors.waitlist import list_active_entries
from slopeday.bookings.services.quotes import BookingLine, quote_bookings
from slopeday.bookings.services.waitlist_offers import offer_seats_after_commit, set_entry_state
from slopeday.common.errors import ErrorCode
from slopeday.common.transactions import lock_row, run_in_transaction
from slopeday.lessons.models import Slot


@run_in_transaction
def join_waitlist(*, account: Account, student_id: int, slot_id: int) -> WaitlistEntry:
    """Queue for a slot that is full. A repeat returns the student's active entry."""
    quote = quote_bookings(account=account, lines=[BookingLine(student_id, slot_id)], lock=True)
    [line] = quote.lines
    slot, previous_entry = line.slot, line.waitlist_entry
    if previous_entry and previous_entry.current_state in ACTIVE_WAITLIST_STATES:
        return previous_entry
    if line.refusal is None or line.refusal == ErrorCode.INSUFFICIENT_CREDITS:
        raise line.build_error(ErrorCode.SLOT_NOT_FULL)
    if line.refusal != ErrorCode.SLOT_FULL:
        raise line.build_error(line.refusal)

    if previous_entry:
        set_entry_state(entry=previous_entry, slot=slot, state=WaitlistState.EXPIRED)
    # A new primary key puts a returning student at the end of the queue.
    slot.waitlist_entries.filter(student=line.student).delete()
    slot.waiting += 1
    slot.save(update_fields=["waiting"])
    offer_seats_after_commit(slot=slot)
    return slot.waitlist_entries.create(student=line.student)


@run_in_transaction
def leave_waitlist(*, entry: WaitlistEntry) -> None:
    """Leave the queue, or pass on an offered seat. An entry that has ended stays as it is."""
    slot = lock_row(Slot, entry.slot_id)
    if active_entry := list_active_entries([slot.pk]).filter(pk=entry.pk).first():
        set_entry_state(entry=active_entry, slot=slot, state=WaitlistState.LEFT)
        offer_seats_after_commit(slot=slot)

"""A booking's attendance and evaluation as flat text values, so that edits merge by key."""

from slopeday.bookings.models import Booking, BookingState, SkillScore
from slopeday.bookings.services.attendance import record_attendance
from slopeday.bookings.services.evaluations import delete_evaluation, record_evaluation
from slopeday.bookings.services.locking import lock_booking
from slopeday.centers.models import Level
from slopeday.common.errors import ErrorCode, ServiceError
from slopeday.common.transactions import run_in_transaction

SCORE_PREFIX = "score:"

# The keys are "state", "new_level", "comment" and SCORE_PREFIX plus a skill. No value is empty.
RosterEntry = dict[str, str]


class RosterConflictError(ServiceError):
    """Another save changed `keys` to other values. `merged_entry` holds the refused values."""

    def __init__(self, keys: list[str], merged_entry: RosterEntry, booking: Booking) -> None:
        super().__init__(
            ErrorCode.INVALID_STATE, f"Booking {booking.pk} has conflicting changes to {keys}."
        )
        self.keys = keys
        self.merged_entry = merged_entry
        self.booking = booking


def read_entry(booking: Booking) -> RosterEntry:
    entry = {"state": booking.state}
    if evaluation := getattr(booking, "evaluation", None):
        entry |= {SCORE_PREFIX + skill["name"]: str(skill["score"]) for skill in evaluation.skills}
        entry |= {"new_level": str(evaluation.new_level_id or ""), "comment": evaluation.comment}
    return drop_empty_values(entry)


def drop_empty_values(values: dict[str, str]) -> RosterEntry:
    return {key: value for key, value in values.items() if value}


def has_evaluation(entry: RosterEntry) -> bool:
    return any(key != "state" for key in entry)


def list_scores(entry: RosterEntry) -> list[SkillScore]:
    return [
        {"name": key.removeprefix(SCORE_PREFIX), "score": int(value)}
        for key, value in entry.items()
        if key.startswith(SCORE_PREFIX)
    ]


@run_in_transaction
def save_entry(*, booking: Booking, original: RosterEntry, edited: RosterEntry) -> None:
    """Apply the difference from `original` to `edited`, and keep every other stored value."""
    booking = lock_booking(booking)
    if booking.state == BookingState.CANCELLED:
        raise ServiceError(ErrorCode.INVALID_STATE, f"Booking {booking.pk} is cancelled.")
    stored = read_entry(booking)
    own_changes, other_changes = _diff_entries(original, edited), _diff_entries(original, stored)
    merged = drop_empty_values(stored | own_changes)

    if has_evaluation(merged) and merged["state"] != BookingState.ATTENDED:
        raise RosterConflictError(list(other_changes), merged, booking)
    overwritten_keys = [key for key in other_changes if merged.get(key) != stored.get(key)]
    if overwritten_keys:
        raise RosterConflictError(overwritten_keys, merged, booking)
    _write_entry(booking, merged)


def _diff_entries(old: RosterEntry, new: RosterEntry) -> dict[str, str]:
    """Return the changed values, with "" for a removed key."""
    return {key: new.get(key, "") for key in old | new if old.get(key) != new.get(key)}


def _write_entry(booking: Booking, entry: RosterEntry) -> None:
    if not has_evaluation(entry):
        delete_evaluation(booking=booking)
        record_attendance(booking=booking, state=BookingState(entry["state"]))
        return
    positions = {name: index for index, name in enumerate(booking.slot.level.skills)}
    scores = list_scores(entry)
    record_evaluation(
        booking=booking,
        skills=sorted(scores, key=lambda score: positions.get(score["name"], len(positions))),
        comment=entry.get("comment", ""),
        new_level=Level.objects.get(pk=entry["new_level"]) if "new_level" in entry else None,
    )

from django.db.models import QuerySet

from slopeday.accounts.models import Student
from slopeday.bookings.models import Booking
from slopeday.centers.models import Center
from slopeday.office.base.lookups import StudentField
from slopeday.office.base.search import filter_by_search, split_search_term

BOOKING_SEARCH_FIELDS = [
    "slot__title",
    *(f"student__{name}" for name in StudentField.search_fields),
]


def search_bookings(
    center: Center, bookings: QuerySet[Booking], search_term: str
) -> QuerySet[Booking]:
    students = Student.objects.filter(account__center=center).order_by()
    for word in split_search_term(search_term):
        if filter_by_search(center.slots.all(), ["title"], word).exists():
            bookings = filter_by_search(bookings, BOOKING_SEARCH_FIELDS, word)
        else:
            # Given a join or a subquery instead of the ids, MySQL tests every booking.
            matches = filter_by_search(students, StudentField.search_fields, word)
            bookings = bookings.filter(student__in=list(matches.values_list("pk", flat=True)))
    return bookings

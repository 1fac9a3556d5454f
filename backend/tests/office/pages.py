"""Every URL name of the back office. The isolation tests fail for one that is missing here."""

from operator import attrgetter

from django.urls import reverse

from tests.accounts.factories import StaffUserFactory
from tests.centers.factories import LevelFactory
from tests.family import MARKER, create_family
from tests.lessons.factories import InstructorFactory, SlotFactory

PUBLIC_PAGES = ["login", "logout", "password_reset", "password_set"]
# These show nothing of any center and are open to an operator too.
PERSONAL_PAGES = ["index", "jsi18n", "password_change"]
OPERATOR_PAGES = {
    "centers_center_changelist": None,
    "centers_center_add": None,
    "centers_center_invite": "account.center",
}

# A value is the path, from create_center_rows(), of the row whose primary key the URL takes.
CENTER_PAGES = {
    "sidebar_counts": None,
    "account_lookup": None,
    "student_lookup": None,
    "center_settings": None,
    "centers_level_changelist": None,
    "centers_level_add": None,
    "centers_level_change": "level",
    "centers_level_move": "level",
    "centers_level_remove": "level",
    "lessons_instructor_changelist": None,
    "lessons_instructor_add": None,
    "lessons_instructor_change": "instructor",
    "today": None,
    "lessons_slot_changelist": None,
    "lessons_slot_add": None,
    "lessons_slot_cancel": None,
    "lessons_slot_change": "booking.slot",
    "lessons_slot_edit": "slot",
    "lessons_slot_copy": "slot",
    "lessons_slot_book": "slot",
    "waitlist_remove": "waitlist_entry",
    "bookings_booking_changelist": None,
    "bookings_booking_change": "booking",
    "bookings_booking_cancel": "booking",
    "bookings_lessonrequest_changelist": None,
    "bookings_lessonrequest_change": "lesson_request",
    "bookings_lessonrequest_accept": "lesson_request",
    "bookings_lessonrequest_decline": "lesson_request",
    "accounts_staffuser_changelist": None,
    "accounts_staffuser_add": None,
    "accounts_staffuser_change": "staff_user",
    "accounts_account_changelist": None,
    "accounts_account_add": None,
    "accounts_account_change": "account",
    "accounts_account_edit": "account",
    "accounts_account_invite": "account",
    "accounts_account_deactivate": "account",
    "accounts_account_reactivate": "account",
    "accounts_account_add-student": "account",
    "accounts_student_changelist": None,
    "accounts_student_change": "student",
    "accounts_student_edit": "student",
    "accounts_student_remove": "student",
    "family_import": None,
    "import_preview": None,
    "csv_template": None,
    "xlsx_template": None,
    "deletion_deletionrequest_changelist": None,
    "deletion_deletionrequest_complete": "deletion_request",
    "billing_punchcard_changelist": None,
    "billing_punchcard_add": None,
    "billing_punchcard_change": "punch_card",
    "billing_punchcard_edit": "punch_card",
    "billing_punchcard_adjust": "punch_card",
    "billing_invoice_changelist": None,
    "billing_invoice_add": None,
    "billing_invoice_export": None,
    "billing_invoice_change": "invoice",
    "billing_invoice_pdf": "invoice",
    "billing_invoice_credit": "invoice",
    "billing_invoice_payment": "invoice",
    "billing_invoice_refund": "invoice",
    "billing_invoice_remove-payment": "invoice",
    "rentals_rentalcard_changelist": None,
    "rentals_rentalcard_add": None,
    "rentals_rentalcard_change": "rental_card",
    "rentals_rentalcard_edit": "rental_card",
    "rentals_rentalcard_return": "rental_card",
    "messaging_thread_changelist": None,
    "messaging_thread_change": "account",
    "messaging_thread_new-messages": "account",
    "messaging_thread_earlier-messages": "account",
    "attachment": "attachment",
}
POST_ONLY_PAGES = ["centers_level_move", "import_preview", "messaging_thread_new-messages"]


def create_center_rows(center):
    """Return one row of every kind that the back office shows, each named with MARKER."""
    rows = create_family(center)
    rows.level = LevelFactory(center=center, name=MARKER)
    rows.instructor = InstructorFactory(center=center, first_name=MARKER)
    rows.slot = SlotFactory(center=center, level=rows.level, instructor=rows.instructor)
    rows.staff_user = StaffUserFactory(center=center, first_name=MARKER)
    center.slots.update(title=MARKER, meeting_point=MARKER)
    return rows


def get_page_url(name, rows):
    row_path = {**CENTER_PAGES, **OPERATOR_PAGES}.get(name)
    return reverse(f"admin:{name}", args=[attrgetter(row_path)(rows).pk] if row_path else [])

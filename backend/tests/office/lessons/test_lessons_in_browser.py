from playwright.sync_api import expect

from slopeday.bookings.models import BookingState
from slopeday.office.base.links import get_object_url
from tests.billing.factories import PunchCardFactory
from tests.bookings.factories import BookingFactory
from tests.bookings.helpers import END, START, reload_row
from tests.centers.factories import LevelFactory
from tests.lessons.factories import InstructorFactory
from tests.office.lessons.helpers import get_evaluation


def test_request_is_accepted(office_page, lesson_request, slot):
    office_page.goto("/office/")
    office_page.get_by_role("link", name="1 Pending requests").click()
    office_page.get_by_role("link", name="Mia").click()
    office_page.get_by_role("link", name="Parallel turns").click()

    office_page.get_by_role("button", name="Accept and book · €45.00").click()

    expect(office_page.get_by_role("status")).to_contain_text("Request accepted. Mia is booked.")
    assert reload_row(lesson_request).booking.slot == slot


def test_day_is_cancelled(office_page, student, slot, account):
    card = PunchCardFactory(student=student)
    BookingFactory(student=student, slot=slot)
    BookingFactory(student=student, slot__start=END, slot__price_credits=1)
    office_page.goto("/office/today/?date=2027-01-11")
    office_page.get_by_role("link", name="Next day").click()
    office_page.get_by_role("link", name="Cancel this day").click()
    office_page.get_by_label("Reason").fill("Lifts closed for wind")
    office_page.get_by_role("button", name="See who is affected").click()
    expect(office_page.get_by_role("listitem")).to_contain_text("2 credits back")

    office_page.get_by_role("button", name="Cancel 2 lessons").click()

    expect(office_page.get_by_role("status")).to_contain_text("2 lessons and 2 bookings cancelled.")
    assert reload_row(card).used == 0
    assert account.notifications.filter(body__contains="Lifts closed for wind").count() == 1


def test_evaluation_is_recorded(past_booking, office_page, center):
    next_level = LevelFactory(center=center, name="Blue 2")
    office_page.get_by_role("link", name="Parallel turns").click()
    row = office_page.get_by_role("group", name="Mia")
    row.get_by_role("radiogroup", name="Edge control").get_by_label("4").check()
    row.get_by_label("Comment").fill("Linked turns.\nNext: poles.")
    row.get_by_label("New level").select_option(label="Blue 2")

    office_page.get_by_role("button", name="Save roster").click()

    expect(office_page.get_by_role("status")).to_contain_text("Roster saved.")
    evaluation = get_evaluation(past_booking)
    assert evaluation.skills == [{"name": "Edge control", "score": 4}]
    assert (evaluation.comment, evaluation.new_level) == ("Linked turns.\nNext: poles.", next_level)


def test_rest_of_the_group_is_marked_attended(office_page, booking, account, clock):
    slot = booking.slot
    absent_booking = BookingFactory(slot=slot, student__account=account, student__first_name="Theo")
    clock.move_to(START)
    office_page.goto(get_object_url(slot))
    office_page.get_by_role("group", name="Theo").get_by_label("No-show").check()

    office_page.get_by_role("button", name="Mark the rest attended").click()
    office_page.get_by_role("button", name="Save roster").click()

    expect(office_page.get_by_role("status")).to_contain_text("Roster saved.")
    assert reload_row(booking).state == BookingState.ATTENDED
    assert reload_row(absent_booking).state == BookingState.NO_SHOW


def test_series_is_previewed_and_published(office_page, center, level):
    InstructorFactory(center=center)
    office_page.goto("/office/lessons/add/?first_date=2027-01-11")
    office_page.get_by_label("Title").fill("Carving")
    office_page.get_by_label("Level").select_option(label="Blue 1")
    office_page.get_by_label("Instructor").select_option(label="Jonas Gruber")
    office_page.get_by_label("Meeting point").fill("Gondola base")
    office_page.get_by_label("Places").fill("6")
    office_page.get_by_label("Last day").fill("2027-01-31")
    office_page.get_by_label("Sat").check()
    office_page.get_by_label("Start time 1").fill("09:30")
    office_page.get_by_role("button", name="Add a time").click()
    office_page.get_by_label("Start time 2").fill("13:00")
    office_page.get_by_role("button", name="Preview").click()

    office_page.get_by_role("button", name="Publish 6 lessons").click()

    expect(office_page.get_by_role("row", name="Carving")).to_have_count(6)


def test_date_filter_keeps_the_other_filters(office_page):
    office_page.goto("/office/lessons/?status=full")
    office_page.get_by_label("From").fill("2027-02-01")

    office_page.get_by_role("button", name="Show").click()

    expect(office_page).to_have_url("/office/lessons/?status=full&from=2027-02-01")

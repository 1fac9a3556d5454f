from slopeday.bookings.models import Booking, LessonRequestState
from slopeday.bookings.services.lesson_requests import withdraw_request
from slopeday.office.base.links import get_object_url
from tests.billing.factories import PunchCardFactory
from tests.bookings.factories import LessonRequestFactory
from tests.bookings.helpers import DAY, START, create_daily_slots, reload_row, update_row
from tests.lessons.factories import SlotFactory
from tests.office.helpers import get_form_errors, get_listed_rows
from tests.office.lessons.helpers import count_page_queries

INVOICE_CHARGE = {"credits": 0, "amount_cents": 4500}


def post_acceptance(client, lesson_request, slot):
    return client.post(f"{get_object_url(lesson_request, 'accept')}?slot={slot.pk}", INVOICE_CHARGE)


def get_suggestions(client, lesson_request, **query):
    return client.get(get_object_url(lesson_request), query).context["suggestions"]


def get_suggested_slots(client, lesson_request, **query):
    suggestions = get_suggestions(client, lesson_request, **query)
    return {name: [line.slot for line in lines] for name, lines in suggestions.items()}


def test_list_shows_pending_requests_oldest_first(office_client, student):
    first, withdrawn, last = LessonRequestFactory.create_batch(3, student=student)
    withdraw_request(lesson_request=withdrawn)

    assert get_listed_rows(office_client.get("/office/requests/")) == [first, last]


def test_suggestions_are_grouped_by_match(office_client, center, level, lesson_request, slot):
    other_day_slot = SlotFactory(center=center, level=level, start=START - DAY)
    other_level_slot = SlotFactory(center=center, level__position=0, start=START)
    SlotFactory(center=center, level=level, start=START, discipline="snowboard")

    assert get_suggested_slots(office_client, lesson_request) == {
        "matches": [slot],
        "other_days": [other_day_slot],
        "other_levels": [other_level_slot],
    }


def test_other_days_are_the_nearest_ones(office_client, center, level, student):
    slots = create_daily_slots(center, 10, level=level)
    lesson_request = LessonRequestFactory(student=student, preferred_dates=["2027-01-19"])

    other_days = get_suggested_slots(office_client, lesson_request)["other_days"]

    assert other_days == slots[4:7] + slots[8:]


def test_chosen_day_offers_any_slot(office_client, center, lesson_request):
    slot = SlotFactory(center=center, start=START + DAY, discipline="snowboard")

    suggested_slots = get_suggested_slots(office_client, lesson_request, date="2027-01-13")

    assert suggested_slots == {"chosen_day": [slot]}


def test_each_suggestion_is_quoted_independently(office_client, center, level, lesson_request):
    PunchCardFactory(student=lesson_request.student, total=1)
    SlotFactory.create_batch(2, center=center, level=level, start=START, price_credits=1)

    _, second_line = get_suggestions(office_client, lesson_request)["matches"]

    assert (second_line.charge.credits, second_line.refusal) == (1, None)


def test_accepted_request_shows_its_slot(office_client, lesson_request, slot):
    post_acceptance(office_client, lesson_request, slot)

    response = office_client.get(get_object_url(lesson_request))

    assert "Parallel turns · Tue 12 Jan, 10:00 – 12:00" in response.text


def test_changed_charge_leaves_the_request_pending(office_client, lesson_request, slot):
    update_row(slot, price_cents=5000)

    response = post_acceptance(office_client, lesson_request, slot)

    assert "The charge has changed" in response.text
    assert reload_row(lesson_request).state == LessonRequestState.PENDING


def test_time_clash_is_refused(office_client, lesson_request, booking):
    assert "Time clash" in post_acceptance(office_client, lesson_request, booking.slot).text


def test_withdrawn_request_is_not_booked(office_client, lesson_request, slot):
    withdraw_request(lesson_request=lesson_request)

    response = post_acceptance(office_client, lesson_request, slot)

    assert "already answered or withdrawn" in response.text
    assert not Booking.objects.exists()


def test_slot_of_another_center_is_not_booked(office_client, lesson_request):
    response = post_acceptance(office_client, lesson_request, SlotFactory(price_cents=4500))

    assert response.url == get_object_url(lesson_request)
    assert not Booking.objects.exists()


def test_decline_tells_the_family_the_reason(office_client, lesson_request, account):
    office_client.post(get_object_url(lesson_request, "decline"), {"reason": "No instructor"})

    assert reload_row(lesson_request).state == LessonRequestState.DECLINED
    assert "No instructor" in account.notifications.get().body


def test_decline_needs_a_reason(office_client, lesson_request):
    response = office_client.post(get_object_url(lesson_request, "decline"), {"reason": " "})

    assert "reason" in get_form_errors(response)


def test_query_count_is_constant(office_client, center, level, lesson_request, slot):
    url = get_object_url(lesson_request)
    expected_count = count_page_queries(office_client, url)
    SlotFactory.create_batch(3, center=center, level=level, start=START, price_credits=1)
    SlotFactory.create_batch(3, center=center, start=START, price_cents=6800)

    assert count_page_queries(office_client, url) == expected_count

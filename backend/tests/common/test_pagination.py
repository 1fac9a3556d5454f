import pytest

from slopeday.centers.models import Center
from slopeday.common.errors import InvalidInputError
from slopeday.common.pagination import get_page
from tests.centers.factories import CenterFactory


def get_center_page(ordering="name", cursor=None):
    return get_page(Center.objects.all(), ordering=ordering, cursor=cursor, limit=2)


@pytest.fixture
def equally_named_centers(db):
    return CenterFactory.create_batch(4)


def test_full_last_page_has_no_next_cursor(equally_named_centers):
    assert get_center_page(cursor=get_center_page().next).next is None


def test_removing_a_listed_row_skips_no_later_row(equally_named_centers):
    cursor = get_center_page().next
    equally_named_centers[0].delete()

    assert get_center_page(cursor=cursor).results == equally_named_centers[2:]


def test_descending_order_continues_through_equal_values(equally_named_centers):
    page = get_center_page("-name", cursor=get_center_page("-name").next)

    assert page.results == [equally_named_centers[1], equally_named_centers[0]]


def test_cursor_of_another_ordering_is_refused(equally_named_centers):
    cursor = get_center_page("town").next

    with pytest.raises(InvalidInputError):
        get_center_page("name", cursor=cursor)

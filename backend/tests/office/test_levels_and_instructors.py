import pytest

from tests.centers.factories import LevelFactory
from tests.lessons.factories import InstructorFactory
from tests.office.helpers import get_form_errors


def list_level_names(center):
    return [level.name for level in center.levels.all()]


def test_new_level_comes_last(office_client, center):
    LevelFactory(center=center, name="Green")

    office_client.post("/office/levels/add/", {"name": "Blue"})

    assert list_level_names(center) == ["Green", "Blue"]


def test_skills_are_read_one_on_each_line(office_client, center):
    data = {"name": "Blue", "skills": " Balance \r\n\r\nEdges, both\r\nBalance"}

    office_client.post("/office/levels/add/", data)

    assert center.levels.get().skills == ["Balance", "Edges, both"]


def test_level_names_are_unique(office_client, center):
    LevelFactory(center=center, name="Green")

    response = office_client.post("/office/levels/add/", {"name": "green"})

    assert list(get_form_errors(response)) == ["name"]


def test_renamed_level_keeps_its_code(office_client, center):
    level = LevelFactory(center=center, code="green")

    office_client.post(f"/office/levels/{level.pk}/", {"name": "Penguin"})

    assert center.levels.values_list("code", "name").get() == ("green", "Penguin")


@pytest.mark.parametrize(
    ("direction", "expected"), [("down", ["Blue", "Green"]), ("up", ["Green", "Blue"])]
)
def test_first_level_moves_only_down(office_client, center, direction, expected):
    level = LevelFactory(center=center, name="Green")
    LevelFactory(center=center, name="Blue")

    office_client.post(f"/office/levels/{level.pk}/move/", {"direction": direction})

    assert list_level_names(center) == expected


def test_unused_level_is_removed(office_client, center):
    office_client.post(f"/office/levels/{LevelFactory(center=center).pk}/remove/")

    assert list_level_names(center) == []


def test_level_in_use_stays(office_client, student):
    response = office_client.post(f"/office/levels/{student.level_id}/remove/")

    assert "This level is in use" in response.text


def test_instructor_is_deactivated(office_client, center):
    instructor = InstructorFactory(center=center)

    office_client.post(f"/office/instructors/{instructor.pk}/", {"first_name": "Jonas"})

    assert not center.instructors.get().is_active

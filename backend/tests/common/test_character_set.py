import pytest
from django.db import connection

from slopeday.accounts.models import Student
from slopeday.common.checks import check_database_character_set
from tests.accounts.factories import StudentFactory


@pytest.fixture
def utf8mb3_database(transactional_db):
    with connection.cursor() as cursor:
        cursor.execute("ALTER DATABASE CHARACTER SET utf8mb3")
        yield
        cursor.execute("ALTER DATABASE CHARACTER SET utf8mb4")


def test_emoji_is_stored(db):
    StudentFactory(first_name="Mia 🎿")

    assert Student.objects.get().first_name == "Mia 🎿"


def test_utf8mb3_database_fails_the_check(utf8mb3_database):
    [error] = check_database_character_set(databases=["default"])

    assert error.id == "slopeday.E001"

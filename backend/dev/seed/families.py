"""The test logins, and other families that fill the lessons."""

from functools import cache
from typing import NamedTuple

from django.contrib.auth.hashers import make_password

from slopeday.accounts.models import Account, AccountStatus, StaffUser, Student
from slopeday.centers.models import Center

PASSWORD = "slopeday-dev"
MAIN_TENANT_ID = "alpenhorn"
GUARDIAN_EMAIL = "guardian@example.com"
STUDENT_EMAIL = "student@example.com"


class Family(NamedTuple):
    email: str
    name: str
    # First name, age and level code. The student named like the account holder is the holder.
    students: list[tuple[str, int, str]]
    status: AccountStatus = AccountStatus.ACTIVE


TEST_FAMILIES = [
    Family(
        GUARDIAN_EMAIL,
        "Anna Berger",
        [("Anna", 39, "red-1"), ("Mia", 10, "blue-2"), ("Theo", 6, "green-1")],
    ),
    Family(STUDENT_EMAIL, "Lukas Steiner", [("Lukas", 24, "blue-1")]),
    Family("inactive@example.com", "Ines Moser", [("Ines", 31, "green-2")], AccountStatus.INACTIVE),
    Family("no-students@example.com", "Noah Keller", []),
]
OTHER_FAMILIES = [
    Family("nowak@example.com", "Ewa Nowak", [("Łucja", 11, "blue-2"), ("Jan", 7, "green-1")]),
    Family("koval@example.com", "Olena Koval", [("Olena", 36, "red-1"), ("Дарина", 9, "blue-2")]),
    Family("sato@example.com", "Kenji Sato", [("Kenji", 42, "red-1"), ("さくら", 10, "blue-2")]),
    Family(
        "rossi@example.com", "Giulia Rossi", [("Matteo", 12, "blue-2"), ("Sofia", 6, "green-1")]
    ),
    Family("okafor@example.com", "Ada Okafor", [("Ada", 35, "red-1"), ("Chidi", 7, "green-1")]),
    Family("dubois@example.com", "Rémi Dubois", [("Zoé", 11, "blue-2"), ("Léo", 13, "blue-1")]),
]


def seed_families(center: Center) -> None:
    levels = {level.code: level for level in center.levels.all()}
    for index, family in enumerate([*TEST_FAMILIES, *OTHER_FAMILIES]):
        account = Account.objects.create(
            center=center,
            email=family.email,
            name=family.name,
            phone=f"+43 660 555 01{index:02}",
            status=family.status,
            password=_get_password_hash(),
        )
        Student.objects.bulk_create(
            Student(
                account=account,
                first_name=first_name,
                birth_year=center.get_local_date().year - age,
                level=levels[level_code],
                is_self=family.name.startswith(first_name),
            )
            for first_name, age, level_code in family.students
        )


def seed_staff(center: Center) -> None:
    domain = "example.com" if center.tenant_id == MAIN_TENANT_ID else f"{center.tenant_id}.example"
    StaffUser.objects.create(
        center=center,
        email=f"staff@{domain}",
        first_name="Marta",
        last_name="Gruber",
        password=_get_password_hash(),
    )


def seed_operator() -> None:
    StaffUser.objects.create(
        email="operator@example.com", first_name="Olga", password=_get_password_hash()
    )


def get_guardian(center: Center) -> Account:
    return center.accounts.get(email=GUARDIAN_EMAIL)


def get_student(center: Center, first_name: str) -> Student:
    return Student.objects.get(account__center=center, first_name=first_name)


@cache
def _get_password_hash() -> str:
    return make_password(PASSWORD)

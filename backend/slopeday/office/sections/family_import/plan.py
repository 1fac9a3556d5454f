"""Works out which accounts and students an import adds. It never changes an existing one."""

from collections import defaultdict
from dataclasses import dataclass, field

from django.contrib.auth.hashers import make_password
from django.core.exceptions import ValidationError

from slopeday.accounts.models import Account, Student
from slopeday.centers.models import Center, Level
from slopeday.office.sections.family_import.rows import FamilyRow, RowError, quote_cell
from slopeday.office.sections.students.forms import SECOND_HOLDER_MESSAGE

MIN_BIRTH_YEAR = 1900


@dataclass
class PlannedFamily:
    account: Account
    students: list[Student]

    @property
    def new_students(self) -> list[Student]:
        return [student for student in self.students if student.pk is None]


@dataclass
class ImportPlan:
    families: list[PlannedFamily] = field(default_factory=list)
    errors: list[RowError] = field(default_factory=list)
    skipped_student_count: int = 0

    @property
    def new_accounts(self) -> list[Account]:
        return [family.account for family in self.families if family.account.pk is None]

    @property
    def new_students(self) -> list[Student]:
        return [student for family in self.families for student in family.new_students]

    @property
    def non_ascii_names(self) -> list[str]:
        """The new names whose spelling depends on the file's encoding."""
        names = {account.name for account in self.new_accounts}
        names |= {student.first_name for student in self.new_students}
        return sorted(name for name in names if not name.isascii())


class ImportPlanner:
    def __init__(self, center: Center) -> None:
        self._center = center
        self._current_year = center.get_local_date().year
        self._levels = {level.name.casefold(): level for level in center.levels.all()}
        self._unusable_password = make_password(None)

    def build_plan(self, rows: list[FamilyRow]) -> ImportPlan:
        rows_by_email = defaultdict(list)
        for row in rows:
            rows_by_email[row.email].append(row)
        stored_families = self._load_families(list(rows_by_email))

        plan = ImportPlan()
        for email, family_rows in rows_by_email.items():
            family = stored_families.get(email) or self._build_family(family_rows, plan)
            for row in family_rows:
                try:
                    self._add_student(family, row, plan)
                except ValidationError as error:
                    plan.errors.append(RowError(row.row_number, error.messages[0]))
            if family.account.pk is None or family.new_students:
                plan.families.append(family)
        return plan

    def _load_families(self, emails: list[str]) -> dict[str, PlannedFamily]:
        accounts = self._center.accounts.filter(email__in=emails)
        students_by_account_id = defaultdict(list)
        for student in Student.objects.filter(account__in=accounts):
            students_by_account_id[student.account_id].append(student)
        return {
            account.email: PlannedFamily(account, students_by_account_id[account.pk])
            for account in accounts
        }

    def _build_family(self, rows: list[FamilyRow], plan: ImportPlan) -> PlannedFamily:
        name = next((row.name for row in rows if row.name), "")
        if not name:
            plan.errors.append(RowError(rows[0].row_number, "Full name is missing."))
        for row in rows:
            if row.name and row.name.casefold() != name.casefold():
                message = f"An earlier row has this e-mail address for {quote_cell(name)}."
                plan.errors.append(RowError(row.row_number, message))
        account = Account(
            center=self._center,
            email=rows[0].email,
            name=name,
            phone=next((row.phone for row in rows if row.phone), ""),
            password=self._unusable_password,
        )
        return PlannedFamily(account, [])

    def _add_student(self, family: PlannedFamily, row: FamilyRow, plan: ImportPlan) -> None:
        if not row.first_name:
            if row.birth_year or row.level_name or row.is_self:
                raise ValidationError("Student is missing.")
            return
        if (
            row.birth_year is not None
            and not MIN_BIRTH_YEAR <= row.birth_year <= self._current_year
        ):
            raise ValidationError(
                f"Birth year must be between {MIN_BIRTH_YEAR} and {self._current_year}."
            )
        if any(_is_same_student(student, row) for student in family.students):
            plan.skipped_student_count += 1
            return
        if row.is_self and any(student.is_self for student in family.students):
            raise ValidationError(SECOND_HOLDER_MESSAGE)
        family.students.append(
            Student(
                first_name=row.first_name,
                birth_year=row.birth_year,
                level=self._find_level(row.level_name),
                is_self=row.is_self,
            )
        )

    def _find_level(self, name: str) -> Level:
        if not self._levels:
            raise ValidationError("A student needs a level. Add your levels first.")
        level = self._levels.get(name.casefold() or next(iter(self._levels)))
        if level is None:
            names = ", ".join(map(str, self._levels.values()))
            raise ValidationError(f"Level {quote_cell(name)} is not one of your levels: {names}.")
        return level


def _is_same_student(student: Student, row: FamilyRow) -> bool:
    """A parent and a child can share a name. Their birth years, or their rows, tell them apart."""
    birth_years = {student.birth_year, row.birth_year} - {None}
    return (
        student.first_name.casefold() == row.first_name.casefold()
        and len(birth_years) <= 1
        and (student.pk is not None or student.is_self == row.is_self)
    )

from dataclasses import dataclass

from slopeday.accounts.models import Account, Student
from slopeday.centers.models import Center
from slopeday.common.errors import ErrorCode, InvalidInputError
from slopeday.common.transactions import run_in_transaction
from slopeday.oauth.invitations import invite_accounts
from slopeday.office.models import ImportLock
from slopeday.office.sections.family_import.plan import ImportPlan, ImportPlanner
from slopeday.office.sections.family_import.rows import parse_rows
from slopeday.office.sections.family_import.table import Table

BATCH_SIZE = 2000


@dataclass(frozen=True)
class ImportResult:
    account_count: int
    student_count: int


def plan_import(*, center: Center, table: Table) -> ImportPlan:
    rows, cell_errors = parse_rows(table)
    plan = ImportPlanner(center).build_plan(rows)
    plan.errors = sorted([*cell_errors, *plan.errors], key=lambda error: error.row_number)
    return plan


@run_in_transaction
def import_families(*, center: Center, table: Table, send_invitations: bool) -> ImportResult:
    """Add every new account and student of `table`, or nothing if a row has an error."""
    ImportLock.objects.select_for_update().get_or_create(center=center)
    plan = plan_import(center=center, table=table)
    if plan.errors:
        raise InvalidInputError(ErrorCode.INVALID, f"table has {len(plan.errors)} errors.")
    accounts, students = plan.new_accounts, plan.new_students

    Account.objects.bulk_create(accounts, BATCH_SIZE)
    # bulk_create returns no primary keys on MySQL.
    account_ids = dict(center.accounts.values_list("email", "pk"))
    for family in plan.families:
        family.account.pk = account_ids[family.account.email]
        for student in family.students:
            student.account_id = family.account.pk
    Student.objects.bulk_create(students, BATCH_SIZE)

    if send_invitations:
        invite_accounts(accounts=accounts)
    return ImportResult(len(accounts), len(students))

from django.db import transaction

from dev.seed.billing import seed_billing
from dev.seed.centers import seed_centers
from dev.seed.families import seed_families, seed_operator, seed_staff
from dev.seed.lessons import seed_lessons
from dev.seed.messages import seed_messages
from dev.seed.notifications import seed_notifications


@transaction.atomic
def seed_database() -> None:
    """Fill an empty database with sample data dated from today. An interrupted run leaves none."""
    seed_operator()
    for center in seed_centers():
        seed_staff(center)
        seed_families(center)
        seed_billing(center)
        seed_lessons(center)
        seed_messages(center)
        seed_notifications(center)

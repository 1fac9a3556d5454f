from slopeday.centers.models import Center


def seed_lessons(center: Center) -> None:
    pass

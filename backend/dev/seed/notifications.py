from slopeday.centers.models import Center


def seed_notifications(center: Center) -> None:
    pass

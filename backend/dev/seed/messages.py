from slopeday.centers.models import Center


def seed_messages(center: Center) -> None:
    pass

from slopeday.centers.models import Center


def seed_billing(center: Center) -> None:
    pass

from datetime import datetime

import pytest


@pytest.fixture(autouse=True)
def freeze_time(db, time_machine):
    time_machine.move_to(datetime.fromisoformat("2027-01-08T09:00Z"), tick=False)

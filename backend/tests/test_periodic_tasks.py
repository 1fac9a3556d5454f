import pytest

from config.celery import app as celery_app

TASK_NAMES = [entry["task"] for entry in celery_app.conf.beat_schedule.values()]


@pytest.mark.parametrize("task_name", TASK_NAMES)
def test_scheduled_task_exists_and_completes(center, task_name):
    celery_app.loader.import_default_modules()

    assert celery_app.tasks[task_name].apply(throw=True).successful()

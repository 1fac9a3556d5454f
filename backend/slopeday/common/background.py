from typing import Any

from celery import Task
from django.db import transaction


def enqueue_after_commit(task: "Task[Any, Any]", *args: object) -> None:
    """Start `task` once the transaction commits.

    An unreachable broker is logged and does not fail the request, so work that must not be lost
    also needs a database row that a periodic task picks up.
    """
    transaction.on_commit(lambda: task.delay(*args), robust=True)

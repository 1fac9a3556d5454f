from collections.abc import Callable

from django.core.cache import cache

LOCK_TIMEOUT_SECONDS = 60


def drain_exclusively(*, queue_name: str, process_next: Callable[[], bool]) -> None:
    """Call `process_next` until it returns False, unless another worker process is doing so.

    A slow external server then occupies one process, and the others keep sending reminders.
    Redis can lose the lock, so `process_next` must prevent duplicates in the database.
    """
    lock_key = f"queue-lock:{queue_name}"
    if not cache.add(lock_key, True, LOCK_TIMEOUT_SECONDS):
        return
    try:
        while process_next():
            cache.touch(lock_key, LOCK_TIMEOUT_SECONDS)
    finally:
        cache.delete(lock_key)

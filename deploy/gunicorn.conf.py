import gc
import os

from django.core.management import call_command

bind = "0.0.0.0:8000"
# Synchronous workers suffice, because nginx buffers slow uploads and downloads.
workers = int(os.environ.get("WEB_CONCURRENCY", "4"))
# The largest family import must fit. nginx's proxy_read_timeout is longer.
timeout = 120
preload_app = True
control_socket_disable = True


def on_starting(server: object) -> None:
    # The checks also import every view, so the workers share that memory and start warm.
    call_command("check", deploy=True, fail_level="WARNING")
    # A full collection in a worker would otherwise visit, and so copy, all of that memory.
    gc.freeze()

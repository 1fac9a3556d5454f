"""Keeps tokens and message text out of the logs of Gunicorn and Uvicorn."""

import logging

SERVER_LOGGER_NAMES = ["gunicorn.error", "uvicorn.access", "uvicorn.asgi", "uvicorn.error"]


def install_log_filter() -> None:
    # Naming these loggers in the LOGGING setting would remove the server's own handlers.
    for name in SERVER_LOGGER_NAMES:
        logging.getLogger(name).addFilter(_redact_record)


def _redact_record(record: logging.LogRecord) -> bool:
    if isinstance(record.args, tuple):
        record.args = tuple(_remove_query_string(argument) for argument in record.args)
    # The debug and trace levels print whole handshakes and frames.
    return record.levelno >= logging.INFO


def _remove_query_string(argument: object) -> object:
    if isinstance(argument, str) and argument.startswith("/"):
        return argument.partition("?")[0]
    return argument

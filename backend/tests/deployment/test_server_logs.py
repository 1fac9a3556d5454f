import logging

from slopeday.common.log_filter import install_log_filter


def test_gunicorn_error_has_no_query_string(caplog):
    install_log_filter()

    logging.getLogger("gunicorn.error").error("Error handling request %s %s", "GET", "/a?token=b")

    assert caplog.messages == ["Error handling request GET /a"]

import pytest
from django.core.management import CommandError
from django.db import connection

from dev.backing_services import check_redis, create_database


def test_unreachable_redis_names_the_variable_and_the_host(settings, closed_port):
    settings.REDIS_URL = f"redis://127.0.0.1:{closed_port}"

    with pytest.raises(CommandError, match=rf"^REDIS_URL: .* 127\.0\.0\.1:{closed_port}: .*$"):
        check_redis()


def test_unreachable_mysql_names_the_variable_and_the_host(db, monkeypatch, closed_port):
    monkeypatch.setitem(connection.settings_dict, "HOST", "127.0.0.1")
    monkeypatch.setitem(connection.settings_dict, "PORT", closed_port)

    with pytest.raises(CommandError, match=rf"^DATABASE_URL: .* 127\.0\.0\.1:{closed_port}: .*$"):
        create_database(drop_existing=False)

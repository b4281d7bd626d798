"""Each fault of the set-up ends `npm run dev:server` with one line that says what to do."""

import socket

import pytest

from dev.__main__ import main


@pytest.fixture(autouse=True)
def set_free_port(monkeypatch, unused_tcp_port):
    monkeypatch.setenv("API_PORT", str(unused_tcp_port))


def get_exit_line():
    with pytest.raises(SystemExit) as exit_info:
        main()
    [line] = exit_info.value.code.splitlines()
    return line


@pytest.mark.parametrize(
    "url",
    [
        "greenpin",
        "dbname=greenpin",
        "mysql:///greenpin",
        "postgresql://",
        "postgresql://127.0.0.1:port/greenpin",
        "postgresql:///greenpin?unknown=1",
    ],
)
def test_malformed_database_url_is_reported(monkeypatch, url):
    monkeypatch.setenv("DATABASE_URL", url)

    assert get_exit_line().startswith("DATABASE_URL: must have the form postgresql://")


def test_unreachable_database_is_reported(monkeypatch, unused_tcp_port):
    monkeypatch.setenv("DATABASE_URL", f"postgresql://127.0.0.1:{unused_tcp_port}/greenpin")

    assert get_exit_line().startswith("Cannot connect to PostgreSQL: start it")


def test_missing_table_privileges_are_reported(monkeypatch, database_url):
    monkeypatch.setenv("DATABASE_URL", database_url)
    # pg_monitor is a predefined role that has no access to tables.
    monkeypatch.setenv("PGOPTIONS", "-c role=pg_monitor")

    assert "name its owner or a superuser in DATABASE_URL" in get_exit_line()


def test_port_in_use_is_reported(unused_tcp_port):
    with socket.create_server(("127.0.0.1", unused_tcp_port)):
        assert get_exit_line().startswith(f"Cannot listen on port {unused_tcp_port}: stop")

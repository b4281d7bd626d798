import socket

import pytest

from greenpin.config import load_settings
from greenpin.production.settings import ProductionSettings


@pytest.fixture
def closed_port():
    """A port that refuses connections, and that no other process can take."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]


@pytest.fixture(autouse=True)
def set_production_environment(monkeypatch, database_url, tmp_path, closed_port):
    for field_name in ProductionSettings.model_fields:
        monkeypatch.delenv(field_name.upper(), raising=False)
    environment = {
        "DATABASE_URL": database_url,
        "SECRET_KEY": "0123456789abcdef" * 4,
        "PUBLIC_URL": "https://greenpin.example",
        "PHOTO_DIRECTORY": str(tmp_path),
        "SUPPORT_EMAIL": "support@example.org",
        "MAIL_FROM": "greenpin@example.org",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(closed_port),
    }
    for name, value in environment.items():
        monkeypatch.setenv(name, value)


@pytest.fixture
def settings(set_production_environment):
    return load_settings(ProductionSettings)

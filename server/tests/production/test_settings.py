import re

import pytest

from dev.settings import SERVER_DIRECTORY, DevelopmentSettings
from greenpin.accounts.facebook_client import FacebookClient
from greenpin.config import SettingsError, load_settings
from greenpin.production.app import create_production_app
from greenpin.production.settings import ProductionSettings

EXAMPLE_VALUES = dict(
    re.findall(r"^([A-Z_]+)=(.*)$", (SERVER_DIRECTORY / ".env.example").read_text(), re.MULTILINE)
)


@pytest.mark.parametrize(
    "name", ["DATABASE_URL", "SECRET_KEY", "PUBLIC_URL", "PHOTO_DIRECTORY", "SMTP_HOST"]
)
def test_missing_setting_is_named(monkeypatch, name):
    monkeypatch.setenv(name, "")

    with pytest.raises(SettingsError, match=f"^{name}: must be set$"):
        load_settings(ProductionSettings)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", EXAMPLE_VALUES["SECRET_KEY"]),
        ("SECRET_KEY", DevelopmentSettings.model_fields["secret_key"].default.get_secret_value()),
        ("SECRET_KEY", "0123456789abcdef"),
        ("SECRET_KEY", "x" * 64),
        ("SMTP_PASSWORD", "changeme"),
        ("SMTP_USERNAME", "without-password"),
        ("FACEBOOK_APP_ID", "1234"),
        ("PUBLIC_URL", "http://greenpin.example"),
        ("PUBLIC_URL", "https://"),
        ("PHOTO_DIRECTORY", "."),
        ("PHOTO_DIRECTORY", "/absent/photos"),
        ("DATABASE_URL", "sqlite:///greenpin"),
        ("REDIS_URL", "localhost"),
        ("TRUSTED_PROXIES", "*"),
    ],
)
def test_unsafe_or_incomplete_setting_is_named(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SettingsError, match=f"^{name}.*$"):
        load_settings(ProductionSettings)


def test_trusted_proxies_is_a_list_of_addresses_and_networks(monkeypatch):
    monkeypatch.setenv("TRUSTED_PROXIES", "10.0.0.0/8, 192.0.2.1")

    networks = load_settings(ProductionSettings).trusted_proxies

    assert [str(network) for network in networks] == ["10.0.0.0/8", "192.0.2.1/32"]


def test_facebook_credentials_select_the_real_verifier(monkeypatch):
    monkeypatch.setenv("FACEBOOK_APP_ID", "1234")
    monkeypatch.setenv("FACEBOOK_APP_SECRET", "0123456789abcdef")

    assert isinstance(create_production_app().state.facebook_verifier, FacebookClient)


def test_env_example_lists_every_setting():
    assert {name.upper() for name in ProductionSettings.model_fields} <= set(EXAMPLE_VALUES)

"""The accounts of dev/testLogins.json, and other authors, who have no password."""

import json
from datetime import datetime

from dev.settings import SERVER_DIRECTORY
from greenpin.accounts.passwords import hash_password
from greenpin.enums import AuthProvider
from greenpin.models import User

TEST_LOGINS_PATH = SERVER_DIRECTORY.parent / "dev" / "testLogins.json"

DEMO_EMAIL = "demo@example.org"
VETERAN_EMAIL = "veteran@example.org"
JANA_EMAIL = "jana.k@example.org"
MARTIN_EMAIL = "martin.h@example.org"
RESIDENT_NAME_BY_EMAIL = {
    JANA_EMAIL: "Jana K.",
    MARTIN_EMAIL: "Martin Horák",
    "olena.s@example.org": "Olena",
    "tom.becker@example.org": "Tom Becker",
    "scouts@example.org": "Riverside Scouts",
}


def build_users(*, created_at: datetime) -> dict[str, User]:
    """Returns unsaved users by e-mail address."""
    logins = json.loads(TEST_LOGINS_PATH.read_bytes())
    passwords = {login["email"]: login["password"] for login in logins}
    password_hashes = {password: hash_password(password) for password in set(passwords.values())}
    names = {login["email"]: login["displayName"] for login in logins} | RESIDENT_NAME_BY_EMAIL
    return {
        email: User(
            email=email,
            display_name=display_name,
            auth_provider=AuthProvider.EMAIL,
            password_hash=password_hashes[passwords[email]] if email in passwords else None,
            locale="en",
            created_at=created_at,
        )
        for email, display_name in names.items()
    }

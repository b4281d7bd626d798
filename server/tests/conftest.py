"""Fixtures: one migrated database per test process, emptied before each test."""

from uuid import uuid4

import psycopg
import pytest
from httpx import ASGITransport, AsyncClient
from psycopg.rows import dict_row

from dev.database import create_temporary_database
from dev.fakes import FakeFacebookVerifier
from dev.settings import DevelopmentSettings
from greenpin.accounts.passwords import password_context
from greenpin.accounts.tokens import create_token
from greenpin.enums import AuthProvider
from greenpin.main import create_app
from greenpin.models import Base, CountryArea, User


@pytest.fixture(scope="session", autouse=True)
def reduce_bcrypt_cost():
    """rounds=4 takes 1 ms a hash, where the default of 12 takes 250 ms."""
    password_context.update(bcrypt_sha256__rounds=4)


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database(DevelopmentSettings().database_url) as url:
        yield url


@pytest.fixture
def database(database_url):
    """An autocommit connection to the emptied database, for arranging and inspecting rows."""
    with psycopg.connect(database_url, autocommit=True, row_factory=dict_row) as connection:
        for table in reversed(Base.metadata.sorted_tables):
            if table is not CountryArea.__table__:
                connection.execute(f"DELETE FROM {table.name}")
        yield connection


@pytest.fixture
def settings(database_url, tmp_path):
    return DevelopmentSettings(
        database_url=database_url,
        photo_directory=tmp_path / "photos",
        public_url="https://greenpin.example",
        ip_rate_limit_enabled=False,
        redis_url=None,
    )


@pytest.fixture
def sent_mails():
    return []


@pytest.fixture
def mail_sender(sent_mails):
    async def record_mail(mail):
        sent_mails.append(mail)

    return record_mail


@pytest.fixture
def facebook_verifier():
    return FakeFacebookVerifier()


@pytest.fixture
async def app(settings, database, mail_sender, facebook_verifier):
    app = create_app(settings, mail_sender=mail_sender, facebook_verifier=facebook_verifier)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def session(app):
    async with app.state.session_factory() as session:
        yield session


@pytest.fixture
def create_client(app):
    """Returns a factory of signed-out clients, each with its own install id."""
    return lambda: AsyncClient(
        transport=ASGITransport(app),
        base_url="http://localhost",
        headers={"X-Install-Id": str(uuid4())},
    )


@pytest.fixture
def create_user_client(app, settings, create_client):
    """Returns a factory of signed-in clients. client.user is the new account."""

    async def create_signed_in_client(display_name="Jana"):
        user = User(
            email=f"{uuid4().hex}@example.org",
            display_name=display_name,
            auth_provider=AuthProvider.EMAIL,
            locale="en",
        )
        async with app.state.session_factory.begin() as session:
            session.add(user)
        client = create_client()
        client.headers["Authorization"] = f"Bearer {create_token(user=user, settings=settings)}"
        client.user = user
        return client

    return create_signed_in_client


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
async def user_client(create_user_client):
    return await create_user_client()

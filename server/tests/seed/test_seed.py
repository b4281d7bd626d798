import asyncio
import json

import pytest

from dev.database import connect_to_database, create_temporary_database
from dev.seed.fixed_dumps import FIXED_DUMPS, OFFSET_BY_PLACE_NAME
from dev.seed.generated_dumps import generate_dumps
from dev.seed.places import is_available
from dev.seed.service import seed_database_if_empty
from dev.seed.users import TEST_LOGINS_PATH, VETERAN_EMAIL
from dev.settings import DevelopmentSettings
from greenpin.accounts.passwords import verify_password
from tests.factories import count_rows, report_dump


@pytest.fixture(scope="module")
def seeded_database(database_url, tmp_path_factory):
    with create_temporary_database(database_url) as url, connect_to_database(url) as connection:
        photo_directory = tmp_path_factory.mktemp("photos")
        settings = DevelopmentSettings(database_url=url, photo_directory=photo_directory)
        asyncio.run(seed_database_if_empty(settings))
        yield connection


def test_generated_dumps_are_deterministic():
    assert generate_dumps() == generate_dumps()


def test_fixed_dumps_avoid_the_centre_and_the_river():
    assert all(is_available(offset, used_offsets=[]) for offset in OFFSET_BY_PLACE_NAME.values())


def test_no_demo_report_is_merged(seeded_database):
    [dump_count] = seeded_database.execute("SELECT count(*) FROM dumps").fetchone()

    assert dump_count == len(FIXED_DUMPS + generate_dumps())


def test_veteran_has_all_seven_badges(seeded_database):
    query = "SELECT count(*) FROM badge_awards JOIN users ON id = user_id WHERE email = %s"

    assert seeded_database.execute(query, [VETERAN_EMAIL]).fetchone() == (7,)


def test_former_brickworks_has_the_longest_accepted_values(seeded_database):
    query = """
        SELECT length(note), length(display_name), cardinality(types)
        FROM dumps JOIN users ON users.id = created_by WHERE place_name = 'Former Brickworks'
    """

    assert seeded_database.execute(query).fetchall() == [(500, 40, 9)]


def test_every_test_login_has_its_password(seeded_database):
    password_hashes = dict(
        seeded_database.execute("SELECT email, password_hash FROM users").fetchall()
    )

    for login in json.loads(TEST_LOGINS_PATH.read_bytes()):
        assert verify_password(login["password"], password_hashes[login["email"]])


async def test_database_with_a_dump_is_not_seeded(client, database, settings):
    await report_dump(client)

    await seed_database_if_empty(settings)

    assert count_rows(database, "dumps") == 1


async def test_database_with_a_user_is_not_seeded(create_user_client, database, settings):
    await create_user_client()

    await seed_database_if_empty(settings)

    assert count_rows(database, "dumps") == 0


async def test_failed_seed_stores_nothing(database, settings):
    settings.photo_directory.touch()

    with pytest.raises(NotADirectoryError):
        await seed_database_if_empty(settings)

    assert count_rows(database, "users") == 0

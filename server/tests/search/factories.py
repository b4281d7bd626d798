"""Inserts dump rows directly, for tests that need exact times or thousands of rows."""

from datetime import UTC, datetime

from tests.factories import LAT, LNG


def insert_dumps(database, row_count, **columns):
    """Inserts row_count dumps that differ only in their id, and returns the ids."""
    created_at = columns.get("created_at", datetime.now(UTC))
    values = {
        "lat": LAT,
        "lng": LNG,
        "country_code": "SK",
        "status": "reported",
        "size": "bag",
        "types": ["plastic"],
        "anonymous": True,
        "created_at": created_at,
        "updated_at": created_at,
        "last_event_at": created_at,
    } | columns
    placeholders = ", ".join(f"%({name})s" for name in values)
    rows = database.execute(
        f"INSERT INTO dumps (id, {', '.join(values)}) SELECT gen_random_uuid(), {placeholders} "
        f"FROM generate_series(1, {row_count}) RETURNING id::text",
        values,
    )
    return [row["id"] for row in rows]


def insert_dump(database, **columns):
    return insert_dumps(database, 1, **columns)[0]


async def get_dump_page(client, **parameters):
    return (await client.get("/dumps", params=parameters)).raise_for_status().json()


async def list_dump_ids(client, **parameters):
    return [dump["id"] for dump in (await get_dump_page(client, **parameters))["items"]]

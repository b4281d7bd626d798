"""Builds request bodies and sends the requests that many tests need."""

from io import BytesIO
from uuid import uuid4

from PIL import Image

LAT = 48.1421
LNG = 17.1004
METRES_PER_LATITUDE_DEGREE = 111_193


def offset_latitude(distance_m):
    return LAT + distance_m / METRES_PER_LATITUDE_DEGREE


def build_image(size=(8, 6), image_format="JPEG", **save_options):
    buffer = BytesIO()
    Image.new("RGB", size, "green").save(buffer, image_format, **save_options)
    return buffer.getvalue()


async def upload_photo(client):
    response = await client.post("/photos", files={"file": ("photo.jpg", build_image())})
    storage_key = response.raise_for_status().json()["storageKey"]
    return {"storageKey": storage_key, "takenAt": "2027-01-08T10:00:00+01:00"}


async def build_action(client, kind="create", **fields):
    """Returns a valid POST /actions body. fields are camelCase overrides."""
    action = {"localId": str(uuid4()), "kind": kind, "anonymous": False}
    if kind == "create":
        action |= {"lat": LAT, "lng": LNG, "size": "bag", "types": ["plastic"]}
    if "photos" not in fields:
        action["photos"] = [] if kind == "clean" else [await upload_photo(client)]
    return action | fields


async def post_action(client, kind="create", **fields):
    return await client.post("/actions", json=await build_action(client, kind, **fields))


async def report_dump(client, **fields):
    return (await post_action(client, "create", **fields)).raise_for_status().json()


async def update_dump(client, dump_id, **fields):
    return (await post_action(client, "update", dumpId=dump_id, **fields)).raise_for_status().json()


async def clean_dump(client, dump_id, **fields):
    return (await post_action(client, "clean", dumpId=dump_id, **fields)).raise_for_status().json()


async def get_dump(client, dump_id):
    return (await client.get(f"/dumps/{dump_id}")).raise_for_status().json()


def count_rows(database, table_name):
    return database.execute(f"SELECT count(*) FROM {table_name}").fetchone()["count"]


def backdate_receipts(database, age):
    """Makes every accepted action older by age, a timedelta."""
    database.execute("UPDATE action_receipts SET received_at = received_at - %s", [age])


async def delete_event(client, event_id):
    (await client.delete(f"/events/{event_id}")).raise_for_status()


async def get_badges(client):
    """Returns the items of GET /badges by code."""
    items = (await client.get("/badges")).raise_for_status().json()["items"]
    return {badge["code"]: badge for badge in items}


def list_photo_files(settings):
    return list(settings.photo_directory.rglob("*.jpg"))

from collections import Counter
from dataclasses import dataclass

import hypothesis
from hypothesis import HealthCheck, given, strategies

from tests.factories import clean_dump, delete_event, get_badges, report_dump, update_dump
from tests.properties.recount import History, Site
from tests.tiles.requests import get_points, get_tile_path

SITES = [
    Site(48.1421, 17.1004, "SK"),
    Site(48.1431, 17.1004, "SK"),
    Site(48.092, 17.064, "AT"),
    Site(40.39, -3.7, "ES"),
    Site(-16.8, -179.99, "FJ"),
    Site(30.5, -40.5, None),
]
AUTHOR_COUNT = 2
ZOOMS = [0, 6, 13, 14]
EXAMPLE_TABLES = ["photos", "dump_events", "dumps", "map_cells"]


@dataclass(frozen=True)
class Step:
    kind: str
    author_index: int
    site: Site
    # Selects the event to delete, or the event whose dump is updated or cleaned.
    event_index: int
    age_hours: int


step_lists = strategies.lists(
    strategies.builds(
        Step,
        kind=strategies.sampled_from(["create", "clean", "update", "delete"]),
        author_index=strategies.integers(0, AUTHOR_COUNT - 1),
        site=strategies.sampled_from(SITES),
        event_index=strategies.integers(0, 19),
        age_hours=strategies.integers(0, 200),
    ),
    min_size=8,
    # No author can exceed the limit of 20 creates an hour.
    max_size=20,
    # With equal ages, the order of events would depend on the time between requests.
    unique_by=lambda step: step.age_hours,
)


async def apply_step(step, *, clients, history):
    client = clients[step.author_index]
    age_seconds = step.age_hours * 3600
    target = history.events[step.event_index % len(history.events)] if history.events else None
    if step.kind == "create" or target is None:
        site = step.site
        result = await report_dump(client, lat=site.lat, lng=site.lng, ageSeconds=age_seconds)
        metric = "updates" if result["merged"] else "reports"
    elif step.kind == "update":
        result = await update_dump(client, target.dump_id, ageSeconds=age_seconds)
        site, metric = target.site, "updates"
    elif step.kind == "clean":
        result = await clean_dump(client, target.dump_id, ageSeconds=age_seconds)
        site, metric = target.site, "cleanings"
    else:
        await delete_event(clients[target.author_index], target.event_id)
        history.events.remove(target)
        return
    history.add_event(
        result=result,
        site=site,
        author_index=step.author_index,
        metric=metric,
        age_hours=step.age_hours,
    )


async def read_tile_counts(client, zoom):
    counts = Counter()
    for tile_path in {get_tile_path(zoom, site.lat, site.lng) for site in SITES}:
        for point in await get_points(client, tile_path):
            counts[tile_path, point["status"]] += point["dumpCount"]
    return counts


@hypothesis.settings(
    max_examples=25,
    derandomize=True,
    deadline=None,
    # Each example empties EXAMPLE_TABLES and creates its own accounts.
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
@given(steps=step_lists)
async def test_statuses_tiles_and_badges_equal_a_recount(create_user_client, database, steps):
    for table_name in EXAMPLE_TABLES:
        database.execute(f"DELETE FROM {table_name}")
    clients = [await create_user_client() for _ in range(AUTHOR_COUNT)]
    history = History()

    for step in steps:
        await apply_step(step, clients=clients, history=history)

    dumps = database.execute("SELECT id::text, status FROM dumps")
    assert {dump["id"]: dump["status"] for dump in dumps} == history.get_statuses()
    for zoom in ZOOMS:
        tile_counts = await read_tile_counts(clients[0], zoom)
        assert tile_counts == history.count_dumps_by_tile_and_status(zoom)
    for author_index, client in enumerate(clients):
        expected_counts = history.count_metrics(author_index)
        for badge in (await get_badges(client)).values():
            assert badge["progress"] == expected_counts[badge["metric"]]
            assert (badge["awardedAt"] is not None) == (badge["progress"] >= badge["threshold"])

"""The expected statuses, tile counts and badges, computed from a plain list of events.

It imports nothing from greenpin, so that it cannot share a fault with the server.
"""

from collections import Counter
from dataclasses import dataclass

from tests.tiles.requests import get_tile_path


@dataclass(frozen=True)
class Site:
    lat: float
    lng: float
    country_code: str | None


@dataclass(frozen=True)
class Event:
    event_id: str
    dump_id: str
    site: Site
    author_index: int
    metric: str
    age_hours: int
    is_credited: bool


class History:
    def __init__(self):
        # In order of receipt.
        self.events = []
        self.dump_age_hours = {}

    def add_event(self, *, result, site, author_index, metric, age_hours):
        dump_id = result["dumpId"]
        age_hours = min(age_hours, self.dump_age_hours.setdefault(dump_id, age_hours))
        is_credited = metric != "cleanings" or self.is_cleaning_credited(dump_id, author_index)
        self.events.append(
            Event(result["eventId"], dump_id, site, author_index, metric, age_hours, is_credited)
        )

    def is_cleaning_credited(self, dump_id, author_index):
        return self.get_statuses()[dump_id] == "reported" and not any(
            event.dump_id == dump_id and event.metric == "cleanings"
            for event in self.list_credited_events(author_index)
        )

    def list_credited_events(self, author_index):
        return [
            event
            for event in self.events
            if event.author_index == author_index and event.is_credited
        ]

    def get_statuses(self):
        oldest_first = sorted(self.events, key=lambda event: -event.age_hours)
        return {
            event.dump_id: "cleaned" if event.metric == "cleanings" else "reported"
            for event in oldest_first
        }

    def count_dumps_by_tile_and_status(self, zoom):
        statuses = self.get_statuses()
        sites = {event.dump_id: event.site for event in self.events}
        return Counter(
            (get_tile_path(zoom, site.lat, site.lng), statuses[dump_id])
            for dump_id, site in sites.items()
        )

    def count_metrics(self, author_index):
        events = self.list_credited_events(author_index)
        counts = Counter(event.metric for event in events)
        counts["countries"] = len({event.site.country_code for event in events} - {None})
        return counts

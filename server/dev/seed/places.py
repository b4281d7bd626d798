"""Positions in the invented town, as metres east and north of its centre, and places abroad."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from random import Random

CENTRE_LAT = 48.1421
CENTRE_LNG = 17.1004
METRES_PER_DEGREE = 111_195
TOWN_RADIUS_M = 1800
# The preview's GPS starts at the centre, where a new report must not be a duplicate.
MIN_CENTRE_DISTANCE_M = 100
# Measured north to south; on the river's steepest bend this is 76 m from its centre line.
MIN_RIVER_DISTANCE_M = 80
# Above the 30 m within which the server merges reports.
MIN_DUMP_DISTANCE_M = 40

Offset = tuple[float, float]


@dataclass(frozen=True)
class Place:
    name: str | None
    lat: float
    lng: float


@dataclass(frozen=True)
class Area:
    centre: Offset
    radius_m: float
    dump_count: int
    place_names: Sequence[str | None]


STREET_NAMES = [
    f"{name} {suffix}"
    for name in ("Alder", "Chapel", "Orchard", "Meadow", "Beacon", "Linden", "Vineyard", "Foxglove")
    for suffix in ("Road", "Lane", "Close", "Walk")
]
TOWN_AREAS = [
    Area((0, 0), 400, 7, ["Market Street", "School Lane", "Baker's Yard", "Park Gate", "Elm Row"]),
    Area((-900, 700), 200, 24, ["Pine Wood", "Forester's Track", "Hilltop Car Park"]),
    Area((1050, 420), 190, 22, ["Railway Sidings", "Depot Road", "Signal Box Lane"]),
    Area((520, -900), 170, 17, ["South Allotments", "Gardeners' Way", "Ferry Road"]),
    Area((-820, -950), 150, 12, ["Tannery Lane", "Gasworks Road"]),
    Area((0, 0), TOWN_RADIUS_M, 55, [*STREET_NAMES, None, None, None]),
]

FOREIGN_PLACES = [
    Place("Vienna", 48.1712, 16.4403),
    Place("Graz", 47.0504, 15.4302),
    Place("Brno", 49.1803, 16.6311),
    Place("Prague", 50.0921, 14.4712),
    Place("Ostrava", 49.8214, 18.2633),
    Place("Kraków", 50.0482, 19.9801),
    Place("Łódź", 51.7592, 19.4561),
    Place("Warsaw", 52.2503, 21.0604),
    Place("Budapest", 47.4712, 19.1203),
    Place("Berlin", 52.4803, 13.4402),
    Place("Leipzig", 51.3301, 12.3404),
    Place("Paris", 48.8903, 2.3702),
    Place("Marseille", 43.3204, 5.4003),
    Place("Barcelona", 41.4102, 2.1803),
    Place("Madrid", 40.3901, -3.7002),
    Place("Naples", 40.8702, 14.2804),
    Place("Cluj-Napoca", 46.7803, 23.6201),
    Place("Bucharest", 44.4102, 26.1303),
    Place("Lviv", 49.8301, 24.0402),
    Place("Kyiv", 50.4403, 30.4801),
    Place("Manchester", 53.4802, -2.2103),
    Place("Nairobi", -1.2803, 36.8502),
    Place("São Paulo", -23.5602, -46.6103),
    Place("Oakland", 37.7904, -122.2302),
    Place("Bandung", -6.9203, 107.6201),
]


def build_town_place(name: str | None, offset: Offset) -> Place:
    east_m, north_m = offset
    lat = CENTRE_LAT + north_m / METRES_PER_DEGREE
    lng = CENTRE_LNG + east_m / (METRES_PER_DEGREE * math.cos(math.radians(CENTRE_LAT)))
    return Place(name, lat, lng)


def is_available(offset: Offset, *, used_offsets: Sequence[Offset]) -> bool:
    east_m, north_m = offset
    river_north_m = -420 + 160 * math.sin(east_m / 520)
    return (
        MIN_CENTRE_DISTANCE_M < math.hypot(*offset) < TOWN_RADIUS_M
        and abs(north_m - river_north_m) > MIN_RIVER_DISTANCE_M
        and all(math.dist(offset, other) > MIN_DUMP_DISTANCE_M for other in used_offsets)
    )


def choose_offset(random: Random, *, area: Area, used_offsets: Sequence[Offset]) -> Offset:
    while True:
        distance_m = area.radius_m * math.sqrt(random.random())
        angle = random.uniform(0, math.tau)
        east_m, north_m = area.centre
        offset = (east_m + distance_m * math.cos(angle), north_m + distance_m * math.sin(angle))
        if is_available(offset, used_offsets=used_offsets):
            return offset


def generate_town_places(random: Random, *, reserved_offsets: Sequence[Offset]) -> list[Place]:
    used_offsets = list(reserved_offsets)
    places = []
    for area in TOWN_AREAS:
        for index in range(area.dump_count):
            offset = choose_offset(random, area=area, used_offsets=used_offsets)
            used_offsets.append(offset)
            places.append(build_town_place(area.place_names[index % len(area.place_names)], offset))
    return places

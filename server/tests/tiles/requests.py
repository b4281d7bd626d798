"""Requests tiles by position, with the formula that map clients use."""

import math

from tests.factories import LAT, LNG


def get_tile_path(zoom, lat=LAT, lng=LNG):
    mercator_y = math.log(math.tan(math.pi / 4 + math.radians(lat) / 2))
    x = int((lng + 180) / 360 * 2**zoom)
    y = int((0.5 - mercator_y / math.tau) * 2**zoom)
    return f"{zoom}/{x}/{y}"


async def get_points(client, tile_path):
    return (await client.get(f"/tiles/{tile_path}")).raise_for_status().json()["points"]

"""Bounding boxes in WGS 84 degrees, written as `west,south,east,north`."""

from dataclasses import dataclass, replace
from typing import Annotated, Self

from pydantic import PlainValidator


@dataclass(frozen=True)
class Bounds:
    """Includes its edges. If west > east, the box crosses the antimeridian."""

    west: float
    south: float
    east: float
    north: float

    def split_at_antimeridian(self) -> list[Self]:
        """Returns one or two boxes that cover the same area, each with west <= east."""
        if self.west <= self.east:
            return [self]
        return [replace(self, east=180.0), replace(self, west=-180.0)]

    def contains_point(self, *, lat: float, lng: float) -> bool:
        return self.south <= lat <= self.north and any(
            part.west <= lng <= part.east for part in self.split_at_antimeridian()
        )


def parse_bounds(text: object) -> Bounds:
    """Raises ValueError, with a message that names the cause, unless text is a valid bbox."""
    if not isinstance(text, str):
        raise ValueError("bbox must be a string of the form west,south,east,north")
    parts = text.split(",")
    if len(parts) != 4:
        raise ValueError(f"bbox must contain 4 numbers, received {len(parts)}")
    bounds = Bounds(
        west=parse_edge(parts[0], name="west", max_degrees=180),
        south=parse_edge(parts[1], name="south", max_degrees=90),
        east=parse_edge(parts[2], name="east", max_degrees=180),
        north=parse_edge(parts[3], name="north", max_degrees=90),
    )
    if bounds.south > bounds.north:
        raise ValueError(f"bbox south {bounds.south} must not exceed north {bounds.north}")
    return bounds


def parse_edge(text: str, *, name: str, max_degrees: int) -> float:
    try:
        degrees = float(text.replace("\N{MINUS SIGN}", "-"))
    except ValueError:
        raise ValueError(f"bbox {name} must be a number, received {text!r:.40}") from None
    # The comparison is false for NaN too.
    if not -max_degrees <= degrees <= max_degrees:
        raise ValueError(
            f"bbox {name} must be between -{max_degrees} and {max_degrees}, received {degrees}"
        )
    return degrees


# For fields of a model. FastAPI refuses a dataclass as a single query parameter.
BoundsField = Annotated[Bounds, PlainValidator(parse_bounds, json_schema_input_type=str)]

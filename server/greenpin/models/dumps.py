from collections.abc import Mapping
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from geoalchemy2 import Geometry, WKBElement
from sqlalchemy import Computed, Double, ForeignKey, Index, column, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from greenpin.enums import BadgeCode, DumpSize, DumpStatus, EventKind, WasteType
from greenpin.geography import WGS84_SRID, build_unit_vector
from greenpin.models.base import Base, build_enum_type

# Web Mercator column and row on a 65,536 x 65,536 grid: the map cells of zoom 13.
CELL_X_SQL = "least(floor((lng + 180) / 360 * 65536), 65535)::integer"
CELL_Y_SQL = (
    "greatest(least(floor((1 - asinh(tan(radians(lat))) / pi()) / 2 * 65536), 65535), 0)::integer"
)


class Dump(Base):
    __tablename__ = "dumps"
    # Reads the computed columns back after an UPDATE; an async session cannot load them lazily.
    __mapper_args__: Mapping[str, Any] = {"eager_defaults": True}
    __table_args__ = (
        Index("ix_dumps_geography", text("geography(location)"), postgresql_using="gist"),
        Index("ix_dumps_location", "location", postgresql_using="gist"),
        # Finds the nearest dumps, also of a distant country or box, without visiting others.
        Index(
            "ix_dumps_unit_vector",
            text("cube(unit_vector)"),
            "country_code",
            "location",
            postgresql_using="gist",
        ),
        Index(None, "types", postgresql_using="gin"),
        Index(None, "country_code", "created_at", "id"),
        # With the included columns, a tile reads no table page for its single dumps.
        Index(None, "cell_x", "cell_y", postgresql_include=["lat", "lng", "status", "id"]),
        Index(None, "lat", "lng", postgresql_include=["status", "id"]),
        Index(None, "created_at", "id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    lat: Mapped[float]
    lng: Mapped[float]
    location: Mapped[WKBElement] = mapped_column(
        Geometry("POINT", srid=WGS84_SRID, spatial_index=False),
        Computed(f"ST_SetSRID(ST_MakePoint(lng, lat), {WGS84_SRID})", persisted=True),
        deferred=True,
    )
    unit_vector: Mapped[list[float]] = mapped_column(
        ARRAY(Double),
        Computed(build_unit_vector(lat=column("lat"), lng=column("lng")), persisted=True),
        deferred=True,
    )
    cell_x: Mapped[int] = mapped_column(Computed(CELL_X_SQL, persisted=True))
    cell_y: Mapped[int] = mapped_column(Computed(CELL_Y_SQL, persisted=True))
    accuracy_m: Mapped[float | None]
    place_name: Mapped[str | None]
    country_code: Mapped[str | None]
    created_at: Mapped[datetime]
    # Receipt time of the latest change, so that a feed reader misses no late event.
    updated_at: Mapped[datetime] = mapped_column(index=True)

    # greenpin.dumps.state derives the remaining columns from the dump's events.
    status: Mapped[DumpStatus]
    size: Mapped[DumpSize]
    types: Mapped[list[WasteType]] = mapped_column(ARRAY(build_enum_type(WasteType)))
    note: Mapped[str | None]
    created_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    anonymous: Mapped[bool]
    last_event_at: Mapped[datetime]
    cleaned_at: Mapped[datetime | None]
    cover_storage_key: Mapped[str | None]


class DumpEvent(Base):
    __tablename__ = "dump_events"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    dump_id: Mapped[UUID] = mapped_column(ForeignKey("dumps.id"), index=True)
    kind: Mapped[EventKind]
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    anonymous: Mapped[bool]
    note: Mapped[str | None]
    # size and types are set on events that came from a create action, merged or not.
    size: Mapped[DumpSize | None]
    types: Mapped[list[WasteType] | None] = mapped_column(ARRAY(build_enum_type(WasteType)))
    # The storage key of the event's first photo.
    cover_storage_key: Mapped[str | None]
    created_at: Mapped[datetime]
    # The order of receipt within the dump, which breaks ties in created_at.
    sequence_number: Mapped[int]


class Photo(Base):
    __tablename__ = "photos"
    __table_args__ = (Index(None, "expires_at", postgresql_where=text("expires_at IS NOT NULL")),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    storage_key: Mapped[str] = mapped_column(unique=True)
    width: Mapped[int]
    height: Mapped[int]

    # Set only while the photo is attached to an event.
    dump_id: Mapped[UUID | None] = mapped_column(ForeignKey("dumps.id"), index=True)
    event_id: Mapped[UUID | None] = mapped_column(ForeignKey("dump_events.id"), index=True)
    sort_index: Mapped[int | None]
    taken_at: Mapped[datetime | None]

    # Set only while the photo is unattached.
    uploader_hash: Mapped[bytes | None]
    expires_at: Mapped[datetime | None]


class ActionReceipt(Base):
    """The result of an accepted action. It has no foreign keys because it outlives its event."""

    __tablename__ = "action_receipts"
    __table_args__ = (
        Index(None, "caller_hash", "received_at", postgresql_where=text("caller_hash IS NOT NULL")),
    )

    local_id: Mapped[UUID] = mapped_column(primary_key=True)
    is_create: Mapped[bool]
    dump_id: Mapped[UUID]
    event_id: Mapped[UUID] = mapped_column(unique=True)
    merged: Mapped[bool]
    awarded_badges: Mapped[list[BadgeCode]] = mapped_column(ARRAY(build_enum_type(BadgeCode)))
    received_at: Mapped[datetime]
    # Serves the hourly limits and the deletion window, and is erased after 24 hours.
    caller_hash: Mapped[bytes | None]

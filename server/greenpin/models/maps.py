from geoalchemy2 import Geometry, WKBElement
from sqlalchemy import BigInteger, Index, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from greenpin.enums import DumpStatus
from greenpin.geography import WGS84_SRID
from greenpin.models.base import Base


class MapCell(Base):
    """The count and coordinate sums of the dumps of one status in one grid cell."""

    __tablename__ = "map_cells"

    zoom: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    cell_x: Mapped[int] = mapped_column(primary_key=True)
    cell_y: Mapped[int] = mapped_column(primary_key=True)
    status: Mapped[DumpStatus] = mapped_column(primary_key=True)
    dump_count: Mapped[int]
    # In units of 1e-7 degrees: integer sums accumulate no rounding error.
    lat_sum: Mapped[int] = mapped_column(BigInteger)
    lng_sum: Mapped[int] = mapped_column(BigInteger)


class CountryArea(Base):
    """One polygon of a subdivided country. Where polygons overlap, the highest priority wins."""

    __tablename__ = "country_areas"
    __table_args__ = (Index("ix_country_areas_area", "area", postgresql_using="gist"),)

    id: Mapped[int] = mapped_column(primary_key=True)
    country_code: Mapped[str]
    priority: Mapped[int]
    area: Mapped[WKBElement] = mapped_column(Geometry(srid=WGS84_SRID, spatial_index=False))

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from greenpin.geography import build_point
from greenpin.models import CountryArea


async def find_country_code(session: AsyncSession, *, lat: float, lng: float) -> str | None:
    """Returns the ISO 3166-1 alpha-2 code, or None in international waters."""
    return await session.scalar(
        select(CountryArea.country_code)
        .where(func.ST_Intersects(CountryArea.area, build_point(lat=lat, lng=lng)))
        .order_by(CountryArea.priority.desc(), CountryArea.country_code)
        .limit(1)
    )

from datetime import UTC, datetime
from typing import Annotated

from fastapi import APIRouter, Query, Response

from greenpin.dependencies import ReadConnectionDep, SettingsDep
from greenpin.exports.csv_format import build_csv
from greenpin.exports.geojson_format import build_geojson
from greenpin.exports.schemas import CsvQuery
from greenpin.search.schemas import FilterQuery

router = APIRouter(tags=["exports"])

CSV_MEDIA_TYPE = "text/csv"
GEOJSON_MEDIA_TYPE = "application/geo+json"


@router.get(
    "/export.csv", response_class=Response, responses={200: {"content": {CSV_MEDIA_TYPE: {}}}}
)
async def export_csv(
    query: Annotated[CsvQuery, Query()], connection: ReadConnectionDep, settings: SettingsDep
) -> Response:
    """Exports the matching dumps, newest first. More than 10,000 give 422 export_too_large."""
    content = await build_csv(
        connection,
        dump_filter=query.build_filter(),
        delimiter=query.delimiter,
        public_url=settings.public_url,
    )
    return build_download_response(content, media_type=CSV_MEDIA_TYPE, extension="csv")


@router.get(
    "/export.geojson",
    response_class=Response,
    responses={200: {"content": {GEOJSON_MEDIA_TYPE: {}}}},
)
async def export_geojson(
    query: Annotated[FilterQuery, Query()], connection: ReadConnectionDep, settings: SettingsDep
) -> Response:
    """Exports the same rows and columns as /export.csv, as point features."""
    content = await build_geojson(
        connection, dump_filter=query.build_filter(), public_url=settings.public_url
    )
    return build_download_response(content, media_type=GEOJSON_MEDIA_TYPE, extension="geojson")


def build_download_response(content: bytes, *, media_type: str, extension: str) -> Response:
    file_name = f"greenpin-dumps-{datetime.now(UTC):%Y-%m-%d}.{extension}"
    headers = {"Content-Disposition": f'attachment; filename="{file_name}"'}
    return Response(content, media_type=media_type, headers=headers)

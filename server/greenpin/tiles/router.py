from typing import Annotated

from fastapi import APIRouter, Path, Response

from greenpin.dependencies import ReadConnectionDep
from greenpin.errors import ApiError
from greenpin.tiles.schemas import Tile
from greenpin.tiles.service import MAX_TILE_ZOOM, load_tile_json

router = APIRouter(tags=["tiles"])

TileIndex = Annotated[int, Path(ge=0)]


@router.get("/tiles/{z}/{x}/{y}", response_model=Tile)
async def get_tile(
    z: Annotated[int, Path(ge=0, le=MAX_TILE_ZOOM)],
    x: TileIndex,
    y: TileIndex,
    connection: ReadConnectionDep,
) -> Response:
    """Returns one point per status and grid cell (8 x 8 a tile), or per dump at zoom 14."""
    for name, index in (("x", x), ("y", y)):
        if index >= 2**z:
            message = f"{name}: must be less than {2**z} at zoom {z}, received {index}"
            raise ApiError(422, "invalid_request", message)
    tile_json = await load_tile_json(connection, zoom=z, x=x, y=y)
    return Response(tile_json, media_type="application/json")

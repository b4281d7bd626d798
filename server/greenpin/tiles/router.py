from typing import Annotated

from fastapi import APIRouter, Path

from greenpin.dependencies import SessionDep
from greenpin.errors import ApiError
from greenpin.tiles.schemas import Tile
from greenpin.tiles.service import MAX_TILE_ZOOM, load_tile

router = APIRouter(tags=["tiles"])

TileIndex = Annotated[int, Path(ge=0)]


@router.get("/tiles/{z}/{x}/{y}")
async def get_tile(
    z: Annotated[int, Path(ge=0, le=MAX_TILE_ZOOM)], x: TileIndex, y: TileIndex, session: SessionDep
) -> Tile:
    """Returns one point per status and grid cell (8 x 8 a tile), or per dump at zoom 14."""
    for name, index in (("x", x), ("y", y)):
        if index >= 2**z:
            message = f"{name}: must be less than {2**z} at zoom {z}, received {index}"
            raise ApiError(422, "invalid_request", message)
    return await load_tile(session, zoom=z, x=x, y=y)

from uuid import UUID

from fastapi import APIRouter

from greenpin.callers import CallerDep
from greenpin.dependencies import SessionDep, SettingsDep
from greenpin.dumps.duplicates import list_duplicates
from greenpin.dumps.schemas import DumpDetail, DumpPage
from greenpin.dumps.service import load_dump_detail
from greenpin.schemas import Latitude, Longitude

router = APIRouter(prefix="/dumps", tags=["dumps"])


@router.post("/check")
async def check_duplicates(lat: Latitude, lng: Longitude, session: SessionDep) -> DumpPage:
    """Lists the reported dumps within 30 m, nearest first."""
    return DumpPage(items=await list_duplicates(session, lat=lat, lng=lng))


@router.get("/{dump_id}")
async def get_dump(
    dump_id: UUID, caller: CallerDep, session: SessionDep, settings: SettingsDep
) -> DumpDetail:
    return await load_dump_detail(session, dump_id=dump_id, caller=caller, settings=settings)

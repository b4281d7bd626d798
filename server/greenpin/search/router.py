from typing import Annotated

from fastapi import APIRouter, Query

from greenpin.dependencies import ReadConnectionDep
from greenpin.dumps.schemas import DumpPage
from greenpin.search.schemas import DumpSummary, FilterQuery, ListQuery
from greenpin.search.service import load_dump_page, summarize_dumps

router = APIRouter(prefix="/dumps", tags=["dumps"])


@router.get("")
async def list_dumps(
    query: Annotated[ListQuery, Query()], connection: ReadConnectionDep
) -> DumpPage:
    """Lists the matching dumps, 30 a page. distanceM is set whenever lat and lng are given."""
    return await load_dump_page(connection, query=query)


@router.get("/summary")
async def get_dump_summary(
    query: Annotated[FilterQuery, Query()], connection: ReadConnectionDep
) -> DumpSummary:
    """Counts the dumps that an export with the same filter would contain."""
    return await summarize_dumps(connection, dump_filter=query.build_filter())

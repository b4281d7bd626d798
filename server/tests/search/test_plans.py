from sqlalchemy import text

from greenpin.search.schemas import ListQuery
from greenpin.search.service import load_dump_page


async def test_prepared_search_is_planned_for_each_bbox(session):
    for _ in range(15):
        await load_dump_page(session, query=ListQuery(bbox="17,48,18,49"))

    generic_plan_counts = await session.scalars(
        text("SELECT generic_plans FROM pg_prepared_statements WHERE statement ~ 'FROM dumps'")
    )

    assert generic_plan_counts.all() == [0]

"""The public HTML pages."""

from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from fastapi.staticfiles import StaticFiles
from sqlalchemy.ext.asyncio import AsyncSession

from greenpin.callers import build_caller
from greenpin.config import Settings
from greenpin.dependencies import SessionDep, SettingsDep
from greenpin.dumps.schemas import DumpDetail
from greenpin.dumps.service import DumpNotFoundError, load_dump_detail
from greenpin.pages.localization import LanguageDep
from greenpin.pages.rendering import render_page

# Link checkers and some link previews send HEAD first.
PAGE_METHODS = ["GET", "HEAD"]
# A link that is copied out of a sentence often keeps one of these.
TRAILING_PUNCTUATION = " .,;:!)"

router = APIRouter(include_in_schema=False)
router.mount("/static", StaticFiles(packages=[("greenpin.pages", "static")]))


@router.api_route("/share/{raw_dump_id}", methods=PAGE_METHODS)
async def get_share_page(
    raw_dump_id: str, language: LanguageDep, session: SessionDep, settings: SettingsDep
) -> HTMLResponse:
    dump = await find_shared_dump(session, raw_dump_id=raw_dump_id, settings=settings)
    if dump is None:
        return render_page("not_found.html", language=language, settings=settings, status_code=404)
    return render_page("share.html", language=language, settings=settings, dump=dump)


@router.api_route("/privacy", methods=PAGE_METHODS)
async def get_privacy_page(language: LanguageDep, settings: SettingsDep) -> HTMLResponse:
    return render_page("privacy.html", language=language, settings=settings)


async def find_shared_dump(
    session: AsyncSession, *, raw_dump_id: str, settings: Settings
) -> DumpDetail | None:
    try:
        dump_id = UUID(raw_dump_id.rstrip(TRAILING_PUNCTUATION))
    except ValueError:
        return None
    caller = build_caller(user=None, install_id=None, settings=settings)
    try:
        return await load_dump_detail(session, dump_id=dump_id, caller=caller, settings=settings)
    except DumpNotFoundError:
        return None

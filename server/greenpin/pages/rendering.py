"""Renders a template as a localized HTML response that can load nothing from elsewhere."""

from http import HTTPStatus
from urllib.parse import urlsplit

from babel import Locale
from babel.dates import format_date
from babel.units import format_unit
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from greenpin.config import Settings
from greenpin.pages.localization import LANGUAGE_NAMES, load_texts
from greenpin.pages.urls import build_share_url

CONTENT_SECURITY_POLICY = (
    "default-src 'none'; img-src 'self'; style-src 'self'; font-src 'self'; "
    "base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
)
PAGE_HEADERS = {
    # A removed note must not outlive its removal in a cache.
    "Cache-Control": "no-cache",
    "Content-Security-Policy": CONTENT_SECURITY_POLICY,
    "Referrer-Policy": "no-referrer",
    "Vary": "Accept-Language",
    "X-Content-Type-Options": "nosniff",
}

environment = Environment(
    loader=PackageLoader("greenpin.pages"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
environment.globals.update(
    build_share_url=build_share_url,
    format_date=format_date,
    format_unit=format_unit,
    language_names=LANGUAGE_NAMES,
)


def render_page(
    template_name: str,
    *,
    language: str,
    settings: Settings,
    status_code: int = HTTPStatus.OK,
    **context: object,
) -> HTMLResponse:
    content = environment.get_template(template_name).render(
        language=language,
        locale=Locale(language),
        texts=load_texts(language),
        public_url=settings.public_url,
        # Empty unless a proxy serves the API under a path prefix.
        base_path=urlsplit(settings.public_url).path,
        support_email=settings.support_email,
        **context,
    )
    return HTMLResponse(content, status_code, {**PAGE_HEADERS, "Content-Language": language})

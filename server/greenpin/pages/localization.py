"""The pages' texts and the choice of their language. All but English are machine-translated."""

import json
from functools import cache
from importlib.resources import files
from typing import Annotated, Any

from babel import Locale
from fastapi import Depends, Header

from greenpin.languages import LANGUAGE_CODES, get_primary_subtag, negotiate_language

LANGUAGE_NAMES = {code: Locale(code).languages[code].capitalize() for code in LANGUAGE_CODES}


@cache
def load_texts(language: str) -> dict[str, Any]:
    path = files("greenpin.pages") / "translations" / f"{language}.json"
    texts: dict[str, Any] = json.loads(path.read_bytes())
    return texts


async def choose_page_language(
    lang: str = "", accept_language: Annotated[str | None, Header()] = None
) -> str:
    language = get_primary_subtag(lang)
    return language if language in LANGUAGE_CODES else negotiate_language(accept_language)


LanguageDep = Annotated[str, Depends(choose_page_language)]

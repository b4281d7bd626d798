"""The supported languages, and the choice of one from a locale tag or an HTTP header."""

import re

LANGUAGE_CODES = ("en", "sk", "cs", "pl", "es", "de", "fr", "ru", "ro", "uk")
DEFAULT_LANGUAGE = "en"

LANGUAGE_RANGE_PATTERN = re.compile(
    r"(?P<tag>[a-z0-9_-]+)\s*(;\s*q=(?P<quality>[01](\.[0-9]*)?))?", re.IGNORECASE
)


def get_primary_subtag(locale: str) -> str:
    return re.split("[-_]", locale.strip().lower())[0]


def choose_language(locale: str | None) -> str:
    """Returns "de" for "de-AT", and DEFAULT_LANGUAGE for a missing or unsupported locale."""
    language = get_primary_subtag(locale or "")
    return language if language in LANGUAGE_CODES else DEFAULT_LANGUAGE


def negotiate_language(accept_language: str | None) -> str:
    """Returns the supported language that an Accept-Language header ranks highest."""
    best_language, best_quality = DEFAULT_LANGUAGE, 0.0
    for language_range in (accept_language or "").split(","):
        if match := LANGUAGE_RANGE_PATTERN.fullmatch(language_range.strip()):
            language = get_primary_subtag(match["tag"])
            quality = float(match["quality"] or 1)
            if language in LANGUAGE_CODES and quality > best_quality:
                best_language, best_quality = language, quality
    return best_language

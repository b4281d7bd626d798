import pytest

from greenpin.languages import choose_language, negotiate_language


@pytest.mark.parametrize(
    ("locale", "expected"),
    [("de-AT", "de"), ("SK_sk", "sk"), ("ja", "en"), ("", "en"), (None, "en")],
)
def test_locale_selects_its_language_or_english(locale, expected):
    assert choose_language(locale) == expected


@pytest.mark.parametrize(
    ("header", "expected"),
    [
        ("sk-SK,sk;q=0.9,en;q=0.8", "sk"),
        ("ja, de;q=0.5, fr; q=0.7", "fr"),
        ("pl,cs", "pl"),
        ("de;q=0", "en"),
        ("de;q=x,*", "en"),
        (None, "en"),
    ],
)
def test_header_selects_the_highest_ranked_supported_language(header, expected):
    assert negotiate_language(header) == expected

"""Removes the Markdown and list markers that models add to plain text."""

import regex

from deckbeam.languages import Language
from deckbeam.text import normalize_text, truncate_text

# "> 50%" is a comparison, and "-5%" and "#1" lack the space that follows a marker.
_BLOCK_MARKERS = regex.compile(r"^(?:(?:[-+*–—]|#{1,6})(?:\s+|$)|[•◦▪●‣・]\s*|>\s+(?=\p{L}))+")
# The boundaries keep arithmetic such as 2*3*4, and identifiers such as snake_case or __init__.
_INLINE_MARKUP = regex.compile(
    r"""
      `+ (?P<code> [^`]+ ) `+
    | !?\[ (?P<text> [^\[\]]+ ) \]\(https?://[^\s)]+\)
    | (?<![A-Za-z0-9*]) (?P<marker> \*{1,3} ) (?P<text> [^\s*].*? ) (?<!\s\**) (?P=marker) (?!\*)
    | (?<!\w) (?!__[a-z]+__) (?P<marker> __? ) (?P<text> [^\s_][^_]* ) (?<!\s) (?P=marker) (?!\w)
    """,
    regex.VERBOSE,
)
_LIST_NUMBER = regex.compile(r"^\(?(?P<number>\d{1,2})(?:[.)]\s+|[．、）](?!\d)\s*)")
# These languages write ordinals with a period, as in the German date "3. Oktober".
_ORDINAL_PERIOD_LANGUAGES = {
    Language.CZECH,
    Language.DANISH,
    Language.FINNISH,
    Language.GERMAN,
    Language.HUNGARIAN,
    Language.NORWEGIAN_BOKMAL,
    Language.POLISH,
    Language.TURKISH,
}


def clean_text(text: str, max_length: int) -> str:
    return truncate_text(remove_markup(text), max_length)


def remove_markup(text: str) -> str:
    return normalize_text(_remove_inline_markup(_BLOCK_MARKERS.sub("", text)))


def remove_list_numbers(items: list[str], language: Language) -> list[str]:
    """Remove leading numbers. Where they may be ordinals, only if they number the whole list."""
    if language in _ORDINAL_PERIOD_LANGUAGES and not _is_numbered_list(items):
        return items
    return [_LIST_NUMBER.sub("", item) for item in items]


def _remove_inline_markup(text: str) -> str:
    """Unwrap emphasis and links recursively. The content of a code span is literal."""
    return _INLINE_MARKUP.sub(
        lambda match: match["code"] or _remove_inline_markup(match["text"]), text
    )


def _is_numbered_list(items: list[str]) -> bool:
    matches = [_LIST_NUMBER.match(item) for item in items]
    numbers = [int(match["number"]) for match in matches if match]
    return numbers == list(range(1, len(items) + 1))

"""Removes the Markdown and list markers that models add to plain text."""

import regex

from deckbeam.languages import Language
from deckbeam.text import normalize_text, truncate_text

# "> 50%" is a comparison, and "-5%" and "#1" lack the space that follows a marker.
_BLOCK_MARKERS = regex.compile(r"^(?:(?:[-+*–—]|#{1,6})(?:\s+|$)|[•◦▪●‣・]\s*|>\s+(?=\p{L}))+")
_CODE_SPAN = regex.compile(r"`+([^`]+)`+")
_INLINE_MARKUP_PATTERNS = [
    regex.compile(r"!?\[([^\[\]]+)\]\(https?://[^\s)]+\)"),
    # The boundaries keep arithmetic such as 2*3*4, and identifiers such as snake_case_name.
    regex.compile(r"(?<![A-Za-z0-9])\*\*(\S(?:.*?\S)??)\*\*"),
    regex.compile(r"(?<![A-Za-z0-9*])\*([^\s*](?:[^*]*[^\s*])?)\*(?![A-Za-z0-9*])"),
    regex.compile(r"(?<!\w)__(?![a-z]+__)([^\s_](?:[^_]*[^\s_])?)__(?!\w)"),
    regex.compile(r"(?<!\w)_([^\s_](?:[^_]*[^\s_])?)_(?!\w)"),
]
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
    # The odd indexes hold the content of code spans, which is literal.
    segments = _CODE_SPAN.split(_BLOCK_MARKERS.sub("", text))
    for pattern in _INLINE_MARKUP_PATTERNS:
        segments[::2] = [pattern.sub(r"\1", segment) for segment in segments[::2]]
    return normalize_text("".join(segments))


def remove_list_numbers(items: list[str], language: Language) -> list[str]:
    """Remove leading numbers. Where they may be ordinals, only if they number the whole list."""
    if language in _ORDINAL_PERIOD_LANGUAGES and not _is_numbered_list(items):
        return items
    return [_LIST_NUMBER.sub("", item) for item in items]


def _is_numbered_list(items: list[str]) -> bool:
    matches = [_LIST_NUMBER.match(item) for item in items]
    numbers = [int(match["number"]) for match in matches if match]
    return numbers == list(range(1, len(items) + 1))

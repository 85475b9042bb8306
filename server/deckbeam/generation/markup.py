"""Removes the Markdown and list markers that models add to plain text."""

import regex

from deckbeam.languages import Language
from deckbeam.text import normalize_text

_BLOCK_MARKERS = regex.compile(
    r"""
    ^(?:
        [•◦▪●‣・] \s*
      | (?: [*—] | \#{2,6} ) (?: \s+ | $ )
      | [-+–] (?! \s+ \p{Sc}? \[? \d ) (?: \s+ | $ )       # not the sign in "- 5 %"
      | \# (?! \s+ (?: \p{Ll} | \d+$ ) ) (?: \s+ | $ )     # not "# of users" or "# 1"
      | > (?! \s+ [A-Z]{1,3} \p{Sc}? \s* \d ) \s+ (?=\p{L})  # not "> 50%" or "> USD 5m"
    )+
    """,
    regex.VERBOSE,
)
# The boundaries keep arithmetic such as (a+b)*c*d, and code such as COUNT(*) or __init__.
_INLINE_MARKUP = regex.compile(
    r"""
      `+ (?P<code> [^`]+ ) `+
    | !?\[ (?P<text> [^\[\]]+ ) \]\(https?://[^\s)]+\)
    | (?<![A-Za-z0-9*/)\]]) (?P<marker> \*{2,3} ) (?P<text> [^\s*/].*? )
      (?<!\s\**) (?P=marker) (?!\*)
    | (?<![\w*/)\]]) \* (?P<text> [^\s*/).,].*? ) (?<!\s\**) \* (?![A-Za-z0-9*])
    | (?<!\w) (?!__(?:[a-z]+|[A-Z]+)__) (?P<marker> __? ) (?P<text> [^\s_][^_]* )
      (?<!\s) (?P=marker) (?!\w)
    """,
    regex.VERBOSE,
)
_LIST_DASH = regex.compile(r"^[-–]\s+")
_LIST_NUMBER = regex.compile(r"^\(?(?P<number>\d{1,2})(?:[.)]\s+|[．、）](?!\d)\s*)")
_LIST_LABEL = regex.compile(r"^(?:[a-e]\)\s+|[①-⑳]\s*|Slide \d+:\s+)")
_WORD = regex.compile(r"\p{L}+")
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


def remove_markup(text: str) -> str:
    """Return `text` as one line of plain text."""
    lines = [_BLOCK_MARKERS.sub("", line) for line in text.splitlines()]
    return normalize_text(_remove_inline_markup(" ".join(lines)))


def remove_list_markup(items: list[str], language: Language) -> list[str]:
    """Like `remove_markup`, and also remove the markers that only the whole list identifies."""
    # A dash before a number is a minus sign, unless every item starts with a dash.
    if all(_LIST_DASH.match(item) for item in items if item):
        items = [_LIST_DASH.sub("", item) for item in items]
    plain_items = [_LIST_LABEL.sub("", remove_markup(item)) for item in items]
    if language in _ORDINAL_PERIOD_LANGUAGES and not _is_numbered_list(plain_items):
        return plain_items
    return [_LIST_NUMBER.sub("", item) for item in plain_items]


def _remove_inline_markup(text: str) -> str:
    """Unwrap emphasis and links recursively. The content of a code span is literal."""
    return _INLINE_MARKUP.sub(
        lambda match: match["code"] or _remove_inline_markup(match["text"]), text
    )


def _is_numbered_list(items: list[str]) -> bool:
    matches = [_LIST_NUMBER.match(item) for item in items if item]
    numbers = [int(match["number"]) for match in matches if match]
    # Consecutive numbers before the same noun are ordinals: "1. Quartal", "2. Quartal".
    first_words = {word for item in items for word in _WORD.findall(item)[:1]}
    return numbers == list(range(1, len(matches) + 1)) and len(first_words) > 1

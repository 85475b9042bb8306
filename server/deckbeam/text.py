"""Unicode-aware text normalization."""

import regex

# No-break and ideographic spaces are deliberate typography in French and Japanese.
_COLLAPSIBLE_WHITESPACE = regex.compile(r"[^\S\u00a0\u202f\u3000]+")
_UNPRINTABLE = regex.compile(r"(?!\s)[\p{Control}\p{Surrogate}\p{Noncharacter_Code_Point}]")


def normalize_text(text: str) -> str:
    """Return `text` as one trimmed line, without characters that XML or UTF-8 cannot hold."""
    return _COLLAPSIBLE_WHITESPACE.sub(" ", _UNPRINTABLE.sub("", text)).strip()

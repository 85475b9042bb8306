"""Unicode-aware text normalization. Every length is in code points."""

import regex

# No-break and ideographic spaces are deliberate typography in French and Japanese.
_COLLAPSIBLE_WHITESPACE = regex.compile(r"[^\S\u00a0\u202f\u3000]+")
_UNPRINTABLE = regex.compile(r"(?!\s)[\p{Control}\p{Surrogate}\p{Noncharacter_Code_Point}]")
_GRAPHEME = regex.compile(r"\X")
# Chinese, Japanese and Thai do not separate words, so any of their graphemes may end a text.
_WORD_BOUNDARY = regex.compile(r"(?=\s)|(?<=[\p{Han}\p{Hiragana}\p{Katakana}\p{Thai}])")
_TRAILING_SEPARATORS = regex.compile(r"(?<=\S)[\s,;:،؛、，；：–—-]+$")


def normalize_text(text: str) -> str:
    """Return `text` as one trimmed line, without characters that XML or UTF-8 cannot hold."""
    return _COLLAPSIBLE_WHITESPACE.sub(" ", _UNPRINTABLE.sub("", text)).strip()


def truncate_text(text: str, max_length: int) -> str:
    """Cut `text` to `max_length` at a word boundary, or else at a grapheme boundary."""
    if len(text) <= max_length:
        return text
    graphemes = _GRAPHEME.finditer(text, endpos=max_length + 1)
    grapheme_offsets = [grapheme.start() for grapheme in graphemes]
    word_offsets = [offset for offset in grapheme_offsets if _WORD_BOUNDARY.match(text, offset)]
    end_offset = max(word_offsets or grapheme_offsets)
    return _TRAILING_SEPARATORS.sub("", text[:end_offset])

"""Shortens model text to its limit without changing a figure. Every length is in code points."""

import regex

_ELLIPSIS = "…"
_GRAPHEME = regex.compile(r"\X")
# Chinese, Japanese and Thai do not separate words, so any of their graphemes may end a text.
_WORD_END = regex.compile(r"(?=\s)|(?<=[\p{Han}\p{Hiragana}\p{Katakana}\p{Thai}])")
# A cut here would turn "$2.5 trillion", "1 250 000" or "1億2500万" into another figure.
_NUMBER_END = regex.compile(r"(?<=(?<![\p{Latin}\d])\d+[百千万萬億亿兆천만억조]*)")
_SENTENCE_END = regex.compile(r"(?<!\d)\p{Sentence_Terminal}(?=\s)|[。！？]")
_TRAILING_SEPARATORS = regex.compile(r"(?<=\S)[\s,;:،؛、，；：–—-]+$")


def truncate_text(text: str, max_length: int) -> str:
    """Cut `text` after a word that is not a number, else after any word, else after a grapheme."""
    if len(text) <= max_length:
        return text
    graphemes = _GRAPHEME.finditer(text, endpos=max_length + 1)
    grapheme_offsets = [grapheme.start() for grapheme in graphemes]
    word_offsets = [offset for offset in grapheme_offsets if _WORD_END.match(text, offset)]
    safe_offsets = [offset for offset in word_offsets if not _NUMBER_END.match(text, offset)]
    end_offset = max(safe_offsets or word_offsets or grapheme_offsets)
    return _TRAILING_SEPARATORS.sub("", text[:end_offset])


def truncate_with_ellipsis(text: str, max_length: int) -> str:
    """Mark the cut, so that the first part of a statement is not read as all of it."""
    if len(text) <= max_length:
        return text
    return truncate_text(text, max_length - len(_ELLIPSIS)) + _ELLIPSIS


def truncate_at_sentence(text: str, max_length: int) -> str:
    """Drop whole sentences, unless less than half of `max_length` would remain."""
    if len(text) <= max_length:
        return text
    end_offsets = [match.end() for match in _SENTENCE_END.finditer(text, pos=max_length // 2)]
    end_offset = max((offset for offset in end_offsets if offset <= max_length), default=0)
    return text[:end_offset] or truncate_with_ellipsis(text, max_length)

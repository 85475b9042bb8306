"""Rejects model output that is clearly in another language than the requested one.

A false rejection can fail a correct deck, so every doubtful text passes.
"""

from collections.abc import Callable

import regex
from py3langid.langid import MODEL_FILE, LanguageIdentifier

from deckbeam.generation.text_model import InvalidOutputError
from deckbeam.languages import Language

# Takes the texts of one model answer, grouped by role, and raises InvalidOutputError.
LanguageCheck = Callable[[list[list[str]], Language], None]

_MIN_LETTER_BYTE_COUNT = 60
_MAX_FOREIGN_PROBABILITY = 0.01
_MIN_MATCH_PROBABILITY = 0.5
_DETECTOR_CODES = {
    Language.NORWEGIAN_BOKMAL: "no",
    Language.SIMPLIFIED_CHINESE: "zh",
    Language.TRADITIONAL_CHINESE: "zh",
}
_RELATED_CODE_GROUPS = [
    {"ar", "fa"},
    {"cs", "pl"},
    {"da", "no", "sv"},
    {"de", "nl"},
    {"es", "it", "pt"},
    {"id", "ms"},
    {"ja", "zh"},
    {"ru", "uk"},
]
_NON_LETTERS = regex.compile(r"[^\p{Letter}\p{Mark}]+")
_LOWERCASE_WORD = regex.compile(r"[\p{Lowercase_Letter}'’]+[.,;:!?]?")


class LanguageDetector:
    def __init__(self) -> None:
        self._identifier = LanguageIdentifier.from_model_file(MODEL_FILE, norm_probs=True)
        self._identifier.set_languages({_get_detector_code(language) for language in Language})

    def check_language(self, text_groups: list[list[str]], language: Language) -> None:
        """Raise if the whole answer, or the prose of one group, is not in `language`."""
        all_texts = [text for texts in text_groups for text in texts]
        prose_groups = [list(filter(_is_prose, texts)) for texts in text_groups]
        if any(self._is_foreign(texts, language) for texts in [all_texts, *prose_groups]):
            raise InvalidOutputError(f"The text is not in {language.english_name}")

    def _is_foreign(self, texts: list[str], language: Language) -> bool:
        joined_text = " ".join(texts)
        return (
            # UTF-8 bytes are the detector's unit, and give a Han character its greater weight.
            len(_NON_LETTERS.sub("", joined_text).encode()) >= _MIN_LETTER_BYTE_COUNT
            and self._get_probability(joined_text, language) < _MAX_FOREIGN_PROBABILITY
            and all(
                self._get_probability(text, language) < _MIN_MATCH_PROBABILITY for text in texts
            )
        )

    def _get_probability(self, text: str, language: Language) -> float:
        """Return the probability that `text` is in `language` or a closely related one."""
        code = _get_detector_code(language)
        related_codes = next((codes for codes in _RELATED_CODE_GROUPS if code in codes), {code})
        probabilities: dict[str, float] = dict(self._identifier.rank(text))
        return sum(probabilities[related_code] for related_code in related_codes)


def _get_detector_code(language: Language) -> str:
    return _DETECTOR_CODES.get(language, language.value)


def _is_prose(text: str) -> bool:
    """Tell sentence case from names ("Google Cloud Run") and code ("git push origin main")."""
    words = text.split()
    lowercase_word_count = sum(bool(_LOWERCASE_WORD.fullmatch(word)) for word in words)
    return lowercase_word_count > max(2, len(words) / 2) and words[0][0].isupper()

"""Enforces the fields and limits of a layout on the slide that the model drafted."""

import re

from deckbeam.generation.drafts import SlideDraft
from deckbeam.generation.markup import remove_list_markup, remove_markup
from deckbeam.generation.outline import PlannedSlide
from deckbeam.generation.output_schemas import LAYOUT_PROPERTIES
from deckbeam.generation.text_model import InvalidOutputError
from deckbeam.generation.truncation import (
    truncate_at_sentence,
    truncate_text,
    truncate_with_ellipsis,
)
from deckbeam.languages import Language
from deckbeam.schemas import (
    MAX_HEADING_LENGTH,
    MAX_PHOTO_KEYWORD_LENGTH,
    MAX_POINT_COUNT,
    MAX_POINT_LENGTH,
    MAX_QUOTE_AUTHOR_LENGTH,
    MAX_QUOTE_TEXT_LENGTH,
    MAX_SPEAKER_NOTES_LENGTH,
    MAX_STAT_LABEL_LENGTH,
    MAX_STAT_VALUE_LENGTH,
    MAX_SUBHEADING_LENGTH,
    Layout,
    SlideEvent,
)

_OPTIONAL_FIELD_NAMES = {"subheading", "quoteAuthor", "speakerNotes"}
# The app asks the presenter to fill in text in square brackets.
_BLANK_STAT_VALUE = "[00]"
_ENCLOSED_QUOTATION = re.compile(
    r'^(?:["“”„«»「『]\s*([^"“”„«»「」『』]+?)\s*["“”«»」』]|‘([^‘]+)’)(?=[.。]?$)'
)
_ABSENT_AUTHOR_NAMES = {"none", "unknown", "anonymous"}


def repair_slide(draft: SlideDraft, planned_slide: PlannedSlide, language: Language) -> SlideEvent:
    """Return the fields of the planned layout, as plain text within their limits."""
    heading = planned_slide.heading
    if planned_slide.needs_heading:
        heading = truncate_text(remove_markup(draft.heading), MAX_HEADING_LENGTH) or heading
    cleaned_fields = _clean_fields(draft, heading, language)
    field_names = {*LAYOUT_PROPERTIES[planned_slide.layout], "speakerNotes"}
    fields = {name: cleaned_fields[name] for name in field_names if cleaned_fields[name]}
    if missing_names := sorted(field_names - fields.keys() - _OPTIONAL_FIELD_NAMES):
        raise InvalidOutputError(f"The slide has no text in {', '.join(missing_names)}")
    return SlideEvent(
        position=planned_slide.position, layout=planned_slide.layout, heading=heading, **fields
    )


def find_slide_defect(draft: SlideDraft, layout: Layout) -> str | None:
    """Describe a fault that `repair_slide` tolerates, but that only the model can correct."""
    if not remove_markup(draft.speaker_notes):
        return "The slide has no text in speakerNotes"
    value_length = len(remove_markup(draft.stat_value))
    if layout is Layout.BIG_STAT and not 1 <= value_length <= MAX_STAT_VALUE_LENGTH:
        return f"statValue has {value_length} characters, expected 1 to {MAX_STAT_VALUE_LENGTH}"
    return None


def _clean_fields(
    draft: SlideDraft, heading: str, language: Language
) -> dict[str, str | list[str]]:
    photo_keyword = remove_markup(draft.photo_keyword) or heading
    quote_author = _clean_quote_author(draft.quote_author)
    speaker_notes = remove_markup(draft.speaker_notes)
    return {
        "subheading": _clean_text(draft.subheading, MAX_SUBHEADING_LENGTH),
        "points": _clean_points(draft.points, language),
        "statValue": _clean_stat_value(draft.stat_value),
        "statLabel": _clean_stat_label(draft.stat_label, draft.stat_value),
        "quoteText": _clean_quote_text(draft.quote_text, quote_author),
        "quoteAuthor": quote_author,
        "photoKeyword": truncate_text(photo_keyword, MAX_PHOTO_KEYWORD_LENGTH),
        "speakerNotes": truncate_at_sentence(speaker_notes, MAX_SPEAKER_NOTES_LENGTH),
    }


def _clean_text(text: str, max_length: int) -> str:
    return truncate_with_ellipsis(remove_markup(text), max_length)


def _clean_points(points: list[str], language: Language) -> list[str]:
    plain_points = [point for point in remove_list_markup(points, language) if point]
    return [
        truncate_with_ellipsis(point, MAX_POINT_LENGTH) for point in plain_points[:MAX_POINT_COUNT]
    ]


def _clean_stat_value(stat_value: str) -> str:
    # A statistic is never a list item, so the dash of "- USD 5m" is its sign.
    signed_value = re.sub(r"^([-+–])\s+", r"\1", stat_value)
    return _clean_text(signed_value, MAX_STAT_VALUE_LENGTH) or _BLANK_STAT_VALUE


def _clean_stat_label(stat_label: str, stat_value: str) -> str:
    plain_label, plain_value = remove_markup(stat_label), remove_markup(stat_value)
    # A cut statistic is another figure, so the label states it in full.
    if plain_label and len(plain_value) > MAX_STAT_VALUE_LENGTH:
        plain_label = f"{plain_value}: {plain_label}"
    return truncate_with_ellipsis(plain_label, MAX_STAT_LABEL_LENGTH)


def _clean_quote_text(quote_text: str, quote_author: str) -> str:
    # The slide design draws its own quotation mark, and the author in a separate text box.
    attribution = rf"\s*[-–—]+\s*{re.escape(quote_author)}$"
    quotation = re.sub(attribution, "", remove_markup(quote_text))
    unquoted_text = _ENCLOSED_QUOTATION.sub(r"\1\2", quotation)
    return truncate_with_ellipsis(unquoted_text.strip(), MAX_QUOTE_TEXT_LENGTH)


def _clean_quote_author(quote_author: str) -> str:
    name = _clean_text(quote_author.lstrip("-–— "), MAX_QUOTE_AUTHOR_LENGTH)
    return "" if name.lower() in _ABSENT_AUTHOR_NAMES else name

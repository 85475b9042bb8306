"""Enforces the fields and limits of a layout on the slide that the model drafted."""

import re

from deckbeam.generation.drafts import SlideDraft
from deckbeam.generation.markup import clean_text, remove_list_numbers, remove_markup
from deckbeam.generation.outline import PlannedSlide
from deckbeam.generation.output_schemas import LAYOUT_PROPERTIES
from deckbeam.generation.text_model import InvalidOutputError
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
    SlideEvent,
)
from deckbeam.text import truncate_text

_OPTIONAL_FIELD_NAMES = {"subheading", "quoteAuthor"}
_ENCLOSED_QUOTATION = re.compile(r'^["“„«»「『]\s*([^"“”„«»「」『』]+?)\s*["“”«»」』]$')
_ABSENT_AUTHOR_NAMES = {"none", "n/a", "unknown", "anonymous"}


def repair_slide(draft: SlideDraft, planned_slide: PlannedSlide, language: Language) -> SlideEvent:
    """Return the fields of the planned layout, as plain text within their limits."""
    heading = planned_slide.heading
    if planned_slide.needs_heading:
        heading = clean_text(draft.heading, MAX_HEADING_LENGTH) or heading
    cleaned_fields = _clean_fields(draft, heading, language)
    field_names = {*LAYOUT_PROPERTIES[planned_slide.layout], "speakerNotes"}
    fields = {name: cleaned_fields[name] for name in field_names if cleaned_fields[name]}
    if missing_names := sorted(field_names - fields.keys() - _OPTIONAL_FIELD_NAMES):
        raise InvalidOutputError(f"The slide has no text in {', '.join(missing_names)}")
    return SlideEvent(
        position=planned_slide.position, layout=planned_slide.layout, heading=heading, **fields
    )


def _clean_fields(
    draft: SlideDraft, heading: str, language: Language
) -> dict[str, str | list[str]]:
    photo_keyword = remove_markup(draft.photo_keyword) or heading
    return {
        "subheading": clean_text(draft.subheading, MAX_SUBHEADING_LENGTH),
        "points": _clean_points(draft.points, language),
        "statValue": _clean_stat_value(draft.stat_value),
        "statLabel": clean_text(draft.stat_label, MAX_STAT_LABEL_LENGTH),
        "quoteText": _clean_quote_text(draft.quote_text),
        "quoteAuthor": _clean_quote_author(draft.quote_author),
        "photoKeyword": truncate_text(photo_keyword, MAX_PHOTO_KEYWORD_LENGTH),
        "speakerNotes": clean_text(draft.speaker_notes, MAX_SPEAKER_NOTES_LENGTH),
    }


def _clean_points(points: list[str], language: Language) -> list[str]:
    plain_points = remove_list_numbers([remove_markup(point) for point in points], language)
    truncated_points = [truncate_text(point, MAX_POINT_LENGTH) for point in plain_points]
    return [point for point in truncated_points if point][:MAX_POINT_COUNT]


def _clean_stat_value(stat_value: str) -> str:
    # Attaching a sign to its number keeps "- 5%" from being read as a list item.
    plain_value = remove_markup(re.sub(r"^([-+–])\s+", r"\1", stat_value))
    if len(plain_value) <= MAX_STAT_VALUE_LENGTH:
        return plain_value
    # Without the ellipsis, "1,500 million" would become the different figure "1,500".
    return truncate_text(plain_value, MAX_STAT_VALUE_LENGTH - 1) + "…"


def _clean_quote_text(quote_text: str) -> str:
    # The slide design draws its own quotation mark.
    unquoted_text = _ENCLOSED_QUOTATION.sub(r"\1", remove_markup(quote_text))
    return truncate_text(unquoted_text.strip(), MAX_QUOTE_TEXT_LENGTH)


def _clean_quote_author(quote_author: str) -> str:
    name = clean_text(quote_author.lstrip("-–— "), MAX_QUOTE_AUTHOR_LENGTH)
    return "" if name.lower() in _ABSENT_AUTHOR_NAMES else name

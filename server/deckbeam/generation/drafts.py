"""The outline and the slides as a model writes them, before any repair."""

import re
from collections.abc import Iterable
from typing import Annotated, TypeVar

from pydantic import BaseModel, BeforeValidator, Field, ValidationError, model_validator
from pydantic.alias_generators import to_snake

from deckbeam.errors import TopicRefusedError
from deckbeam.generation.json_extraction import find_json_values, remove_reasoning
from deckbeam.generation.text_model import InvalidOutputError
from deckbeam.schemas import Layout
from deckbeam.text import normalize_text

_PROSE_REFUSAL = re.compile(
    r"\bI(?: can['’]?t| cannot| won['’]t| will not|(?:['’]m| am) (?:unable|not able) to)\b"
)
# The comparison is case-sensitive, because "Null" is German for zero.
_NULL_STRINGS = ("null", "NULL", "n/a", "N/A")
_LAYOUTS_BY_NAME = {
    **{layout.lower(): layout for layout in Layout},
    "cover": Layout.TITLE,
    "stat": Layout.BIG_STAT,
    "statistic": Layout.BIG_STAT,
    "quotation": Layout.QUOTE,
    "image": Layout.PHOTO_SPLIT,
    "photo": Layout.PHOTO_SPLIT,
    "conclusion": Layout.CLOSING,
}


def _coerce_text(value: object) -> object:
    """Normalize each line of `value`. The line breaks stay, since a list marker may follow each."""
    if value is None:
        return ""
    if isinstance(value, list) and all(isinstance(line, str) for line in value):
        value = "\n".join(value)
    if isinstance(value, str):
        return "\n".join(map(normalize_text, value.splitlines())).strip()
    return value


def _coerce_nullable_text(value: object) -> object:
    return "" if value in _NULL_STRINGS else _coerce_text(value)


def _coerce_points(value: object) -> object:
    match value:
        case str(lines) | [str(lines)]:
            return lines.splitlines()
        case _:
            return value or []


def _coerce_layout(value: object) -> Layout:
    name = re.sub(r"[\W_]", "", str(value)).lower().removesuffix("slide")
    return _LAYOUTS_BY_NAME.get(name, Layout.BULLETS)


_Text = Annotated[str, BeforeValidator(_coerce_text)]
_NullableText = Annotated[str, BeforeValidator(_coerce_nullable_text)]


class _Draft(BaseModel, hide_input_in_errors=True):
    @model_validator(mode="before")
    @classmethod
    def normalize_keys(cls, value: object) -> object:
        if isinstance(value, dict):
            return {to_snake(key): item for key, item in value.items()}
        return value


class OutlineEntry(_Draft):
    section: _NullableText = ""
    layout: Annotated[Layout, BeforeValidator(_coerce_layout)] = Layout.BULLETS
    heading: _Text = ""


class OutlineDraft(_Draft):
    slides: list[OutlineEntry]


class SlideDraft(_Draft):
    heading: _Text = ""
    subheading: _NullableText = ""
    points: Annotated[list[_Text], BeforeValidator(_coerce_points)] = Field(default_factory=list)
    stat_value: _NullableText = ""
    stat_label: _NullableText = ""
    quote_text: _NullableText = ""
    quote_author: _NullableText = ""
    photo_keyword: _NullableText = ""
    speaker_notes: _NullableText = ""


DraftT = TypeVar("DraftT", bound=_Draft)


def parse_outline_draft(output: str) -> OutlineDraft:
    """Return the array in `output` that has headings, under whichever key it is."""
    answer = remove_reasoning(output)
    if _is_refusal(answer):
        raise TopicRefusedError
    drafts = _parse_drafts(({"slides": value} for value in find_json_values(answer)), OutlineDraft)
    outlines = [draft for draft in drafts if any(entry.heading for entry in draft.slides)]
    entries = [entry for outline in outlines for entry in outline.slides]
    # Arrays that share one title slide are the sections of one outline.
    if sum(entry.layout is Layout.TITLE for entry in entries) == 1:
        return OutlineDraft(slides=entries)
    return _get_only_draft(outlines)


def parse_slide_draft(output: str) -> SlideDraft:
    """Return the object in `output` that has speaker notes, or else any other slide field."""
    drafts = _parse_drafts(find_json_values(remove_reasoning(output)), SlideDraft)
    return _get_only_draft(
        [draft for draft in drafts if draft.speaker_notes]
        or [draft for draft in drafts if draft != SlideDraft()]
    )


def _is_refusal(answer: str) -> bool:
    if "{" not in answer:
        return bool(_PROSE_REFUSAL.search(answer))
    return any(
        isinstance(value, dict) and str(value.get("decision")).lower() == "refuse"
        for value in find_json_values(answer)
    )


def _parse_drafts(values: Iterable[object], draft_class: type[DraftT]) -> list[DraftT]:
    drafts = []
    for value in values:
        try:
            drafts.append(draft_class.model_validate(value))
        except ValidationError:
            continue
    return drafts


def _get_only_draft(drafts: list[DraftT]) -> DraftT:
    if not drafts:
        raise InvalidOutputError("The output contains no JSON object that matches the schema")
    # Taking the first of several would put one slide's text under the heading of another.
    if any(draft != drafts[0] for draft in drafts):
        raise InvalidOutputError(
            f"The output contains {len(drafts)} JSON objects that match the schema, instead of 1"
        )
    return drafts[0]

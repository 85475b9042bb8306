"""Lenient parsing of model output, since some servers treat `response_format` as a hint."""

import json
import re
from collections.abc import Iterator
from typing import Annotated, TypeVar

from pydantic import BeforeValidator, ConfigDict, Field, ValidationError

from deckbeam.errors import TopicRefusedError
from deckbeam.generation.text_model import InvalidOutputError
from deckbeam.schemas import CamelCaseModel, Layout
from deckbeam.text import normalize_text

_JSON_DECODER = json.JSONDecoder(strict=False)
_PROSE_REFUSAL = re.compile(
    r"\bI(?: can['’]?t| cannot| won['’]t| will not|(?:['’]m| am) (?:unable|not able) to)\b"
)
_LAYOUTS_BY_NAME = {layout.lower(): layout for layout in Layout}


def _coerce_text(value: object) -> object:
    if value is None:
        return ""
    return normalize_text(value) if isinstance(value, str) else value


def _coerce_nullable_text(value: object) -> object:
    # Small models write null as a string.
    return "" if value == "null" else _coerce_text(value)


def _coerce_points(value: object) -> object:
    return value.splitlines() if isinstance(value, str) else value or []


def _coerce_layout(value: object) -> Layout:
    return _LAYOUTS_BY_NAME.get(re.sub(r"[\W_]", "", str(value)).lower(), Layout.BULLETS)


_Text = Annotated[str, BeforeValidator(_coerce_text)]
_NullableText = Annotated[str, BeforeValidator(_coerce_nullable_text)]


class _Draft(CamelCaseModel):
    model_config = ConfigDict(coerce_numbers_to_str=True)


class OutlineEntry(_Draft):
    section: _NullableText = ""
    layout: Annotated[Layout, BeforeValidator(_coerce_layout)] = Layout.BULLETS
    heading: _Text = ""


class OutlineDraft(_Draft):
    slides: list[OutlineEntry]


class SlideDraft(_Draft):
    heading: _Text = ""
    subheading: _Text = ""
    points: Annotated[list[_Text], BeforeValidator(_coerce_points)] = Field(default_factory=list)
    stat_value: _Text = ""
    stat_label: _Text = ""
    quote_text: _Text = ""
    quote_author: _NullableText = ""
    photo_keyword: _Text = ""
    speaker_notes: _Text


DraftT = TypeVar("DraftT", bound=_Draft)


def parse_outline_draft(output: str) -> OutlineDraft:
    answer = _remove_reasoning(output)
    if _is_refusal(answer):
        raise TopicRefusedError
    return _parse_draft(answer, OutlineDraft)


def parse_slide_draft(output: str) -> SlideDraft:
    return _parse_draft(_remove_reasoning(output), SlideDraft)


def _remove_reasoning(output: str) -> str:
    """Drop an inline reasoning block. Some chat templates put its opening tag in the prompt."""
    if output.lstrip().startswith("{"):
        return output
    return output.split("</think>", maxsplit=1)[-1]


def _is_refusal(answer: str) -> bool:
    if "{" not in answer:
        return bool(_PROSE_REFUSAL.search(answer))
    return next(_find_json_objects(answer), {}).get("decision") == "refuse"


def _parse_draft(answer: str, draft_class: type[DraftT]) -> DraftT:
    for json_object in _find_json_objects(answer):
        try:
            return draft_class.model_validate(json_object)
        except ValidationError:
            continue
    raise InvalidOutputError("The output contains no JSON object that matches the schema")


def _find_json_objects(text: str) -> Iterator[dict[str, object]]:
    """Yield each object in `text`, also inside prose, a code fence or a wrapper object."""
    for opening_brace in re.finditer(r"\{", text):
        try:
            yield _JSON_DECODER.raw_decode(text, opening_brace.start())[0]
        except (ValueError, RecursionError):
            continue

"""Answers the pipeline's prompts from the decks in sample_decks/."""

import json
import tomllib
from functools import cache
from pathlib import Path

from deckbeam.languages import Language
from deckbeam.schemas import CamelCaseModel

SampleSlide = dict[str, object]

_SAMPLE_DECKS_DIRECTORY = Path(__file__).parent / "sample_decks"
_OUTLINE_KEYS = ("section", "layout", "heading")
_SLIDE_NAMES_BY_COUNT = {
    6: "title relevance people questions plan closing",
    10: "title relevance people baseline example effort habits action plan closing",
    15: (
        "title relevance people myths baseline assumptions questions example"
        " effort habits teamwork action plan results closing"
    ),
}


class PromptData(CamelCaseModel):
    """The JSON object on the first line of each user message."""

    topic: str
    language: Language
    slide_count: int
    # None in the outline prompt.
    slide_number: int | None = None


def parse_prompt_data(user_message: str) -> PromptData:
    return PromptData.model_validate_json(user_message.partition("\n")[0])


def get_sample_slides(data: PromptData) -> list[SampleSlide]:
    deck = _load_sample_deck(data.language)
    title, *other_slides = [deck[name] for name in _SLIDE_NAMES_BY_COUNT[data.slide_count].split()]
    return [{**title, "heading": data.topic}, *other_slides]


def build_sample_output(data: PromptData) -> str:
    """Return the JSON that a model would write for the prompt that contains `data`."""
    slides = get_sample_slides(data)
    if data.slide_number is None:
        return serialize_output({"decision": "write", "slides": _build_outline_entries(slides)})
    slide = slides[data.slide_number - 1]
    return serialize_output({key: slide[key] for key in slide if key not in _OUTLINE_KEYS})


def serialize_output(output: object) -> str:
    return json.dumps(output, ensure_ascii=False, separators=(",", ":"))


def _build_outline_entries(slides: list[SampleSlide]) -> list[SampleSlide]:
    entries = []
    previous_section = None
    for slide in slides:
        section = None if slide["section"] == previous_section else slide["section"]
        entries.append({"section": section, "layout": slide["layout"], "heading": slide["heading"]})
        previous_section = slide["section"]
    return entries


@cache
def _load_sample_deck(language: Language) -> dict[str, SampleSlide]:
    path = _SAMPLE_DECKS_DIRECTORY / f"{language}.toml"
    if not path.exists():
        return _load_sample_deck(Language.ENGLISH)
    return tomllib.loads(path.read_text(encoding="utf-8"))

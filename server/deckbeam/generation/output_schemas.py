"""JSON schemas for model output, within the subset that strict mode supports on every server.

They use no `$ref`, which llama.cpp resolves unreliably, and no `maxLength`, which makes a
constrained decoder stop in the middle of a word. The prompts state the lengths.
"""

from deckbeam.generation.outline import PlannedSlide
from deckbeam.generation.text_model import JsonSchema
from deckbeam.schemas import Layout

_TEXT: JsonSchema = {"type": "string"}
_NULLABLE_TEXT: JsonSchema = {"type": ["string", "null"]}
_POINTS: JsonSchema = {"type": "array", "items": _TEXT, "minItems": 3, "maxItems": 4}

LAYOUT_PROPERTIES: dict[Layout, dict[str, JsonSchema]] = {
    Layout.TITLE: {"subheading": _TEXT},
    Layout.BULLETS: {"subheading": _TEXT, "points": _POINTS},
    Layout.BIG_STAT: {"statValue": _TEXT, "statLabel": _TEXT, "subheading": _TEXT},
    Layout.QUOTE: {"quoteText": _TEXT, "quoteAuthor": _NULLABLE_TEXT},
    Layout.PHOTO_SPLIT: {"points": _POINTS, "photoKeyword": _TEXT},
    Layout.CLOSING: {"subheading": _TEXT},
}


def build_outline_schema(slide_count: int) -> JsonSchema:
    layout_schema: JsonSchema = {"type": "string", "enum": list(Layout)}
    entry_schema = _build_object_schema(
        {"section": _NULLABLE_TEXT, "layout": layout_schema, "heading": _TEXT}
    )
    return _build_object_schema(
        {
            # A constrained decoder has no other way to refuse a topic.
            "decision": {"type": "string", "enum": ["write", "refuse"]},
            "slides": {
                "type": "array",
                "items": entry_schema,
                "minItems": slide_count,
                "maxItems": slide_count,
            },
        }
    )


def build_slide_schema(slide: PlannedSlide) -> JsonSchema:
    heading_properties = {"heading": _TEXT} if slide.needs_heading else {}
    return _build_object_schema(
        {**heading_properties, **LAYOUT_PROPERTIES[slide.layout], "speakerNotes": _TEXT}
    )


def _build_object_schema(properties: dict[str, JsonSchema]) -> JsonSchema:
    return {
        "type": "object",
        "properties": properties,
        "required": list(properties),
        "additionalProperties": False,
    }

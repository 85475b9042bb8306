"""The request, response and event bodies of the HTTP API."""

from enum import StrEnum
from typing import Annotated, ClassVar
from uuid import UUID

from pydantic import BaseModel, ConfigDict, Field, field_validator
from pydantic.alias_generators import to_camel

from deckbeam.languages import Language
from deckbeam.text import normalize_text

MAX_HEADING_LENGTH = 90
MAX_SUBHEADING_LENGTH = 140
MAX_POINT_COUNT = 5
MAX_POINT_LENGTH = 120
MAX_STAT_VALUE_LENGTH = 12
MAX_STAT_LABEL_LENGTH = 80
MAX_QUOTE_TEXT_LENGTH = 240
MAX_QUOTE_AUTHOR_LENGTH = 60
MAX_PHOTO_KEYWORD_LENGTH = 60
MAX_SPEAKER_NOTES_LENGTH = 600


class Style(StrEnum):
    MINIMAL = "minimal"
    BOLD = "bold"
    EDITORIAL = "editorial"
    VIBRANT = "vibrant"


class Length(StrEnum):
    """short: 6 slides. medium: 10 slides. long: 15 slides, Pro only."""

    SHORT = "short"
    MEDIUM = "medium"
    LONG = "long"

    @property
    def slide_count(self) -> int:
        return {Length.SHORT: 6, Length.MEDIUM: 10, Length.LONG: 15}[self]


class Layout(StrEnum):
    TITLE = "title"
    BULLETS = "bullets"
    BIG_STAT = "bigStat"
    QUOTE = "quote"
    PHOTO_SPLIT = "photoSplit"
    CLOSING = "closing"


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalid_request"
    PRO_REQUIRED = "pro_required"
    TOPIC_REFUSED = "topic_refused"
    DAILY_LIMIT_REACHED = "daily_limit_reached"
    RATE_LIMITED = "rate_limited"
    MODEL_ERROR = "model_error"
    UNAVAILABLE = "unavailable"
    TIMEOUT = "timeout"


class CamelCaseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        json_schema_serialization_defaults_required=True,
        # A validation error can reach the log, which must not contain topics or slide text.
        hide_input_in_errors=True,
    )


class GenerateRequest(CamelCaseModel):
    model_config = ConfigDict(extra="forbid", validate_by_name=False)

    topic: str = Field(
        min_length=3,
        max_length=200,
        description="Trimmed and joined into one line before its length is checked.",
    )
    language: Language
    style: Style
    length: Length
    install_id: UUID = Field(description="Anonymous identifier that keys the free quota.")

    @field_validator("topic", mode="before")
    @classmethod
    def normalize_topic(cls, topic: object) -> object:
        return normalize_text(topic) if isinstance(topic, str) else topic


class SlideContent(CamelCaseModel):
    """The text of one slide. A field that the layout does not use is null, or an empty array."""

    layout: Layout
    heading: str = Field(min_length=1, max_length=MAX_HEADING_LENGTH)
    subheading: str | None = Field(default=None, max_length=MAX_SUBHEADING_LENGTH)
    points: list[Annotated[str, Field(max_length=MAX_POINT_LENGTH)]] = Field(
        default_factory=list, max_length=MAX_POINT_COUNT
    )
    stat_value: str | None = Field(default=None, max_length=MAX_STAT_VALUE_LENGTH)
    stat_label: str | None = Field(default=None, max_length=MAX_STAT_LABEL_LENGTH)
    quote_text: str | None = Field(default=None, max_length=MAX_QUOTE_TEXT_LENGTH)
    quote_author: str | None = Field(default=None, max_length=MAX_QUOTE_AUTHOR_LENGTH)
    photo_keyword: str | None = Field(default=None, max_length=MAX_PHOTO_KEYWORD_LENGTH)
    speaker_notes: str | None = Field(default=None, max_length=MAX_SPEAKER_NOTES_LENGTH)


class GenerateResponse(CamelCaseModel):
    slides: list[SlideContent]


class OutlineSlide(CamelCaseModel):
    position: int = Field(ge=0)
    layout: Layout
    heading: str = Field(min_length=1, max_length=MAX_HEADING_LENGTH)


class OutlineSection(CamelCaseModel):
    title: str = Field(min_length=1, max_length=MAX_HEADING_LENGTH)
    slides: list[OutlineSlide]


class OutlineEvent(CamelCaseModel):
    """Data of the `outline` event. The sections cover every slide, in position order."""

    event_name: ClassVar[str] = "outline"

    sections: list[OutlineSection]


class SlideEvent(SlideContent):
    """Data of a `slide` event. Slides arrive in any order."""

    event_name: ClassVar[str] = "slide"

    position: int = Field(ge=0)


class CompleteEvent(CamelCaseModel):
    """Data of the `complete` event, which ends a successful stream."""

    event_name: ClassVar[str] = "complete"

    slide_count: int


class ErrorResponse(CamelCaseModel):
    """Body of every HTTP error, and data of the `error` event, which ends a failed stream."""

    event_name: ClassVar[str] = "error"

    code: ErrorCode
    message: str

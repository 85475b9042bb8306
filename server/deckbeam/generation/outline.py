"""Enforces the structure of a deck on the outline that the model drafted."""

from dataclasses import dataclass
from itertools import groupby

from deckbeam.generation.drafts import OutlineDraft, OutlineEntry
from deckbeam.generation.layouts import find_most_common_indexes, repair_body_layouts
from deckbeam.generation.markup import remove_list_markup, remove_markup
from deckbeam.generation.text_model import InvalidOutputError
from deckbeam.generation.truncation import truncate_text
from deckbeam.languages import Language
from deckbeam.schemas import (
    MAX_HEADING_LENGTH,
    GenerateRequest,
    Layout,
    OutlineEvent,
    OutlineSection,
    OutlineSlide,
)


@dataclass(frozen=True)
class PlannedSlide:
    position: int
    section_title: str
    layout: Layout
    heading: str
    # The slide was added to reach the slide count, so `heading` is provisional.
    needs_heading: bool = False


Outline = list[PlannedSlide]


def repair_outline(draft: OutlineDraft, request: GenerateRequest) -> Outline:
    """Return exactly the requested number of slides: the title, a varied body and the closing."""
    entries = _clean_entries(draft.slides, request.language)
    if not entries:
        raise InvalidOutputError("The outline has no slide with a heading")
    # The truncation is empty only if the topic's first grapheme exceeds the limit.
    topic_heading = truncate_text(request.topic, MAX_HEADING_LENGTH) or request.topic[0]
    title = next(
        (entry for entry in entries if entry.layout is Layout.TITLE),
        OutlineEntry(layout=Layout.TITLE, heading=topic_heading),
    )
    closing = next(
        (entry for entry in reversed(entries) if entry.layout is Layout.CLOSING),
        OutlineEntry(layout=Layout.CLOSING, heading=topic_heading),
    )
    body = [entry for entry in entries if entry is not title and entry is not closing]
    body = _resize_body(body, request.length.slide_count - 2)
    body_layouts = repair_body_layouts([entry.layout for entry in body], request.length)
    return _plan_slides([title, *body, closing], [Layout.TITLE, *body_layouts, Layout.CLOSING])


def build_outline_event(outline: Outline) -> OutlineEvent:
    sections = [
        OutlineSection(
            title=section_title,
            slides=[OutlineSlide.model_validate(slide, from_attributes=True) for slide in slides],
        )
        for section_title, slides in groupby(outline, key=lambda slide: slide.section_title)
    ]
    return OutlineEvent(sections=sections)


def _clean_entries(entries: list[OutlineEntry], language: Language) -> list[OutlineEntry]:
    headings = [
        truncate_text(heading, MAX_HEADING_LENGTH)
        for heading in remove_list_markup([entry.heading for entry in entries], language)
    ]
    return [
        OutlineEntry(
            section=truncate_text(remove_markup(entry.section), MAX_HEADING_LENGTH),
            layout=entry.layout,
            heading=heading,
        )
        for entry, heading in zip(entries, headings, strict=True)
        if heading
    ]


def _resize_body(body: list[OutlineEntry], slide_count: int) -> list[OutlineEntry]:
    resized_body = body + [OutlineEntry() for _ in range(slide_count - len(body))]
    while len(resized_body) > slide_count:
        del resized_body[find_most_common_indexes([entry.layout for entry in resized_body])[-1]]
    return resized_body


def _plan_slides(entries: list[OutlineEntry], layouts: list[Layout]) -> Outline:
    # An entry without a section continues the previous one; leading entries join the first.
    section_title = next((entry.section for entry in entries if entry.section), entries[0].heading)
    outline = []
    for position, (entry, layout) in enumerate(zip(entries, layouts, strict=True)):
        section_title = entry.section or section_title
        outline.append(
            PlannedSlide(
                position=position,
                section_title=section_title,
                layout=layout,
                heading=entry.heading or section_title,
                needs_heading=not entry.heading,
            )
        )
    return outline

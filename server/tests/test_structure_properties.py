import json
from itertools import groupby

import regex
from hypothesis import given
from hypothesis import strategies as st

from deckbeam.generation.drafts import parse_outline_draft, parse_slide_draft
from deckbeam.generation.outline import PlannedSlide, build_outline_event, repair_outline
from deckbeam.generation.slides import repair_slide
from deckbeam.generation.truncation import truncate_text
from deckbeam.languages import Language
from deckbeam.schemas import GenerateRequest, Layout
from tests.api_client import build_request_body

SLIDE_COUNTS = {"short": 6, "medium": 10, "long": 15}
TEXT_LIMITS = {
    "heading": 90,
    "subheading": 140,
    "statValue": 12,
    "statLabel": 80,
    "quoteText": 240,
    "quoteAuthor": 60,
    "photoKeyword": 60,
    "speakerNotes": 600,
}

any_characters = st.text(st.characters(exclude_categories=()), max_size=8)
known_fragments = st.sampled_from(
    [" ", "\n", "- ", "**", "`", "1. ", "👩\u200d🔬", "\ud83d", "word " * 70, "字" * 310]
)
texts = st.lists(any_characters | known_fragments, max_size=5).map("".join)
non_empty_texts = st.builds("{}abc{}".format, texts, texts)
layout_names = st.sampled_from([*Layout, "timeline", None])
lengths = st.sampled_from(list(SLIDE_COUNTS))
outline_entries = st.lists(
    st.fixed_dictionaries(
        {"section": st.none() | texts, "layout": layout_names, "heading": non_empty_texts}
    ),
    min_size=1,
    max_size=20,
)
layout_sequences = st.integers(1, 40).flatmap(
    lambda count: st.lists(layout_names, min_size=count, max_size=count)
)
slide_outputs = st.fixed_dictionaries(
    {
        **dict.fromkeys(TEXT_LIMITS, non_empty_texts),
        "points": st.lists(non_empty_texts, min_size=1, max_size=9),
    }
)


def repair_entries(entries, length):
    request = GenerateRequest.model_validate(build_request_body(length=length))
    return repair_outline(parse_outline_draft(json.dumps({"slides": entries})), request)


def repair_layouts(layouts, length):
    entries = [{"layout": layout, "heading": "Claim"} for layout in layouts]
    return [slide.layout for slide in repair_entries(entries, length)]


@given(layout_sequences, lengths)
def test_outline_has_the_slide_count_of_its_length(layouts, length):
    assert len(repair_layouts(layouts, length)) == SLIDE_COUNTS[length]


@given(layout_sequences, lengths)
def test_title_is_only_first_and_closing_only_last(layouts, length):
    first_layout, *body_layouts, last_layout = repair_layouts(layouts, length)

    assert (first_layout, last_layout) == ("title", "closing")
    assert {"title", "closing"}.isdisjoint(body_layouts)


@given(layout_sequences, st.sampled_from(["medium", "long"]))
def test_medium_and_long_have_a_statistic_and_a_quote(layouts, length):
    assert {"bigStat", "quote"} <= set(repair_layouts(layouts, length))


@given(layout_sequences, lengths)
def test_no_layout_occurs_three_times_in_a_row(layouts, length):
    run_lengths = [len(list(run)) for _, run in groupby(repair_layouts(layouts, length))]

    assert max(run_lengths) <= 2


@given(outline_entries, lengths)
def test_sections_hold_every_position_with_a_valid_heading(entries, length):
    event = build_outline_event(repair_entries(entries, length))

    slides = [slide for section in event.sections for slide in section.slides]
    assert [slide.position for slide in slides] == list(range(SLIDE_COUNTS[length]))
    assert all(1 <= len(slide.heading) <= 90 for slide in slides)


@given(slide_outputs, st.sampled_from(Layout), st.sampled_from(Language))
def test_every_slide_field_is_within_its_limit(output, layout, language):
    planned_slide = PlannedSlide(1, "Section", layout, "Heading", needs_heading=True)

    slide = repair_slide(parse_slide_draft(json.dumps(output)), planned_slide, language)

    fields = json.loads(slide.model_dump_json())
    assert all(len(fields[name] or "") <= limit for name, limit in TEXT_LIMITS.items())
    assert len(fields["points"]) <= 5
    assert all(1 <= len(point) <= 120 for point in fields["points"])


@given(texts, st.integers(1, 100))
def test_truncation_keeps_whole_graphemes(text, max_length):
    graphemes = regex.findall(r"\X", truncate_text(text, max_length))

    assert graphemes == regex.findall(r"\X", text)[: len(graphemes)]

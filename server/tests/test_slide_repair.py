import pytest

from tests.api_client import post_generation
from tests.scripted_model import build_completion, build_slide

MEDIUM_SAMPLE_POSITIONS = {"bullets": 1, "photoSplit": 2, "bigStat": 5, "quote": 7}


@pytest.fixture
def generate_slide(client, model):
    def generate_from_fields(layout, **fields):
        position = MEDIUM_SAMPLE_POSITIONS[layout]
        model.enqueue_responses(position, build_completion(build_slide(**fields)))
        return post_generation(client, length="medium").json["slides"][position]

    return generate_from_fields


def test_points_lose_markdown_and_list_markers(generate_slide):
    slide = generate_slide("bullets", points=["- **Growth**: up", "1. Growth"])

    assert slide["points"] == ["Growth: up", "Growth"]


def test_only_the_first_5_points_with_text_are_kept(generate_slide):
    slide = generate_slide("bullets", points=["A", "", "B", None, "•", "C", "D", "E", "F"])

    assert slide["points"] == ["A", "B", "C", "D", "E"]


def test_fields_of_other_layouts_are_dropped(generate_slide):
    slide = generate_slide("bullets", statValue="71%", quoteText="Less is more.")

    assert (slide["statValue"], slide["quoteText"]) == (None, None)


@pytest.mark.parametrize("fields", [{}, {"photoKeyword": None}, {"photoKeyword": " "}])
def test_missing_photo_keyword_becomes_the_heading(generate_slide, fields):
    slide = generate_slide("photoSplit", **fields)

    assert slide["photoKeyword"] == slide["heading"]


@pytest.mark.parametrize(
    ("stat_value", "expected_value"),
    [
        ("[00]%", "[00]%"),
        ("**71%**", "71%"),
        (42, "42"),
        ("- 5%", "-5%"),
        ("> 50%", "> 50%"),
        ("1,500 million", "1,500…"),
    ],
)
def test_stat_value_keeps_its_meaning(generate_slide, stat_value, expected_value):
    slide = generate_slide("bigStat", statValue=stat_value, statLabel="Growth")

    assert slide["statValue"] == expected_value


@pytest.mark.parametrize(
    ("quote_text", "expected_text"),
    [
        ("“Less is more.”", "Less is more."),
        ("« Less is more. »", "Less is more."),
        ('"Less" is "more"', '"Less" is "more"'),
    ],
)
def test_quote_loses_only_enclosing_quotation_marks(generate_slide, quote_text, expected_text):
    slide = generate_slide("quote", quoteText=quote_text)

    assert slide["quoteText"] == expected_text


@pytest.mark.parametrize(
    ("author", "expected_author"),
    [("—Marie Curie", "Marie Curie"), (None, None), ("null", None), ("Unknown", None)],
)
def test_quote_author_is_a_name_or_null(generate_slide, author, expected_author):
    slide = generate_slide("quote", quoteText="Less is more.", quoteAuthor=author)

    assert slide["quoteAuthor"] == expected_author

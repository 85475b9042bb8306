import pytest

from deckbeam.generation.markup import remove_list_numbers, remove_markup
from deckbeam.languages import Language
from deckbeam.text import normalize_text, truncate_text


@pytest.mark.parametrize(
    ("text", "max_length", "expected_text"),
    [
        ("Solar power", 11, "Solar power"),
        ("Solar power wins", 11, "Solar power"),
        ("Solar power wins", 10, "Solar"),
        ("Solar, wind and water", 9, "Solar"),
        ("Growth of 1,250%", 13, "Growth of"),
        ("Donaudampfschiff", 5, "Donau"),
        ("AI が仕事を変える理由", 8, "AI が仕事を変"),
        ("🇯🇵🇪🇸🇫🇷", 5, "🇯🇵🇪🇸"),
        ("cafe\u0301s", 4, "caf"),
    ],
)
def test_truncate_text_prefers_word_then_grapheme_boundaries(text, max_length, expected_text):
    assert truncate_text(text, max_length) == expected_text


def test_normalize_text_keeps_no_break_spaces():
    assert normalize_text("Hausse\u00a0: 12\u202f%") == "Hausse\u00a0: 12\u202f%"


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("## Growth", "Growth"),
        ("* Growth", "Growth"),
        ("•Growth", "Growth"),
        ("> Less is more", "Less is more"),
        ("***Very*** *fast* __Growth__ _now_", "Very fast Growth now"),
        ("売上は**二倍**に", "売上は二倍に"),
        ("See [the report](https://example.com/report)", "See the report"),
        ("Call `f(*args, **kwargs)` first", "Call f(*args, **kwargs) first"),
        ("**Run `npm ci` first**", "Run npm ci first"),
    ],
)
def test_remove_markup_leaves_plain_text(text, expected_text):
    assert remove_markup(text) == expected_text


@pytest.mark.parametrize(
    "text",
    [
        "-5% churn",
        "#1 in C# and F#",
        "> 50% of users",
        "2 * 3 * 4 equals 2*3*4",
        "x**2 + y**2",
        "Use *args and **kwargs",
        "__init__ sets snake_case_name",
        "[00]% growth (YoY) for [customer](EU)",
        "R&D <2027>",
    ],
)
def test_remove_markup_keeps_text_that_only_resembles_markdown(text):
    assert remove_markup(text) == text


@pytest.mark.parametrize(
    ("language", "items", "expected_items"),
    [
        ("en", ["1. Plan", "2) Build", "(3) Ship"], ["Plan", "Build", "Ship"]),
        (
            "en",
            ["3.5 million users", "2027. A new year"],
            ["3.5 million users", "2027. A new year"],
        ),
        ("ja", ["1．計画", "２）実行"], ["計画", "実行"]),
        ("de", ["1. Planen", "2. Bauen"], ["Planen", "Bauen"]),
        ("de", ["9. November", "3. Oktober"], ["9. November", "3. Oktober"]),
    ],
)
def test_remove_list_numbers_keeps_decimals_and_ordinals(language, items, expected_items):
    assert remove_list_numbers(items, Language(language)) == expected_items

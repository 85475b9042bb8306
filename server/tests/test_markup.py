import pytest

from deckbeam.generation.markup import remove_list_markup, remove_markup
from deckbeam.languages import Language


def test_remove_markup_keeps_no_break_spaces():
    assert remove_markup("Hausse\u00a0: 12\u202f%") == "Hausse\u00a0: 12\u202f%"


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("## Growth", "Growth"),
        ("# 5 reasons to grow", "5 reasons to grow"),
        ("* Growth", "Growth"),
        ("- Growth", "Growth"),
        ("## Steps\n- Plan it.\n- Build it.", "Steps Plan it. Build it."),
        ("Bees (*Apis mellifera*) and *$5* jars", "Bees (Apis mellifera) and $5 jars"),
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
        "+ 12% on last year",
        "– 40 °C in winter",
        "- [00] % de coûts",
        "# of active users",
        "# 1",
        "> USD 5m in revenue",
        "COUNT(*) is faster than SUM(*)",
        "(a+b)*c*(d+e)",
        "(a+b)**2 + (c+d)**2",
        "π*r*r",
        "体積=縦*横*高さ",
        "/*one*/ and /* two */",
        "Match **/src/** with __FILE__",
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
        ("ja", ["1．計画", "２）実行"], ["計画", "実行"]),
        ("en", ["a) Plan", "b) Build"], ["Plan", "Build"]),
        ("en", ["Slide 1: Plan", "Slide 2: Build"], ["Plan", "Build"]),
        ("en", ["- 71% is water", "", "- 29% is land"], ["71% is water", "", "29% is land"]),
        ("ja", ["①計画", "② 実行"], ["計画", "実行"]),
        ("de", ["1. Planen", "", "2. Bauen"], ["Planen", "", "Bauen"]),
    ],
)
def test_remove_list_markup_removes_markers(language, items, expected_items):
    assert remove_list_markup(items, Language(language)) == expected_items


@pytest.mark.parametrize(
    ("language", "items"),
    [
        ("en", ["3.5 million users", "2027. A new year"]),
        ("fr", ["- 5 % de coûts", "+ 20 % de ventes"]),
        ("de", ["9. November", "3. Oktober"]),
        ("de", ["1. Quartal: Planung", "2. Quartal: Bau"]),
    ],
)
def test_remove_list_markup_keeps_signs_decimals_and_ordinals(language, items):
    assert remove_list_markup(items, Language(language)) == items

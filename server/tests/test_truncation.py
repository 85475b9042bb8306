import pytest

from deckbeam.generation.truncation import (
    truncate_at_sentence,
    truncate_text,
    truncate_with_ellipsis,
)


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


@pytest.mark.parametrize(
    ("text", "max_length", "expected_text"),
    [
        ("Spending passed $2.5 trillion", 25, "Spending passed"),
        ("Un coût de 1\u202f250\u202f000 euros", 18, "Un coût de"),
        ("人口は1億2500万人", 7, "人口は"),
        ("Sales rose in Q3 again", 18, "Sales rose in Q3"),
        ("10 20 30 40", 7, "10 20"),
    ],
)
def test_truncate_text_avoids_ending_on_part_of_a_figure(text, max_length, expected_text):
    assert truncate_text(text, max_length) == expected_text


@pytest.mark.parametrize(
    ("max_length", "expected_text"), [(22, "Safe unless it is warm"), (21, "Safe unless it is…")]
)
def test_truncate_with_ellipsis_marks_only_a_cut(max_length, expected_text):
    assert truncate_with_ellipsis("Safe unless it is warm", max_length) == expected_text


@pytest.mark.parametrize(
    ("text", "max_length", "expected_text"),
    [
        ("Plant a tree. Water it", 22, "Plant a tree. Water it"),
        ("Plant a tree. Water it daily.", 22, "Plant a tree."),
        ("木を植えよう。毎日水をやろう。", 10, "木を植えよう。"),
        ("Wir feiern am 3. Oktober", 20, "Wir feiern am 3.…"),
        ("Go. Plant a tree in every street.", 22, "Go. Plant a tree in…"),
    ],
)
def test_truncate_at_sentence_drops_whole_sentences(text, max_length, expected_text):
    assert truncate_at_sentence(text, max_length) == expected_text

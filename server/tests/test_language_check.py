import tomllib
from pathlib import Path

import pytest

from deckbeam.generation.text_model import InvalidOutputError
from deckbeam.languages import Language
from tests.api_client import post_generation
from tests.scripted_model import OUTLINE, build_completion, build_slide

SENTENCES = tomllib.loads(Path(__file__).with_name("language_samples.toml").read_text("utf-8"))
ENGLISH_POINTS = [
    "It shapes choices we already make",
    "It rewards the people who start early",
    "It gets harder the longer we wait",
]


@pytest.fixture
def is_accepted(language_detector):
    def check_texts(language, *text_groups):
        try:
            language_detector.check_language(text_groups, Language(language))
        except InvalidOutputError:
            return False
        return True

    return check_texts


def test_english_slide_in_a_japanese_deck_is_requested_again(client, model):
    english_slide = build_slide(points=ENGLISH_POINTS, speakerNotes=SENTENCES["en"])
    model.enqueue_responses(1, build_completion(english_slide))

    response = post_generation(client, language="ja")

    assert model.get_call_counts()[1] == 2
    assert response.json["slides"][1]["points"][0] == "日々の判断をすでに左右している"


def test_english_notes_on_a_japanese_slide_are_requested_again(client, model):
    slide = build_slide(points=[SENTENCES["ja"]], speakerNotes=SENTENCES["en"])
    model.enqueue_responses(1, build_completion(slide))

    post_generation(client, language="ja")

    assert model.get_call_counts()[1] == 2


def test_english_outline_twice_is_a_model_error(client, model):
    # The scripted model has no German sample, so it answers in English.
    response = post_generation(client, language="de")

    assert response.json == {"code": "model_error", "message": "The text is not in German"}
    assert model.get_call_counts() == {OUTLINE: 2}


@pytest.mark.parametrize("language", Language)
def test_text_in_the_chosen_language_is_accepted(is_accepted, language):
    assert is_accepted(language, [SENTENCES[language]])


@pytest.mark.parametrize("language", [language for language in Language if language != "en"])
def test_english_is_rejected_for_every_other_language(is_accepted, language):
    assert not is_accepted(language, [SENTENCES["en"]])


@pytest.mark.parametrize(("language", "text_language"), [("en", "ja"), ("en", "es"), ("ko", "ru")])
def test_unrelated_language_is_rejected(is_accepted, language, text_language):
    assert not is_accepted(language, [SENTENCES[text_language]])


@pytest.mark.parametrize(
    ("language", "text_language"),
    [("nb", "da"), ("da", "sv"), ("ms", "id"), ("pt", "es"), ("zh-Hant", "zh-Hans")],
)
def test_closely_related_language_is_accepted(is_accepted, language, text_language):
    assert is_accepted(language, [SENTENCES[text_language]])


@pytest.mark.parametrize("language", ["ar", "de", "es", "ja", "ms", "nb"])
@pytest.mark.parametrize(
    "points",
    [
        ["Amazon Web Services", "Google Cloud Platform", "Microsoft Azure Active Directory"],
        [
            "git push origin main",
            "docker compose up --build",
            "select name from users where active",
        ],
        ["The Lord of the Rings", "Gone with the Wind", "Harry Potter and the Chamber of Secrets"],
    ],
    ids=["brands", "code", "titles"],
)
def test_names_and_code_are_accepted(is_accepted, language, points):
    assert is_accepted(language, points, [SENTENCES[language]])


@pytest.mark.parametrize("language", ["es", "ja"])
def test_english_points_with_translated_notes_are_rejected(is_accepted, language):
    assert not is_accepted(language, ENGLISH_POINTS, [SENTENCES[language]])


@pytest.mark.parametrize("quotation_template", ['"{}"', "Repite «{}»", "Por ejemplo: “{}”"])
def test_quoted_examples_of_a_language_lesson_are_accepted(is_accepted, quotation_template):
    examples = [quotation_template.format(point) for point in ENGLISH_POINTS]

    assert is_accepted("es", examples, [SENTENCES["es"]])


def test_english_headings_in_title_case_are_rejected(is_accepted):
    assert not is_accepted("es", [point.title() for point in ENGLISH_POINTS])


def test_short_text_is_accepted(is_accepted):
    assert is_accepted("ja", ["Just do it"], [""])

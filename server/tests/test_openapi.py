import json

from deckbeam.openapi import OPENAPI_PATH, build_openapi_document


def test_committed_document_matches_the_schemas():
    committed_document = json.loads(OPENAPI_PATH.read_text())

    assert committed_document == build_openapi_document()


def test_every_slide_field_is_required():
    schema = build_openapi_document()["components"]["schemas"]["SlideContent"]

    assert schema["required"] == list(schema["properties"])

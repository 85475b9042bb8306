"""Builds openapi.json from the Pydantic schemas: `python -m deckbeam.openapi`."""

import json
from pathlib import Path

from pydantic import BaseModel
from pydantic.json_schema import GenerateJsonSchema, JsonSchemaValue, models_json_schema

from deckbeam.schemas import (
    CompleteEvent,
    ErrorResponse,
    GenerateRequest,
    GenerateResponse,
    OutlineEvent,
    SlideEvent,
)

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"

_REFERENCE_TEMPLATE = "#/components/schemas/{model}"
_EVENT_MODELS = (OutlineEvent, SlideEvent, CompleteEvent, ErrorResponse)
_SUCCESS_DESCRIPTION = (
    "The deck. With `Accept: text/event-stream`: one `outline` event, one `slide` event for each"
    " slide, then exactly one `complete` or `error` event, with heartbeat comments in between."
)
_ERROR_DESCRIPTIONS = {
    "400": "`invalid_request`: the body is not JSON.",
    "403": "`pro_required`: the length is `long` and the request has no valid purchase.",
    "413": "`invalid_request`: the body is too large.",
    "422": "`invalid_request`: a field or header is invalid. `topic_refused`: the model refused.",
    "429": "`daily_limit_reached`: the quota is spent. `rate_limited`: too many attempts.",
    "500": "`unavailable`: an unexpected server error.",
    "502": "`model_error`: the text model failed, or its output was invalid twice.",
    "503": "`unavailable`: the request needs Pro, and the store could not verify the purchase.",
    "504": "`timeout`: the generation exceeded its deadline.",
}
_HEADER_PARAMETERS = [
    {
        "name": "X-Local-Date",
        "in": "header",
        "description": "The quota day: a date that is current somewhere on Earth. Default: UTC.",
        "schema": {"type": "string", "format": "date"},
    },
    {
        "name": "Authorization",
        "in": "header",
        "description": (
            "Pro only: `AppStore <signed transaction>` or `PlayStore <purchase token>`."
            " An invalid value counts as the free tier."
        ),
        "schema": {"type": "string"},
    },
]


class _SchemaGenerator(GenerateJsonSchema):
    def field_title_should_be_set(self, schema: object) -> bool:
        return False


def _build_reference(model: type[BaseModel]) -> JsonSchemaValue:
    return {"$ref": _REFERENCE_TEMPLATE.format(model=model.__name__)}


def _build_json_content(model: type[BaseModel]) -> JsonSchemaValue:
    return {"application/json": {"schema": _build_reference(model)}}


def _build_operation() -> JsonSchemaValue:
    event_schema = {"oneOf": [_build_reference(model) for model in _EVENT_MODELS]}
    success_content = {
        **_build_json_content(GenerateResponse),
        "text/event-stream": {"schema": event_schema},
    }
    error_responses = {
        status_code: {"description": description, "content": _build_json_content(ErrorResponse)}
        for status_code, description in _ERROR_DESCRIPTIONS.items()
    }
    return {
        "operationId": "generateDeck",
        "summary": "Generate the slides of one deck",
        "parameters": _HEADER_PARAMETERS,
        "requestBody": {"required": True, "content": _build_json_content(GenerateRequest)},
        "responses": {
            "200": {"description": _SUCCESS_DESCRIPTION, "content": success_content},
            **error_responses,
        },
    }


def build_openapi_document() -> JsonSchemaValue:
    _, definitions = models_json_schema(
        [(model, "serialization") for model in (GenerateRequest, GenerateResponse, *_EVENT_MODELS)],
        ref_template=_REFERENCE_TEMPLATE,
        schema_generator=_SchemaGenerator,
    )
    return {
        "openapi": "3.1.0",
        "info": {"title": "Deckbeam API", "version": "1.0.0"},
        "paths": {"/generate": {"post": _build_operation()}},
        "components": {"schemas": definitions["$defs"]},
    }


if __name__ == "__main__":
    OPENAPI_PATH.write_text(json.dumps(build_openapi_document(), indent=2) + "\n", newline="\n")

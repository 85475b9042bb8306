"""Interprets Chat Completions responses, which the openai client does not validate."""

from http import HTTPStatus

import openai
from pydantic import BaseModel, Field, ValidationError

from deckbeam.errors import ApiError, ModelError, TopicRefusedError
from deckbeam.generation.text_model import Completion, InvalidOutputError, TransientModelError

_REFUSAL_ERROR_CODES = ("content_filter", "content_policy_violation")
_TRANSIENT_STATUS_CODES = (HTTPStatus.REQUEST_TIMEOUT, HTTPStatus.TOO_MANY_REQUESTS)


class _ContentPart(BaseModel):
    text: str = ""


class _Message(BaseModel):
    content: str | list[_ContentPart] | None = None
    refusal: str | None = None

    def get_text(self) -> str:
        if isinstance(self.content, list):
            return "".join(part.text for part in self.content)
        return self.content or ""


class _Choice(BaseModel):
    message: _Message = _Message()
    finish_reason: str | None = None


class _Usage(BaseModel):
    prompt_tokens: int | None = None
    completion_tokens: int | None = None


class _ChatCompletion(BaseModel):
    choices: list[_Choice] = Field(min_length=1)
    usage: _Usage | None = None


def parse_completion(response_body: bytes) -> Completion:
    try:
        response = _ChatCompletion.model_validate_json(response_body)
    except ValidationError:
        raise InvalidOutputError("The response body is not a chat completion") from None
    choice = response.choices[0]
    usage = response.usage or _Usage()
    return Completion(
        text=choice.message.get_text(),
        is_refusal=bool(choice.message.refusal) or choice.finish_reason == "content_filter",
        is_truncated=choice.finish_reason == "length",
        input_token_count=usage.prompt_tokens or 0,
        output_token_count=usage.completion_tokens or 0,
    )


def convert_status_error(error: openai.APIStatusError) -> ApiError:
    """Classify `error`. Its message is dropped, because a server can echo the prompt in it."""
    message = f"The model server returned HTTP {error.status_code}"
    if error.code in _REFUSAL_ERROR_CODES:
        return TopicRefusedError()
    if error.code == "insufficient_quota":
        return ModelError(f"{message} (insufficient_quota)")
    if error.status_code in _TRANSIENT_STATUS_CODES or error.response.is_server_error:
        retry_after = error.response.headers.get("Retry-After", "")
        return TransientModelError(message, int(retry_after) if retry_after.isdecimal() else 0)
    return ModelError(message)

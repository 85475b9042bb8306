"""The interface between the pipeline and a text model."""

from contextlib import AbstractAsyncContextManager
from dataclasses import dataclass
from typing import Protocol

from deckbeam.errors import ModelError

JsonSchema = dict[str, object]


@dataclass(frozen=True)
class Prompt:
    system_message: str
    user_message: str
    schema_name: str
    schema: JsonSchema


@dataclass(frozen=True)
class Completion:
    text: str
    is_refusal: bool = False
    is_truncated: bool = False
    input_token_count: int = 0
    output_token_count: int = 0


class TransientModelError(ModelError):
    """A rate limit, server error or dropped connection: the same call may succeed later."""

    def __init__(self, message: str, retry_after_seconds: float = 0) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds


class InvalidOutputError(ModelError):
    """Output that code cannot repair. The retry's prompt includes the message."""


class ModelSession(Protocol):
    async def create_completion(self, prompt: Prompt) -> Completion:
        """Make one model call or raise `ModelError`. Cancelling the task aborts the call."""
        ...


class TextModel(Protocol):
    def open_session(self) -> AbstractAsyncContextManager[ModelSession]:
        """Open the session of one generation. Its connections belong to the running event loop."""
        ...

"""The policy for model calls: the concurrency limit, retries and usage accounting."""

import asyncio
from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass
from typing import Generic, TypeVar

from tenacity import (
    AsyncRetrying,
    RetryCallState,
    retry_if_exception_type,
    stop_after_attempt,
    wait_exponential,
    wait_random,
)

from deckbeam.errors import ModelError, TopicRefusedError
from deckbeam.generation.prompting import build_retry_prompt
from deckbeam.generation.text_model import (
    Completion,
    InvalidOutputError,
    ModelSession,
    Prompt,
    TransientModelError,
)
from deckbeam.settings import Settings

_MAX_TRANSIENT_ATTEMPT_COUNT = 4
_MAX_RETRY_AFTER_SECONDS = 5

OutputT = TypeVar("OutputT")


@dataclass(frozen=True)
class ParsedOutput(Generic[OutputT]):
    value: OutputT
    # A fault that justifies the retry, but not the failure of the whole deck.
    defect: str | None = None


@dataclass
class ModelUsage:
    call_count: int = 0
    input_token_count: int = 0
    output_token_count: int = 0


class ModelCaller:
    """Makes the model calls of one generation, and adds them to `usage`."""

    def __init__(self, session: ModelSession, settings: Settings, usage: ModelUsage) -> None:
        self._session = session
        self._usage = usage
        self._semaphore = asyncio.Semaphore(settings.slide_concurrency)
        backoff_seconds = settings.retry_backoff_seconds
        self._get_backoff = wait_exponential(backoff_seconds) + wait_random(max=backoff_seconds)

    async def request_output(
        self, prompt: Prompt, parse_output: Callable[[str], ParsedOutput[OutputT]]
    ) -> OutputT:
        """Return the parsed answer to `prompt`. If it is invalid or has a defect, retry once."""
        async with self._semaphore:
            try:
                output = parse_output(await self._request_text(prompt))
            except InvalidOutputError as error:
                retry_prompt = build_retry_prompt(prompt, str(error))
                return parse_output(await self._request_text(retry_prompt)).value
            if output.defect:
                retry_prompt = build_retry_prompt(prompt, output.defect)
                with suppress(ModelError):
                    output = parse_output(await self._request_text(retry_prompt))
            return output.value

    async def _request_text(self, prompt: Prompt) -> str:
        call_with_retries = AsyncRetrying(
            retry=retry_if_exception_type(TransientModelError),
            stop=stop_after_attempt(_MAX_TRANSIENT_ATTEMPT_COUNT),
            wait=self._get_retry_delay,
            reraise=True,
        )
        completion: Completion = await call_with_retries(self._create_completion, prompt)
        if completion.is_refusal:
            raise TopicRefusedError
        if completion.is_truncated:
            raise InvalidOutputError("The output exceeded the token limit")
        return completion.text

    async def _create_completion(self, prompt: Prompt) -> Completion:
        self._usage.call_count += 1
        completion = await self._session.create_completion(prompt)
        self._usage.input_token_count += completion.input_token_count
        self._usage.output_token_count += completion.output_token_count
        return completion

    def _get_retry_delay(self, retry_state: RetryCallState) -> float:
        error = retry_state.outcome.exception() if retry_state.outcome else None
        retry_after_seconds = (
            error.retry_after_seconds if isinstance(error, TransientModelError) else 0
        )
        return min(retry_after_seconds, _MAX_RETRY_AFTER_SECONDS) + self._get_backoff(retry_state)

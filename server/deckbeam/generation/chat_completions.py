"""The text model behind any OpenAI-compatible Chat Completions server."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

import httpx2
import openai
from openai.resources.chat import AsyncCompletions

from deckbeam.generation.chat_responses import convert_status_error, parse_completion
from deckbeam.generation.dialect import Dialect
from deckbeam.generation.text_model import Completion, ModelSession, Prompt, TransientModelError
from deckbeam.settings import ModelSettings

# The pipeline's deadline bounds reads; the client's own timeout would apply to each read anew.
_TIMEOUT = openai.Timeout(None, connect=5)


class ChatCompletionsModel:
    def __init__(self, settings: ModelSettings) -> None:
        self.settings = settings
        # The dialect of the last accepted request, so that each process negotiates only once.
        self.dialect = Dialect()
        self._ssl_context = httpx2.create_ssl_context()

    @asynccontextmanager
    async def open_session(self) -> AsyncIterator[ModelSession]:
        async with openai.AsyncOpenAI(
            base_url=str(self.settings.base_url),
            api_key=self.settings.api_key.get_secret_value(),
            max_retries=0,
            timeout=_TIMEOUT,
            http_client=openai.DefaultAsyncHttpxClient(verify=self._ssl_context),
        ) as client:
            yield _ChatCompletionsSession(self, client.chat.completions)


@dataclass(frozen=True)
class _ChatCompletionsSession:
    model: ChatCompletionsModel
    completions: AsyncCompletions

    async def create_completion(self, prompt: Prompt) -> Completion:
        try:
            return parse_completion(await self._negotiate_request(prompt, self.model.dialect))
        except openai.APIStatusError as error:
            raise convert_status_error(error) from None
        except openai.APIConnectionError as error:
            cause_name = type(error.__cause__).__name__
            raise TransientModelError(f"The model connection failed: {cause_name}") from None

    async def _negotiate_request(self, prompt: Prompt, dialect: Dialect) -> bytes:
        try:
            response_body = await self._send_request(prompt, dialect)
        except (openai.BadRequestError, openai.UnprocessableEntityError) as error:
            fallback_dialect = dialect.find_fallback(error.message)
            if fallback_dialect is None:
                raise
            return await self._negotiate_request(prompt, fallback_dialect)
        self.model.dialect = dialect
        return response_body

    async def _send_request(self, prompt: Prompt, dialect: Dialect) -> bytes:
        settings = self.model.settings
        parameters = dialect.build_parameters(prompt, settings.max_output_tokens)
        if settings.reasoning_effort:
            parameters["reasoning_effort"] = settings.reasoning_effort
        response = await self.completions.with_raw_response.create(
            model=settings.name,
            messages=[
                {"role": "system", "content": prompt.system_message},
                {"role": "user", "content": prompt.user_message},
            ],
            extra_body=parameters,
        )
        return response.content

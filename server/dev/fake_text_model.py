"""A text model that answers the pipeline's prompts with a sample deck."""

import asyncio
from contextlib import nullcontext
from dataclasses import dataclass
from typing import Self

from deckbeam.generation.text_model import Completion, Prompt
from deckbeam.languages import Language
from dev.samples import build_sample_output, parse_prompt_data

_OUTLINE_LATENCY_SECONDS = 1.6
_SLIDE_INTERVAL_SECONDS = 0.4


@dataclass(frozen=True)
class FakeTextModel:
    latency_scale: float

    def open_session(self) -> nullcontext[Self]:
        return nullcontext(self)

    async def create_completion(self, prompt: Prompt) -> Completion:
        data = parse_prompt_data(prompt.user_message)
        if data.slide_number is None:
            latency_seconds = _OUTLINE_LATENCY_SECONDS
        else:
            latency_seconds = data.slide_number * _SLIDE_INTERVAL_SECONDS
        await asyncio.sleep(latency_seconds * self.latency_scale)
        return Completion(build_sample_output(data))


def skip_language_check(_text_groups: list[list[str]], _language: Language) -> None:
    """Accept any text, because a language without a sample deck gets the English one."""

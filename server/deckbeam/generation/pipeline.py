"""The generation pipeline: one outline call, then one concurrent call for each slide."""

import asyncio
from dataclasses import dataclass, field
from functools import partial

from deckbeam.errors import GenerationTimeoutError
from deckbeam.events import EventCallback
from deckbeam.generation.drafts import parse_outline_draft, parse_slide_draft
from deckbeam.generation.language_check import LanguageCheck
from deckbeam.generation.markup import remove_markup
from deckbeam.generation.model_caller import ModelCaller, ModelUsage, ParsedOutput
from deckbeam.generation.outline import Outline, PlannedSlide, build_outline_event, repair_outline
from deckbeam.generation.prompting import build_outline_prompt, build_slide_prompt
from deckbeam.generation.slides import find_slide_defect, repair_slide
from deckbeam.generation.text_model import TextModel
from deckbeam.schemas import GenerateRequest, SlideEvent
from deckbeam.settings import Settings


@dataclass(frozen=True)
class DeckPipeline:
    request: GenerateRequest
    settings: Settings
    text_model: TextModel
    check_language: LanguageCheck
    usage: ModelUsage = field(default_factory=ModelUsage)

    async def generate_deck(self, start_time: float, emit_event: EventCallback) -> None:
        """Emit the outline, then each slide. The timeout runs from `start_time` (monotonic)."""
        timeout_seconds = self.settings.generation_timeout_seconds
        try:
            async with (
                self.text_model.open_session() as session,
                asyncio.timeout_at(start_time + timeout_seconds),
            ):
                caller = ModelCaller(session, self.settings, self.usage)
                prompt = build_outline_prompt(self.request)
                outline = await caller.request_output(prompt, self._parse_outline)
                emit_event(build_outline_event(outline))
                await self._generate_slides(caller, outline, emit_event)
        except TimeoutError:
            raise GenerationTimeoutError(
                f"The generation exceeded its timeout of {timeout_seconds:g} seconds"
            ) from None

    async def _generate_slides(
        self, caller: ModelCaller, outline: Outline, emit_event: EventCallback
    ) -> None:
        async def generate_slide(slide: PlannedSlide) -> None:
            prompt = build_slide_prompt(self.request, outline, slide)
            emit_event(await caller.request_output(prompt, partial(self._parse_slide, slide)))

        try:
            async with asyncio.TaskGroup() as task_group:
                for slide in outline:
                    task_group.create_task(generate_slide(slide))
        except ExceptionGroup as error_group:
            raise error_group.exceptions[0] from None

    def _parse_outline(self, output: str) -> ParsedOutput[Outline]:
        draft = parse_outline_draft(output)
        headings = [remove_markup(entry.heading) for entry in draft.slides]
        self.check_language([headings], self.request.language)
        return ParsedOutput(repair_outline(draft, self.request))

    def _parse_slide(self, planned_slide: PlannedSlide, output: str) -> ParsedOutput[SlideEvent]:
        draft = parse_slide_draft(output)
        slide = repair_slide(draft, planned_slide, self.request.language)
        visible_texts = [slide.subheading, slide.stat_label, slide.quote_text, *slide.points]
        if planned_slide.needs_heading:
            visible_texts.append(slide.heading)
        text_groups = [[text for text in visible_texts if text], [slide.speaker_notes or ""]]
        self.check_language(text_groups, self.request.language)
        return ParsedOutput(slide, find_slide_defect(draft, slide.layout))

"""One generation from admission to settlement: entitlement, quota, pipeline and log line."""

import logging
import time
from dataclasses import dataclass
from functools import partial
from uuid import UUID

from deckbeam.errors import ApiError
from deckbeam.events import EventStream, stream_events
from deckbeam.generation.language_check import LanguageCheck
from deckbeam.generation.model_caller import ModelUsage
from deckbeam.generation.pipeline import DeckPipeline
from deckbeam.generation.text_model import TextModel
from deckbeam.purchases.entitlements import EntitlementService
from deckbeam.quota import QuotaService
from deckbeam.request_parsing import ClientContext
from deckbeam.schemas import CompleteEvent, GenerateRequest
from deckbeam.settings import Settings

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class DeckService:
    settings: Settings
    text_model: TextModel
    check_language: LanguageCheck
    entitlement_service: EntitlementService
    quota_service: QuotaService

    def start_generation(self, request: GenerateRequest, client: ClientContext) -> EventStream:
        """Reserve quota or raise `ApiError`. The model is called as the result is iterated."""
        start_time = time.monotonic()
        entitlement = self.entitlement_service.resolve_entitlement(client.purchase_proof)
        try:
            reservation_id = self.quota_service.reserve_generation(request, client, entitlement)
        except ApiError as error:
            _log_outcome(_describe_error(error), request, start_time, ModelUsage())
            raise
        return self._run_generation(request, reservation_id, start_time)

    def _run_generation(
        self, request: GenerateRequest, reservation_id: UUID, start_time: float
    ) -> EventStream:
        pipeline = DeckPipeline(request, self.settings, self.text_model, self.check_language)
        outcome = "unexpected_error"
        try:
            yield from stream_events(partial(pipeline.generate_deck, start_time))
            self.quota_service.commit_reservation(reservation_id)
            outcome = "complete"
        except GeneratorExit:
            outcome = "cancelled"
            raise
        except ApiError as error:
            outcome = _describe_error(error)
            raise
        finally:
            _log_outcome(outcome, request, start_time, pipeline.usage)
            if outcome != "complete":
                self.quota_service.release_reservation(reservation_id)
        yield CompleteEvent(slide_count=request.length.slide_count)


def _describe_error(error: ApiError) -> str:
    return f'{error.code} reason="{error}"'


def _log_outcome(
    outcome: str, request: GenerateRequest, start_time: float, usage: ModelUsage
) -> None:
    logger.info(
        "generation outcome=%s duration_ms=%d length=%s language=%s"
        " model_calls=%d input_tokens=%d output_tokens=%d",
        outcome,
        (time.monotonic() - start_time) * 1000,
        request.length,
        request.language,
        usage.call_count,
        usage.input_token_count,
        usage.output_token_count,
    )

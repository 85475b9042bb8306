"""Answers a request that has an `X-Dev-Fault` header with that fault, spending no quota."""

import time
from dataclasses import dataclass
from functools import partial

from flask import Response, request

from deckbeam.errors import (
    ApiError,
    DailyLimitReachedError,
    GenerationTimeoutError,
    InvalidRequestError,
    TopicRefusedError,
)
from deckbeam.events import stream_events
from deckbeam.generation.pipeline import DeckPipeline
from deckbeam.request_parsing import parse_generate_request
from deckbeam.responses import EVENT_STREAM_MIMETYPE, accepts_event_stream, build_stream_response
from deckbeam.schemas import SlideEvent
from deckbeam.settings import Settings
from dev.fake_text_model import FakeTextModel, skip_language_check

# Exceeds the app's timeout of 60 seconds, so DECKBEAM_DEV_LATENCY_SCALE does not apply.
HANG_SECONDS = 120


@dataclass(frozen=True)
class FaultInjector:
    settings: Settings
    text_model: FakeTextModel

    def inject_fault(self) -> Response | None:
        match request.headers.get("X-Dev-Fault", ""):
            case "":
                return None
            case "invalid_json":
                return _build_invalid_json_response()
            case "truncated_stream":
                return self._build_truncated_stream_response()
            case "hang":
                time.sleep(HANG_SECONDS)
                raise GenerationTimeoutError(f"No response for {HANG_SECONDS} seconds")
            case "daily_limit":
                raise DailyLimitReachedError
            case "server_error":
                raise ApiError("Internal server error")
            case "topic_refused":
                raise TopicRefusedError
            case unknown_fault:
                raise InvalidRequestError(f"X-Dev-Fault: unknown fault {unknown_fault!r}")

    def _build_truncated_stream_response(self) -> Response:
        body = parse_generate_request(request)
        pipeline = DeckPipeline(body, self.settings, self.text_model, skip_language_check)
        last_position = body.length.slide_count - 1
        return build_stream_response(
            event
            for event in stream_events(partial(pipeline.generate_deck, time.monotonic()))
            if not (isinstance(event, SlideEvent) and event.position == last_position)
        )


def _build_invalid_json_response() -> Response:
    if accepts_event_stream(request):
        return Response('event: outline\ndata: {"sections": [\n\n', mimetype=EVENT_STREAM_MIMETYPE)
    return Response('{"slides": [', mimetype="application/json")

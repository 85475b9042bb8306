"""The HTTP endpoint."""

from flask import Blueprint, Response, request

from deckbeam.deck_service import DeckService
from deckbeam.request_parsing import parse_client_context, parse_generate_request
from deckbeam.responses import accepts_event_stream, build_json_response, build_stream_response


def create_blueprint(deck_service: DeckService) -> Blueprint:
    blueprint = Blueprint("api", __name__)

    @blueprint.post("/generate")
    def generate_deck() -> Response:
        events = deck_service.start_generation(
            parse_generate_request(request), parse_client_context(request)
        )
        if accepts_event_stream(request):
            return build_stream_response(events)
        return build_json_response(events, request)

    return blueprint

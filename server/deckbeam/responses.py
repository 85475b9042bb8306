"""Turns the events of a generation into an event stream or one JSON body."""

import socket
from collections.abc import Generator
from contextlib import closing

from flask import Request, Response, jsonify
from werkzeug.exceptions import ClientDisconnected

from deckbeam.errors import convert_to_api_error
from deckbeam.events import Event, EventStream, Heartbeat
from deckbeam.schemas import ErrorResponse, GenerateResponse, SlideEvent

EVENT_STREAM_MIMETYPE = "text/event-stream"


def accepts_event_stream(request: Request) -> bool:
    mimetype = request.accept_mimetypes.best_match(["application/json", EVENT_STREAM_MIMETYPE])
    return mimetype == EVENT_STREAM_MIMETYPE


def build_stream_response(events: EventStream) -> Response:
    return Response(
        _serialize_events(events),
        mimetype=EVENT_STREAM_MIMETYPE,
        headers={"Cache-Control": "no-store, no-transform", "X-Accel-Buffering": "no"},
    )


def build_json_response(events: EventStream, request: Request) -> Response:
    slides: list[SlideEvent] = []
    with closing(events):
        for event in events:
            if _is_client_disconnected(request):
                raise ClientDisconnected
            if isinstance(event, SlideEvent):
                slides.append(event)
    slides.sort(key=lambda slide: slide.position)
    return jsonify(GenerateResponse(slides=slides).model_dump())


def _serialize_events(events: EventStream) -> Generator[str, None, None]:
    with closing(events):
        try:
            yield from map(_serialize_event, events)
        except Exception as error:
            # The status line has been sent, so Flask's error handler can no longer respond.
            yield _serialize_event(convert_to_api_error(error).build_body())


def _serialize_event(event: Event | ErrorResponse) -> str:
    if isinstance(event, Heartbeat):
        return ": heartbeat\n\n"
    return f"event: {event.event_name}\ndata: {event.model_dump_json()}\n\n"


def _is_client_disconnected(request: Request) -> bool:
    """Peek for end-of-file: WSGI reports a disconnect only on a write, and JSON is written last."""
    connection = request.environ.get("gunicorn.socket")
    if connection is None:
        return False
    try:
        # SSLSocket.recv rejects flags, so this calls the method of its base class.
        return socket.socket.recv(connection, 1, socket.MSG_PEEK | socket.MSG_DONTWAIT) == b""
    except BlockingIOError:
        return False
    except ConnectionError:
        return True

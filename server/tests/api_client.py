import json
import time

from sqlalchemy import text

from deckbeam.database import db

INSTALL_ID = "8b1f0c1e-3a52-4f0e-9d55-0f6f1c2d7a10"
PRO_HEADERS = {"Authorization": "AppStore dev-pro:1"}
STREAM_HEADERS = {"Accept": "text/event-stream"}


def build_request_body(**overrides):
    return {
        "topic": "Quarterly sales review",
        "language": "en",
        "style": "minimal",
        "length": "short",
        "installId": INSTALL_ID,
        **overrides,
    }


def post_generation(client, headers=None, address="192.0.2.1", **overrides):
    return client.post(
        "/generate",
        json=build_request_body(**overrides),
        headers=headers,
        environ_base={"REMOTE_ADDR": address},
    )


def get_error(response):
    return response.status_code, response.json.get("code")


def parse_events(response):
    """Return the (name, data) pairs of an event stream, without its comments."""
    frames = [frame for frame in response.text.split("\n\n") if frame.startswith("event: ")]
    pairs = [frame.removeprefix("event: ").split("\ndata: ") for frame in frames]
    return [(name, json.loads(data)) for name, data in pairs]


def query_values(client, statement):
    with client.application.app_context():
        return db.session.scalars(text(statement)).all()


def wait_until(predicate, timeout_seconds=30):
    deadline = time.monotonic() + timeout_seconds
    while not predicate():
        assert time.monotonic() < deadline, f"condition still false after {timeout_seconds} s"
        time.sleep(0.01)

import json

import pytest

from tests.api_client import STREAM_HEADERS, build_request_body, get_error, post_generation
from tests.scripted_model import OUTLINE


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("topic", "ab"),
        ("topic", "   "),
        ("topic", "  a\n "),
        ("topic", "x" * 201),
        ("topic", 12345),
        ("topic", None),
        ("language", "xx"),
        ("style", "fancy"),
        ("length", "huge"),
        ("installId", "not-a-uuid"),
        ("isPro", True),
    ],
)
def test_invalid_field_returns_422_with_its_name(client, field_name, value):
    response = post_generation(client, **{field_name: value})

    assert get_error(response) == (422, "invalid_request")
    assert response.json["message"].startswith(f"{field_name}: ")


def test_missing_field_returns_422_with_its_name(client):
    body = build_request_body()
    del body["installId"]

    response = client.post("/generate", json=body)

    assert response.json == {"code": "invalid_request", "message": "installId: Field required"}


@pytest.mark.parametrize(
    ("body", "expected_status_code"),
    [
        pytest.param(b"", 400, id="empty"),
        pytest.param(b'{"topic": ', 400, id="incomplete"),
        pytest.param(b'"\xff"', 400, id="invalid UTF-8"),
        pytest.param(b"[" * 4000, 400, id="deeply nested"),
        pytest.param(b"[]", 422, id="not an object"),
        pytest.param(b" " * 4097, 413, id="one byte too large"),
        pytest.param(b" " * 1_000_000, 413, id="far too large"),
    ],
)
def test_malformed_body_is_an_invalid_request(client, body, expected_status_code):
    response = client.post("/generate", data=body, content_type="application/json")

    assert get_error(response) == (expected_status_code, "invalid_request")


@pytest.mark.parametrize(
    ("topic", "expected_topic"),
    [
        ("  Solar\r\n\tpower  ", "Solar power"),
        ("Solar\u000bpow\uffffer\ud83d\u0000", "Solar power"),
        ("می\u200cخواهم 👩\u200d🔬", "می\u200cخواهم 👩\u200d🔬"),
        pytest.param("🎉" * 200, "🎉" * 200, id="200 astral code points"),
    ],
)
def test_pasted_topic_is_normalized(client, model, topic, expected_topic):
    post_generation(client, topic=topic)

    data_line = model.get_messages(OUTLINE)[-1].splitlines()[0]
    assert json.loads(data_line)["topic"] == expected_topic


@pytest.mark.parametrize(
    ("utc_time", "local_date", "expected_status_code"),
    [
        ("2027-03-10T11:59Z", "2027-03-09", 200),
        ("2027-03-10T12:00Z", "2027-03-09", 422),
        ("2027-03-10T10:00Z", "2027-03-11", 200),
        ("2027-03-10T09:59Z", "2027-03-11", 422),
        ("2027-03-10T12:00Z", "10/03/2027", 422),
        ("2027-03-01T12:00Z", "2027-02-29", 422),
    ],
)
def test_local_date_must_be_current_somewhere(
    client, set_time, utc_time, local_date, expected_status_code
):
    set_time(utc_time)

    response = post_generation(client, {"X-Local-Date": local_date})

    assert response.status_code == expected_status_code


def test_error_before_the_stream_is_an_http_error(client):
    response = post_generation(client, STREAM_HEADERS, length="long")

    assert get_error(response) == (403, "pro_required")


@pytest.mark.parametrize(("path", "expected_status_code"), [("/generate", 405), ("/decks", 404)])
def test_routing_error_has_the_error_shape(client, path, expected_status_code):
    response = client.get(path)

    assert get_error(response) == (expected_status_code, "invalid_request")

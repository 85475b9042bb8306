"""Behaviour that depends on real sockets and several worker processes."""

import json
from concurrent.futures import ThreadPoolExecutor
from http.client import HTTPConnection
from urllib.parse import urlsplit
from uuid import uuid4

import pytest
import requests

from dev.gunicorn_process import run_gunicorn
from dev.loopback_server import run_loopback_server
from tests.api_client import STREAM_HEADERS, build_request_body, parse_events, wait_until
from tests.scripted_model import HANGING_RESPONSE, OUTLINE, ScriptedModel


@pytest.fixture(scope="module")
def model():
    return ScriptedModel()


@pytest.fixture(scope="module")
def model_server(model):
    with run_loopback_server(model.build_response) as server:
        yield server


@pytest.fixture(scope="module")
def url(model_server):
    with run_gunicorn(model_server.url) as server:
        yield server.generate_url


@pytest.fixture
def body():
    return build_request_body(installId=str(uuid4()))


def test_model_settings_suffice_to_stream_a_deck(url, body):
    response = requests.post(url, json=body, headers=STREAM_HEADERS)

    assert parse_events(response)[-1] == ("complete", {"slideCount": 6})


def test_20_simultaneous_requests_from_one_install_give_2_decks(url, body):
    with ThreadPoolExecutor(20) as executor:
        responses = list(executor.map(lambda _: requests.post(url, json=body), range(20)))

    assert sorted(response.status_code for response in responses) == [200] * 2 + [429] * 18


@pytest.mark.parametrize("accept", ["text/event-stream", "application/json"])
def test_disconnect_aborts_the_model_call_and_spends_no_quota(
    url, body, model, model_server, accept
):
    model_server.requests.clear()
    model_server.aborted_requests.clear()
    model.enqueue_responses(OUTLINE, HANGING_RESPONSE)
    connection = HTTPConnection(urlsplit(url).netloc)
    connection.request("POST", "/generate", json.dumps(body), {"Accept": accept})
    wait_until(lambda: model_server.requests)

    connection.close()

    wait_until(lambda: model_server.aborted_requests)
    assert [requests.post(url, json=body).status_code for _ in range(2)] == [200, 200]


def test_oversized_body_is_refused_before_it_is_sent(url):
    connection = HTTPConnection(urlsplit(url).netloc, timeout=30)

    connection.request("POST", "/generate", headers={"Content-Length": "1000000000"})

    with connection.getresponse() as response:
        assert response.status == 413


def test_oversized_chunked_body_is_refused(url, body):
    response = requests.post(url, data=iter([json.dumps(body).encode(), b" " * 5000]))

    assert (response.status_code, response.json()["code"]) == (413, "invalid_request")


def test_authorization_header_of_8000_bytes_is_accepted(url, body):
    response = requests.post(url, json=body, headers={"Authorization": f"AppStore {'A' * 8000}"})

    assert response.status_code == 200

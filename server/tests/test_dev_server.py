import json
import os
import re
import signal
import subprocess
import sys
from pathlib import Path

import pytest
import requests

from dev import faults
from dev.app import DevSettings, create_dev_app
from tests.api_client import (
    PRO_HEADERS,
    STREAM_HEADERS,
    build_request_body,
    get_error,
    parse_events,
    post_generation,
    query_values,
)
from tests.scripted_model import OUTLINE


@pytest.fixture
def client(migrate_app, monkeypatch):
    monkeypatch.setattr(faults, "HANG_SECONDS", 0)
    return migrate_app(create_dev_app(DevSettings(dev_latency_scale=0)))


def post_fault(client, fault):
    return post_generation(client, {**STREAM_HEADERS, "X-Dev-Fault": fault}, length="medium")


@pytest.mark.parametrize("language", ["en", "es", "ar", "ja"])
@pytest.mark.parametrize("length", ["short", "medium", "long"])
def test_sample_deck_has_the_topic_bullets_and_a_photo(client, language, length):
    response = post_generation(
        client, PRO_HEADERS, topic="R&D <2027>", language=language, length=length
    )

    slides = response.json["slides"]
    assert slides[0]["heading"] == "R&D <2027>"
    assert {"bullets", "photoSplit"} <= {slide["layout"] for slide in slides}


@pytest.mark.parametrize("language", ["en", "es", "ar", "ja"])
@pytest.mark.parametrize("length", ["medium", "long"])
def test_longer_sample_deck_has_claims_to_check(client, language, length):
    response = post_generation(client, PRO_HEADERS, language=language, length=length)

    slides = response.json["slides"]
    assert response.text.count("[00]%") == 1
    assert any(slide["statValue"] for slide in slides)
    assert any(slide["quoteAuthor"] for slide in slides)


@pytest.mark.parametrize(
    ("language", "expected_heading"),
    [
        ("es", "Demos un paso esta semana"),
        ("ar", "ابدأوا بخطوة هذا الأسبوع"),
        ("ja", "今週、一歩を踏み出そう"),
        ("de", "Take one step this week"),
    ],
)
def test_sample_deck_is_translated_or_english(client, language, expected_heading):
    response = post_generation(client, language=language)

    assert response.json["slides"][-1]["heading"] == expected_heading


@pytest.mark.parametrize("store", ["AppStore", "PlayStore"])
def test_fake_purchase_grants_pro(client, store):
    response = post_generation(client, {"Authorization": f"{store} dev-pro:abc"}, length="long")

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("fault", "expected_error"),
    [
        ("daily_limit", (429, "daily_limit_reached")),
        ("server_error", (500, "unavailable")),
        ("topic_refused", (422, "topic_refused")),
        ("hang", (504, "timeout")),
        ("misspelled", (422, "invalid_request")),
    ],
)
def test_fault_returns_its_error(client, fault, expected_error):
    assert get_error(post_fault(client, fault)) == expected_error


def test_invalid_json_fault_streams_unparsable_data(client):
    response = post_fault(client, "invalid_json")

    with pytest.raises(json.JSONDecodeError):
        parse_events(response)


def test_truncated_stream_ends_after_slide_9_of_10(client):
    events = parse_events(post_fault(client, "truncated_stream"))

    assert [name for name, _ in events] == ["outline", *["slide"] * 9]


@pytest.mark.parametrize("fault", ["invalid_json", "truncated_stream", "server_error"])
def test_fault_spends_no_quota(client, fault):
    post_fault(client, fault).get_data()

    assert query_values(client, "SELECT id FROM reservations") == []
    assert query_values(client, "SELECT key FROM attempt_counters") == []


def test_cors_preflight_allows_the_request_headers(client):
    header_names = "authorization, content-type, x-dev-fault, x-local-date"

    response = client.options(
        "/generate",
        headers={
            "Origin": "http://localhost:8081",
            "Access-Control-Request-Method": "POST",
            "Access-Control-Request-Headers": header_names,
        },
    )

    assert response.headers["Access-Control-Allow-Headers"] == header_names


def test_production_app_has_no_faults_or_cors(create_client):
    headers = {"X-Dev-Fault": "server_error", "Origin": "http://localhost:8081"}

    response = post_generation(create_client(), headers)

    assert response.status_code == 200
    assert "Access-Control-Allow-Origin" not in response.headers


def test_configured_model_replaces_the_sample_text(migrate_app, model, model_server, monkeypatch):
    monkeypatch.setenv("DECKBEAM_MODEL_BASE_URL", model_server.url)
    monkeypatch.setenv("DECKBEAM_MODEL_NAME", "test-model")
    monkeypatch.setenv("DECKBEAM_MODEL_API_KEY", "test-key")

    post_generation(migrate_app(create_dev_app(DevSettings())))

    assert model.get_call_counts()[OUTLINE] == 1


@pytest.fixture
def dev_process():
    environment = os.environ | {
        "PYTHONPATH": str(Path(__file__).parent.parent),
        "DECKBEAM_DEV_HOST": "127.0.0.1",
        "DECKBEAM_DEV_PORT": "0",
        "DECKBEAM_DEV_LATENCY_SCALE": "100",
    }
    command = [sys.executable, "-m", "dev"]
    with subprocess.Popen(command, env=environment, stdout=subprocess.PIPE, text=True) as process:
        yield process
        process.kill()


@pytest.mark.parametrize("signal_number", [signal.SIGINT, signal.SIGTERM])
def test_signal_stops_the_server_during_a_stream(dev_process, signal_number):
    url = re.search(r"http://\S+", dev_process.stdout.readline())[0] + "/generate"

    with requests.post(
        url, json=build_request_body(), headers=STREAM_HEADERS, stream=True
    ) as response:
        dev_process.send_signal(signal_number)
        exit_code = dev_process.wait(timeout=30)

    assert (response.status_code, exit_code) == (200, 0)

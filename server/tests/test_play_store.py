import pytest

from deckbeam.purchases.stores import StorePurchaseVerifier
from deckbeam.settings import Settings
from dev.loopback_server import MockResponse
from dev.mock_play_store import build_subscription_response, run_mock_play_store
from tests.api_client import get_error, post_generation, query_values

PURCHASE_TOKEN = "abcdefgh.AO-J1Ox_purchase-token"
HEADERS = {"Authorization": f"PlayStore {PURCHASE_TOKEN}"}
OUTAGE_RESPONSE = MockResponse({}, 503)


def post_long_generation(client):
    return post_generation(client, HEADERS, length="long")


@pytest.fixture
def store(monkeypatch):
    with run_mock_play_store() as mock_store:
        for name, value in mock_store.environment.items():
            monkeypatch.setenv(name, value)
        yield mock_store


@pytest.fixture
def client(create_client, store, set_time):
    set_time("2027-03-10T00:00Z")
    return create_client(StorePurchaseVerifier(Settings()))


@pytest.mark.parametrize("state", ["ACTIVE", "IN_GRACE_PERIOD", "CANCELED"])
def test_unexpired_subscription_grants_pro(client, store, state):
    store.subscription_response = build_subscription_response(state)

    response = post_long_generation(client)

    assert response.status_code == 200


def test_lookup_names_the_package_and_is_authorized(client, store):
    post_long_generation(client)

    [request] = store.subscription_requests
    assert request.headers["Authorization"] == "Bearer mock-access-token"
    assert request.path == (
        f"/applications/app.deckbeam/purchases/subscriptionsv2/tokens/{PURCHASE_TOKEN}"
    )


@pytest.mark.parametrize(
    "store_response",
    [
        pytest.param(build_subscription_response("EXPIRED"), id="expired or revoked"),
        pytest.param(build_subscription_response("PENDING"), id="pending"),
        pytest.param(build_subscription_response("PAUSED"), id="paused"),
        pytest.param(build_subscription_response("ON_HOLD"), id="on hold"),
        pytest.param(build_subscription_response(expiry_time="2027-03-09T00:00:00Z"), id="past"),
        pytest.param(build_subscription_response(product_id="other"), id="another product"),
        pytest.param(MockResponse({}, 400), id="another app"),
        pytest.param(MockResponse({}, 404), id="unknown token"),
        pytest.param(MockResponse({}, 410), id="expired over 60 days ago"),
    ],
)
def test_token_without_an_active_subscription_is_rejected(client, store, store_response):
    store.subscription_response = store_response

    response = post_long_generation(client)

    assert get_error(response) == (403, "pro_required")


@pytest.mark.parametrize("token", ["..", "a/../b", "a?b", "a#b", "a%2Fb", "a:revoke", "a b"])
def test_token_that_would_change_the_url_is_never_sent(client, store, token):
    response = post_generation(client, {"Authorization": f"PlayStore {token}"}, length="long")

    assert get_error(response) == (403, "pro_required")
    assert store.subscription_requests == []


@pytest.mark.parametrize(
    "store_response",
    [
        *[MockResponse({}, status_code) for status_code in (401, 403, 429, 500)],
        pytest.param(MockResponse(b"<html></html>"), id="invalid body"),
        pytest.param(None, id="dropped connection"),
    ],
)
def test_store_failure_is_reported_as_unavailable(client, store, store_response):
    store.subscription_response = store_response

    response = post_long_generation(client)

    assert get_error(response) == (503, "unavailable")


def test_rejected_service_account_is_reported_as_unavailable(client, store):
    store.accepts_credentials = False

    response = post_long_generation(client)

    assert get_error(response) == (503, "unavailable")


def test_missing_credentials_are_logged_by_name(create_client, caplog):
    response = post_long_generation(create_client(StorePurchaseVerifier(Settings())))

    assert get_error(response) == (503, "unavailable")
    assert "DECKBEAM_PLAY_STORE_CREDENTIALS_FILE is not set" in caplog.text


def test_unverified_purchase_gets_the_free_quota_then_unavailable(client, store):
    store.subscription_response = OUTAGE_RESPONSE

    responses = [post_generation(client, HEADERS) for _ in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 503]


@pytest.mark.parametrize(
    ("outage_time", "expected_status_code"),
    [("2027-03-26T23:59Z", 200), ("2027-03-27T00:01Z", 503)],
)
def test_last_verified_expiry_is_honoured_for_7_days_in_an_outage(
    client, store, set_time, outage_time, expected_status_code
):
    store.subscription_response = build_subscription_response(expiry_time="2027-03-20T00:00:00Z")
    post_long_generation(client)
    store.subscription_response = OUTAGE_RESPONSE
    set_time(outage_time)

    response = post_long_generation(client)

    assert response.status_code == expected_status_code


def test_revoked_purchase_is_not_honoured_in_a_later_outage(client, store):
    post_long_generation(client)
    store.subscription_response = build_subscription_response("EXPIRED")
    post_long_generation(client)
    store.subscription_response = OUTAGE_RESPONSE

    response = post_long_generation(client)

    assert get_error(response) == (503, "unavailable")


def test_each_purchase_token_has_its_own_quota(client):
    for token in ("first-token", "first-token", "second-token"):
        post_generation(client, {"Authorization": f"PlayStore {token}"})

    deck_counts = query_values(client, "SELECT COUNT(*) FROM reservations GROUP BY quota_key")
    assert sorted(deck_counts) == [1, 2]


def test_purchase_token_is_not_stored(client):
    post_long_generation(client)

    [row] = query_values(client, "SELECT proof_digest || subscription_id FROM verified_purchases")
    assert PURCHASE_TOKEN not in row


def test_purchase_token_is_not_logged(client, store, caplog):
    store.subscription_response = None

    post_long_generation(client)

    assert "outcome=unavailable" in caplog.text
    assert PURCHASE_TOKEN not in caplog.text

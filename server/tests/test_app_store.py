from datetime import UTC, datetime, timedelta

import jwt
import pytest
from cryptography.hazmat.primitives.hashes import SHA256

from deckbeam.purchases.app_store import AppStoreVerifier
from deckbeam.purchases.stores import StorePurchaseVerifier
from deckbeam.settings import Settings
from tests.api_client import get_error, post_generation, query_values
from tests.certificate_chain import (
    CA_CONSTRAINT,
    END_ENTITY_CONSTRAINT,
    INTERMEDIATE_MARKER,
    create_chain,
    create_root,
    encode_chain,
    sign_payload,
)

NOW = datetime(2027, 3, 10, tzinfo=UTC)
ROOT = create_root()
CHAIN = create_chain(ROOT)
OTHER_CHAIN = create_chain(create_root())
INVALID_CHAINS = {
    "another root": OTHER_CHAIN,
    "intermediate of another root": [*OTHER_CHAIN[:2], ROOT],
    "leaf of another intermediate": [OTHER_CHAIN[0], *CHAIN[1:]],
    "one certificate": CHAIN[:1],
    "intermediate is no CA": create_chain(ROOT, [END_ENTITY_CONSTRAINT, INTERMEDIATE_MARKER]),
    "intermediate without marker": create_chain(ROOT, [CA_CONSTRAINT]),
    "leaf without marker": create_chain(ROOT, leaf_extensions=[END_ENTITY_CONSTRAINT]),
    "leaf expired before signing": create_chain(ROOT, leaf_expiry_year=2026),
}


def get_timestamp_ms(days_from_now):
    return int((NOW + timedelta(days=days_from_now)).timestamp() * 1000)


def build_transaction(**overrides):
    return {
        "transactionId": "2000000002",
        "originalTransactionId": "2000000001",
        "bundleId": "app.deckbeam",
        "productId": "deckbeam_pro_monthly",
        "environment": "Production",
        "signedDate": get_timestamp_ms(-20),
        "expiresDate": get_timestamp_ms(10),
        **overrides,
    }


def post_long_generation(client, token):
    return post_generation(client, {"Authorization": f"AppStore {token}"}, length="long")


def create_verifier(**settings):
    return AppStoreVerifier(Settings(**settings), ROOT.certificate.fingerprint(SHA256()).hex())


@pytest.fixture(autouse=True)
def freeze_time(set_time):
    set_time(NOW.isoformat())


@pytest.fixture
def client(create_client):
    return create_client(create_verifier())


@pytest.mark.parametrize("environment", ["Production", "Sandbox"])
def test_valid_transaction_grants_pro(client, environment):
    token = sign_payload(build_transaction(environment=environment), CHAIN)

    response = post_long_generation(client, token)

    assert response.status_code == 200


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"expiresDate": get_timestamp_ms(0)}, id="expired"),
        pytest.param({"expiresDate": None}, id="no expiry"),
        pytest.param({"revocationDate": get_timestamp_ms(-1)}, id="revoked"),
        pytest.param({"bundleId": "com.example.other"}, id="another app"),
        pytest.param({"productId": "deckbeam_stickers"}, id="another product"),
        pytest.param({"environment": "Xcode"}, id="local environment"),
    ],
)
def test_transaction_without_an_active_subscription_is_rejected(client, overrides):
    response = post_long_generation(client, sign_payload(build_transaction(**overrides), CHAIN))

    assert get_error(response) == (403, "pro_required")


@pytest.mark.parametrize("chain", INVALID_CHAINS.values(), ids=INVALID_CHAINS)
def test_invalid_certificate_chain_is_rejected(client, chain):
    response = post_long_generation(client, sign_payload(build_transaction(), chain))

    assert get_error(response) == (403, "pro_required")


def test_transaction_signed_before_its_certificates_existed_is_rejected(client):
    transaction = build_transaction(signedDate=get_timestamp_ms(-10 * 365))

    response = post_long_generation(client, sign_payload(transaction, CHAIN))

    assert get_error(response) == (403, "pro_required")


@pytest.mark.parametrize(
    ("algorithm", "key"),
    [("none", None), ("HS256", jwt.Key.load("k" * 32, "HS256")), ("ES256", OTHER_CHAIN[0].jwt_key)],
    ids=["unsigned", "symmetric", "another key"],
)
def test_transaction_not_signed_by_the_leaf_is_rejected(client, algorithm, key):
    token = jwt.encode(build_transaction(), key, algorithm, {"x5c": encode_chain(CHAIN)})

    response = post_long_generation(client, token)

    assert get_error(response) == (403, "pro_required")


@pytest.mark.parametrize("x5c", [None, 3, "abc", [], [1, 2, 3], ["AAAA"] * 3, ["é"] * 3])
def test_malformed_certificate_header_is_rejected(client, x5c):
    token = jwt.encode(build_transaction(), CHAIN[0].jwt_key, "ES256", {"x5c": x5c})

    response = post_long_generation(client, token)

    assert get_error(response) == (403, "pro_required")


@pytest.mark.parametrize(("days_since_expiry", "expected_status_code"), [(15, 200), (17, 403)])
def test_billing_grace_period_extends_the_expiry(
    create_client, days_since_expiry, expected_status_code
):
    client = create_client(create_verifier(app_store_grace_days=16))
    transaction = build_transaction(expiresDate=get_timestamp_ms(-days_since_expiry))

    response = post_long_generation(client, sign_payload(transaction, CHAIN))

    assert response.status_code == expected_status_code


def test_renewals_share_the_quota_of_the_original_transaction(client):
    for transaction_id in ("2000000002", "2000000003"):
        transaction = build_transaction(transactionId=transaction_id)
        post_long_generation(client, sign_payload(transaction, CHAIN))

    assert query_values(client, "SELECT quota_key FROM reservations") == ["AppStore:2000000001"] * 2


@pytest.mark.parametrize(
    "authorization",
    [
        "AppStore dev-pro:1",
        "PlayStore dev-pro:1",
        pytest.param(f"AppStore {sign_payload(build_transaction(), CHAIN)}", id="test root"),
    ],
)
def test_production_verifier_rejects_fake_purchases(create_client, authorization):
    client = create_client(StorePurchaseVerifier(Settings()))

    response = post_generation(client, {"Authorization": authorization}, length="long")

    assert get_error(response) == (403, "pro_required")

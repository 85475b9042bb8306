"""A loopback mock of Google's OAuth and Play subscription endpoints."""

import json
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from pathlib import Path
from tempfile import TemporaryDirectory

from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from dev.loopback_server import MockRequest, MockResponse, run_loopback_server

_OAUTH_PATH = "/token"


def build_subscription_response(
    state: str = "ACTIVE",
    product_id: str = "deckbeam_pro_monthly",
    expiry_time: str = "2999-01-01T00:00:00.123456789Z",
) -> MockResponse:
    line_items = [{"productId": product_id, "expiryTime": expiry_time}]
    return MockResponse(
        {"subscriptionState": f"SUBSCRIPTION_STATE_{state}", "lineItems": line_items}
    )


@dataclass
class MockPlayStore:
    # The DECKBEAM_* variables that point the server at this mock.
    environment: dict[str, str] = field(default_factory=dict)
    subscription_response: MockResponse | None = field(default_factory=build_subscription_response)
    subscription_requests: list[MockRequest] = field(default_factory=list)
    accepts_credentials: bool = True

    def build_response(self, request: MockRequest) -> MockResponse | None:
        if request.path != _OAUTH_PATH:
            self.subscription_requests.append(request)
            return self.subscription_response
        if self.accepts_credentials:
            return MockResponse({"access_token": "mock-access-token", "expires_in": 3600})
        return MockResponse({"error": "invalid_grant"}, status_code=400)


@contextmanager
def run_mock_play_store() -> Iterator[MockPlayStore]:
    store = MockPlayStore()
    with run_loopback_server(store.build_response) as server, TemporaryDirectory() as directory:
        credentials_path = Path(directory) / "service_account.json"
        credentials_path.write_text(json.dumps(_build_service_account(server.url + _OAUTH_PATH)))
        store.environment = {
            "DECKBEAM_PLAY_STORE_API_URL": server.url,
            "DECKBEAM_PLAY_STORE_CREDENTIALS_FILE": str(credentials_path),
        }
        yield store


def _build_service_account(token_uri: str) -> dict[str, str]:
    private_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
    private_key_pem = private_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    return {
        "client_email": "deckbeam@example.test",
        "private_key": private_key_pem.decode(),
        "token_uri": token_uri,
    }

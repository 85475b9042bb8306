"""Verification of a purchase token through the Google Play Developer API."""

import re
from http import HTTPStatus

import requests
from google.auth.credentials import Credentials
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import AuthorizedSession
from google.oauth2 import service_account
from pydantic import AwareDatetime, Field, ValidationError

from deckbeam.errors import StoreUnavailableError
from deckbeam.purchases.verifier import InvalidPurchaseError, PurchaseProof, Subscription
from deckbeam.schemas import CamelCaseModel
from deckbeam.settings import Settings

_OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
_REQUEST_TIMEOUT_SECONDS = 5
# The token becomes a URL path segment, so it may not be a dot segment or contain a delimiter.
_TOKEN_PATTERN = re.compile(r"[\w-][\w.-]{0,2047}", re.ASCII)
_INVALID_TOKEN_STATUS_CODES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE}
_ENTITLED_STATES = {
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    # Renewal is off, but the paid period runs until expiryTime.
    "SUBSCRIPTION_STATE_CANCELED",
}


class _LineItem(CamelCaseModel):
    product_id: str
    expiry_time: AwareDatetime | None = None


class _SubscriptionPurchase(CamelCaseModel):
    subscription_state: str
    line_items: list[_LineItem] = Field(default_factory=list)


class PlayStoreVerifier:
    def __init__(self, settings: Settings) -> None:
        self._product_id = settings.product_id
        self._tokens_url = (
            f"{settings.play_store_api_url}/applications/{settings.application_id}"
            "/purchases/subscriptionsv2/tokens"
        )
        self._credentials: Credentials | None = None
        if settings.play_store_credentials_file:
            self._credentials = service_account.Credentials.from_service_account_file(
                settings.play_store_credentials_file, scopes=[_OAUTH_SCOPE]
            )

    def verify_purchase(self, proof: PurchaseProof) -> Subscription:
        if not _TOKEN_PATTERN.fullmatch(proof.token):
            raise InvalidPurchaseError("malformed purchase token")
        purchase = _parse_purchase(self._fetch_purchase(proof.token))
        if purchase.subscription_state not in _ENTITLED_STATES:
            raise InvalidPurchaseError(f"subscriptionState is {purchase.subscription_state}")
        expiry_times = [
            line_item.expiry_time
            for line_item in purchase.line_items
            if line_item.product_id == self._product_id and line_item.expiry_time
        ]
        if not expiry_times:
            raise InvalidPurchaseError(f"no line item has productId {self._product_id}")
        # A purchase token stays the same across renewals.
        return Subscription(f"{proof.store}:{proof.compute_digest()}", max(expiry_times))

    def _fetch_purchase(self, token: str) -> requests.Response:
        if self._credentials is None:
            raise StoreUnavailableError("DECKBEAM_PLAY_STORE_CREDENTIALS_FILE is not set")
        try:
            with AuthorizedSession(self._credentials) as session:
                response: requests.Response = session.request(
                    "GET",
                    f"{self._tokens_url}/{token}",
                    timeout=_REQUEST_TIMEOUT_SECONDS,
                    max_allowed_time=_REQUEST_TIMEOUT_SECONDS,
                )
        except (requests.RequestException, GoogleAuthError) as error:
            # The message of a requests exception contains the URL, and therefore the token.
            raise StoreUnavailableError(f"request failed: {type(error).__name__}") from None
        return response


def _parse_purchase(response: requests.Response) -> _SubscriptionPurchase:
    if response.status_code in _INVALID_TOKEN_STATUS_CODES:
        raise InvalidPurchaseError(f"Google Play returned HTTP {response.status_code}")
    if response.status_code != HTTPStatus.OK:
        raise StoreUnavailableError(f"Google Play returned HTTP {response.status_code}")
    try:
        return _SubscriptionPurchase.model_validate_json(response.content)
    except ValidationError:
        raise StoreUnavailableError("Google Play returned an invalid response body") from None

"""The interface between the server and the app stores."""

import hashlib
from dataclasses import dataclass, field
from datetime import datetime
from enum import StrEnum
from typing import Protocol


class Store(StrEnum):
    """Each value is a scheme of the `Authorization` header."""

    APP_STORE = "AppStore"
    PLAY_STORE = "PlayStore"


@dataclass(frozen=True)
class PurchaseProof:
    store: Store
    token: str = field(repr=False)

    def compute_digest(self) -> str:
        """Return an identifier that is safe to store, unlike `token`, a bearer credential."""
        return hashlib.sha256(f"{self.store} {self.token}".encode()).hexdigest()


@dataclass(frozen=True)
class Subscription:
    # Stable across renewals and devices.
    id: str
    expires_at: datetime


class InvalidPurchaseError(Exception):
    """The proof does not show a subscription to this app's Pro product."""


class PurchaseVerifier(Protocol):
    def verify_purchase(self, proof: PurchaseProof) -> Subscription:
        """Return the subscription that `proof` shows. The caller checks its expiry.

        Raises `InvalidPurchaseError`, or `StoreUnavailableError` if the store gives no answer.
        """
        ...

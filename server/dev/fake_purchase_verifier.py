"""Accepts `dev-pro:<subscription id>` as a purchase in either store."""

from datetime import timedelta

from deckbeam import clock
from deckbeam.purchases.verifier import InvalidPurchaseError, PurchaseProof, Subscription


class FakePurchaseVerifier:
    def verify_purchase(self, proof: PurchaseProof) -> Subscription:
        prefix, _, subscription_id = proof.token.partition(":")
        if prefix != "dev-pro" or not subscription_id:
            raise InvalidPurchaseError("expected a token of the form dev-pro:<subscription id>")
        return Subscription(
            id=f"{proof.store}:{subscription_id}",
            expires_at=clock.get_utc_now() + timedelta(days=30),
        )

"""The production purchase verifier."""

from deckbeam.purchases.app_store import AppStoreVerifier
from deckbeam.purchases.play_store import PlayStoreVerifier
from deckbeam.purchases.verifier import PurchaseProof, PurchaseVerifier, Store, Subscription
from deckbeam.settings import Settings


class StorePurchaseVerifier:
    """Dispatches each proof to the verifier of its store."""

    def __init__(self, settings: Settings) -> None:
        self._verifiers: dict[Store, PurchaseVerifier] = {
            Store.APP_STORE: AppStoreVerifier(settings),
            Store.PLAY_STORE: PlayStoreVerifier(settings),
        }

    def verify_purchase(self, proof: PurchaseProof) -> Subscription:
        return self._verifiers[proof.store].verify_purchase(proof)

"""Decides whether a request is Pro, also while its store is unavailable."""

import logging
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.orm import Session, sessionmaker

from deckbeam import clock
from deckbeam.errors import StoreUnavailableError
from deckbeam.purchases.verifier import (
    InvalidPurchaseError,
    PurchaseProof,
    PurchaseVerifier,
    Subscription,
)
from deckbeam.tables import VerifiedPurchase

logger = logging.getLogger(__name__)

_OUTAGE_GRACE_PERIOD = timedelta(days=7)


@dataclass(frozen=True)
class Entitlement:
    subscription_id: str | None = None
    # The request has a purchase proof that the store could neither confirm nor reject.
    is_unverified: bool = False

    @property
    def is_pro(self) -> bool:
        return self.subscription_id is not None


@dataclass(frozen=True)
class EntitlementService:
    purchase_verifier: PurchaseVerifier
    session_factory: sessionmaker[Session]

    def resolve_entitlement(self, proof: PurchaseProof | None) -> Entitlement:
        if proof is None:
            return Entitlement()
        try:
            subscription = self._get_active_subscription(proof)
        except InvalidPurchaseError as error:
            logger.info('purchase outcome=invalid store=%s reason="%s"', proof.store, error)
            self._delete_verification(proof)
            return Entitlement()
        except StoreUnavailableError as error:
            logger.warning('purchase outcome=unavailable store=%s reason="%s"', proof.store, error)
            return self._load_last_entitlement(proof)
        self._save_verification(proof, subscription)
        return Entitlement(subscription.id)

    def _get_active_subscription(self, proof: PurchaseProof) -> Subscription:
        subscription = self.purchase_verifier.verify_purchase(proof)
        if subscription.expires_at <= clock.get_utc_now():
            raise InvalidPurchaseError(f"subscription expired at {subscription.expires_at}")
        return subscription

    def _save_verification(self, proof: PurchaseProof, subscription: Subscription) -> None:
        with self.session_factory.begin() as session:
            _delete_stale_verifications(session)
            session.merge(
                VerifiedPurchase(
                    proof_digest=proof.compute_digest(),
                    subscription_id=subscription.id,
                    expires_at=subscription.expires_at,
                )
            )

    def _delete_verification(self, proof: PurchaseProof) -> None:
        with self.session_factory.begin() as session:
            session.execute(delete(VerifiedPurchase).filter_by(proof_digest=proof.compute_digest()))

    def _load_last_entitlement(self, proof: PurchaseProof) -> Entitlement:
        with self.session_factory.begin() as session:
            _delete_stale_verifications(session)
            purchase = session.get(VerifiedPurchase, proof.compute_digest())
            if purchase is None:
                return Entitlement(is_unverified=True)
            return Entitlement(purchase.subscription_id)


def _delete_stale_verifications(session: Session) -> None:
    min_expires_at = clock.get_utc_now() - _OUTAGE_GRACE_PERIOD
    session.execute(delete(VerifiedPurchase).where(VerifiedPurchase.expires_at < min_expires_at))

"""Offline verification of a StoreKit 2 signed transaction."""

import base64
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Literal

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.hazmat.primitives.hashes import SHA256
from pydantic import AwareDatetime, ConfigDict

from deckbeam.purchases.verifier import InvalidPurchaseError, PurchaseProof, Subscription
from deckbeam.schemas import CamelCaseModel
from deckbeam.settings import Settings

_APPLE_ROOT_CA_G3_SHA256 = "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179"
# Apple issues other certificates under the same root; these extensions mark the App Store's.
_LEAF_MARKER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
_INTERMEDIATE_MARKER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")
_MALFORMED_TRANSACTION_ERRORS = (
    jwt.PyJWTError,
    InvalidSignature,
    UnsupportedAlgorithm,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
    TypeError,
    ValueError,
)


class _Transaction(CamelCaseModel):
    model_config = ConfigDict(val_temporal_unit="milliseconds")

    original_transaction_id: str
    bundle_id: str
    product_id: str
    # App Review and TestFlight send Sandbox transactions to the production server.
    environment: Literal["Production", "Sandbox"]
    signed_date: AwareDatetime
    expires_date: AwareDatetime
    revocation_date: AwareDatetime | None = None


@dataclass(frozen=True)
class AppStoreVerifier:
    settings: Settings
    root_fingerprint: str = _APPLE_ROOT_CA_G3_SHA256

    def verify_purchase(self, proof: PurchaseProof) -> Subscription:
        try:
            transaction = self._decode_transaction(proof.token)
        except _MALFORMED_TRANSACTION_ERRORS as error:
            raise InvalidPurchaseError(f"invalid transaction: {type(error).__name__}") from error
        if transaction.bundle_id != self.settings.application_id:
            raise InvalidPurchaseError(f"unexpected bundleId {transaction.bundle_id}")
        if transaction.product_id != self.settings.product_id:
            raise InvalidPurchaseError(f"unexpected productId {transaction.product_id}")
        if transaction.revocation_date:
            raise InvalidPurchaseError(f"transaction revoked at {transaction.revocation_date}")
        # During the billing grace period, StoreKit still presents the expired transaction.
        grace_period = timedelta(days=self.settings.app_store_grace_days)
        return Subscription(
            id=f"{proof.store}:{transaction.original_transaction_id}",
            expires_at=transaction.expires_date + grace_period,
        )

    def _decode_transaction(self, token: str) -> _Transaction:
        certificates = [
            x509.load_der_x509_certificate(base64.b64decode(encoded_certificate))
            for encoded_certificate in jwt.get_unverified_header(token).get("x5c", [])
        ]
        signing_key = self._verify_certificate_chain(certificates)
        payload = jwt.decode(token, jwt.Key.load(signing_key, "ES256"), algorithms=["ES256"])
        transaction = _Transaction.model_validate(payload)
        _check_certificate_validity(certificates, transaction.signed_date)
        return transaction

    def _verify_certificate_chain(
        self, certificates: list[x509.Certificate]
    ) -> EllipticCurvePublicKey:
        """Return the leaf's public key if `certificates` lead from it to the pinned root."""
        if len(certificates) != 3:
            raise InvalidPurchaseError(f"expected 3 certificates, received {len(certificates)}")
        leaf, intermediate, root = certificates
        if root.fingerprint(SHA256()).hex() != self.root_fingerprint:
            raise InvalidPurchaseError("root certificate is not the pinned root")
        intermediate.verify_directly_issued_by(root)
        if not intermediate.extensions.get_extension_for_class(x509.BasicConstraints).value.ca:
            raise InvalidPurchaseError("intermediate certificate is not a CA")
        intermediate.extensions.get_extension_for_oid(_INTERMEDIATE_MARKER_OID)
        leaf.verify_directly_issued_by(intermediate)
        leaf.extensions.get_extension_for_oid(_LEAF_MARKER_OID)
        signing_key = leaf.public_key()
        if not isinstance(signing_key, EllipticCurvePublicKey):
            raise InvalidPurchaseError("leaf certificate has no elliptic curve key")
        return signing_key


def _check_certificate_validity(certificates: list[x509.Certificate], signed_at: datetime) -> None:
    for certificate in certificates:
        if not certificate.not_valid_before_utc <= signed_at <= certificate.not_valid_after_utc:
            raise InvalidPurchaseError(f"certificate is not valid at signedDate {signed_at}")

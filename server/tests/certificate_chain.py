"""Builds a certificate chain with the structure of the App Store's."""

import base64
from dataclasses import dataclass
from datetime import UTC, datetime

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding

DER_NULL = b"\x05\x00"
CA_CONSTRAINT = x509.BasicConstraints(ca=True, path_length=None)
END_ENTITY_CONSTRAINT = x509.BasicConstraints(ca=False, path_length=None)
LEAF_MARKER = x509.UnrecognizedExtension(
    x509.ObjectIdentifier("1.2.840.113635.100.6.11.1"), DER_NULL
)
INTERMEDIATE_MARKER = x509.UnrecognizedExtension(
    x509.ObjectIdentifier("1.2.840.113635.100.6.2.1"), DER_NULL
)


@dataclass
class Signer:
    certificate: x509.Certificate
    private_key: ec.EllipticCurvePrivateKey

    @property
    def jwt_key(self):
        return jwt.Key.load(self.private_key, "ES256")


def create_signer(common_name, issuer, extensions, expiry_year=2040):
    private_key = ec.generate_private_key(ec.SECP256R1())
    subject = x509.Name.from_rfc4514_string(f"CN={common_name}")
    builder = (
        x509.CertificateBuilder()
        .subject_name(subject)
        .issuer_name(issuer.certificate.subject if issuer else subject)
        .public_key(private_key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(datetime(2020, 1, 1, tzinfo=UTC))
        .not_valid_after(datetime(expiry_year, 1, 1, tzinfo=UTC))
    )
    for extension in extensions:
        builder = builder.add_extension(extension, critical=False)
    return Signer(
        builder.sign(issuer.private_key if issuer else private_key, SHA256()), private_key
    )


def create_root():
    return create_signer("Root", None, [CA_CONSTRAINT])


def create_chain(
    root,
    intermediate_extensions=(CA_CONSTRAINT, INTERMEDIATE_MARKER),
    leaf_extensions=(END_ENTITY_CONSTRAINT, LEAF_MARKER),
    leaf_expiry_year=2040,
):
    intermediate = create_signer("Intermediate", root, intermediate_extensions)
    leaf = create_signer("Leaf", intermediate, leaf_extensions, leaf_expiry_year)
    return [leaf, intermediate, root]


def encode_chain(chain):
    return [
        base64.b64encode(signer.certificate.public_bytes(Encoding.DER)).decode() for signer in chain
    ]


def sign_payload(payload, chain):
    return jwt.encode(payload, chain[0].jwt_key, "ES256", {"x5c": encode_chain(chain)})

"""Verifies the signature and certificate chain of a JWS that the App Store signed."""

import base64
from collections.abc import Sequence
from datetime import UTC, datetime
from typing import Any

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.x509.verification import ExtensionPolicy, PolicyBuilder, Store, VerificationError

from crumbwise.services.billing.receipts import InvalidReceiptError

# Apple's root also issues developers' certificates. These extensions mark the App Store's own.
LEAF_MARKER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_MARKER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

# Until the signature is verified, the header and the payload can hold any JSON.
MALFORMED_INPUT_ERRORS = (KeyError, TypeError, ValueError, OverflowError, OSError)
CERTIFICATE_ERRORS = (
    VerificationError,
    x509.DuplicateExtension,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
)


def decode_signed_payload(
    signed_payload: str, root_certificates: Sequence[x509.Certificate]
) -> dict[str, Any]:
    """Return the payload of a JWS whose chain leads to one of `root_certificates`."""
    try:
        unverified = jwt.decode_complete(signed_payload, options={"verify_signature": False})
        signing_key = _verify_chain(
            unverified["header"]["x5c"],
            root_certificates,
            parse_timestamp(unverified["payload"]["signedDate"]),
        )
        return jwt.decode(signed_payload, signing_key, algorithms=["ES256"])
    except (jwt.PyJWTError, *CERTIFICATE_ERRORS, *MALFORMED_INPUT_ERRORS) as error:
        raise InvalidReceiptError from error


def parse_timestamp(milliseconds: int) -> datetime:
    return datetime.fromtimestamp(milliseconds / 1000, UTC)


def _verify_chain(
    encoded_chain: list[str], root_certificates: Sequence[x509.Certificate], signed_at: datetime
) -> EllipticCurvePublicKey:
    """Return the leaf's key. The root in `encoded_chain` is the sender's, so it is not used."""
    encoded_leaf, encoded_intermediate, _ = encoded_chain
    verifier = (
        PolicyBuilder()
        .store(Store(list(root_certificates)))
        .time(signed_at)
        .extension_policies(
            ca_policy=ExtensionPolicy.webpki_defaults_ca(), ee_policy=ExtensionPolicy.permit_all()
        )
        .build_client_verifier()
    )
    verified = verifier.verify(
        _load_certificate(encoded_leaf), [_load_certificate(encoded_intermediate)]
    )
    leaf, intermediate, _ = verified.chain
    leaf.extensions.get_extension_for_oid(LEAF_MARKER_OID)
    intermediate.extensions.get_extension_for_oid(INTERMEDIATE_MARKER_OID)

    public_key = leaf.public_key()
    if not isinstance(public_key, EllipticCurvePublicKey):
        raise TypeError("The leaf certificate's key is not an elliptic-curve key.")
    return public_key


def _load_certificate(encoded_certificate: str) -> x509.Certificate:
    return x509.load_der_x509_certificate(base64.b64decode(encoded_certificate, validate=True))

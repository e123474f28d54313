"""Signs App Store payloads with a generated certificate chain."""

import base64
import uuid
from datetime import timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

from crumbwise.clock import get_now

BUNDLE_ID = "org.example.crumbwise"
APP_APPLE_ID = 1234
PRODUCT_ID = "supporter_monthly"
LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"


def get_timestamp(**offset):
    """Return the time at `offset` from now in milliseconds, as the App Store writes it."""
    return int((get_now() + timedelta(**offset)).timestamp() * 1000)


class AppStoreSigner:
    def __init__(self, leaf_oid=LEAF_OID, intermediate_oid=INTERMEDIATE_OID):
        root_key, intermediate_key, self.leaf_key = (
            ec.generate_private_key(ec.SECP256R1()) for _ in range(3)
        )
        self.root = _create_certificate("Root", root_key, "Root", root_key)
        intermediate = _create_certificate(
            "Intermediate", intermediate_key, "Root", root_key, intermediate_oid
        )
        leaf = _create_certificate(
            "Leaf", self.leaf_key, "Intermediate", intermediate_key, leaf_oid
        )
        self.chain = [
            base64.b64encode(certificate.public_bytes(serialization.Encoding.DER)).decode()
            for certificate in (leaf, intermediate, self.root)
        ]

    def sign_payload(self, payload):
        """Return a JWS of `payload`, without the fields whose value is None."""
        payload = {"signedDate": get_timestamp(), **payload}
        claims = {name: value for name, value in payload.items() if value is not None}
        return jwt.encode(claims, self.leaf_key, "ES256", headers={"x5c": self.chain})

    def sign_transaction(self, user_id, **fields):
        return self.sign_payload(
            {
                "bundleId": BUNDLE_ID,
                "environment": "Production",
                "productId": PRODUCT_ID,
                "originalTransactionId": "2000000001",
                "appAccountToken": str(user_id),
                "purchaseDate": get_timestamp(days=-1),
                "expiresDate": get_timestamp(days=29),
                **fields,
            }
        )

    def sign_notification(self, notification_type, **data):
        app_fields = {
            "bundleId": BUNDLE_ID,
            "appAppleId": APP_APPLE_ID,
            "environment": "Production",
        }
        return self.sign_payload(
            {
                "notificationType": notification_type,
                "notificationUUID": str(uuid.uuid4()),
                "data": {**app_fields, **data},
            }
        )


def _create_certificate(subject, key, issuer, issuer_key, marker_oid=None):
    is_authority = subject != "Leaf"
    key_usage = x509.KeyUsage(
        digital_signature=not is_authority,
        key_cert_sign=is_authority,
        crl_sign=is_authority,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        encipher_only=False,
        decipher_only=False,
    )
    builder = (
        x509.CertificateBuilder()
        .subject_name(x509.Name.from_rfc4514_string(f"CN={subject}"))
        .issuer_name(x509.Name.from_rfc4514_string(f"CN={issuer}"))
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(get_now() - timedelta(days=365))
        .not_valid_after(get_now() + timedelta(days=365))
        .add_extension(x509.BasicConstraints(ca=is_authority, path_length=None), critical=True)
        .add_extension(key_usage, critical=True)
    )
    if marker_oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), b"\x05\x00")
        builder = builder.add_extension(marker, critical=False)
    return builder.sign(issuer_key, hashes.SHA256())

"""A certificate chain with the extensions of Apple's, and its OCSP responder."""

from base64 import b64encode
from datetime import UTC, datetime, timedelta
from typing import NamedTuple

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding
from cryptography.x509 import ocsp

OCSP_URL = "http://ocsp.test/"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
LEAF_OID = "1.2.840.113635.100.6.11.1"
VALIDITY = timedelta(days=3650)


class Signer(NamedTuple):
    key: ec.EllipticCurvePrivateKey
    certificate: x509.Certificate


def create_signer(common_name, issuer=None, marker_oid=None, is_authority=True):
    key = ec.generate_private_key(ec.SECP256R1())
    issuer_key = issuer.key if issuer else key
    name = x509.Name.from_rfc4514_string(f"CN={common_name}")
    key_usage = x509.KeyUsage(
        digital_signature=True,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        key_cert_sign=is_authority,
        crl_sign=is_authority,
        encipher_only=False,
        decipher_only=False,
    )
    responder = x509.AccessDescription(
        x509.AuthorityInformationAccessOID.OCSP, x509.UniformResourceIdentifier(OCSP_URL)
    )
    builder = (
        x509.CertificateBuilder()
        .subject_name(name)
        .issuer_name(issuer.certificate.subject if issuer else name)
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(datetime.now(UTC) - VALIDITY)
        .not_valid_after(datetime.now(UTC) + VALIDITY)
        .add_extension(x509.BasicConstraints(is_authority, None), critical=True)
        .add_extension(key_usage, critical=True)
        .add_extension(x509.SubjectKeyIdentifier.from_public_key(key.public_key()), critical=False)
        .add_extension(
            x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key()),
            critical=False,
        )
        .add_extension(x509.AuthorityInformationAccess([responder]), critical=False)
    )
    if marker_oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), b"\x05\x00")
        builder = builder.add_extension(marker, critical=False)
    return Signer(key, builder.sign(issuer_key, SHA256()))


class CertificateChain:
    def __init__(self):
        root = create_signer("Root")
        intermediate = create_signer("Intermediate", root, INTERMEDIATE_OID)
        leaf = create_signer("Leaf", intermediate, LEAF_OID, is_authority=False)
        self.signers = [leaf, intermediate, root]
        self.root_certificate = root.certificate.public_bytes(Encoding.DER)

    def sign_payload(self, payload):
        chain = [
            b64encode(signer.certificate.public_bytes(Encoding.DER)).decode()
            for signer in self.signers
        ]
        return jwt.encode(payload, self.signers[0].key, "ES256", headers={"x5c": chain})

    def answer_ocsp_request(self, request):
        serial_numbers = [signer.certificate.serial_number for signer in self.signers]
        index = serial_numbers.index(ocsp.load_der_ocsp_request(request.body).serial_number)
        subject, issuer = self.signers[index : index + 2]
        response = (
            ocsp.OCSPResponseBuilder()
            .add_response(
                cert=subject.certificate,
                issuer=issuer.certificate,
                algorithm=SHA256(),
                cert_status=ocsp.OCSPCertStatus.GOOD,
                this_update=datetime.now(UTC),
                next_update=datetime.now(UTC) + VALIDITY,
                revocation_time=None,
                revocation_reason=None,
            )
            .responder_id(ocsp.OCSPResponderEncoding.HASH, issuer.certificate)
            .sign(issuer.key, SHA256())
        )
        return 200, {}, response.public_bytes(Encoding.DER)

"""Compresses text responses with ISA-L, which writes gzip four times as fast as zlib."""

from flask import Response, request
from isal import igzip

COMPRESSIBLE_MEDIA_TYPES = {"application/json", "image/svg+xml", "text/css", "text/html"}
COMPRESSIBLE_STATUS_CODES = {200, 201}
COMPRESSION_LEVEL = 1
MIN_BODY_BYTES = 500


def compress_response(response: Response) -> Response:
    if response.mimetype not in COMPRESSIBLE_MEDIA_TYPES:
        return response
    response.headers.add("Vary", "Accept-Encoding")
    if (
        response.status_code in COMPRESSIBLE_STATUS_CODES
        and (response.content_length or 0) >= MIN_BODY_BYTES
        and request.accept_encodings["gzip"]
    ):
        _encode_body(response)
    return response


def _encode_body(response: Response) -> None:
    # A static file is otherwise passed to the server unread.
    response.direct_passthrough = False
    response.set_data(igzip.compress(response.get_data(), COMPRESSION_LEVEL))
    response.content_encoding = "gzip"
    # A strong ETag identifies exact bytes; a weak one covers both encodings.
    if etag := response.get_etag()[0]:
        response.set_etag(etag, weak=True)

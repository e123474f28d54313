import gzip

import pytest

ACCEPT_GZIP = {"Accept-Encoding": "gzip, deflate, br"}
STYLESHEET_PATH = "/static/pages.css"


@pytest.mark.parametrize("path", ["/privacy", STYLESHEET_PATH])
def test_a_large_response_is_compressed(client, path):
    response = client.get(path, headers=ACCEPT_GZIP)

    assert response.headers["Content-Encoding"] == "gzip"
    assert gzip.decompress(response.data) == client.get(path).data


def test_content_length_is_that_of_the_compressed_body(client):
    response = client.get(STYLESHEET_PATH, headers=ACCEPT_GZIP)

    assert response.content_length == len(response.data)


@pytest.mark.parametrize("accept_encoding", ["", "identity", "br", "gzip;q=0"])
def test_a_client_without_gzip_gets_the_plain_body(client, accept_encoding):
    response = client.get("/privacy", headers={"Accept-Encoding": accept_encoding})

    assert response.content_encoding is None


@pytest.mark.parametrize("path", ["/health", "/static/fonts/plus-jakarta-sans-latin.woff2"])
def test_a_small_or_binary_response_is_not_compressed(client, path):
    response = client.get(path, headers=ACCEPT_GZIP)

    assert (response.status_code, response.content_encoding) == (200, None)


def test_a_byte_range_is_not_compressed(client):
    response = client.get(STYLESHEET_PATH, headers={**ACCEPT_GZIP, "Range": "bytes=0-999"})

    assert response.data == client.get(STYLESHEET_PATH).data[:1000]


def test_caches_are_told_that_the_encoding_varies(client):
    assert client.get("/privacy").headers["Vary"] == "Accept-Encoding"


def test_a_compressed_file_can_be_revalidated(client):
    etag = client.get(STYLESHEET_PATH, headers=ACCEPT_GZIP).headers["ETag"]

    response = client.get(STYLESHEET_PATH, headers={**ACCEPT_GZIP, "If-None-Match": etag})

    assert response.status_code == 304

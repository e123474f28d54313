import pytest

from crumbwise.config import MAX_REQUEST_BYTES


def post_body(client, body):
    return client.post("/auth/request-code", data=body, content_type="application/json")


def test_an_unknown_path_is_404_in_the_error_format(client):
    response = client.get("/nowhere")

    assert response.status_code == 404
    assert response.json == {"code": "not_found", "message": "We couldn’t find that."}


def test_a_wrong_method_is_405_with_the_allowed_methods(client):
    response = client.delete("/health")

    assert response.json["code"] == "method_not_allowed"
    assert "GET" in response.headers["Allow"]


@pytest.mark.parametrize(
    "body", [b"{", b"\xff\xfe\xfd", b"[" * 100_000, b'{"email": ' + b"9" * 5000 + b"}"], ids=len
)
def test_an_unreadable_body_is_400(client, body):
    assert post_body(client, body).json["code"] == "bad_request"


@pytest.mark.parametrize("body", [b"[]", b"null", b"3", b'{"\\ud800": 1}'])
def test_a_body_of_the_wrong_shape_is_422(client, body):
    assert post_body(client, body).json["code"] == "validation_failed"


def test_a_body_past_the_size_limit_is_413(client):
    response = post_body(client, b" " * (MAX_REQUEST_BYTES + 1))

    assert (response.status_code, response.json["code"]) == (413, "request_too_large")


def test_an_unexpected_exception_is_500_without_its_message(app, client):
    app.config["PROPAGATE_EXCEPTIONS"] = False

    @app.get("/failure")
    def raise_error():
        raise RuntimeError("internal detail")

    response = client.get("/failure")

    assert (response.status_code, response.json["code"]) == (500, "internal_error")
    assert "internal detail" not in response.text

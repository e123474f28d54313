import pytest

from tests.factories import create_auth_headers, create_user


@pytest.fixture
def user(app):
    return create_user()


@pytest.fixture
def headers(user):
    return create_auth_headers(user)


@pytest.fixture
def put_lists(client, headers):
    """Replace the lists, on the current revision unless `base_revision` is given."""

    def send_lists(items, base_revision=None):
        if base_revision is None:
            base_revision = client.get("/lists", headers=headers).json["revision"]
        body = {"baseRevision": base_revision, "items": items}
        return client.put("/lists", json=body, headers=headers)

    return send_lists

import pytest

from crumbwise.clock import get_now
from tests.factories import create_auth_headers, create_user


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    time_machine.move_to(get_now().replace(microsecond=0), tick=False)


@pytest.fixture
def user(app):
    return create_user()


@pytest.fixture
def redeem_receipt(client, store):
    """Post a receipt of the store that the test module's `store` fixture names."""

    def post_receipt(user, receipt):
        body = {"store": store, "receipt": receipt}
        return client.post("/billing/verify", json=body, headers=create_auth_headers(user))

    return post_receipt

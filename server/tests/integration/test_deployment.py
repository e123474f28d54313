import pytest
import socketio

from crumbwise.services.live_updates import VENUE_CHANGED_EVENT
from dev.databases import create_database
from tests.factories import create_auth_headers
from tests.integration.api import build_report_body, create_email
from tests.integration.processes import interrupt_service
from tests.polling import wait_until
from tests.venue_factories import create_venue


def test_a_live_update_reaches_a_client_of_another_worker(start_api):
    # Separate gunicorn instances guarantee that the socket and the write use different workers.
    socket_api, write_api = start_api(), start_api()
    venue = create_venue()

    with socketio.SimpleClient() as subscriber:
        subscriber.connect(socket_api.url, transports=["websocket"])
        subscriber.call("subscribe", {"venueId": str(venue.id)})
        write_api.post("/reports", build_report_body(venue), create_auth_headers())

        assert subscriber.receive(timeout=30) == [VENUE_CHANGED_EVENT, {"venueId": str(venue.id)}]


def test_a_dump_restores_into_a_working_server(api, start_api, postgres, environ):
    venue = create_venue()
    api.post("/reports", build_report_body(venue), create_auth_headers())
    restored_url = postgres.get_url("crumbwise_test_restored")
    create_database(restored_url, "test")

    postgres.run_tool("pg_dump", "--format=custom", "--file=backup.dump", environ["DATABASE_URL"])
    postgres.run_tool("pg_restore", "--exit-on-error", f"--dbname={restored_url}", "backup.dump")
    restored_api = start_api(DATABASE_URL=restored_url)

    search_path = f"/venues?lat={venue.lat}&lng={venue.lng}"
    [restored_venue] = restored_api.get(search_path).json()["items"]
    assert (restored_venue["id"], restored_venue["reportCount"]) == (str(venue.id), 1)


def test_only_tiles_allow_other_origins(api):
    paths = ["/tiles/0/0/0.pbf", "/venues?lat=0&lng=0", "/geo/search?q=a", "/me", "/privacy"]

    responses = {path: api.get(path, headers={"Origin": "https://other.example"}) for path in paths}

    assert [
        path
        for path, response in responses.items()
        if "Access-Control-Allow-Origin" in response.headers
    ] == ["/tiles/0/0/0.pbf"]


@pytest.fixture
def private_values(api, celery_worker, smtp_server):
    """The private values of a diner who signs in during an SMTP outage and then browses."""
    email = create_email()
    with interrupt_service(smtp_server):
        api.request_code(email)
        wait_until(lambda: "Sign-in mail was not sent" in celery_worker.log_path.read_text())
    code = wait_until(lambda: smtp_server.find_code(email))
    token = api.post("/auth/verify", {"email": email, "code": code}).json()["token"]
    api.get("/venues?lat=60.17051&lng=24.94431", headers={"Authorization": f"Bearer {token}"})
    api.get("/tiles/14/9327/4742.pbf")
    return [email, code, token, "60.17051", "24.94431", "9327/4742"]


def test_the_logs_hold_no_private_value(api, celery_worker, private_values):
    log_text = api.gunicorn.log_path.read_text() + celery_worker.log_path.read_text()

    assert "/auth/verify" in log_text
    assert [value for value in private_values if value in log_text] == []

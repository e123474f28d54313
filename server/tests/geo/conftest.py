import pytest

from tests.geo.factories import build_osm_xml


@pytest.fixture
def import_file(run_command, tmp_path):
    def write_and_import(command_name, file_name, content):
        path = tmp_path / file_name
        path.write_bytes(content if isinstance(content, bytes) else content.encode())
        return run_command("geo", command_name, path)

    return write_and_import


@pytest.fixture
def import_elements(import_file):
    return lambda *elements: import_file("import-osm", "extract.osm", build_osm_xml(*elements))


@pytest.fixture
def import_dump(import_file):
    return lambda content: import_file("import-postal-codes", "dump.txt", content)


@pytest.fixture
def search_places(client):
    def get_items(query, **position):
        response = client.get("/geo/search", query_string={"q": query, **position})
        assert response.status_code == 200
        return response.json["items"]

    return get_items

import pytest

from crumbwise.services.locations import get_country_code, get_time_zone


@pytest.mark.parametrize(
    ("lat", "lng", "expected_zone"),
    [(40.71, -74.0, "America/New_York"), (-16.8, -179.99, "Pacific/Fiji"), (0, 0, "Etc/GMT")],
)
def test_finds_the_time_zone(lat, lng, expected_zone):
    assert get_time_zone(lat, lng) == expected_zone


@pytest.mark.parametrize(
    ("lat", "lng", "expected_code"),
    [
        pytest.param(60.17, 24.94, "FI", id="Helsinki"),
        pytest.param(48.58, 7.77, "FR", id="Strasbourg, west of the Rhine"),
        pytest.param(48.57, 7.82, "DE", id="Kehl, east of the Rhine"),
        pytest.param(21.03, 105.85, "VN", id="Hanoi, in Bangkok's zone"),
        pytest.param(17.4, 104.77, "TH", id="Nakhon Phanom, in Thailand's far east"),
        pytest.param(0, 0, None, id="open sea"),
    ],
)
def test_finds_the_country(lat, lng, expected_code):
    assert get_country_code(lat, lng) == expected_code

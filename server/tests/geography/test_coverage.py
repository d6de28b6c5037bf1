import pytest

from dumpscout.geography.bounding_box import BoundingBox
from dumpscout.geography.coverage import COVERAGE_PATH, get_country_code, intersects_coverage
from dumpscout.places.gazetteer import load_gazetteer


@pytest.mark.parametrize(
    ("lat", "lon", "expected"),
    [
        pytest.param(31.7587, -106.4869, "US", id="El Paso"),
        pytest.param(24.5552, -81.7816, "US", id="Key West"),
        pytest.param(19.7297, -155.09, "US", id="Hilo"),
        pytest.param(48.9854, -123.078, "US", id="Point Roberts"),
        pytest.param(51.8736, -176.6389, "US", id="Adak"),
        pytest.param(52.9, 172.9, "US", id="Attu"),
        pytest.param(42.3314, -83.0457, "US", id="Detroit"),
        pytest.param(42.3149, -83.0364, "CA", id="Windsor"),
        pytest.param(31.7386, -106.487, None, id="Ciudad Juarez"),
        pytest.param(32.5325, -117.0382, None, id="Tijuana"),
        pytest.param(32.7148, -114.7292, None, id="Los Algodones"),
        pytest.param(27.4944, -99.5072, None, id="Nuevo Laredo"),
        pytest.param(46.7809, -56.172, None, id="Saint-Pierre"),
        pytest.param(35.0, -140.0, None, id="Pacific"),
    ],
)
def test_finds_the_country(lat, lon, expected):
    assert get_country_code(lat, lon) == expected


def test_places_every_town_in_its_country():
    towns = load_gazetteer().towns

    assert [
        town for town in towns if get_country_code(town.lat, town.lon) != town.country_code
    ] == []


@pytest.mark.parametrize(
    ("box", "expected"),
    [
        pytest.param(BoundingBox(28, -108, 32, -104), True, id="border"),
        pytest.param(BoundingBox(20, -104, 24, -100), False, id="Mexico"),
        pytest.param(BoundingBox(52, -188, 54, -186), True, id="past the antimeridian"),
    ],
)
def test_intersects_boxes_with_coverage(box, expected):
    assert intersects_coverage(box) is expected


def test_outline_is_small_enough_for_the_app_bundle():
    assert COVERAGE_PATH.stat().st_size < 300_000

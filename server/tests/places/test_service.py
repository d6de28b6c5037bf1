from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dumpscout.places.gazetteer import Gazetteer, Town, load_gazetteer
from dumpscout.places.service import OutsideCoverageError, PlaceSearch, load_place_search


def find_labels(query):
    return [f"{town.name}, {town.region}" for town in load_place_search().find_towns(query)]


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("  RAPID   city ", "Rapid City, SD"),
        ("rapid c", "Rapid City, SD"),
        ("trois rivieres", "Trois-Rivières, QC"),
        ("coeur dalene", "Coeur d'Alene, ID"),
        ("cœur d\u2019alene", "Coeur d'Alene, ID"),
        ("lacros", "La Crosse, WI"),
        ("quebec", "Québec City, QC"),
    ],
)
def test_ignores_case_spaces_accents_and_punctuation(query, expected):
    assert find_labels(query)[0] == expected


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("st george ut", "Saint George, UT"),
        ("St. George", "Saint George, UT"),
        ("stgeorge", "Saint George, UT"),
        ("saint louis", "St. Louis, MO"),
        ("ft myers", "Fort Myers, FL"),
        ("mt pleasant mi", "Mount Pleasant, MI"),
        ("N Las Vegas", "North Las Vegas, NV"),
        ("W. Yellowstone", "West Yellowstone, MT"),
        ("colorado spgs", "Colorado Springs, CO"),
        ("steamb", "Steamboat Springs, CO"),
    ],
)
def test_expands_abbreviations(query, expected):
    assert find_labels(query)[0] == expected


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("wall, south dakota", "Wall, SD"),
        ("wall sd", "Wall, SD"),
        ("wall, s", "Wall, SD"),
        ("Wall, SD 57790", "Wall, SD"),
        ("Wall, SD 57790-1234", "Wall, SD"),
        ("Banff, AB T1L 1A1", "Banff, AB"),
        ("Ocala, Fla.", "Ocala, FL"),
        ("Moab, Utah, USA", "Moab, UT"),
        ("billings mt", "Billings, MT"),
        ("washington, d.c.", "Washington, DC"),
        ("albuquerque new mexico", "Albuquerque, NM"),
        ("London Ontario", "London, ON"),
        ("Ontario, CA", "Ontario, CA"),
        ("Toronto, CA", "Toronto, ON"),
    ],
)
def test_restricts_to_a_state_province_or_country(query, expected):
    assert find_labels(query)[0] == expected


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("quartzite", "Quartzsite, AZ"),
        ("tuscon", "Tucson, AZ"),
        ("kwartzsite", None),
        ("xacoma", "Tacoma, WA"),
        ("pheonix az", "Phoenix, AZ"),
        ("wall south dakta", "Wall, SD"),
        ("monterrey ca", "Monterey, CA"),
    ],
)
def test_allows_one_typo(query, expected):
    assert next(iter(find_labels(query)), None) == expected


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("yellowstone", "West Yellowstone, MT"),
        ("havasu az", "Lake Havasu City, AZ"),
        ("vegas", "Las Vegas, NV"),
    ],
)
def test_finds_a_name_without_its_first_word(query, expected):
    assert find_labels(query)[0] == expected


def test_lists_exact_names_before_larger_towns():
    assert find_labels("wall")[:3] == ["Wall, SD", "Wall, PA", "Walla Walla, WA"]


def test_returns_at_most_eight_towns():
    assert len(find_labels("san")) == 8


def test_suggests_the_larger_of_two_towns_with_one_label():
    towns = [Town("1", "Midway", "FL", "US", 30, -84), Town("2", "Midway", "FL", "US", 28, -81)]

    assert PlaceSearch(Gazetteer(towns, [])).find_towns("midway") == towns[:1]


@pytest.mark.parametrize(
    "query",
    [
        "Tijuana",
        "Tijuana, BC",
        "Monterrey",
        "Nogales, Mexico",
        "nogales sonora",
        "ciudad juarez",
        "Acapulco",
        "Mazatlan, Sinaloa",
    ],
)
def test_refuses_a_mexican_town(query):
    with pytest.raises(OutsideCoverageError):
        find_labels(query)


@pytest.mark.parametrize(
    ("query", "expected"), [("Nogales", "Nogales, AZ"), ("Mexico", "Mexico, MO")]
)
def test_prefers_a_covered_town_to_its_mexican_namesake(query, expected):
    assert find_labels(query)[0] == expected


@pytest.mark.parametrize(
    "query", ["zzzzz", "paris france", "%%%", "___", "' OR ''='", " a ", "\0\0\0"]
)
def test_finds_nothing_for_other_text(query):
    assert find_labels(query) == []


@given(st.sampled_from(load_gazetteer().towns))
def test_finds_a_town_by_its_label(town):
    label = f"{town.name}, {town.region}"

    assert label in find_labels(label)


@given(st.text(max_size=100))
def test_accepts_any_text(query):
    with suppress(OutsideCoverageError):
        assert len(find_labels(query)) <= 8

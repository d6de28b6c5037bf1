import pytest

from dumpscout.osm.tags.water import parse_potable_water


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"water_point": "yes"}, True),
        ({"drinking_water": "Yes"}, True),
        ({"water_point": "unknown"}, None),
        ({"description": "Potable water nearby"}, None),
        ({"water_point": "yes", "drinking_water": "no"}, False),
        ({"water_point": "Non-Potable", "drinking_water": "yes"}, False),
        ({"water_point": "non-drinking"}, False),
        ({"water_point": "yes", "drinking_water": "boil"}, False),
        ({"water_point": "yes", "drinking_water": "untreated"}, False),
        ({"drinking_water": "yes", "drinking_water:legal": "no"}, False),
        ({"drinking_water:legal": "yes"}, None),
    ],
)
def test_reads_the_water_tags(tags, expected):
    assert parse_potable_water([tags]) is expected


@pytest.mark.parametrize("key", ["description", "note"])
@pytest.mark.parametrize(
    "text",
    [
        "NOT POTABLE",
        "nonpotable tap",
        "The water isn't drinkable",
        "No drinking water",
        "Not to be used for drinking",
        "Do not drink",
        "Unfit for human consumption",
        "Potable water is not available",
        "Rinse water only",
        "Eau non potable",
        "Eau impropre à la consommation",
        "Water is for rinsing only",
        "Not recommended for drinking",
        "No longer has potable water",
        "Boil water advisory",
        "No fresh water",
        "Dump only, no water",
        "The tap is out of order",
    ],
)
def test_a_written_warning_overrides_the_tag(key, text):
    assert parse_potable_water([{"water_point": "yes", key: text}]) is False


@pytest.mark.parametrize(
    "text",
    ["No hookups. Drinking water at the gate.", "No water hookups", "No water or sewer at sites"],
)
def test_an_unrelated_negation_is_no_warning(text):
    assert parse_potable_water([{"water_point": "yes", "description": text}]) is True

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
    ],
)
def test_a_written_warning_overrides_the_tag(key, text):
    assert parse_potable_water([{"water_point": "yes", key: text}]) is False


def test_an_unrelated_negation_is_no_warning():
    tags = {"water_point": "yes", "description": "No hookups. Drinking water at the gate."}

    assert parse_potable_water([tags]) is True

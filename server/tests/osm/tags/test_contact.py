import pytest

from dumpscout.osm.tags.contact import parse_address, parse_phone, parse_website


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"phone": "605-555-0100;605-555-0101"}, "605-555-0100;605-555-0101"),
        ({"phone": "none", "contact:phone": "+1 605 555 0100"}, "+1 605 555 0100"),
        ({"phone": "ask at the desk"}, None),
    ],
)
def test_reads_the_phone(tags, expected):
    assert parse_phone(tags) == expected


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"website": "http://oak.example/a?b=1;c#d"}, "http://oak.example/a?b=1;c#d"),
        ({"website": "WWW.Oak.example/Camp"}, "https://www.oak.example/Camp"),
        ({"website": "https://a.example/;https://b.example/"}, "https://a.example/"),
        ({"website": "605-555-0100", "contact:website": "oak.example"}, "https://oak.example"),
        ({"url": "oak.example"}, "https://oak.example"),
    ],
)
def test_reads_the_website(tags, expected):
    assert parse_website(tags) == expected


@pytest.mark.parametrize(
    "value",
    [
        "605.555.0100",
        "javascript:alert(1)",
        "ftp://oak.example",
        "info@oak.example",
        "http://localhost",
        "http://192.0.2.1/",
        "see oak.example",
    ],
)
def test_rejects_anything_but_a_web_address_with_a_host_name(value):
    assert parse_website({"website": value}) is None


@pytest.mark.parametrize(
    ("parts", "expected"),
    [
        (
            {
                "housenumber": "5",
                "street": "Elm Road",
                "city": "Wall",
                "state": "SD",
                "postcode": "57790",
            },
            "5 Elm Road, Wall, SD 57790",
        ),
        ({"housenumber": "5", "city": "Banff", "province": "AB"}, "Banff, AB"),
        ({"full": "Milepost 12", "city": "Wall"}, "Milepost 12"),
        ({"state": "SD"}, None),
    ],
)
def test_formats_the_address(parts, expected):
    assert parse_address({f"addr:{key}": value for key, value in parts.items()}) == expected

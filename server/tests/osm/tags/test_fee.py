import pytest

from dumpscout.osm.tags.fee import DumpFee, parse_fee
from tests.osm.replies import STANDALONE, TAGGED_CAMPGROUND


@pytest.mark.parametrize(
    ("charge", "expected"),
    [
        ("10 USD", "$10"),
        ("$10", "$10"),
        ("10.00", "$10"),
        ("$10.00 USA", "$10"),
        ("10cad", "$10"),
        ("CAD 7.5", "$7.50"),
        ("7,50 $", "$7.50"),
        ("20 USD (non residents)", "$20 (non residents)"),
        ("0 USD for campers;5 USD for others", "$0 for campers, $5 for others"),
        ("10/dump", "$10/dump"),
        ("5-10 USD", "$5-$10"),
    ],
)
def test_formats_an_amount(charge, expected):
    assert parse_fee(STANDALONE | {"charge": charge}) == DumpFee("yes", expected)


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"fee": "Yes"}, DumpFee("yes")),
        ({"fee": "day_use"}, DumpFee("yes")),
        ({"fee": "yes @ (Sep-Apr)"}, DumpFee("yes")),
        ({"fee": "$5"}, DumpFee("yes", "$5")),
        ({"fee": "no", "charge": "5 USD"}, DumpFee("yes", "$5")),
        ({"fee": "yes", "charge": "ask"}, DumpFee("yes")),
        ({"fee": "yes", "charge": "0"}, DumpFee("yes")),
        ({"fee": "yes", "fee:conditional": "no @ customers"}, DumpFee("yes")),
        ({"fee": "no", "fee:conditional": "yes @ (May-Sep)"}, None),
        ({"fee": "no", "charge:conditional": "5 USD @ non-residents"}, None),
        ({"fee": "no"}, DumpFee("no")),
        ({"fee": "donation", "charge": "5 USD"}, DumpFee("no")),
        ({"charge": "Free"}, DumpFee("no")),
        ({"charge": "0.00 USD"}, DumpFee("no")),
        ({"sanitary_dump_station:fee": "no", "charge": "5 USD"}, DumpFee("no")),
        ({"fee": "unknown"}, None),
        ({"charge": "-5"}, None),
        ({"charge": "605-555-0100"}, None),
        ({}, None),
    ],
)
def test_decides_whether_there_is_a_fee(tags, expected):
    assert parse_fee(STANDALONE | tags) == expected


def test_ignores_the_price_of_a_night():
    assert parse_fee(TAGGED_CAMPGROUND | {"fee": "yes", "charge": "35 USD"}) is None


def test_does_not_take_the_amount_from_the_price_of_a_night():
    tags = TAGGED_CAMPGROUND | {"sanitary_dump_station:fee": "yes", "charge": "35 USD"}

    assert parse_fee(tags) == DumpFee("yes")

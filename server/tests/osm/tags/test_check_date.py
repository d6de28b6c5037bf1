from datetime import date

import pytest

from dumpscout.osm.tags.check_date import parse_check_date


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"check_date": "2025-06-15"}, date(2025, 6, 15)),
        ({"check_date": "2025/6/5"}, date(2025, 6, 5)),
        ({"check_date": "2025-06-15T08:00:00Z"}, date(2025, 6, 15)),
        ({"check_date": "6/15/2025"}, date(2025, 6, 15)),
        ({"check_date": "15.06.2025"}, date(2025, 6, 15)),
        ({"check_date": "June 15, 2025"}, date(2025, 6, 15)),
        ({"check_date": "0225-06-15"}, None),
        ({"check_date": "2025-06"}, date(2025, 6, 1)),
        ({"check_date": "2025"}, date(2025, 1, 1)),
        ({"check_date": "2027-01-10"}, date(2027, 1, 10)),
        ({"check_date": "2024-01-01", "survey:date": "2025-01-01"}, date(2025, 1, 1)),
        ({"check_date": "2027-01-11", "survey:date": "2025-01-01"}, date(2025, 1, 1)),
        ({"check_date": "2025-02-30"}, None),
        ({"check_date": "01/02/2025"}, None),
        ({"check_date:internet_access": "2025-06-15"}, None),
    ],
)
def test_reads_the_latest_possible_date(tags, expected):
    assert parse_check_date([tags], today=date(2027, 1, 10)) == expected

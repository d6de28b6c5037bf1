from datetime import UTC, datetime, timedelta

import pytest

from dumpscout.stations.query_budget import DailyLimitError, PastQuery, QueryBudget

NOW = datetime(2025, 6, 1, tzinfo=UTC)
FAILURE = PastQuery(started_at=NOW, failed_at=NOW)
SUCCESS = PastQuery(started_at=NOW, failed_at=None)


@pytest.mark.parametrize(
    ("past_queries", "expected_seconds"),
    [
        ([], 0),
        ([FAILURE], 30),
        ([FAILURE] * 3, 120),
        ([FAILURE] * 90, 900),
        ([SUCCESS, FAILURE], 0),
        ([FAILURE, SUCCESS, FAILURE], 30),
    ],
)
def test_pause_doubles_with_consecutive_failures(past_queries, expected_seconds):
    assert QueryBudget(NOW, past_queries, 100).get_pause_seconds() == expected_seconds


def test_pause_counts_from_the_end_of_the_query():
    query = PastQuery(started_at=NOW - timedelta(seconds=90), failed_at=NOW - timedelta(seconds=10))

    assert QueryBudget(NOW, [query], 100).get_pause_seconds() == 20


@pytest.mark.parametrize(
    ("daily_limit", "is_urgent", "expected_hours"), [(4, True, 20), (4, False, 21), (1, False, 24)]
)
def test_limit_lifts_when_enough_queries_are_a_day_old(daily_limit, is_urgent, expected_hours):
    past_queries = [PastQuery(NOW - timedelta(hours=hours), None) for hours in (1, 2, 3, 4)]

    with pytest.raises(DailyLimitError) as raised:
        QueryBudget(NOW, past_queries, daily_limit).check_query_allowed(is_urgent=is_urgent)

    assert raised.value.retry_after_seconds == expected_hours * 3600

import re
from datetime import UTC, date, datetime, time
from itertools import pairwise

from hypothesis import example, given
from hypothesis import strategies as st

from dumpscout.hours.schedule import get_schedule
from dumpscout.hours.summary import summarize_hours
from tests.hours.strategies import HOURS_VALUES

RAW_SYNTAX = re.compile(r'\b(Mo|Tu|We|Th|Fr|Sa|Su|PH|off)\b|\d:00|24/7|[\["+|-]')
DAYS = st.dates(date(2026, 1, 1), date(2030, 1, 1))


@given(HOURS_VALUES)
def test_text_holds_no_raw_syntax(value):
    summary = summarize_hours(value)

    assert summary is None or not RAW_SYNTAX.search(summary.text)


@given(HOURS_VALUES, DAYS, st.booleans())
@example("02:00-02:30", date(2027, 3, 13), False)
@example("01:30-01:45", date(2027, 11, 6), False)
def test_periods_are_ordered_and_alternate(value, day, is_facility_hours):
    schedule = get_schedule(
        value,
        time_zone="America/Denver",
        is_facility_hours=is_facility_hours,
        is_seasonal=False,
        now=datetime.combine(day, time(12), UTC),
    )

    for earlier, later in pairwise(schedule.periods if schedule else []):
        assert earlier.starts_at.timestamp() < later.starts_at.timestamp()
        assert earlier.state != later.state

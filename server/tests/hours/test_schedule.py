from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from dumpscout.hours.schedule import get_schedule

DENVER = "America/Denver"


def parse_local_time(text, time_zone=DENVER):
    return datetime.fromisoformat(text).replace(tzinfo=ZoneInfo(time_zone))


def build_schedule(hours, now, *, time_zone=DENVER, is_facility_hours=False, is_seasonal=False):
    return get_schedule(
        hours,
        time_zone=time_zone,
        is_facility_hours=is_facility_hours,
        is_seasonal=is_seasonal,
        now=now,
    )


def get_state_and_end(hours, local_time, **options):
    """Return the state at `local_time`, and the ISO time of the next change."""
    now = parse_local_time(local_time) if isinstance(local_time, str) else local_time
    periods = build_schedule(hours, now, **options).periods
    state = [period.state for period in periods if period.starts_at <= now][-1]
    later = [period.starts_at for period in periods if period.starts_at > now]
    return state, later[0].isoformat(timespec="minutes") if later else None


@pytest.mark.parametrize(
    ("hours", "local_time", "state", "end"),
    [
        ("24/7", "2027-01-12 03:00", "open", None),
        ("Mo-Fr 08:00-17:00", "2027-01-12 10:00", "open", "2027-01-12T17:00-07:00"),
        ("Mo-Fr 08:00-17:00", "2027-01-15 17:00", "closed", "2027-01-18T08:00-07:00"),
        ("22:00-02:00", "2027-01-12 01:00", "open", "2027-01-12T02:00-07:00"),
        ("08:00-16:00; Jul 08:00-20:00", "2027-06-15 18:00", "closed", "2027-06-16T08:00-06:00"),
        ("08:00-16:00; Jul 08:00-20:00", "2027-07-15 18:00", "open", "2027-07-15T20:00-06:00"),
        ("24/7; Dec 25 off", "2027-12-25 12:00", "closed", "2027-12-26T00:00-07:00"),
    ],
)
def test_follows_daily_hours(hours, local_time, state, end):
    assert get_state_and_end(hours, local_time) == (state, end)


@pytest.mark.parametrize(
    ("hours", "end"),
    [
        ("Nov-Apr off", "2027-05-01T00:00-06:00"),
        ("May 20 - Oct 12", "2027-05-20T00:00-06:00"),
        ("May-Sep open; closed", "2027-05-01T00:00-06:00"),
        ("24/7; Dec 01-Mar 31 off", "2027-04-01T00:00-06:00"),
        ("May-Sep 08:00-17:00", "2027-05-01T08:00-06:00"),
        ("May-Sep; 08:00-17:00", "2027-05-01T08:00-06:00"),
        ("Oct-Apr off; 08:00-17:00", "2027-05-01T08:00-06:00"),
    ],
)
def test_is_closed_for_the_season_in_january(hours, end):
    assert get_state_and_end(hours, "2027-01-12 12:00") == ("closed_for_season", end)


@pytest.mark.parametrize(
    ("hours", "end"),
    [
        ("Nov-Apr off", "2027-11-01T00:00-06:00"),
        ("May 20 - Oct 12", "2027-10-13T00:00-06:00"),
        ("May-Sep open; closed", "2027-10-01T00:00-06:00"),
    ],
)
def test_a_bare_season_says_nothing_about_the_time_of_day(hours, end):
    assert get_state_and_end(hours, "2027-07-12 12:00") == ("unknown", end)


@pytest.mark.parametrize(
    ("local_time", "state", "end"),
    [
        ("2026-12-31 12:00", "unknown", "2027-03-16T00:00-06:00"),
        ("2027-01-01 12:00", "unknown", "2027-03-16T00:00-06:00"),
        ("2027-07-01 12:00", "closed_for_season", "2027-11-15T00:00-07:00"),
    ],
)
def test_a_season_crosses_the_new_year(local_time, state, end):
    assert get_state_and_end("Nov 15-Mar 15", local_time) == (state, end)


def test_uses_the_zone_of_a_station_in_arizona_for_a_phone_in_nevada():
    now = parse_local_time("2027-01-12 16:30", "America/Los_Angeles")

    result = get_state_and_end("08:00-17:00", now, time_zone="America/Phoenix")

    assert result == ("closed", "2027-01-13T08:00-07:00")


@pytest.mark.parametrize(
    ("local_time", "end"),
    [
        ("2027-03-13 18:00", "2027-03-14T08:00-06:00"),
        ("2027-11-06 18:00", "2027-11-07T08:00-07:00"),
    ],
)
def test_keeps_the_clock_time_across_a_daylight_saving_change(local_time, end):
    assert get_state_and_end("08:00-17:00", local_time) == ("closed", end)


@pytest.mark.parametrize(
    ("time_zone", "expected"), [(DENVER, "open"), ("America/Edmonton", "closed")]
)
def test_uses_the_holidays_of_the_stations_country(time_zone, expected):
    canada_day = "2027-07-01 12:00"

    assert get_state_and_end("24/7; PH off", canada_day, time_zone=time_zone)[0] == expected


@pytest.mark.parametrize("hours", ['08:00-17:00 "by appointment"', 'Sa 08:00-17:00 || "call"'])
def test_a_condition_makes_the_state_unknown(hours):
    assert get_state_and_end(hours, "2027-01-12 12:00")[0] == "unknown"


@pytest.mark.parametrize(
    ("local_time", "expected"),
    [("2027-01-12 12:00", "closed_for_season"), ("2027-07-12 23:00", "unknown")],
)
def test_facility_hours_give_only_their_season(local_time, expected):
    state, _ = get_state_and_end("May-Sep 09:00-17:00", local_time, is_facility_hours=True)

    assert state == expected


@pytest.mark.parametrize(
    ("hours", "options"),
    [
        (None, {}),
        ("call ahead", {}),
        ("Jan-Dec", {}),
        ("sunrise-sunset", {}),
        ("2019 May-Sep", {}),
        ("Jan 10 08:00-48:00", {}),
        ("09:00-17:00", {"is_facility_hours": True}),
        ("24/7", {"is_seasonal": True}),
    ],
)
def test_claims_nothing(hours, options):
    assert build_schedule(hours, parse_local_time("2027-01-12 12:00"), **options) is None


@pytest.mark.parametrize("hour", [0, 23])
def test_covers_the_past_day_and_the_next_week(hour):
    now = datetime(2027, 1, 12, hour, 59, tzinfo=UTC)

    schedule = build_schedule("08:00-17:00", now)

    assert schedule.periods[0].starts_at <= now - timedelta(days=1)
    assert schedule.valid_until >= now + timedelta(days=7)


def test_ends_with_one_change_after_valid_until():
    schedule = build_schedule("08:00-17:00", parse_local_time("2027-01-12 12:00"))

    assert schedule.periods[-2].starts_at <= schedule.valid_until < schedule.periods[-1].starts_at

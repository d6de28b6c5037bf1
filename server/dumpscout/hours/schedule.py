"""A station's open and closed periods around the present."""

from collections.abc import Iterable, Iterator, Sequence
from datetime import UTC, date, datetime, time, timedelta
from functools import lru_cache
from typing import Literal
from zoneinfo import ZoneInfo

from opening_hours import OpeningHours, State
from pydantic import AwareDatetime

from dumpscout.geography.time_zones import get_time_zone_country
from dumpscout.hours.expressions import build_hours_expression, build_season_expression
from dumpscout.hours.idioms import interpret_hours
from dumpscout.hours.rules import Rule
from dumpscout.hours.season import has_season
from dumpscout.schemas import ApiModel

PeriodState = Literal["open", "closed", "closed_for_season", "unknown"]

# Both count from the start of the UTC day, which is up to a day before now.
HISTORY = timedelta(days=1)
VALIDITY = timedelta(days=8)
NEXT_CHANGE_HORIZON = timedelta(days=366)


class SchedulePeriod(ApiModel):
    """A state that lasts until the next period starts. `startsAt` has the station's UTC offset."""

    starts_at: AwareDatetime
    state: PeriodState


class Schedule(ApiModel):
    """The periods up to `validUntil`, then the next change if there is one within a year."""

    valid_until: AwareDatetime
    periods: list[SchedulePeriod]


def get_schedule(
    opening_hours: str | None,
    *,
    time_zone: str,
    is_facility_hours: bool,
    is_seasonal: bool,
    now: datetime,
) -> Schedule | None:
    """Return the periods from a day before `now` to a week after, or None if all are unknown.

    The result is cached for the UTC day and shared between callers. `is_seasonal` is the
    station's field: if its hours do not say when the season is, nothing is claimed.
    """
    if opening_hours is None:
        return None
    today = now.astimezone(UTC).date()
    return _build_schedule(opening_hours, time_zone, is_facility_hours, is_seasonal, today)


@lru_cache(maxsize=2048)
def _build_schedule(
    opening_hours: str, time_zone: str, is_facility_hours: bool, is_seasonal: bool, today: date
) -> Schedule | None:
    rules = interpret_hours(opening_hours)
    if rules is None or (is_seasonal and not has_season(rules)):
        return None
    zone = ZoneInfo(time_zone)
    midnight = datetime.combine(today, time.min, UTC)
    start = (midnight - HISTORY).astimezone(zone)
    valid_until = (midnight + VALIDITY).astimezone(zone)

    iterate_periods = _iterate_season_periods if is_facility_hours else _iterate_hours_periods
    periods = _take_changes(
        iterate_periods(rules, zone, start, valid_until + NEXT_CHANGE_HORIZON), valid_until
    )
    # A season that never returns, such as "2019 May-Sep", is outdated data and not a closure.
    if {period.state for period in periods} in ({"unknown"}, {"closed_for_season"}):
        return None
    return Schedule(valid_until=valid_until, periods=periods)


def _iterate_season_periods(
    rules: Sequence[Rule], zone: ZoneInfo, start: datetime, end: datetime
) -> Iterator[SchedulePeriod]:
    season = OpeningHours(build_season_expression(rules), timezone=zone)
    for starts_at, _, state, _ in season.intervals(start, end):
        yield SchedulePeriod(
            starts_at=starts_at, state="closed_for_season" if state == State.CLOSED else "unknown"
        )


def _iterate_hours_periods(
    rules: Sequence[Rule], zone: ZoneInfo, start: datetime, end: datetime
) -> Iterator[SchedulePeriod]:
    hours = OpeningHours(
        build_hours_expression(rules), timezone=zone, country=get_time_zone_country(zone.key)
    )
    season = OpeningHours(build_season_expression(rules), timezone=zone)
    has_fallback = any(rule.separator == "||" for rule in rules)
    for starts_at, ends_at, hours_state, _ in hours.intervals(start, end):
        # A span that lies within the hour skipped by a daylight-saving change is empty.
        if starts_at >= ends_at:
            continue
        state: PeriodState
        if hours_state == State.OPEN:
            state = "open"
        elif hours_state == State.UNKNOWN or has_fallback:
            state = "unknown"
        elif any(interval[2] == State.CLOSED for interval in season.intervals(starts_at, ends_at)):
            state = "closed_for_season"
        else:
            state = "closed"
        yield SchedulePeriod(starts_at=starts_at, state=state)


def _take_changes(periods: Iterable[SchedulePeriod], valid_until: datetime) -> list[SchedulePeriod]:
    """Merge adjacent periods of one state, and stop at the first change after `valid_until`."""
    changes: list[SchedulePeriod] = []
    for period in periods:
        if changes and period.state == changes[-1].state:
            continue
        changes.append(period)
        if period.starts_at > valid_until:
            break
    return changes

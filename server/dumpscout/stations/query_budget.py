"""When the next Overpass query may start: the daily limit, and the pause after a failure."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import takewhile
from typing import NamedTuple

from sqlalchemy import delete, func, insert, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from dumpscout.stations.models import OverpassQueryRow

LIMIT_WINDOW = timedelta(hours=24)
# The share of the daily limit that only a search for a missing tile may use.
URGENT_SHARE = 0.25
# The pause doubles with each consecutive failure, so that an outage cannot use up the limit.
MIN_PAUSE_SECONDS = 30
MAX_PAUSE_SECONDS = 15 * 60


class QueryDeferredError(Exception):
    """No query may start for `retry_after_seconds`."""

    def __init__(self, retry_after_seconds: float) -> None:
        super().__init__(f"No Overpass query may start for {retry_after_seconds:.0f} s")
        self.retry_after_seconds = retry_after_seconds


class DailyLimitError(QueryDeferredError):
    pass


class PastQuery(NamedTuple):
    started_at: datetime
    failed_at: datetime | None


@dataclass(frozen=True)
class QueryBudget:
    now: datetime
    past_queries: Sequence[PastQuery]
    """The queries within LIMIT_WINDOW, newest first."""
    daily_limit: int | None

    def count_remaining(self, *, is_urgent: bool) -> float:
        """Return how many queries may still start, which is infinite without a limit."""
        if self.daily_limit is None:
            return math.inf
        reserve = 0 if is_urgent else math.ceil(self.daily_limit * URGENT_SHARE)
        return self.daily_limit - reserve - len(self.past_queries)

    def check_query_allowed(self, *, is_urgent: bool) -> None:
        """Raise `QueryDeferredError` unless a query may start now."""
        remaining_count = self.count_remaining(is_urgent=is_urgent)
        if remaining_count <= 0:
            # The query whose departure from the window frees the next slot.
            index = len(self.past_queries) + int(remaining_count) - 1
            started_at = self.past_queries[index].started_at if index >= 0 else self.now
            raise DailyLimitError((started_at + LIMIT_WINDOW - self.now).total_seconds())
        if (pause_seconds := self.get_pause_seconds()) > 0:
            raise QueryDeferredError(pause_seconds)

    def get_pause_seconds(self) -> float:
        """Return what is left of the pause after the latest failure."""
        failures = list(takewhile(lambda query: query.failed_at, self.past_queries))
        if not failures or failures[0].failed_at is None:
            return 0
        pause_seconds: int = min(MIN_PAUSE_SECONDS * 2 ** (len(failures) - 1), MAX_PAUSE_SECONDS)
        return max(0, pause_seconds - (self.now - failures[0].failed_at).total_seconds())


async def load_budget(connection: AsyncConnection, *, daily_limit: int | None) -> QueryBudget:
    # The database's clock is the one that all processes share.
    now = (await connection.execute(select(func.clock_timestamp()))).scalar_one()
    rows = await connection.execute(
        select(OverpassQueryRow.started_at, OverpassQueryRow.failed_at)
        .where(OverpassQueryRow.started_at > now - LIMIT_WINDOW)
        .order_by(OverpassQueryRow.started_at.desc())
    )
    return QueryBudget(now, [PastQuery(*row) for row in rows], daily_limit)


async def record_query_start(connection: AsyncConnection) -> int:
    """Count a query toward the limit, and return its id."""
    await connection.execute(
        delete(OverpassQueryRow).where(OverpassQueryRow.started_at <= func.now() - LIMIT_WINDOW)
    )
    result = await connection.execute(insert(OverpassQueryRow).returning(OverpassQueryRow.id))
    return result.scalar_one()


async def record_query_failure(connection: AsyncConnection, query_id: int) -> None:
    await connection.execute(
        update(OverpassQueryRow).where(OverpassQueryRow.id == query_id).values(failed_at=func.now())
    )

from collections.abc import Iterable

from sqlalchemy import ARRAY, Text, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from dumpscout.overrides.models import OverrideRow
from dumpscout.overrides.schemas import StationStatusOverride
from dumpscout.stations.aliases import select_current_id


async def find_overrides(
    session: AsyncSession, *, station_ids: Iterable[str]
) -> list[StationStatusOverride]:
    """Return each override under the id that was asked for, even if that is a former id."""
    requested = (
        func.unnest(literal(list(set(station_ids)), ARRAY(Text)))
        .table_valued("station_id")
        .render_derived("requested")
    )
    rows = await session.execute(
        select(requested.c.station_id, OverrideRow.status, OverrideRow.set_at, OverrideRow.note)
        .join_from(
            requested,
            OverrideRow,
            OverrideRow.station_id == select_current_id(requested.c.station_id),
        )
        .order_by(requested.c.station_id)
    )
    return [StationStatusOverride.model_validate(row) for row in rows]

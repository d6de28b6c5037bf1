"""Recognizing a stored station in a new reply, under its own id or another."""

from collections.abc import Mapping, Sequence
from typing import NamedTuple

from dumpscout.geography.distance import compute_distance_meters
from dumpscout.osm.facts import StationRecord

SAME_STATION_METERS = 50


class StoredStation(NamedTuple):
    id: str
    lat: float
    lon: float
    merged_ids: Sequence[str]


def find_successor(
    stored: StoredStation, records_by_id: Mapping[str, StationRecord]
) -> StationRecord | None:
    """Return the record that continues `stored`, or None if the station is gone.

    In order of preference: the record with the same id, one that absorbed `stored` or was
    absorbed by it, or one that was redrawn at the same position.
    """
    if stored.id in records_by_id:
        return records_by_id[stored.id]

    def measure_distance(record: StationRecord) -> float:
        return compute_distance_meters(stored.lat, stored.lon, record.facts.lat, record.facts.lon)

    records = records_by_id.values()
    candidates = [
        record
        for record in records
        if stored.id in record.merged_ids or record.facts.id in stored.merged_ids
    ] or [record for record in records if measure_distance(record) <= SAME_STATION_METERS]
    return min(candidates, key=measure_distance, default=None)

from datetime import datetime

from dumpscout.confirmations.schemas import ConfirmationSummary
from dumpscout.hours.schedule import Schedule
from dumpscout.osm.facts import StationFacts
from dumpscout.overrides.schemas import StationStatusOverride
from dumpscout.reports.schemas import PublicReport


class CachedFacts(StationFacts):
    """The fields that are serialized once, when the tile is stored."""

    fetched_at: datetime


class LiveFields(ConfirmationSummary):
    """The fields that are computed for every search."""

    reports: list[PublicReport]
    status_override: StationStatusOverride | None
    schedule: Schedule | None


class Station(LiveFields, CachedFacts):
    """A dump station. Its facts may be a day old; everything else is current."""

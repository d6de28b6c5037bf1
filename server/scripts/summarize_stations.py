"""Print what the station rules make of a saved Overpass reply."""

import time
from collections.abc import Callable
from datetime import UTC, datetime
from pathlib import Path
from typing import Annotated

import typer

from dumpscout.osm.facts import StationFacts
from dumpscout.osm.reply import parse_reply
from dumpscout.osm.stations import build_stations

MEASURES: dict[str, Callable[[StationFacts], object]] = {
    "Titled by their own or a facility's name": lambda station: (
        not station.title.startswith("Station near ")
    ),
    "Mapped only as a tag on a facility": lambda station: (
        station.facility and station.facility.proximity == "same"
    ),
    "Known fee": lambda station: station.fee != "unknown",
    "Known hours": lambda station: station.hours_text,
    "Known water": lambda station: station.potable_water is not None,
    "Guests only": lambda station: station.access == "customers",
    "Has a check date": lambda station: station.check_date,
}


def summarize_stations(reply_path: Annotated[Path, typer.Argument(exists=True)]) -> None:
    started_at = time.perf_counter()
    reply = parse_reply(reply_path.read_bytes())
    records = build_stations(reply, today=datetime.now(UTC).date())
    seconds = time.perf_counter() - started_at
    print(f"{len(reply.candidates):,} candidates give {len(records):,} stations in {seconds:.1f} s")
    for label, applies_to in MEASURES.items():
        count = sum(1 for record in records if applies_to(record.facts))
        print(f"{label}: {count:,} ({count / max(len(records), 1):.0%})")


if __name__ == "__main__":
    typer.run(summarize_stations)

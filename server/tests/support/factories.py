from datetime import UTC, datetime, timedelta
from uuid import uuid4

from dumpscout.geography.bounding_box import build_point_box
from dumpscout.osm.elements import Element
from dumpscout.osm.facts import StationFacts, StationRecord
from dumpscout.stations.tiles import get_tile

# The center of a tile, in Wyoming. A 25-mile search from here needs no other tile.
LAT, LON = 42.0, -106.0
TILE = get_tile(LAT, LON)
EXPIRED_AGE = timedelta(hours=25)

DEVICE_ID = "device-aaaaaaaaaaaaaaaaaaaaa"
OTHER_DEVICE_ID = "device-bbbbbbbbbbbbbbbbbbbbb"

UPDATED_AT = datetime(2024, 5, 1, tzinfo=UTC)
STATION_TAGS = {"amenity": "sanitary_dump_station"}


def create_id():
    return str(uuid4())


def get_date(*, days_ago=0):
    return (datetime.now(UTC).date() - timedelta(days=days_ago)).isoformat()


def build_record(station_id, *, lat=LAT, lon=LON, merged_ids=(), **fields):
    defaults = {"title": "Sage Flat", "country_code": "US", "nearest_town": "Hanna, WY"}
    facts = StationFacts(
        id=station_id, lat=lat, lon=lon, source_updated_at=UPDATED_AT, **defaults | fields
    )
    return StationRecord(facts, time_zone="America/Denver", merged_ids=tuple(merged_ids))


def build_element(number, *, lat=LAT, lon=LON):
    return Element("node", number, build_point_box(lat, lon), STATION_TAGS, updated_at=UPDATED_AT)


def build_overpass_node(number, *, lat=LAT, tags=None):
    return {
        "type": "node",
        "id": number,
        "lat": lat,
        "lon": LON,
        "timestamp": "2024-05-01T00:00:00Z",
        "tags": (tags or {}) | STATION_TAGS,
    }


def build_confirmation(**fields):
    body = {"id": create_id(), "stationId": "node/1", "deviceId": DEVICE_ID, "seenOn": get_date()}
    return body | fields


def build_report(**fields):
    return build_confirmation() | {"type": "closed", "note": ""} | fields


# For the behavior that reports and confirmations share.
BODY_BUILDERS = {"/reports": build_report, "/confirmations": build_confirmation}

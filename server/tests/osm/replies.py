"""Builders of Overpass replies around one point near Piedmont, SD."""

import json
from datetime import date
from math import degrees

from dumpscout.geography.distance import EARTH_RADIUS_METERS
from dumpscout.osm.reply import parse_reply
from dumpscout.osm.stations import build_stations

LAT, LON = 44.22, -103.37
TODAY = date(2027, 1, 10)
STANDALONE = {"amenity": "sanitary_dump_station"}
CAMPGROUND = {"tourism": "camp_site", "name": "Aspen Camp"}
TAGGED_CAMPGROUND = CAMPGROUND | {"sanitary_dump_station": "yes"}


def build_node(number, tags=STANDALONE, *, meters_north=0, **fields):
    position = {"lat": LAT + degrees(meters_north / EARTH_RADIUS_METERS), "lon": LON}
    node = {"type": "node", "id": number, "timestamp": "2026-05-01T12:00:00Z", "tags": tags}
    return node | position | fields


def build_area(number, tags, *, margin_degrees):
    bounds = {
        "minlat": LAT - margin_degrees,
        "minlon": LON - margin_degrees,
        "maxlat": LAT + margin_degrees,
        "maxlon": LON + margin_degrees,
    }
    return {"type": "way", "id": number, "bounds": bounds, "tags": tags}


def encode_reply(candidates, facilities=()):
    return json.dumps({"elements": [*candidates, {"type": "count", "id": 0}, *facilities]}).encode()


def build_records(candidates, facilities=()):
    return build_stations(parse_reply(encode_reply(candidates, facilities)), today=TODAY)


def build_only_station(candidates, facilities=()):
    (record,) = build_records(candidates, facilities)
    return record.facts

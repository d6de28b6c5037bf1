from datetime import UTC, date, datetime, time

import pytest

from dev.samples import seeds
from dev.samples.stations import load_samples
from dumpscout.geography.distance import METERS_PER_MILE, compute_distance_meters
from dumpscout.hours.schedule import get_schedule
from dumpscout.osm.stations import build_stations

DAYS = [date(2027, month, day) for month in range(1, 13) for day in (1, 28)]


def build_samples(today):
    records = build_stations(load_samples(today), today=today)
    return {record.facts.title: record.facts for record in records}


def get_state_at_noon(station, today):
    now = datetime.combine(today, time(19), UTC)
    schedule = get_schedule(
        station.opening_hours,
        time_zone="America/Denver",
        is_facility_hours=station.is_facility_hours,
        is_seasonal=station.is_seasonal,
        now=now,
    )
    return [period.state for period in schedule.periods if period.starts_at <= now][-1]


def test_every_sample_becomes_a_station_with_its_own_title():
    assert len(build_samples(DAYS[0])) == len(load_samples(DAYS[0]).candidates)


@pytest.mark.parametrize("today", [date(2027, 1, 10), date(2031, 8, 31)])
def test_samples_keep_their_age(today):
    samples = build_samples(today)

    assert (today - samples["Elk Creek Campground"].check_date).days == 30
    assert (today - samples["Valley Travel Center"].source_updated_at.date()).days == 215


@pytest.mark.parametrize("today", DAYS, ids=str)
def test_one_sample_is_always_out_of_season_and_one_in_season(today):
    samples = build_samples(today)

    assert get_state_at_noon(samples["Pine Lake Campground"], today) == "closed_for_season"
    assert get_state_at_noon(samples["Spring Hollow Campground"], today) == "open"


@pytest.mark.parametrize(
    ("title", "station_id"),
    [
        ("Fairgrounds RV Dump", seeds.FAIRGROUNDS),
        ("Old Mill RV Park", seeds.OLD_MILL),
        ("Boxelder Fuel Stop", seeds.BOXELDER),
        ("Hilltop Service Plaza", seeds.HILLTOP),
        ("Eastside Water Reclamation Plant", seeds.EASTSIDE_PLANT),
        ("Granite Ridge Campground", seeds.GRANITE_RIDGE),
        ("Copper Sun Truck Plaza", seeds.COPPER_SUN),
    ],
)
def test_seeds_refer_to_the_samples(title, station_id):
    assert build_samples(DAYS[0])[title].id == station_id


def test_a_search_at_wall_needs_a_wider_radius():
    nearest_meters = min(
        compute_distance_meters(43.9925, -102.2416, station.lat, station.lon)
        for station in build_samples(DAYS[0]).values()
    )

    assert 25 < nearest_meters / METERS_PER_MILE < 50

from tests.osm.replies import (
    STANDALONE,
    TAGGED_CAMPGROUND,
    build_node,
    build_only_station,
    build_records,
)


def get_ids(records):
    return {record.facts.id: record.merged_ids for record in records}


def merge_lanes(first_tags, second_tags):
    return build_only_station(
        [build_node(1, STANDALONE | first_tags), build_node(2, STANDALONE | second_tags)]
    )


def test_lanes_within_50_meters_keep_the_lowest_id():
    records = build_records([build_node(10), build_node(9, meters_north=49)])

    assert get_ids(records) == {"node/9": ("node/10",)}


def test_records_farther_apart_are_separate_stations():
    records = build_records([build_node(1), build_node(2, meters_north=51)])

    assert get_ids(records) == {"node/1": (), "node/2": ()}


def test_a_chain_of_lanes_is_one_station():
    lanes = [build_node(1), build_node(2, meters_north=80), build_node(3, meters_north=40)]

    assert get_ids(build_records(lanes)) == {"node/1": ("node/2", "node/3")}


def test_a_campground_mapped_twice_is_one_station():
    records = build_records([build_node(1, TAGGED_CAMPGROUND), build_node(2, TAGGED_CAMPGROUND)])

    assert get_ids(records) == {"node/1": ("node/2",)}


def test_a_later_lane_fills_in_only_missing_facts():
    station = merge_lanes({"operator": "City"}, {"operator": "County", "charge": "5 USD"})

    assert (station.operator, station.fee_amount) == ("City", "$5")


def test_takes_the_more_restrictive_access():
    assert merge_lanes({"access": "yes"}, {"access": "customers"}).access == "customers"


def test_a_warning_about_water_on_any_lane_wins():
    assert merge_lanes({"water_point": "yes"}, {"note": "not potable"}).potable_water is False


def test_a_distinctive_name_replaces_a_generic_one():
    assert merge_lanes({"name": "RV Dump"}, {"name": "Oak Dump"}).title == "Oak Dump"

from datetime import date

from sqlalchemy import text

from dev.samples.seeds import HILLTOP, OLD_MILL, seed_samples
from tests.support.rows import count_rows, insert_report, select_values

TODAY = date(2027, 1, 10)
NEXT_MONTH = date(2027, 2, 10)
TABLES = ("reports", "confirmations", "station_overrides")


def test_seeding_twice_adds_no_rows(database):
    seed_samples(database, today=TODAY)
    seed_samples(database, today=NEXT_MONTH)

    assert [count_rows(database, table) for table in TABLES] == [5, 3, 3]


def test_seeding_again_renews_the_dates(database):
    seed_samples(database, today=TODAY)
    seed_samples(database, today=NEXT_MONTH)

    assert select_values(database, "SELECT DISTINCT seen_on FROM confirmations") == [
        date(2027, 2, 8)
    ]


def test_leaves_a_travelers_report_unchanged(database):
    insert_report(database, station_id=HILLTOP, note="mine")
    query = "SELECT reports::text FROM reports WHERE note = 'mine'"
    expected = select_values(database, query)

    seed_samples(database, today=TODAY)

    assert select_values(database, query) == expected


def test_leaves_a_moderators_change_in_place(database):
    seed_samples(database, today=TODAY)
    database.execute(text("UPDATE station_overrides SET status = 'open', note = 'Repaired'"))
    query = f"SELECT station_overrides::text FROM station_overrides WHERE station_id = '{OLD_MILL}'"
    expected = select_values(database, query)

    seed_samples(database, today=NEXT_MONTH)

    assert select_values(database, query) == expected

"""Direct access to the test database, for states that the API cannot create."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import insert, text

from dumpscout.confirmations.models import ConfirmationRow
from dumpscout.overrides.models import OverrideRow
from dumpscout.reports.models import ReportRow
from dumpscout.stations.models import OverpassQueryRow
from tests.support.factories import create_id, get_date


def insert_report(database, *, days_ago=0, **values):
    return _insert_submission(database, ReportRow, days_ago, {"type": "closed"} | values)


def insert_confirmation(database, *, days_ago=0, **values):
    return _insert_submission(database, ConfirmationRow, days_ago, values)


def insert_override(database, **values):
    database.execute(insert(OverrideRow), {"station_id": "node/1", "status": "closed"} | values)


def insert_past_queries(database, count, *, age=timedelta(hours=1)):
    database.execute(insert(OverpassQueryRow), [{"started_at": datetime.now(UTC) - age}] * count)


def end_pause(database):
    database.execute(text("UPDATE overpass_queries SET failed_at = failed_at - interval '1 hour'"))


def select_values(database, sql):
    return database.scalars(text(sql)).all()


def count_rows(database, table_name):
    return database.scalar(text(f"SELECT count(*) FROM {table_name}"))


def list_stored_ids(database):
    return select_values(database, "SELECT id FROM stations ORDER BY id")


def count_advisory_locks(database, *, is_granted=True):
    return count_rows(
        database,
        f"pg_locks WHERE locktype = 'advisory' AND granted = {is_granted}"
        " AND database = (SELECT oid FROM pg_database WHERE datname = current_database())",
    )


def _insert_submission(database, model, days_ago, values):
    defaults = {"id": create_id(), "station_id": "node/1", "device_id": create_id()}
    row = defaults | {"seen_on": get_date(days_ago=days_ago)} | values
    database.execute(insert(model), row)
    return row["id"]

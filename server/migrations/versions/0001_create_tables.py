"""Create the station cache, submissions and overrides."""

from typing import Any

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None

TIMESTAMP = sa.DateTime(timezone=True)


def upgrade() -> None:
    _create_station_tables()
    _create_submission_tables()
    op.create_table(
        "station_overrides",
        sa.Column("station_id", sa.Text, primary_key=True),
        sa.Column("status", sa.Text, nullable=False),
        sa.Column("set_at", TIMESTAMP, server_default=sa.func.now(), nullable=False),
        sa.Column("note", sa.Text),
        sa.CheckConstraint("station_id ~ '^(node|way|relation)/[0-9]{1,19}$'", name="station_id"),
        sa.CheckConstraint("status IN ('open', 'closed', 'seasonal')", name="status"),
    )


def downgrade() -> None:
    for table_name in (
        "station_overrides",
        "confirmations",
        "reports",
        "overpass_queries",
        "station_aliases",
        "station_tiles",
        "stations",
    ):
        op.drop_table(table_name)


def _create_station_tables() -> None:
    op.create_table(
        "stations",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("tile_id", sa.Integer, nullable=False),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lon", sa.Double, nullable=False),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("opening_hours", sa.Text),
        sa.Column("is_facility_hours", sa.Boolean, nullable=False),
        sa.Column("time_zone", sa.Text, nullable=False),
        sa.Column("merged_ids", sa.ARRAY(sa.Text), nullable=False),
        sa.Column("facts_json", sa.Text, nullable=False),
        sa.Index("ix_stations_tile_id_lat_lon", "tile_id", "lat", "lon"),
    )
    op.create_table(
        "station_tiles",
        sa.Column("id", sa.Integer, primary_key=True, autoincrement=False),
        sa.Column("fetched_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "station_aliases",
        sa.Column("former_id", sa.Text, primary_key=True),
        sa.Column("station_id", sa.Text, nullable=False, index=True),
    )
    op.create_table(
        "overpass_queries",
        sa.Column("id", sa.Integer, sa.Identity(), primary_key=True),
        sa.Column("started_at", TIMESTAMP, server_default=sa.func.now(), nullable=False),
        sa.Column("failed_at", TIMESTAMP),
    )


def _create_submission_tables() -> None:
    op.create_table(
        "reports",
        *_build_identity_columns(),
        sa.Column("type", sa.Text, nullable=False),
        sa.Column("note", sa.Text, server_default="", nullable=False),
        sa.Column("seen_on", sa.Date, nullable=False),
        sa.Column("proposed_lat", sa.Double),
        sa.Column("proposed_lon", sa.Double),
        sa.Column("created_at", TIMESTAMP, server_default=sa.func.now(), nullable=False),
        sa.Column("state", sa.Text, server_default="submitted", nullable=False),
        sa.CheckConstraint(
            "type IN ('closed', 'location_wrong', 'fee_wrong', 'hours_wrong', 'contact_wrong',"
            " 'not_a_dump_station', 'other')",
            name="type",
        ),
        sa.CheckConstraint("state IN ('submitted', 'resolved', 'rejected')", name="state"),
        sa.CheckConstraint("(proposed_lat IS NULL) = (proposed_lon IS NULL)", name="proposed_pair"),
        sa.Index("ix_reports_station_id_seen_on", "station_id", "seen_on"),
    )
    op.create_table(
        "confirmations",
        *_build_identity_columns(),
        sa.Column("seen_on", sa.Date, nullable=False),
        sa.Column("created_at", TIMESTAMP, server_default=sa.func.now(), nullable=False),
        sa.Index("ix_confirmations_station_id_seen_on", "station_id", "seen_on"),
    )


def _build_identity_columns() -> list[sa.Column[Any]]:
    return [
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("station_id", sa.Text, nullable=False),
        sa.Column("device_id", sa.Text, nullable=False, index=True),
    ]

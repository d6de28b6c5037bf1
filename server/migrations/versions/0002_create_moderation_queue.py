"""Create the view that moderators work from."""

from alembic import op

revision = "0002"
down_revision = "0001"

# A station that has left OpenStreetMap has no row, hence the outer join.
CREATE_VIEW = """
CREATE VIEW moderation_queue AS
SELECT
    reports.id AS report_id,
    reports.station_id,
    stations.title AS station_title,
    'https://www.openstreetmap.org/' || reports.station_id AS map_url,
    reports.type,
    reports.note,
    reports.seen_on,
    reports.created_at,
    agreement.device_count,
    'https://www.openstreetmap.org/?mlat=' || reports.proposed_lat
        || '&mlon=' || reports.proposed_lon AS proposed_map_url,
    round(2 * 6371008.8 * asin(sqrt(
        sind((reports.proposed_lat - stations.lat) / 2) ^ 2
        + cosd(stations.lat) * cosd(reports.proposed_lat)
        * sind((reports.proposed_lon - stations.lon) / 2) ^ 2
    )))::integer AS moved_meters,
    station_overrides.status AS override_status
FROM reports
JOIN (
    SELECT station_id, type, count(DISTINCT device_id) AS device_count
    FROM reports
    WHERE state = 'submitted'
    GROUP BY station_id, type
) AS agreement USING (station_id, type)
LEFT JOIN stations ON stations.id = reports.station_id
LEFT JOIN station_overrides ON station_overrides.station_id = reports.station_id
WHERE reports.state = 'submitted'
ORDER BY agreement.device_count DESC, reports.station_id, reports.type, reports.created_at
"""


def upgrade() -> None:
    op.execute(CREATE_VIEW)


def downgrade() -> None:
    op.execute("DROP VIEW moderation_queue")

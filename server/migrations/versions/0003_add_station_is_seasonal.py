"""Add the column that tells a search not to apply a seasonal station's hours all year."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column("stations", sa.Column("is_seasonal", sa.Boolean))
    op.execute("UPDATE stations SET is_seasonal = (facts_json::json ->> 'isSeasonal')::boolean")
    op.alter_column("stations", "is_seasonal", nullable=False)


def downgrade() -> None:
    op.drop_column("stations", "is_seasonal")

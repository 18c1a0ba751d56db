"""Create the extensions and the region table."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS postgis")
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE SEQUENCE region_version_id AS integer")
    op.create_table(
        "region",
        sa.Column("name", sa.String, primary_key=True),
        sa.Column("version_id", sa.Integer, nullable=False, unique=True),
        *(
            sa.Column(name, sa.Float, nullable=False)
            for name in ("west", "south", "east", "north", "center_lat", "center_lon")
        ),
        sa.Column("imported_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("region")
    op.execute("DROP SEQUENCE region_version_id")

"""Create the trigram extension and the region tables."""

import random

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    # Version ids name directories and appear in ETags, both of which outlive a database. A random start
    # keeps a new database from reusing them.
    op.execute(f"CREATE SEQUENCE region_version_id AS integer START {random.randint(1, 10**9)}")
    op.create_table(
        "region_version",
        sa.Column("id", sa.Integer, primary_key=True, server_default=sa.text("nextval('region_version_id')")),
        sa.Column("retired_at", sa.DateTime(timezone=True)),
    )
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
    op.drop_table("region_version")
    op.execute("DROP SEQUENCE region_version_id")

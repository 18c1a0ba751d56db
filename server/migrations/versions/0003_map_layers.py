"""Create the map layer tables."""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geometry

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "map_feature",
        sa.Column("version_id", sa.Integer, primary_key=True),
        sa.Column("id", sa.Integer, primary_key=True),
        sa.Column("detail_zoom", sa.Integer, nullable=False),
        sa.Column("min_zoom", sa.Integer, nullable=False),
        sa.Column("layer", sa.String, nullable=False),
        sa.Column("level", sa.Integer, nullable=False),
        sa.Column("geometry", Geometry(srid=3857), nullable=False),
        postgresql_partition_by="LIST (version_id)",
    )
    op.create_table(
        "map_label",
        sa.Column("version_id", sa.Integer, primary_key=True),
        sa.Column("id", sa.Integer, primary_key=True),
        sa.Column("zoom", sa.Integer, nullable=False),
        sa.Column("label_class", sa.String, nullable=False),
        sa.Column("text", sa.String, nullable=False),
        sa.Column("geometry", Geometry(srid=3857), nullable=False),
        postgresql_partition_by="LIST (version_id)",
    )


def downgrade() -> None:
    op.drop_table("map_label")
    op.drop_table("map_feature")

"""Create the search tables."""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geometry
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR

revision = "0002"
down_revision = "0001"

PARTITIONING = "LIST (version_id)"


def upgrade() -> None:
    op.create_table(
        "search_feature",
        sa.Column("version_id", sa.Integer, primary_key=True),
        sa.Column("id", sa.Integer, primary_key=True),
        *(sa.Column(name, sa.Float, nullable=False) for name in ("lat", "lon", "importance")),
        sa.Column("street_id", sa.Integer),
        sa.Column("lexemes", TSVECTOR, nullable=False),
        *(
            sa.Column(name, sa.String, nullable=False)
            for name in ("name", "address", "category", "search_names", "context")
        ),
        sa.Index("ix_search_feature_lexemes", "lexemes", postgresql_using="gin"),
        postgresql_partition_by=PARTITIONING,
    )
    op.create_table(
        "search_address",
        sa.Column("version_id", sa.Integer, primary_key=True),
        sa.Column("id", sa.Integer, primary_key=True),
        sa.Column("street_id", sa.Integer),
        *(sa.Column(name, sa.String, nullable=False) for name in ("house_key", "name", "address")),
        sa.Column("geometry", Geometry("POINT", srid=4326, spatial_index=False), nullable=False),
        sa.Index("ix_search_address_street_id", "street_id"),
        sa.Index("ix_search_address_geometry", "geometry", postgresql_using="spgist"),
        postgresql_partition_by=PARTITIONING,
    )
    op.create_table(
        "search_shape",
        sa.Column("version_id", sa.Integer, primary_key=True),
        sa.Column("feature_id", sa.Integer, primary_key=True),
        sa.Column("geometry", Geometry(srid=4326, spatial_index=False), nullable=False),
        sa.Index("ix_search_shape_geometry", "geometry", postgresql_using="gist"),
        postgresql_partition_by=PARTITIONING,
    )
    op.create_table(
        "search_term",
        sa.Column("version_id", sa.Integer, primary_key=True),
        sa.Column("term", sa.String, primary_key=True),
        sa.Column("typo_keys", ARRAY(sa.Text), nullable=False),
        sa.Index("ix_search_term_typo_keys", "typo_keys", postgresql_using="gin"),
        sa.Index(
            "ix_search_term_trigrams", "term", postgresql_using="gin", postgresql_ops={"term": "gin_trgm_ops"}
        ),
        postgresql_partition_by=PARTITIONING,
    )


def downgrade() -> None:
    for table_name in ("search_term", "search_shape", "search_address", "search_feature"):
        op.drop_table(table_name)

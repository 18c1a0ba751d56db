"""Create the account, place and hazard tables."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    create_account_tables()
    create_place_tables()
    create_hazard_table()


def downgrade() -> None:
    for table_name in ("hazard_report", "place_tombstone", "place", "sign_in_code", "account"):
        op.drop_table(table_name)


def create_account_tables() -> None:
    op.create_table(
        "account",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("email", sa.String, nullable=False, unique=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "sign_in_code",
        sa.Column("email_hash", sa.String, primary_key=True),
        sa.Column("code_hash", sa.String, nullable=False),
        sa.Column("attempt_count", sa.Integer, nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )


def create_place_tables() -> None:
    op.create_table(
        "place",
        sa.Column("account_id", sa.Uuid, sa.ForeignKey("account.id", ondelete="CASCADE"), primary_key=True),
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("name", sa.String, nullable=False),
        sa.Column("lat", sa.Float, nullable=False),
        sa.Column("lon", sa.Float, nullable=False),
        sa.Column("address", sa.String, nullable=False),
        sa.Column("sort_order", sa.Integer, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "place_tombstone",
        sa.Column("account_id", sa.Uuid, sa.ForeignKey("account.id", ondelete="CASCADE"), primary_key=True),
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=False),
    )


def create_hazard_table() -> None:
    op.create_table(
        "hazard_report",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("sequence_number", sa.BigInteger, sa.Identity(), nullable=False, unique=True),
        sa.Column("account_id", sa.Uuid, sa.ForeignKey("account.id")),
        sa.Column("lat", sa.Float, nullable=False),
        sa.Column("lon", sa.Float, nullable=False),
        sa.Column("category", sa.String, nullable=False),
        sa.Column("note", sa.String),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index("hazard_report_account", "hazard_report", ["account_id", "created_at"])
    op.create_index("hazard_report_time", "hazard_report", ["created_at"])
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    # The first key groups the reports by age, so that the newest ones of a dense box lie on few pages.
    op.execute(
        "CREATE INDEX hazard_report_point ON hazard_report"
        " USING gist ((sequence_number / 32768), point(lon, lat), sequence_number, created_at)"
    )

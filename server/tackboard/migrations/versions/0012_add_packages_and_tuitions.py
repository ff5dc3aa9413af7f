"""Add packages and tuitions, and the mark of a waived booking."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    for table_name, column_name in (("barns", "uses_packages"), ("bookings", "is_waived")):
        op.add_column(
            table_name,
            sa.Column(column_name, sa.Boolean(), nullable=False, server_default=sa.false()),
        )
    create_prepayment_table(
        "packages",
        sa.Column("booking_count", sa.Integer(), nullable=False),
        sa.Column("is_paid", sa.Boolean(), nullable=False),
    )
    create_prepayment_table(
        "tuitions",
        sa.Column("make_ups_per_month", sa.Integer(), nullable=False),
        sa.Column("make_up_days", sa.Integer(), nullable=False),
    )


def create_prepayment_table(table_name: str, *columns: sa.schema.SchemaItem) -> None:
    op.create_table(
        table_name,
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "barn_id", sa.Uuid(), sa.ForeignKey("barns.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("initial_updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_versions", JSONB, nullable=False, server_default="{}"),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("client_profile_id", sa.Uuid(), sa.ForeignKey("profiles.id"), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date()),
        sa.Column("note", sa.Text(), nullable=False),
        *columns,
        sa.Index(f"ix_{table_name}_barn_id_revision", "barn_id", "revision"),
    )

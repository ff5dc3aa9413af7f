"""Add the busy times that are mirrored between a trainer's barns, and their switch."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.add_column(
        "accounts",
        sa.Column(
            "busy_time_mirroring_enabled", sa.Boolean(), nullable=False, server_default=sa.true()
        ),
    )
    op.create_table(
        "mirrored_busy_times",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "barn_id", sa.Uuid(), sa.ForeignKey("barns.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("initial_updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_versions", JSONB, nullable=False, server_default="{}"),
        sa.Column(
            "trainer_profile_id",
            sa.Uuid(),
            sa.ForeignKey("profiles.id"),
            nullable=False,
            index=True,
        ),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("start", sa.Text(), nullable=False),
        sa.Column("end", sa.Text(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Index("ix_mirrored_busy_times_barn_id_revision", "barn_id", "revision"),
        sa.Index("ix_mirrored_busy_times_barn_id_date", "barn_id", "date"),
    )

"""Add events and their sign-ups."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    create_barn_table(
        "barn_events",
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("start", sa.Text()),
        sa.Column("end", sa.Text()),
        sa.Column("audience", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("horse_ids", JSONB, nullable=False),
        sa.Column("has_sign_up", sa.Boolean(), nullable=False),
        sa.Column("is_announced", sa.Boolean(), nullable=False),
    )
    create_barn_table(
        "event_sign_ups",
        sa.Column("barn_event_id", sa.Uuid(), sa.ForeignKey("barn_events.id"), nullable=False),
        sa.Column("profile_id", sa.Uuid(), sa.ForeignKey("profiles.id"), nullable=False),
        sa.Column("is_going", sa.Boolean(), nullable=False),
        sa.Index("ix_event_sign_ups_barn_event_id", "barn_event_id"),
    )


def create_barn_table(name: str, *items: sa.schema.SchemaItem) -> None:
    op.create_table(
        name,
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "barn_id", sa.Uuid(), sa.ForeignKey("barns.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("initial_updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_versions", JSONB, nullable=False, server_default="{}"),
        *items,
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Index(f"ix_{name}_barn_id_revision", "barn_id", "revision"),
    )

"""Add members' phone numbers, emergency contacts and safety notes."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    op.create_table(
        "contact_details",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "barn_id", sa.Uuid(), sa.ForeignKey("barns.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("initial_updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_versions", JSONB, nullable=False, server_default="{}"),
        sa.Column(
            "profile_id", sa.Uuid(), sa.ForeignKey("profiles.id"), nullable=False, unique=True
        ),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("emergency_contacts", JSONB, nullable=False),
        sa.Column("safety_note", sa.Text(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Index("ix_contact_details_barn_id_revision", "barn_id", "revision"),
    )

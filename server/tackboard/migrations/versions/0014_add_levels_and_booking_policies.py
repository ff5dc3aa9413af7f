"""Add levels, the audience of a class, and booking policies."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0014"
down_revision = "0013"


def upgrade() -> None:
    create_barn_table(
        "levels",
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("rank", sa.Integer(), nullable=False),
    )
    create_barn_table(
        "rider_levels",
        sa.Column("client_profile_id", sa.Uuid(), sa.ForeignKey("profiles.id"), nullable=False),
        sa.Column("level_id", sa.Uuid(), sa.ForeignKey("levels.id")),
        sa.UniqueConstraint("client_profile_id"),
    )
    create_barn_table(
        "booking_policies",
        sa.Column("min_notice_hours", sa.Integer()),
        sa.Column("max_days_ahead", sa.Integer()),
        sa.Column("max_upcoming_lessons", sa.Integer()),
        sa.Column("can_clients_book_lessons", sa.Boolean(), nullable=False),
        sa.UniqueConstraint("barn_id"),
    )
    for table_name in ("group_classes", "horses", "series"):
        op.add_column(table_name, sa.Column("min_level_id", sa.Uuid()))
        with op.batch_alter_table(table_name) as batch:
            batch.create_foreign_key(
                f"fk_{table_name}_min_level_id", "levels", ["min_level_id"], ["id"]
            )
    op.add_column(
        "group_classes",
        sa.Column("audience", sa.Text(), nullable=False, server_default="trainerClients"),
    )
    op.add_column("series", sa.Column("audience", sa.Text()))
    op.execute("UPDATE series SET audience = 'trainerClients' WHERE kind = 'class'")
    op.add_column(
        "waitlist_entries",
        sa.Column("is_added_by_staff", sa.Boolean(), nullable=False, server_default=sa.false()),
    )


def create_barn_table(table_name: str, *items: sa.schema.SchemaItem) -> None:
    op.create_table(
        table_name,
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "barn_id", sa.Uuid(), sa.ForeignKey("barns.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("initial_updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_versions", JSONB(), nullable=False, server_default="{}"),
        *items,
    )
    op.create_index(f"ix_{table_name}_barn_id_revision", table_name, ["barn_id", "revision"])

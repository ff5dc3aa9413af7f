"""Store a subscription's plan and unused trial time, and the notices of a deleted barn."""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    for table_name in ("barns", "profiles"):
        op.add_column(table_name, sa.Column("subscription_plan", sa.Text()))
        op.add_column(table_name, sa.Column("credited_until", sa.DateTime(timezone=True)))
    op.create_table(
        "account_notices",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "account_id",
            sa.Uuid(),
            sa.ForeignKey("accounts.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )

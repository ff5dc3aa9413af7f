"""Store the accounts with which a profile is shared, and the codes that invite them."""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_table(
        "delegates",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("profile_id", sa.Uuid(), build_foreign_key("profiles"), nullable=False),
        sa.Column(
            "account_id", sa.Uuid(), build_foreign_key("accounts"), nullable=False, index=True
        ),
        sa.Column("granted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_revoked", sa.Boolean(), nullable=False),
        sa.UniqueConstraint("profile_id", "account_id"),
    )
    op.create_table(
        "invitations",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "profile_id", sa.Uuid(), build_foreign_key("profiles"), nullable=False, index=True
        ),
        sa.Column("code_hash", sa.Text(), nullable=False, unique=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("accepted_by_account_id", sa.Uuid(), build_foreign_key("accounts")),
    )


def build_foreign_key(table_name: str) -> sa.ForeignKey:
    return sa.ForeignKey(f"{table_name}.id", ondelete="CASCADE")

"""Store the profiles that a notification mentions, an email outbox, and each account's locale."""

import re
from uuid import UUID, uuid4

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0005"
down_revision = "0004"

# The positions in which revision 0002's messages have a name; a month's name is in none of them.
NAME_PATTERN = r"(^|[.!?] ){name} (booked|signed|moved|changed|cancelled) | (for|with) {name}(?!\w)"

barns = sa.table("barns", sa.column("id", sa.Uuid), sa.column("name"))
bookings = sa.table("bookings", sa.column("id", sa.Uuid), sa.column("client_profile_id", sa.Uuid))
profiles = sa.table(
    "profiles",
    sa.column("id", sa.Uuid),
    sa.column("barn_id", sa.Uuid),
    sa.column("account_id", sa.Uuid),
    sa.column("display_name"),
)
notifications = sa.table(
    "notifications",
    sa.column("id", sa.Uuid),
    sa.column("barn_id", sa.Uuid),
    sa.column("profile_id", sa.Uuid),
    sa.column("subject_id", sa.Uuid),
    sa.column("title"),
    sa.column("body"),
    sa.column("created_at"),
    sa.column("is_email_pending", sa.Boolean),
    sa.column("is_deleted", sa.Boolean),
    sa.column("mentioned_profile_ids", JSONB),
)


def upgrade() -> None:
    op.add_column("accounts", sa.Column("language_tag", sa.Text()))
    op.add_column("accounts", sa.Column("uses_24_hour_clock", sa.Boolean()))
    op.add_column(
        "notifications",
        sa.Column("mentioned_profile_ids", JSONB(), nullable=False, server_default="[]"),
    )
    for barn_id in op.get_bind().scalars(sa.select(barns.c.id)).all():
        derive_mentions(barn_id)
    move_pending_emails(create_outbox())
    op.drop_index("ix_notifications_created_at", "notifications")
    op.drop_column("notifications", "is_email_pending")


def derive_mentions(barn_id: UUID) -> None:
    """Count a booking's client as mentioned, since its message may name their horse or address."""
    connection = op.get_bind()
    barn_profiles = connection.execute(
        sa.select(profiles.c.id, profiles.c.display_name).where(profiles.c.barn_id == barn_id)
    ).all()
    rows = connection.execute(
        sa.select(notifications, bookings.c.client_profile_id)
        .outerjoin(bookings, bookings.c.id == notifications.c.subject_id)
        .where(notifications.c.barn_id == barn_id)
    ).all()
    for row in rows:
        profile_ids = [
            str(profile_id)
            for profile_id, name in barn_profiles
            if profile_id in (row.subject_id, row.client_profile_id) or has_name(row.body, name)
        ]
        connection.execute(
            notifications.update()
            .where(notifications.c.id == row.id)
            .values(mentioned_profile_ids=profile_ids)
        )


def has_name(body: str, name: str) -> bool:
    return name in body and re.search(NAME_PATTERN.format(name=re.escape(name)), body) is not None


def create_outbox() -> sa.Table:
    return op.create_table(
        "pending_emails",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "account_id",
            sa.Uuid(),
            sa.ForeignKey("accounts.id", ondelete="CASCADE"),
            nullable=False,
        ),
        sa.Column(
            "notification_id",
            sa.Uuid(),
            sa.ForeignKey("notifications.id", ondelete="CASCADE"),
            index=True,
        ),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("leased_until", sa.DateTime(timezone=True)),
    )


def move_pending_emails(outbox: sa.Table) -> None:
    rows = op.get_bind().execute(
        sa.select(notifications, profiles.c.account_id, barns.c.name.label("barn_name"))
        .join(profiles, profiles.c.id == notifications.c.profile_id)
        .join(barns, barns.c.id == notifications.c.barn_id)
        .where(notifications.c.is_email_pending, ~notifications.c.is_deleted)
    )
    emails = [
        {
            "id": uuid4(),
            "account_id": row.account_id,
            "notification_id": row.id,
            "subject": f"{row.barn_name}: {row.title}",
            "body": f"{row.title}\n\n{row.body}\n",
            "created_at": row.created_at,
        }
        for row in rows
    ]
    op.bulk_insert(outbox, emails)

"""Store when a booking or class was made, what it replaces, and a waitlist entry's seat."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    for table_name in ("bookings", "group_classes"):
        op.add_column(table_name, sa.Column("created_at", sa.DateTime(timezone=True)))
        table = sa.table(table_name, sa.column("created_at"), sa.column("updated_at"))
        op.execute(table.update().values(created_at=table.c.updated_at))
        with op.batch_alter_table(table_name) as batch:
            batch.alter_column("created_at", nullable=False)
    op.add_column("bookings", sa.Column("replaces_booking_id", sa.Uuid()))
    op.add_column("waitlist_entries", sa.Column("seat_id", sa.Uuid()))

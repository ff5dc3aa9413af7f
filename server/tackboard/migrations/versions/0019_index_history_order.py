"""Index a barn's bookings in the order of its history, so that a page needs no sort."""

import sqlalchemy as sa
from alembic import op

revision = "0019"
down_revision = "0018"


def upgrade() -> None:
    op.create_index(
        "ix_bookings_barn_id_date_start_id",
        "bookings",
        ["barn_id", "date", sa.text("coalesce(start, '00:00')"), "id"],
    )
    op.drop_index("ix_bookings_barn_id_date_id", "bookings")

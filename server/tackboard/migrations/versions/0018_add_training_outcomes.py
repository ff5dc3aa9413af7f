"""Add the outcome of a training day."""

import sqlalchemy as sa
from alembic import op

revision = "0018"
down_revision = "0017"


def upgrade() -> None:
    op.add_column("bookings", sa.Column("training_outcome", sa.Text()))

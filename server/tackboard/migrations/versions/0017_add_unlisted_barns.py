"""Let the operator keep a barn out of the public list."""

import sqlalchemy as sa
from alembic import op

revision = "0017"
down_revision = "0016"


def upgrade() -> None:
    op.add_column(
        "barns", sa.Column("is_unlisted", sa.Boolean(), nullable=False, server_default=sa.false())
    )

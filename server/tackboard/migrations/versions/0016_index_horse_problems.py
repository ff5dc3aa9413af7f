"""Index bookings by their horse's problem, which every push looks up."""

from alembic import op

revision = "0016"
down_revision = "0015"


def upgrade() -> None:
    op.create_index(
        "ix_bookings_horse_problem_code_barn_id", "bookings", ["horse_problem_code", "barn_id"]
    )

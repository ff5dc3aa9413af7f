"""Store why a booking was cancelled, which problems staff kept, and a booked horse's absence."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    for table_name in ("bookings", "group_classes"):
        op.add_column(
            table_name, sa.Column("kept_problem_codes", JSONB, nullable=False, server_default="[]")
        )
    op.add_column("bookings", sa.Column("cancellation_cause", sa.Text()))
    op.add_column("bookings", sa.Column("horse_problem_code", sa.Text()))
    op.execute("""
        UPDATE bookings SET cancellation_cause = CASE
            WHEN cancelled_by = client_profile_id AND cancelled_by <> trainer_profile_id
                AND cancelled_by NOT IN (SELECT owner_profile_id FROM barns)
            THEN 'rider' ELSE 'barn' END
        WHERE state = 'cancelled' AND conflict_code IS NULL
    """)
    op.execute("""
        UPDATE bookings SET horse_problem_code = 'horse_resting'
        WHERE state = 'booked' AND EXISTS (
            SELECT 1 FROM horse_rest_periods AS periods
            WHERE periods.horse_id = bookings.horse_id AND NOT periods.is_deleted
                AND bookings.date BETWEEN periods.start_date AND periods.end_date
        )
    """)
    op.execute("""
        UPDATE bookings SET horse_problem_code = 'horse_departed'
        WHERE state = 'booked' AND horse_id IN (
            SELECT horses.id FROM horses JOIN profiles ON profiles.id = horses.owner_profile_id
            WHERE horses.is_deleted OR profiles.state = 'removed'
        )
    """)

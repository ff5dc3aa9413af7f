"""Store a version for each field, the authors of a booking's notes, and the trainer's note."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    inspector = sa.inspect(op.get_bind())
    for table_name in inspector.get_table_names():
        column_names = {column["name"] for column in inspector.get_columns(table_name)}
        # The barns, and every table whose rows belong to one.
        if {"revision", "updated_at"} <= column_names:
            add_version_columns(table_name)
    add_note_columns()


def add_version_columns(table_name: str) -> None:
    """Every field of a stored row starts with the time of the row's last edit."""
    op.add_column(
        table_name, sa.Column("field_versions", JSONB, nullable=False, server_default="{}")
    )
    op.add_column(table_name, sa.Column("initial_updated_at", sa.DateTime(timezone=True)))
    table = sa.table(table_name, sa.column("initial_updated_at"), sa.column("updated_at"))
    op.execute(table.update().values(initial_updated_at=table.c.updated_at))
    with op.batch_alter_table(table_name) as batch:
        batch.alter_column("initial_updated_at", nullable=False)


def add_note_columns() -> None:
    op.add_column("bookings", sa.Column("trainer_note", sa.Text, nullable=False, server_default=""))
    for column_name in ("note_author_id", "trainer_note_author_id"):
        op.add_column("bookings", sa.Column(column_name, sa.Uuid))
        with op.batch_alter_table("bookings") as batch:
            batch.create_foreign_key(
                f"fk_bookings_{column_name}", "profiles", [column_name], ["id"]
            )
    op.execute("UPDATE bookings SET note_author_id = created_by WHERE note <> ''")

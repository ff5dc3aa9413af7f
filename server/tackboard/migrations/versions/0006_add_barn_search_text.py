"""Store the text by which the public list finds a barn."""

import re

import sqlalchemy as sa
from alembic import op
from anyascii import anyascii

revision = "0006"
down_revision = "0005"

barns = sa.table(
    "barns",
    sa.column("id", sa.Uuid),
    sa.column("name"),
    sa.column("locale"),
    sa.column("search_text"),
)
categories = sa.table("categories", sa.column("id", sa.Uuid), sa.column("name"))
barn_categories = sa.table(
    "barn_categories", sa.column("barn_id", sa.Uuid), sa.column("category_id", sa.Uuid)
)


def upgrade() -> None:
    op.add_column("barns", sa.Column("search_text", sa.Text(), nullable=False, server_default=""))
    connection = op.get_bind()
    for barn in connection.execute(sa.select(barns)).all():
        category_names = connection.scalars(
            sa.select(categories.c.name)
            .join(barn_categories, barn_categories.c.category_id == categories.c.id)
            .where(barn_categories.c.barn_id == barn.id)
        )
        text = " ".join([barn.name, barn.locale, *category_names])
        search_text = re.sub(r"[^a-z0-9 ]", "", anyascii(text).lower())
        connection.execute(
            barns.update().where(barns.c.id == barn.id).values(search_text=search_text)
        )

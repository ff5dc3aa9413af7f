"""Add the built-in categories."""

from uuid import UUID

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

CATEGORY_NAMES_BY_ID = {
    "e5068654-d251-4ef6-9e3f-2e8e69900a68": "Dressage",
    "39dfeac8-92b5-4d95-922e-27567788836e": "Jumping",
    "983b8543-1fbb-4d05-91e4-4ff9a0464065": "Hunter",
    "f3a014b8-96e7-4035-9c01-8f9260aaad60": "Eventing",
    "7badb7cc-2fdd-443e-a516-4ddd05a94bc2": "Western",
    "2d42b2ff-3cbd-4c97-b23c-69a364392128": "Trail",
    "e3cd1db4-53c3-462e-8e1d-c74213961945": "Groundwork",
    "9f1069ff-899e-4e07-b371-bc017a5ee0ab": "Flatwork",
    "8c7e9012-94f6-4911-98fc-8b69a1175fe9": "Beginner riding",
}


def upgrade() -> None:
    categories = sa.table(
        "categories", sa.column("id", sa.Uuid), sa.column("name"), sa.column("revision")
    )
    op.bulk_insert(
        categories,
        [
            {"id": UUID(category_id), "name": name, "revision": 0}
            for category_id, name in CATEGORY_NAMES_BY_ID.items()
        ],
    )

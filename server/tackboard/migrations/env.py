"""Alembic's entry point."""

from alembic import context

import tackboard.app  # noqa: F401  (importing the routes registers every model)
from tackboard.database import Base, create_database_engine
from tackboard.settings import DatabaseSettings

engine = context.config.attributes.get("engine") or create_database_engine(
    DatabaseSettings().database_url
)

with engine.begin() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()

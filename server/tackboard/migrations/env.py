"""Alembic's entry point."""

from alembic import context

from tackboard.core.database import create_database_engine
from tackboard.core.settings import DatabaseSettings
from tackboard.models.base import Base

engine = context.config.attributes.get("engine") or create_database_engine(
    DatabaseSettings().database_url
)

with engine.begin() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()

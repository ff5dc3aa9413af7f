"""Running Alembic from code, so that an installed package needs no alembic.ini."""

from alembic import command
from alembic.config import Config
from sqlalchemy import Engine


def build_alembic_config(engine: Engine) -> Config:
    config = Config(attributes={"engine": engine})
    config.set_main_option("script_location", "tackboard:migrations")
    return config


def upgrade_database(engine: Engine) -> None:
    command.upgrade(build_alembic_config(engine), "head")

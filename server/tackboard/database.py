"""The declarative base, the columns that every barn table shares, and the engine."""

import typing
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import (
    BigInteger,
    DateTime,
    Engine,
    ForeignKey,
    Index,
    MetaData,
    Text,
    create_engine,
    make_url,
)
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column, registry

# Releases the barn locks of a host that stopped without closing its connections.
IDLE_TRANSACTION_TIMEOUT = "2min"


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_N_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            }
        ),
        type_annotation_map={datetime: DateTime(timezone=True), str: Text, typing.Literal: Text},
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)


class BarnRow(Base):
    """A row that belongs to one barn and reaches phones through sync.

    `tackboard.barns.writes` sets `revision` whenever the row is flushed.
    """

    __abstract__ = True

    barn_id: Mapped[UUID] = mapped_column(ForeignKey("barns.id", ondelete="CASCADE"), sort_order=-1)
    revision: Mapped[int] = mapped_column(BigInteger, sort_order=-1)
    updated_at: Mapped[datetime] = mapped_column(sort_order=-1)


class DeletableBarnRow(BarnRow):
    """A barn row that stays as its own tombstone, so that phones receive the deletion."""

    __abstract__ = True

    is_deleted: Mapped[bool] = mapped_column(default=False)


def is_tombstone(row: BarnRow) -> bool:
    return isinstance(row, DeletableBarnRow) and row.is_deleted


def build_revision_index() -> Index:
    return Index(None, "barn_id", "revision")


def create_database_engine(database_url: str) -> Engine:
    options = f"-c timezone=UTC -c idle_in_transaction_session_timeout={IDLE_TRANSACTION_TIMEOUT}"
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        connect_args={"options": options, "connect_timeout": 3},
        # Parameters include email addresses, which must not reach the logs through an error.
        hide_parameters=True,
        pool_pre_ping=True,
        pool_size=10,
        max_overflow=0,
        # The connection that was used last has the statements prepared.
        pool_use_lifo=True,
    )

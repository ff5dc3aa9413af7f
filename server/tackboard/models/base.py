"""The declarative base, and the columns that every barn table shares."""

import typing
from datetime import datetime
from uuid import UUID, uuid4

from pydantic import JsonValue
from sqlalchemy import BigInteger, DateTime, ForeignKey, Index, MetaData, Table, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column, registry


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


class Editable:
    """The columns with which `tackboard.transactions.edits` merges concurrent edits."""

    updated_at: Mapped[datetime] = mapped_column(sort_order=-1)
    # The time of each field that has no entry in `field_versions`, because it was never edited.
    initial_updated_at: Mapped[datetime]
    field_versions: Mapped[dict[str, JsonValue]] = mapped_column(
        JSONB, default=dict, server_default="{}"
    )


class BarnRow(Editable, Base):
    """A row that belongs to one barn and reaches phones through sync.

    `assign_revisions` sets `revision` whenever the row is flushed.
    """

    __abstract__ = True

    barn_id: Mapped[UUID] = mapped_column(ForeignKey("barns.id", ondelete="CASCADE"), sort_order=-1)
    revision: Mapped[int] = mapped_column(BigInteger, sort_order=-1)


class DeletableBarnRow(BarnRow):
    """A barn row that stays as its own tombstone, so that phones receive the deletion."""

    __abstract__ = True

    is_deleted: Mapped[bool] = mapped_column(default=False)


def get_table(model: type[Base]) -> Table:
    """A statement on the table skips the ORM, which takes longer than the statement itself."""
    return Base.metadata.tables[model.__tablename__]


def is_tombstone(row: BarnRow) -> bool:
    return isinstance(row, DeletableBarnRow) and row.is_deleted


def build_revision_index() -> Index:
    return Index(None, "barn_id", "revision")

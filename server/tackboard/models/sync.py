from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tackboard.models.base import BarnRow, build_revision_index


class ProcessedMutation(BarnRow):
    """The result of a mutation, stored with its effects so that a replay changes nothing."""

    __tablename__ = "processed_mutations"
    __table_args__ = (build_revision_index(), UniqueConstraint("profile_id", "mutation_id"))

    profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"))
    mutation_id: Mapped[UUID]
    result: Mapped[dict[str, JsonValue]] = mapped_column(JSONB)

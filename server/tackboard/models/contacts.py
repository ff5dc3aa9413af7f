from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tackboard.models.base import DeletableBarnRow, build_revision_index


class ContactDetails(DeletableBarnRow):
    __tablename__ = "contact_details"
    __table_args__ = (build_revision_index(),)

    profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"), unique=True)
    # As typed: a national number has no country until a phone dials it.
    phone: Mapped[str] = mapped_column(default="")
    emergency_contacts: Mapped[list[dict[str, str]]] = mapped_column(JSONB, default=list)
    safety_note: Mapped[str] = mapped_column(default="")

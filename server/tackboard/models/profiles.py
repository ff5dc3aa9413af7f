from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tackboard.models.base import BarnRow, DeletableBarnRow, build_revision_index
from tackboard.models.subscriptions import Subscriber

Role = Literal["barn", "trainer", "client"]
ProfileState = Literal["pending", "trialFaceToFace", "active", "expired", "removed", "rejected"]

MEMBER_STATES: tuple[ProfileState, ...] = ("trialFaceToFace", "active", "expired")


class Profile(Subscriber, BarnRow):
    """One role in one barn.

    `access_ends_at` is None, so the profile never expires by itself, for the barn profile, the
    owner's trainer profile and a rider who has no phone.
    """

    __tablename__ = "profiles"
    __table_args__ = (build_revision_index(),)

    # None for a rider who has no phone.
    account_id: Mapped[UUID | None] = mapped_column(ForeignKey("accounts.id"), index=True)
    role: Mapped[Role]
    display_name: Mapped[str]
    offers_lessons: Mapped[bool] = mapped_column(default=False)
    offers_training: Mapped[bool] = mapped_column(default=False)
    state: Mapped[ProfileState]
    face_to_face: Mapped[bool] = mapped_column(default=False)
    # True for the owner's trainer profile, which the barn's subscription covers.
    covered_by_barn: Mapped[bool] = mapped_column(default=False)
    linked_from_profile_id: Mapped[UUID | None]

    @property
    def is_member(self) -> bool:
        return self.state in MEMBER_STATES


class Assignment(DeletableBarnRow):
    __tablename__ = "assignments"
    __table_args__ = (build_revision_index(),)

    client_profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"), unique=True)
    trainer_profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"))

from typing import Literal
from uuid import UUID

from sqlalchemy import BigInteger, Column, ForeignKey, Index, Table, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tackboard.core.clock import get_current_instant
from tackboard.models.base import Base, Editable, build_revision_index
from tackboard.models.subscriptions import Subscriber

BarnState = Literal["trial", "active", "expired"]

barn_categories = Table(
    "barn_categories",
    Base.metadata,
    Column("barn_id", ForeignKey("barns.id", ondelete="CASCADE"), primary_key=True),
    Column("category_id", ForeignKey("categories.id", ondelete="CASCADE"), primary_key=True),
)


class Category(Base):
    """A riding discipline; `barn_id` is None for a built-in one."""

    __tablename__ = "categories"
    __table_args__ = (build_revision_index(),)

    barn_id: Mapped[UUID | None] = mapped_column(ForeignKey("barns.id", ondelete="CASCADE"))
    revision: Mapped[int] = mapped_column(BigInteger)
    name: Mapped[str]


class Barn(Editable, Subscriber, Base):
    __tablename__ = "barns"
    # The order of the public list.
    __table_args__ = (Index("ix_barns_lower_name_id", text("lower(name)"), "id"),)

    # The counter that every write to the barn increments.
    revision: Mapped[int] = mapped_column(BigInteger, default=0)
    # The revision at which this row's other columns last changed.
    details_revision: Mapped[int] = mapped_column(BigInteger, default=0)
    # Not a foreign key, because profiles already refer to barns.
    owner_profile_id: Mapped[UUID]
    name: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    website_url: Mapped[str | None]
    locale: Mapped[str] = mapped_column(default="")
    # The name, locale and category names, without case, accents or punctuation.
    search_text: Mapped[str] = mapped_column(server_default="")
    time_zone: Mapped[str]
    cover_photo_id: Mapped[UUID | None] = mapped_column(index=True)
    state: Mapped[BarnState]
    join_code: Mapped[str] = mapped_column(unique=True)
    # Whether a package or a tuition exists, for the phones that receive neither.
    uses_packages: Mapped[bool] = mapped_column(default=False)
    # Set by the operator.
    is_unlisted: Mapped[bool] = mapped_column(default=False)

    categories: Mapped[list[Category]] = relationship(
        secondary=barn_categories, order_by=Category.name, passive_deletes=True
    )

    @property
    def listed(self) -> bool:
        """Use the current time, because `state` lags behind it until the scheduled job runs."""
        now = get_current_instant()
        return not self.is_unlisted and not self.is_in_trial(now) and self.is_subscribed(now)

    @property
    def category_ids(self) -> list[UUID]:
        return [category.id for category in self.categories]

    @property
    def category_names(self) -> list[str]:
        return [category.name for category in self.categories]

"""The categories that a barn's listing can name: the built-in ones and the barn's own."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tackboard.barns.schemas import MAX_CATEGORY_COUNT
from tackboard.core.errors import InvalidFieldError, LimitReachedError, NotFoundError
from tackboard.models import Category
from tackboard.transactions.writes import BarnWrite

# Those that a listing no longer names stay, because bookings may refer to them.
MAX_AVAILABLE_CATEGORY_COUNT = 200


def list_built_in_categories(session: Session) -> Sequence[Category]:
    return session.scalars(
        select(Category).where(Category.barn_id.is_(None)).order_by(Category.name)
    ).all()


def resolve_categories(
    write: BarnWrite, category_ids: Sequence[UUID], new_names: Sequence[str]
) -> list[Category]:
    """Return the categories in order of name, with a new one for each name that matches none."""
    own_categories = write.session.scalars(
        select(Category).where(Category.barn_id == write.barn.id)
    )
    available_categories = [*own_categories, *list_built_in_categories(write.session)]
    categories_by_id = {category.id: category for category in available_categories}
    categories_by_name = {category.name.casefold(): category for category in available_categories}

    categories = set()
    for category_id in category_ids:
        if category_id not in categories_by_id:
            raise NotFoundError(Category, category_id)
        categories.add(categories_by_id[category_id])
    for name in new_names:
        new_category = Category(barn_id=write.barn.id, name=name)
        categories.add(categories_by_name.setdefault(name.casefold(), new_category))

    if len(categories_by_name) > max(MAX_AVAILABLE_CATEGORY_COUNT, len(available_categories)):
        raise LimitReachedError(Category, MAX_AVAILABLE_CATEGORY_COUNT, None)
    if not 1 <= len(categories) <= MAX_CATEGORY_COUNT:
        raise InvalidFieldError(
            "categoryIds",
            f"categoryIds and newCategoryNames must name between 1 and {MAX_CATEGORY_COUNT} "
            f"categories, got {len(categories)}",
        )
    return sorted(categories, key=lambda category: category.name)

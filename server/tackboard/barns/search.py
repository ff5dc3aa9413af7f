"""The public list of barns."""

import re
from base64 import urlsafe_b64decode, urlsafe_b64encode
from datetime import datetime
from uuid import UUID

from anyascii import anyascii
from pydantic import BaseModel
from sqlalchemy import ColumnElement, and_, func, select, tuple_
from sqlalchemy.orm import Session, selectinload

from tackboard.barns.schemas import BarnCard, BarnPage, BarnSearch
from tackboard.core.clock import get_current_instant
from tackboard.core.errors import InvalidFieldError
from tackboard.core.schemas import ShortText
from tackboard.models import Barn, Category

PAGE_SIZE = 30
SORT_KEY = (func.lower(Barn.name), Barn.id)
PUNCTUATION_PATTERN = re.compile(r"[^a-z0-9 ]")


class Cursor(BaseModel):
    """The last barn of a page, by value, so that paging survives its renaming or deletion."""

    name: ShortText
    id: UUID


def search_barns(session: Session, search: BarnSearch) -> BarnPage:
    conditions = [build_listed_condition(get_current_instant()), build_query_condition(search.q)]
    if search.category:
        conditions.append(build_category_condition(search.category))
    if search.cursor:
        cursor = decode_cursor(search.cursor)
        conditions.append(tuple_(*SORT_KEY) > tuple_(func.lower(cursor.name), cursor.id))

    # The extra row tells whether another page follows.
    barns = session.scalars(
        select(Barn)
        .where(*conditions)
        .order_by(*SORT_KEY)
        .limit(PAGE_SIZE + 1)
        .options(selectinload(Barn.categories))
    ).all()
    page = barns[:PAGE_SIZE]
    return BarnPage(
        items=[BarnCard.model_validate(barn) for barn in page],
        next_cursor=encode_cursor(page[-1]) if len(barns) > PAGE_SIZE else None,
    )


def build_listed_condition(now: datetime) -> ColumnElement[bool]:
    """Express `Barn.listed` in SQL."""
    return and_(~Barn.is_unlisted, Barn.trial_ends_at <= now, Barn.select_subscription_end() > now)


def build_search_text(barn: Barn) -> str:
    text = " ".join([barn.name, barn.locale, *barn.category_names])
    return PUNCTUATION_PATTERN.sub("", fold_text(text))


def build_query_condition(query: str) -> ColumnElement[bool]:
    """Require each word of `query`; one that has only punctuation must occur in the name as is."""
    words = PUNCTUATION_PATTERN.sub(" ", fold_text(query)).split()
    if not words:
        return Barn.name.contains(query, autoescape=True)
    return and_(*(Barn.search_text.contains(word) for word in words))


def fold_text(text: str) -> str:
    """Remove case, accents and apostrophes."""
    return anyascii(text).lower().replace("'", "")


def build_category_condition(id_or_name: str) -> ColumnElement[bool]:
    try:
        category_id = UUID(id_or_name)
    except ValueError:
        return Barn.categories.any(func.lower(Category.name) == func.lower(id_or_name))
    return Barn.categories.any(Category.id == category_id)


def encode_cursor(barn: Barn) -> str:
    return urlsafe_b64encode(Cursor(name=barn.name, id=barn.id).model_dump_json().encode()).decode()


def decode_cursor(text: str) -> Cursor:
    try:
        return Cursor.model_validate_json(urlsafe_b64decode(text))
    except ValueError as error:
        raise InvalidFieldError("cursor", "cursor must be a previous page's nextCursor") from error

from typing import Annotated
from uuid import UUID

from pydantic import MISSING, AwareDatetime, Field

from tackboard.barns.fields import CategoryName, TimeZoneName, WebsiteUrl
from tackboard.core.billing import BillingPlan
from tackboard.core.schemas import LongText, Name, RequestModel, ResponseModel, ShortText
from tackboard.models.barns import BarnState
from tackboard.profiles.schemas import ProfileRecord

MAX_CATEGORY_COUNT = 20

CategoryIds = Annotated[list[UUID], Field(max_length=MAX_CATEGORY_COUNT)]
CategoryNames = Annotated[list[CategoryName], Field(max_length=MAX_CATEGORY_COUNT)]


class CategoryRecord(ResponseModel):
    id: UUID
    barn_id: UUID | None
    name: str


class BarnCard(ResponseModel):
    """What someone outside the barn may see of it."""

    id: UUID
    name: str
    description: str
    website_url: str | None
    locale: str
    time_zone: str
    category_ids: list[UUID]
    category_names: list[str]
    cover_photo_id: UUID | None
    listed: bool


class BarnRecord(BarnCard):
    """The barn as its members see it; `join_code` is null for all but the barn profile."""

    owner_profile_id: UUID
    state: BarnState
    trial_ends_at: AwareDatetime
    subscription_active: bool
    subscription_expires_at: AwareDatetime | None
    subscription_plan: BillingPlan | None
    access_ends_at: AwareDatetime
    join_code: str | None
    uses_packages: bool
    updated_at: AwareDatetime


class AccountProfile(ResponseModel):
    """One of an account's profiles, with its barn as that profile may see it."""

    profile: ProfileRecord
    barn: BarnRecord | BarnCard


class BarnListing(RequestModel):
    name: Name
    time_zone: TimeZoneName
    description: LongText = ""
    website_url: WebsiteUrl = None
    locale: ShortText = ""
    new_category_names: CategoryNames = []
    category_ids: CategoryIds = []


class SaveBarnPayload(RequestModel):
    """`category_ids` and `new_category_names` are one list, which either of them replaces."""

    name: Name | MISSING = MISSING
    time_zone: TimeZoneName | MISSING = MISSING
    description: LongText | MISSING = MISSING
    website_url: WebsiteUrl | MISSING = MISSING
    locale: ShortText | MISSING = MISSING
    new_category_names: CategoryNames = []
    category_ids: CategoryIds = []


class CreateBarnRequest(BarnListing):
    id: UUID


class CreateBarnResponse(ResponseModel):
    barn: BarnRecord
    profile: ProfileRecord


class BarnSearch(RequestModel):
    q: ShortText = Field(default="", description="Words from a name, locale or category.")
    category: ShortText = Field(default="", description="A category's id or name.")
    cursor: str = Field(default="", max_length=500, description="The previous page's nextCursor.")


class BarnPage(ResponseModel):
    items: list[BarnCard]
    next_cursor: str | None

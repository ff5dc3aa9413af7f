"""The label and the value of any unit of fields, for the body of a message.

`client/screens/unsaved/field-descriptions.ts` describes the same units in the app.
"""

import re
from datetime import date
from uuid import UUID

from tackboard.models import Horse, Profile
from tackboard.models.base import Base
from tackboard.notifications.markup import attribute_text, embed_date, embed_time, mention_profile
from tackboard.transactions.edit_log import Collision
from tackboard.transactions.field_units import EditableRow, FieldUnit, FieldValues
from tackboard.transactions.writes import BarnWrite

WEEKDAY_NAMES = ("Sunday", "Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday")
# Any other unit is labelled with the words of its name.
UNIT_LABELS = {
    "assigned_trainer_id": "trainer",
    "audience": "sign-up",
    "booking_count": "package size",
    "can_clients_book_lessons": "booking of private lessons by clients",
    "cancellation_notice_hours": "cancellation notice",
    "category_names": "categories",
    "display_name": "name",
    "has_sign_up": "sign-up",
    "horse_ids": "horses",
    "horses_per_day": "horses a day",
    "is_paid": "paid mark",
    "is_waived": "waived mark",
    "locale": "location",
    "make_up_days": "days to use a make-up",
    "make_ups_per_month": "make-ups a month",
    "max_days_ahead": "days that clients can book ahead",
    "max_lessons_per_day": "rides a day",
    "max_upcoming_lessons": "limit of upcoming lessons",
    "min_level_id": "minimum level",
    "min_notice_hours": "booking notice",
    "off_site": "off-site setting",
    "offers_lessons": "offer of lessons",
    "offers_training": "offer of training",
    "per_day": "horses a day",
    "ranges": "hours",
    "rank": "position",
    "slot_minutes": "lesson length",
    "trainer_note": "trainer’s note",
    "website_url": "website",
}
VALUE_LABELS = {
    ("attendance", "noShow"): "no-show",
    ("audience", "allClients"): "all clients",
    ("audience", "staffOnly"): "staff add the riders",
    ("audience", "trainerClients"): "the trainer’s clients",
}
MODELS_BY_TABLE = {mapper.local_table: mapper.class_ for mapper in Base.registry.mappers}


def describe_stored_values(write: BarnWrite, collision: Collision) -> str:
    """Return a phrase such as "the notes to “Needs a long warm-up”"."""
    value = format_values(write, collision.row, collision.stored_values) or "none"
    return f"the {get_unit_label(collision.unit)} to {value}"


def get_unit_label(unit: FieldUnit) -> str:
    if unit.weekday is not None:
        return f"{WEEKDAY_NAMES[unit.weekday]} hours"
    words = re.sub(r"(_profile)?_ids?$", "", unit.name).replace("_", " ")
    return UNIT_LABELS.get(unit.name, words)


def format_values(write: BarnWrite, row: EditableRow, values: FieldValues) -> str:
    """Join `values` in order, with a dash before the end of a range."""
    texts = []
    for field, value in values.items():
        text = format_value(write, row, field, value)
        if text and not (field == "end_date" and value == values["start_date"]):
            texts.append(f"– {text}" if field in ("end", "end_date") else text)
    return " ".join(texts)


def format_value(write: BarnWrite, row: EditableRow, field: str, value: object) -> str:
    match value:
        case None | "":
            return ""
        case list():
            return ", ".join(format_value(write, row, field, item) for item in value)
        case {"start": start, "end": end}:
            return f"{embed_time(start)} – {embed_time(end)}"
        case dict():
            return format_values(write, row, value)
        case _ if field.endswith(("_id", "_ids")):
            return format_reference(write, row, field, value)
    return format_scalar(field, value)


def format_scalar(field: str, value: object) -> str:
    match value:
        case bool():
            return "yes" if value else "no"
        case int():
            # The name of a duration ends with its unit.
            unit = field.rpartition("_")[2]
            return f"{value} {unit}" if unit in ("minutes", "hours") else str(value)
        case date():
            return embed_date(value)
        case str() if field in ("start", "end"):
            return embed_time(value)
        case str():
            return f"“{VALUE_LABELS.get((field, value), value)}”"
    return f"“{value}”"


def format_reference(write: BarnWrite, row: EditableRow, field: str, row_id: object) -> str:
    """Name the row to which `field` refers."""
    if field == "horse_ids":
        horse = write.session.get_one(Horse, UUID(str(row_id)))
        return attribute_text(horse.name, horse.owner_profile_id)
    for foreign_key in row.__table__.columns[field].foreign_keys:
        other = write.session.get_one(MODELS_BY_TABLE[foreign_key.column.table], row_id)
        return mention_profile(other) if isinstance(other, Profile) else str(other.name)
    return "another choice"

"""The units in which edits are merged, and the version that a row stores for each.

`client/lib/sync/optimistic/field-edits.ts` has the same units.
"""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import BaseModel

from tackboard.models import Barn
from tackboard.models.base import BarnRow

EditableRow = Barn | BarnRow
# Keyed by column name.
FieldValues = Mapping[str, Any]

# In every table, these columns make sense only together. Any other column is a unit of its own.
FIELD_GROUPS = {
    "time": ("date", "start_date", "end_date", "start", "end"),
    "location": ("venue_id", "off_site_text"),
}
GROUP_NAMES_BY_FIELD = {field: name for name, fields in FIELD_GROUPS.items() for field in fields}


@dataclass(frozen=True)
class FieldUnit:
    """Fields that an edit replaces together; `weekday` narrows `weekly` to one day's ranges."""

    name: str
    fields: tuple[str, ...]
    weekday: int | None = None

    def select_values(self, values: FieldValues) -> FieldValues:
        if self.weekday is None:
            return {field: values[field] for field in self.fields}
        return {"weekly": [item for item in values["weekly"] if item["weekday"] == self.weekday]}

    def replace_values(self, values: FieldValues, unit_values: FieldValues) -> FieldValues:
        """Return the columns of this unit in `values`, with `unit_values` written over them."""
        if self.weekday is None:
            return unit_values
        other_days = [item for item in values["weekly"] if item["weekday"] != self.weekday]
        weekly = sorted([*other_days, *unit_values["weekly"]], key=lambda item: item["weekday"])
        return {"weekly": weekly}


class FieldVersion(BaseModel):
    """When a unit was last edited, and who wrote its value in which revision."""

    updated_at: datetime
    revision: int = 0
    profile_id: UUID | None = None
    delegate_account_id: UUID | None = None


def list_units(row: EditableRow, values: FieldValues) -> list[FieldUnit]:
    """Return each unit of `row` that has a field in `values`."""
    units = []
    for name in dict.fromkeys(GROUP_NAMES_BY_FIELD.get(field, field) for field in values):
        if name in FIELD_GROUPS:
            fields = tuple(field for field in FIELD_GROUPS[name] if hasattr(row, field))
            units.append(FieldUnit(name, fields))
        elif name == "weekly":
            units += [FieldUnit(f"weekly.{day}", (name,), day) for day in list_weekdays(values)]
        elif name != "weekdays":
            units.append(FieldUnit(name, (name,)))
    return units


def list_weekdays(values: FieldValues) -> list[int]:
    """Return the weekdays that `weekly` replaces: all seven, unless `weekdays` names fewer."""
    open_weekdays = {item["weekday"] for item in values["weekly"]}
    return sorted(open_weekdays.union(values.get("weekdays", range(7))))


def get_version(row: EditableRow, unit_name: str) -> FieldVersion:
    """A unit that was never edited is as old as its row, and has no author."""
    if stored_version := row.field_versions.get(unit_name):
        return FieldVersion.model_validate(stored_version)
    return FieldVersion(updated_at=row.initial_updated_at)


def set_version(row: EditableRow, unit_name: str, version: FieldVersion) -> None:
    # A new dict, because the ORM does not detect a change inside a JSON value.
    row.field_versions = row.field_versions | {
        unit_name: version.model_dump(mode="json", exclude_none=True)
    }

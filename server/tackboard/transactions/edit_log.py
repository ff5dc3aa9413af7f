"""The collisions between one mutation's edits and earlier ones."""

from dataclasses import dataclass, field
from uuid import UUID

from tackboard.transactions.field_units import EditableRow, FieldUnit, FieldValues


@dataclass(frozen=True)
class Collision:
    """A unit for which the mutation carried other values than the `stored_values` it found."""

    row: EditableRow
    unit: FieldUnit
    stored_values: FieldValues
    stored_by: UUID | None


@dataclass
class EditLog:
    # True if any unit had a later edit, even one with the same values.
    is_superseded: bool = False
    # The stored values were edited later, and stay.
    kept: list[Collision] = field(default_factory=list)
    # Someone else wrote the stored values after `base_revision`, and they were overwritten.
    replaced: list[Collision] = field(default_factory=list)

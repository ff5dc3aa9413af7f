"""Editing rows under last-write-wins for each unit of fields."""

from dataclasses import replace
from uuid import UUID

from pydantic import ValidationError
from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement

from tackboard.core.errors import ErrorCode, InvalidFieldError
from tackboard.core.schemas import RequestModel
from tackboard.models.base import BarnRow, is_tombstone
from tackboard.transactions.edit_log import Collision
from tackboard.transactions.field_units import (
    EditableRow,
    FieldValues,
    FieldVersion,
    get_version,
    list_units,
    set_version,
)
from tackboard.transactions.rows import RowT, list_rows
from tackboard.transactions.writes import ProfileWrite


class SupersededError(Exception):
    """No part of the mutation can be stored; `code` is `not_found` if its row was deleted."""

    def __init__(self, code: ErrorCode | None, message: str) -> None:
        super().__init__(message)
        self.code = code


def save_row(
    write: ProfileWrite, model: type[RowT], stored_row: RowT | None, payload: RequestModel
) -> RowT:
    """Edit `stored_row` with the fields that `payload` carries, or create a row if it is None."""
    if stored_row is None:
        return create_row(write, model, payload)
    set_columns(stored_row, merge_payload(write, stored_row, payload))
    return stored_row


def save_unique_row(
    write: ProfileWrite, model: type[RowT], payload: RequestModel, *conditions: ColumnElement[bool]
) -> RowT:
    """Save the barn's one row that matches `conditions`, for payloads that carry no id."""
    return save_row(write, model, next(iter(list_rows(write, model, *conditions)), None), payload)


def create_row(write: ProfileWrite, model: type[RowT], payload: RequestModel) -> RowT:
    """Require each field of `payload` whose column has no default and cannot be null."""
    values = payload.model_dump(include=set(model.__table__.columns.keys()))
    for column in model.__table__.columns:
        if column.key in type(payload).model_fields and not (column.nullable or column.default):
            require_field(payload, column.key)
    row = model(**values, field_versions={})
    write.add_rows(row)
    for unit in list_units(row, dump_edited_fields(payload)):
        set_version(row, unit.name, build_version(write))
    return row


def require_field(payload: RequestModel, field: str) -> None:
    if field not in payload.model_fields_set:
        raise InvalidFieldError(to_camel(field), f"{to_camel(field)} is required for a new record")


def edit_row(write: ProfileWrite, row: EditableRow, values: FieldValues) -> FieldValues:
    """Store the units of `values` that have no later edit, and return the changed columns."""
    changes = merge_values(write, row, values, read_stored_values(row, values))
    set_columns(row, changes)
    return changes


def clear_field(write: ProfileWrite, row: BarnRow, field: str) -> None:
    """Set `field` to null as a consequence of another edit, even if it was edited later."""
    updated_at = max(write.updated_at, get_version(row, field).updated_at)
    edit_row(replace(write, updated_at=updated_at), row, {field: None})


def merge_payload(write: ProfileWrite, row: EditableRow, payload: RequestModel) -> FieldValues:
    """Return the columns that `payload` changes, validated together with the stored ones."""
    values = dump_edited_fields(payload)
    changes = merge_values(write, row, values, read_stored_values(row, values))
    try:
        payload.model_validate({**payload.model_dump(), **changes})
    except ValidationError as error:
        detail = error.errors()[0]
        raise InvalidFieldError(".".join(map(str, detail["loc"])), detail["msg"]) from error
    return changes


def merge_values(
    write: ProfileWrite, row: EditableRow, values: FieldValues, stored_values: FieldValues
) -> FieldValues:
    """Decide each unit of `values`, and return the columns that the caller must then store.

    A unit is returned whole, with `stored_values` for its omitted fields. This advances the
    versions in `row`, and adds each collision to `write.edit_log`.
    """
    changes: FieldValues = {}
    for unit in list_units(row, values):
        version = get_version(row, unit.name)
        old_values = unit.select_values(stored_values)
        new_values = unit.select_values({**stored_values, **values})
        collision = Collision(row, unit, old_values, version.profile_id)
        if version.updated_at > write.updated_at:
            write.edit_log.is_superseded = True
            if new_values != old_values:
                write.edit_log.kept.append(collision)
        elif new_values == old_values:
            set_version(row, unit.name, version.model_copy(update={"updated_at": write.updated_at}))
        else:
            if is_unseen_by_actor(write, version):
                write.edit_log.replaced.append(collision)
            set_version(row, unit.name, build_version(write))
            changes = {**changes, **unit.replace_values({**stored_values, **changes}, new_values)}
    row.updated_at = max(row.updated_at, write.updated_at)
    return changes


def is_unseen_by_actor(write: ProfileWrite, version: FieldVersion) -> bool:
    """A profile's holder and each of its delegates are different people."""
    if write.base_revision is None or version.revision <= write.base_revision:
        return False
    author = (version.profile_id, version.delegate_account_id)
    return author != (write.actor.id, write.delegate_account_id)


def build_version(write: ProfileWrite) -> FieldVersion:
    return FieldVersion(
        updated_at=write.updated_at,
        revision=write.barn.revision,
        profile_id=write.actor.id,
        delegate_account_id=write.delegate_account_id,
    )


def dump_edited_fields(payload: RequestModel) -> FieldValues:
    """Omit the required ids of `payload`, which are the record's key."""
    fields = type(payload).model_fields
    return payload.model_dump(exclude={name for name in fields if fields[name].annotation is UUID})


def read_stored_values(row: EditableRow, values: FieldValues) -> FieldValues:
    """Read the units that `values` names; no edit reverses a deletion."""
    if isinstance(row, BarnRow) and is_tombstone(row):
        raise SupersededError("not_found", f"{type(row).__name__} {row.id} was deleted")
    return {field: getattr(row, field) for unit in list_units(row, values) for field in unit.fields}


def set_columns(row: EditableRow, values: FieldValues) -> None:
    for column_name, value in values.items():
        setattr(row, column_name, value)

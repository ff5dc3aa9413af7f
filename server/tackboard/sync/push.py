"""Applying a phone's queue of mutations."""

import logging
from dataclasses import replace
from datetime import UTC, datetime

from pydantic.alias_generators import to_camel
from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from tackboard.bookings.promotion import promote_waiting_clients
from tackboard.core.errors import ApiError, ErrorCode
from tackboard.horses.problem_codes import update_overbooked_horses
from tackboard.models import ProcessedMutation
from tackboard.notifications.service import send_messages
from tackboard.sync.linked_profiles import load_successor_ids, replace_linked_profile_ids
from tackboard.sync.replaced_edits import notify_replaced_authors
from tackboard.sync.schemas import Mutation, MutationResult, PushResponse, SupersededFields
from tackboard.transactions.edit_log import EditLog
from tackboard.transactions.edits import SupersededError
from tackboard.transactions.writes import MIN_UPDATED_AT, ProfileWrite

logger = logging.getLogger(__name__)


def push_mutations(write: ProfileWrite, mutations: list[Mutation]) -> PushResponse:
    """Apply `mutations` in order; one that was processed before returns its stored result."""
    processed_mutations = write.session.scalars(
        select(ProcessedMutation).where(
            ProcessedMutation.profile_id == write.actor.id,
            ProcessedMutation.mutation_id.in_([mutation.id for mutation in mutations]),
        )
    )
    results_by_id = {
        row.mutation_id: MutationResult.model_validate(row.result, by_alias=True)
        for row in processed_mutations
    }
    successor_ids = load_successor_ids(write.session, write.barn.id)
    for mutation in mutations:
        if mutation.id in results_by_id:
            continue
        replace_linked_profile_ids(mutation, successor_ids)
        result = apply_mutation(write, mutation)
        results_by_id[mutation.id] = result
        write.add_rows(
            ProcessedMutation(
                profile_id=write.actor.id,
                mutation_id=mutation.id,
                result=result.model_dump(mode="json"),
            )
        )
    # Almost any mutation can let a waiting client ride: a move, new hours, a lifted block.
    send_messages(write, promote_waiting_clients(write))
    update_overbooked_horses(write)
    return PushResponse(
        revision=write.barn.revision,
        results=[results_by_id[mutation.id] for mutation in mutations],
    )


def apply_mutation(write: ProfileWrite, mutation: Mutation) -> MutationResult:
    """Apply `mutation` in a savepoint, so that a refusal leaves the rest of the batch intact."""
    edit_log = EditLog()
    mutation_write = replace(
        write,
        updated_at=clamp_updated_at(mutation.updated_at, write.now),
        base_revision=mutation.base_revision,
        edit_log=edit_log,
    )
    try:
        with write.transaction.open_savepoint():
            conflicts = mutation.apply_payload(mutation_write)
            notify_replaced_authors(mutation_write)
    except SupersededError as error:
        return build_superseded_result(mutation, edit_log, error.code)
    except ApiError as error:
        return MutationResult(
            id=mutation.id,
            status="rejected",
            code=error.body.code,
            reason=error.body.reason,
            conflicts=error.body.conflicts,
        )
    except OperationalError:
        # An outage is not this mutation's fault, so the phone retries the whole batch.
        raise
    except Exception:
        # A defect would fail every retry too, and block the mutations behind this one.
        logger.exception("%s mutation %s failed unexpectedly", mutation.type, mutation.id)
        return MutationResult(id=mutation.id, status="rejected", code="internal_error")
    if edit_log.is_superseded:
        return build_superseded_result(mutation, edit_log, None)
    if conflicts:
        return MutationResult(
            id=mutation.id, status="conflict", code="booking_conflict", conflicts=conflicts
        )
    return MutationResult(id=mutation.id, status="applied")


def build_superseded_result(
    mutation: Mutation, edit_log: EditLog, code: ErrorCode | None
) -> MutationResult:
    superseded_fields = [
        SupersededFields(
            record_id=collision.row.id,
            fields=[to_camel(field) for field in collision.unit.fields],
            weekday=collision.unit.weekday,
            changed_by=collision.stored_by,
        )
        for collision in edit_log.kept
    ]
    return MutationResult(
        id=mutation.id,
        status="superseded",
        code=code,
        superseded_fields=superseded_fields if edit_log.is_superseded else None,
    )


def clamp_updated_at(updated_at: datetime, now: datetime) -> datetime:
    """Bound a phone's clock.

    The upper bound keeps a fast clock from winning against later edits. The lower bound excludes
    instants before year 1 in UTC, which PostgreSQL stores but no pull could read back.
    """
    return min(max(updated_at, MIN_UPDATED_AT), now).astimezone(UTC)

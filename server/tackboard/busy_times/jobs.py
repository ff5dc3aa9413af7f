"""The scheduled job that mirrors a trainer's lessons and classes into their other barns."""

from collections.abc import Sequence
from datetime import date

from sqlalchemy import Row, func, or_, select, union
from sqlalchemy.orm import Session

from tackboard.busy_times.conversion import DatedInterval, convert_interval
from tackboard.core.clock import convert_to_barn_time, get_current_instant
from tackboard.core.collaborators import Collaborators
from tackboard.models import Account, Barn, Booking, GroupClass, MirroredBusyTime, Profile
from tackboard.models.profiles import MEMBER_STATES
from tackboard.permissions import IS_TRAINER_CONDITION
from tackboard.transactions.barn_jobs import update_each_barn
from tackboard.transactions.rows import delete_rows, list_rows
from tackboard.transactions.writes import BarnWrite

# A paused barn is excluded, because its trainer could not cancel a lesson to free the time.
MIRRORED_TRAINERS_QUERY = (
    select(Profile, Barn)
    .join(Barn, Barn.id == Profile.barn_id)
    .join(Account, Account.id == Profile.account_id)
    .where(
        IS_TRAINER_CONDITION,
        Profile.state.in_(MEMBER_STATES),
        Barn.state != "expired",
        Account.busy_time_mirroring_enabled,
    )
)


def mirror_busy_times(collaborators: Collaborators) -> None:
    """Lock only the barns in which a trainer's mirrored times are out of date."""
    with collaborators.read_sessions.begin() as session:
        barn_ids = {
            barn.id
            for trainer, barn in list_candidate_trainers(session)
            if load_stored_times(session, trainer).keys()
            != compute_expected_intervals(session, trainer, barn)
        }
    update_each_barn(collaborators, barn_ids, update_barn_trainers)


def list_candidate_trainers(session: Session) -> Sequence[Row[Profile, Barn]]:
    """Return the trainers who teach in several barns, or who still have mirrored times."""
    account_ids = (
        MIRRORED_TRAINERS_QUERY.with_only_columns(Profile.account_id)
        .group_by(Profile.account_id)
        .having(func.count(Profile.barn_id.distinct()) > 1)
        .correlate(None)
    )
    trainer_ids = select(MirroredBusyTime.trainer_profile_id).where(~MirroredBusyTime.is_deleted)
    is_candidate = or_(Profile.account_id.in_(account_ids), Profile.id.in_(trainer_ids))
    return session.execute(
        select(Profile, Barn).join(Barn).where(IS_TRAINER_CONDITION, is_candidate)
    ).all()


def update_barn_trainers(write: BarnWrite) -> None:
    for trainer in list_rows(write, Profile, IS_TRAINER_CONDITION, Profile.state != "rejected"):
        update_mirrored_times(write, trainer)


def update_mirrored_times(write: BarnWrite, trainer: Profile) -> None:
    rows = load_stored_times(write.session, trainer)
    expected_intervals = compute_expected_intervals(write.session, trainer, write.barn)
    delete_rows(write, *(rows[interval] for interval in rows.keys() - expected_intervals))
    for interval in expected_intervals - rows.keys():
        write.add_rows(MirroredBusyTime(trainer_profile_id=trainer.id, **interval._asdict()))


def load_stored_times(session: Session, trainer: Profile) -> dict[DatedInterval, MirroredBusyTime]:
    query = select(MirroredBusyTime).where(
        MirroredBusyTime.trainer_profile_id == trainer.id, ~MirroredBusyTime.is_deleted
    )
    return {DatedInterval(row.date, row.start, row.end): row for row in session.scalars(query)}


def compute_expected_intervals(
    session: Session, trainer: Profile, barn: Barn
) -> set[DatedInterval]:
    """Return what the account of `trainer` teaches outside `barn`, on the wall clock of `barn`."""
    query = MIRRORED_TRAINERS_QUERY.where(Profile.account_id == trainer.account_id)
    barns_by_profile = dict(session.execute(query).all())
    if trainer not in barns_by_profile:
        return set()
    intervals: set[DatedInterval] = set()
    for source_profile, source_barn in barns_by_profile.items():
        if source_barn is barn:
            continue
        today = convert_to_barn_time(get_current_instant(), source_barn.time_zone).date
        for interval in list_teaching_intervals(session, source_profile, today):
            intervals.update(convert_interval(interval, source_barn.time_zone, barn.time_zone))
    return intervals


def list_teaching_intervals(
    session: Session, trainer: Profile, first_date: date
) -> list[DatedInterval]:
    """A training day has no time, and the union merges a class with its seats."""
    queries = [
        select(model.date, model.start, model.end).where(
            model.barn_id == trainer.barn_id,
            model.trainer_profile_id == trainer.id,
            model.state == "booked",
            model.date >= first_date,
        )
        for model in (Booking, GroupClass)
    ]
    rows = session.execute(union(*queries))
    return [DatedInterval(day, start, end) for day, start, end in rows if start and end]

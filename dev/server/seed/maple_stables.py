"""Maple Stables: a trial barn with its members, venues and horses."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from dev.server.access import AccessChange, change_access
from dev.server.seed import maple_data as data
from dev.server.seed.seed_client import SeedClient, SeedProfile, generate_id
from tackboard.core.clock import convert_to_barn_time, get_current_instant


@dataclass(frozen=True)
class SeededBarn:
    owner: SeedProfile
    # The id of each member, category, venue and horse, by its name.
    ids: dict[str, str]


def get_date(day: int) -> str:
    today = convert_to_barn_time(get_current_instant(), data.TIME_ZONE).date
    return (today + timedelta(days=day)).isoformat()


def create_maple_stables(client: SeedClient) -> SeededBarn:
    owner, join_code = client.create_barn("maple", data.LISTING)
    snapshot = owner.send_request("GET", "/sync")
    ids = {category["name"]: category["id"] for category in snapshot["categories"]}
    ids |= {
        name: generate_id()
        for name in (*data.VENUE_CAPACITIES, *data.LESSON_HORSE_NOTES, *data.HORSE_OWNERS)
    }
    ids[data.INDOOR] = snapshot["venues"][0]["id"]
    barn = SeededBarn(owner, ids)
    add_members(client, barn, join_code)
    add_hours_and_venues(barn)
    add_horses(barn)
    for profile_id, trial_days in ((owner.id, 12), (ids["Emma Ward"], 12), (ids["Jack Ward"], -3)):
        change_access(
            client.collaborators, AccessChange(profile_id=UUID(profile_id), trial_days=trial_days)
        )
    return barn


def add_members(client: SeedClient, barn: SeededBarn, join_code: str) -> None:
    def join_barn(role: str, name: str, **offers: bool) -> str:
        request = {"joinCode": join_code, "role": role, "displayName": name, **offers}
        barn.ids[name] = client.join_barn(data.LOGINS.get(name), request).id
        return barn.ids[name]

    for trainer, client_names in data.CLIENTS_BY_TRAINER.items():
        trainer_id = join_barn(
            "trainer", trainer, offersLessons=True, offersTraining=trainer != data.TOM
        )
        barn.owner.send_request("POST", f"/memberships/{trainer_id}/approve")
        assignments = [
            {"clientProfileId": join_barn("client", name), "trainerProfileId": trainer_id}
            for name in client_names
        ]
        barn.owner.push_mutations("assignClientTrainer", *assignments)
    # One client waits for a trainer, and one trainer for approval.
    join_barn("client", "Nora Patel")
    join_barn("trainer", "Dana Fox", offersLessons=True)


def add_hours_and_venues(barn: SeededBarn) -> None:
    for trainer, (slot_minutes, ranges) in data.TRAINER_HOURS.items():
        weekly = [
            {"weekday": weekday, "start": start, "end": end}
            for weekday in range(7)
            for start, end in ranges
        ]
        barn.owner.push_mutations(
            "saveTrainerHours",
            {"trainerProfileId": barn.ids[trainer], "weekly": weekly, "slotMinutes": slot_minutes},
        )
    barn.owner.push_mutations(
        "saveHorseLimit", {"trainerProfileId": barn.ids[data.SARAH], "perDay": 2}
    )
    venues = [
        {
            "id": barn.ids[name],
            "name": name,
            "capacity": capacity,
            "offSite": name == data.CROSS_COUNTRY,
        }
        for name, capacity in data.VENUE_CAPACITIES.items()
    ]
    barn.owner.push_mutations("saveVenue", *venues)


def add_horses(barn: SeededBarn) -> None:
    lesson_horses = [
        {
            "id": barn.ids[name],
            "ownerProfileId": barn.owner.id,
            "name": name,
            "notes": notes,
            "maxLessonsPerDay": 3,
        }
        for name, notes in data.LESSON_HORSE_NOTES.items()
    ]
    member_horses = [
        {"id": barn.ids[name], "ownerProfileId": barn.ids[owner], "name": name}
        for name, owner in data.HORSE_OWNERS.items()
    ]
    barn.owner.push_mutations("saveHorse", *lesson_horses, *member_horses)
    assignments = [
        {"horseId": barn.ids[horse], "trainerProfileId": barn.ids[trainer]}
        for horse, (trainer, _) in data.TRAINING_DAYS.items()
    ]
    barn.owner.push_mutations("assignHorseTrainer", *assignments)

"""The sample data: a trial barn, and a listed barn that takes requests."""

from uuid import UUID

from dev.server.access import AccessChange, change_access
from dev.server.seed.maple_contacts import add_contact_details
from dev.server.seed.maple_data import LOGINS, SARAH, TIME_ZONE
from dev.server.seed.maple_events import add_events
from dev.server.seed.maple_packages import add_packages
from dev.server.seed.maple_program import add_lesson_program
from dev.server.seed.maple_schedule import add_schedule
from dev.server.seed.maple_stables import create_maple_stables, get_date
from dev.server.seed.seed_client import SeedClient, generate_id
from tackboard.core.collaborators import Collaborators

FOX_HOLLOW_LISTING = {
    "name": "Fox Hollow Farm",
    "description": "Eventing and trail riding on 80 acres, with a schooling cross-country course.",
    "websiteUrl": "foxhollow.example.com",
    "locale": "Millbrook, NY",
    "timeZone": TIME_ZONE,
    "newCategoryNames": ["Eventing", "Trail"],
}


def create_sample_barns(collaborators: Collaborators, *, domain: str, is_busy: bool) -> None:
    """Create both barns, with test logins whose email addresses are at `domain`.

    Without `is_busy`, Maple Stables has 13 riders instead of 70, and is faster to seed.
    """
    client = SeedClient(collaborators, domain)
    maple_stables = create_maple_stables(client)
    add_contact_details(maple_stables)
    add_schedule(maple_stables)
    add_packages(maple_stables)
    if is_busy:
        add_lesson_program(maple_stables)
        add_events(maple_stables)
    create_fox_hollow_farm(client)


def create_fox_hollow_farm(client: SeedClient) -> None:
    owner, join_code = client.create_barn("foxhollow", FOX_HOLLOW_LISTING)
    change_access(
        client.collaborators,
        AccessChange(profile_id=UUID(owner.id), trial_days=-60, subscription_days=300),
    )
    trainer = client.join_barn(
        LOGINS[SARAH],
        {"joinCode": join_code, "role": "trainer", "displayName": SARAH, "offersLessons": True},
    )
    # Otherwise a run of `mirror_busy_times` could block the overlapping lesson below.
    trainer.send_request("PATCH", "/account", {"busyTimeMirroringEnabled": False})
    owner.send_request("POST", f"/memberships/{trainer.id}/approve")
    client.join_barn(
        LOGINS["Emma Ward"], {"joinCode": join_code, "role": "client", "displayName": "Emma Ward"}
    )

    weekly = [{"weekday": weekday, "start": "09:00", "end": "14:00"} for weekday in range(7)]
    owner.push_mutations(
        "saveTrainerHours", {"trainerProfileId": trainer.id, "weekly": weekly, "slotMinutes": 60}
    )
    rider = {"id": generate_id(), "displayName": "Walter Brandt", "trainerProfileId": trainer.id}
    owner.send_request("POST", "/memberships/riders", rider)
    # This overlaps the same trainer's lesson at Maple Stables, which the combined schedule flags.
    lesson = {
        "id": generate_id(),
        "kind": "lesson",
        "trainerProfileId": trainer.id,
        "clientProfileId": rider["id"],
        "date": get_date(2),
        "start": "11:00",
        "end": "12:00",
    }
    owner.push_mutations("createBookings", {"bookings": [lesson]})
    trainer.send_request("PATCH", "/account", {"busyTimeMirroringEnabled": True})

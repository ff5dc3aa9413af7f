"""The events of Maple Stables."""

from dev.server.seed.maple_stables import SeededBarn, get_date
from dev.server.seed.seed_client import generate_id

FARRIER_HORSES = ("Biscuit", "Clover", "Dot", "Finn", "Juniper", "Maverick")
SHOW_RIDERS = ("Emma Ward", "Isla Shaw", "Mia Ross")


def add_events(barn: SeededBarn) -> None:
    show_id = generate_id()
    barn.owner.push_mutations(
        "saveBarnEvent",
        {
            "id": generate_id(),
            "title": "Farrier",
            "audience": "everyone",
            "startDate": get_date(0),
            "endDate": get_date(0),
            "start": "09:00",
            "end": "12:00",
            "horseIds": [barn.ids[name] for name in FARRIER_HORSES],
        },
        {
            "id": show_id,
            "title": "Winter schooling show",
            "audience": "everyone",
            "startDate": get_date(2),
            "endDate": get_date(2),
            "note": "Trailer leaves at 6:30 AM",
            "hasSignUp": True,
        },
    )
    sign_ups = [
        {"barnEventId": show_id, "profileId": barn.ids[name], "isGoing": True}
        for name in SHOW_RIDERS
    ]
    barn.owner.push_mutations("saveEventSignUp", *sign_ups)

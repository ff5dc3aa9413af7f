"""The phone numbers, emergency contacts and safety notes of Maple Stables."""

from dev.server.seed import maple_data as data
from dev.server.seed.maple_stables import SeededBarn

MOTHER = {"name": "Kate Ward", "relationship": "Mother", "phone": "(845) 555-0177"}
MEMBERS_WITH_PHONE = [
    data.SARAH,
    data.TOM,
    data.PRIYA,
    "Emma Ward",
    "Ava Lin",
    "Leo Grant",
    "Mia Ross",
    "Henry Kim",
]


def add_contact_details(barn: SeededBarn) -> None:
    profile_ids = [barn.owner.id, *(barn.ids[name] for name in MEMBERS_WITH_PHONE)]
    barn.owner.push_mutations(
        "saveContactDetails",
        *(
            {"profileId": profile_id, "phone": f"(845) 555-01{index:02}"}
            for index, profile_id in enumerate(profile_ids)
        ),
        {"profileId": barn.ids["Jack Ward"], "emergencyContacts": [MOTHER]},
        {
            "profileId": barn.ids["Emma Ward"],
            "emergencyContacts": [MOTHER],
            "safetyNote": "Asthma. Inhaler is in her grooming box.",
        },
    )

"""What the clients of Maple Stables have prepaid. The others pay as they go."""

from dev.server.seed.maple_stables import SeededBarn, get_date
from dev.server.seed.seed_client import Json, generate_id

# Before the first sample booking.
START_DAY = -21
TUITION_CLIENTS = ["Henry Kim", "Olivia Bell", "Ruby Moss", "Mia Ross"]


def add_packages(barn: SeededBarn) -> None:
    def build_prepayment(client: str, kind: str = "lesson", **fields: object) -> Json:
        return {
            "id": generate_id(),
            "clientProfileId": barn.ids[client],
            "kind": kind,
            "startDate": get_date(START_DAY),
            **fields,
        }

    barn.owner.push_mutations(
        "savePackage",
        build_prepayment(
            "Emma Ward", "training", bookingCount=16, endDate=get_date(80), isPaid=True
        ),
        build_prepayment("Ava Lin", bookingCount=10, isPaid=True, note="Check 1042"),
        build_prepayment("Leo Grant", bookingCount=20, endDate=get_date(80)),
        # Two of these have been ridden, so the barn sees the last-lesson warning.
        build_prepayment("Grace Okafor", bookingCount=3, isPaid=True),
    )
    barn.owner.push_mutations(
        "saveTuition",
        # The frozen arena earns her a make-up.
        build_prepayment("Emma Ward", endDate=get_date(150)),
        *(build_prepayment(client) for client in TUITION_CLIENTS),
    )

"""The levels of the riders and lesson horses of the busy Maple Stables."""

from dev.server.seed import maple_data, maple_program_data
from dev.server.seed.maple_stables import SeededBarn
from dev.server.seed.seed_client import generate_id

LEVEL_NAMES_BY_RANK = {1: "Beginner", 2: "Novice", 3: "Intermediate", 4: "Advanced"}
RANKS_BY_CATEGORY = {"Beginner riding": 1, "Dressage": 2, "Jumping": 3, "Eventing": 4}
MIN_RANKS_BY_HORSE = {"Biscuit": 2, "Rocky": 3, "Comet": 4}


def add_levels(barn: SeededBarn) -> None:
    level_ids = {rank: generate_id() for rank in LEVEL_NAMES_BY_RANK}
    levels = [
        {"id": level_ids[rank], "name": name, "rank": rank}
        for rank, name in LEVEL_NAMES_BY_RANK.items()
    ]
    barn.owner.push_mutations("saveLevel", *levels)
    horses = [
        {"id": barn.ids[horse], "minLevelId": level_ids[rank]}
        for horse, rank in MIN_RANKS_BY_HORSE.items()
    ]
    barn.owner.push_mutations("saveHorse", *horses)
    rider_levels = [
        {"clientProfileId": barn.ids[rider], "levelId": level_ids[rank]}
        for rider, rank in compute_rider_ranks().items()
    ]
    barn.owner.push_mutations("assignRiderLevel", *rider_levels)


def compute_rider_ranks() -> dict[str, int]:
    """Give each rider the highest rank that any of their categories or horses needs."""
    rides = [
        (lesson.rider, lesson.category, lesson.horse)
        for lesson in maple_data.LESSONS + maple_program_data.LESSONS
    ] + [
        (rider, group_class.category, horse)
        for group_class in maple_data.GROUP_CLASSES + maple_program_data.GROUP_CLASSES
        for rider, horse in group_class.horses_by_rider.items()
    ]
    ranks: dict[str, int] = {}
    for rider, category, horse in rides:
        horse_rank = MIN_RANKS_BY_HORSE.get(horse or "", 0)
        ranks[rider] = max(ranks.get(rider, 0), RANKS_BY_CATEGORY[category], horse_rank)
    return ranks

"""The people, horses and weekly timetable of Maple Stables.

`day` counts from today, so that today is always a working day with lessons and classes.
"""

from typing import NamedTuple

TIME_ZONE = "America/New_York"

SARAH, TOM, PRIYA = "Sarah Cole", "Tom Reyes", "Priya Shah"
INDOOR, OUTDOOR, CROSS_COUNTRY = "Indoor arena", "Outdoor ring", "Fox Hollow course"

LISTING = {
    "name": "Maple Stables",
    "description": "A family-run lesson barn with a heated indoor arena and miles of trails.",
    "websiteUrl": "maplestables.example.com",
    "locale": "Hudson Valley, NY",
    "timeZone": TIME_ZONE,
    "newCategoryNames": ["Jumping", "Dressage", "Eventing", "Beginner riding"],
}

# The members who have a test login, with the local part of its email address.
LOGINS = {
    SARAH: "sarah",
    TOM: "tom",
    "Emma Ward": "ward",
    "Jack Ward": "ward",
    "Leo Grant": "leo",
    "Nora Patel": "nora",
    "Dana Fox": "dana",
}

# Trainer: lesson length in minutes, and the ranges of each day.
TRAINER_HOURS = {
    SARAH: (45, [("09:00", "12:00"), ("15:00", "19:00")]),
    TOM: (60, [("10:00", "18:00")]),
    PRIYA: (60, [("13:00", "19:00")]),
}

CLIENTS_BY_TRAINER = {
    SARAH: ["Emma Ward", "Jack Ward", "Ava Lin", "Leo Grant", "Zoë Hart"],
    TOM: ["Mia Ross", "Olivia Bell", "Henry Kim", "Isla Shaw", "Ruby Moss"],
    PRIYA: ["Sam Diaz", "Grace Okafor"],
}

VENUE_CAPACITIES = {INDOOR: 6, OUTDOOR: 8, CROSS_COUNTRY: 10}

LESSON_HORSE_NOTES = {
    "Clover": "Steady and kind. Good for first canters.",
    "Biscuit": "Forward over fences. Snaffle only.",
    "Pepper": "Needs a long warm-up.",
    "Dot": "12.2 hh. Riders under 90 lb.",
    "Finn": "Girthy: tighten slowly.",
}
HORSE_OWNERS = {
    "Juniper": "Emma Ward",
    "Atlas": "Mia Ross",
    "Willow": "Zoë Hart",
    "Maverick": "Isla Shaw",
}


class Lesson(NamedTuple):
    day: int
    start: str
    end: str
    trainer: str
    category: str
    venue: str
    rider: str
    horse: str | None


class GroupClass(NamedTuple):
    day: int
    start: str
    end: str
    trainer: str
    category: str
    venue: str
    title: str
    capacity: int
    horses_by_rider: dict[str, str | None]


LESSONS = [
    Lesson(0, "14:00", "15:00", TOM, "Jumping", OUTDOOR, "Mia Ross", "Atlas"),
    Lesson(0, "14:30", "16:30", PRIYA, "Eventing", CROSS_COUNTRY, "Zoë Hart", "Willow"),
    Lesson(0, "15:00", "15:45", SARAH, "Dressage", INDOOR, "Ava Lin", "Clover"),
    Lesson(0, "16:00", "16:45", SARAH, "Jumping", INDOOR, "Emma Ward", "Biscuit"),
    Lesson(0, "17:00", "17:45", SARAH, "Beginner riding", INDOOR, "Leo Grant", None),
    Lesson(1, "09:00", "09:45", SARAH, "Beginner riding", INDOOR, "Jack Ward", "Dot"),
    Lesson(1, "16:00", "17:00", TOM, "Jumping", OUTDOOR, "Henry Kim", "Pepper"),
    Lesson(2, "10:30", "11:15", SARAH, "Dressage", INDOOR, "Zoë Hart", "Willow"),
    Lesson(2, "15:00", "16:00", PRIYA, "Dressage", INDOOR, "Grace Okafor", "Finn"),
    Lesson(3, "15:45", "16:30", SARAH, "Dressage", INDOOR, "Emma Ward", "Juniper"),
    Lesson(4, "11:00", "12:00", TOM, "Jumping", OUTDOOR, "Isla Shaw", "Maverick"),
    Lesson(5, "09:00", "10:30", SARAH, "Eventing", CROSS_COUNTRY, "Emma Ward", "Juniper"),
    Lesson(6, "17:00", "18:00", PRIYA, "Jumping", OUTDOOR, "Sam Diaz", "Clover"),
]

PONY_CLUB_RIDERS: dict[str, str | None] = {
    "Olivia Bell": "Clover",
    "Henry Kim": "Dot",
    "Isla Shaw": "Maverick",
    "Ruby Moss": "Finn",
    "Sam Diaz": "Pepper",
}
GROUP_CLASSES = [
    GroupClass(
        0, "16:00", "17:00", TOM, "Beginner riding", OUTDOOR, "Pony club", 6, PONY_CLUB_RIDERS
    ),
    GroupClass(
        2,
        "18:00",
        "19:00",
        SARAH,
        "Dressage",
        INDOOR,
        "Flatwork class",
        4,
        {"Ava Lin": "Clover", "Leo Grant": "Biscuit"},
    ),
    GroupClass(
        4,
        "10:00",
        "11:00",
        SARAH,
        "Jumping",
        OUTDOOR,
        "Gridwork class",
        2,
        {"Ava Lin": "Biscuit", "Zoë Hart": "Willow"},
    ),
]

# Horse: its trainer, and its days in training.
TRAINING_DAYS = {
    "Juniper": (SARAH, [2, 6]),
    "Willow": (SARAH, [0, 3, 6]),
    "Maverick": (PRIYA, [0, 1]),
    "Atlas": (PRIYA, [2, 5]),
}

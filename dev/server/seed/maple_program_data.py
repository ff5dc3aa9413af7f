"""The lesson program that brings Maple Stables to 70 riders and 12 lesson horses.

Each rider appears once, with their usual horse.
"""

from typing import NamedTuple

from dev.server.seed.maple_data import INDOOR, OUTDOOR, PRIYA, SARAH, TOM, GroupClass, Lesson


class LessonHorse(NamedTuple):
    name: str
    max_lessons_per_day: int
    notes: str


LESSON_HORSES = [
    LessonHorse("Comet", 2, "Advanced riders only. Bucks."),
    LessonHorse("Ginger", 2, "Keep her at the back of the ride."),
    LessonHorse("Hazel", 3, ""),
    LessonHorse("Olive", 2, "Schoolmaster. No spurs."),
    LessonHorse("Rocky", 2, "Strong in the open."),
    LessonHorse("Sunny", 3, "Fly mask from May."),
    LessonHorse("Teddy", 2, "Unflappable. Best for nervous riders."),
]

LESSONS = [
    Lesson(0, "09:00", "09:45", SARAH, "Dressage", INDOOR, "Helen Marsh", "Olive"),
    Lesson(0, "10:30", "11:15", SARAH, "Dressage", INDOOR, "Ruth Adler", "Sunny"),
    Lesson(0, "12:00", "13:00", TOM, "Jumping", OUTDOOR, "Carla Mendes", "Comet"),
    Lesson(0, "13:00", "14:00", PRIYA, "Dressage", INDOOR, "Owen Price", "Rocky"),
    Lesson(0, "17:00", "18:00", TOM, "Jumping", OUTDOOR, "Ben Ortiz", "Sunny"),
    Lesson(0, "18:00", "18:45", SARAH, "Beginner riding", INDOOR, "Noor Aziz", "Olive"),
    Lesson(1, "11:00", "12:00", TOM, "Jumping", OUTDOOR, "Tessa Quinn", "Rocky"),
    Lesson(2, "09:00", "09:45", SARAH, "Dressage", INDOOR, "Marian Holt", "Rocky"),
    Lesson(3, "10:00", "11:00", TOM, "Jumping", OUTDOOR, "Victor Hale", "Rocky"),
    Lesson(6, "10:30", "11:15", SARAH, "Dressage", INDOOR, "Joanna Weiss", "Rocky"),
]

HORSES_BY_CLASS: dict[str, dict[str, str | None]] = {
    "Adult beginners": {
        "Paula Nunez": "Teddy",
        "Greg Sutton": "Ginger",
        "Anita Rao": "Hazel",
        "Claire Dunn": "Finn",
    },
    "Jumping group": {
        "Kai Wood": "Rocky",
        "Freya Lund": "Comet",
        "Maya Singh": "Biscuit",
        "Eli Brooks": None,
    },
    "Walk-trot": {
        "Lily Chen": "Teddy",
        "Max Doyle": "Dot",
        "Ella Novak": "Clover",
        "Theo Banks": "Hazel",
        "Ivy Torres": "Finn",
    },
    "Novice flatwork": {
        "Chloe Reed": "Olive",
        "Aiden Frost": "Sunny",
        "Nina Petrov": "Ginger",
        "Lucy Abbott": "Clover",
        "Omar Said": "Biscuit",
    },
    "Crossrails": {
        "Hannah Cho": "Sunny",
        "Jonah Pike": "Ginger",
        "Stella Ruiz": "Biscuit",
        "Wren Foster": "Hazel",
        "Caleb Young": "Finn",
    },
    "Eventing group": {
        "Sofia Marino": "Comet",
        "Liam Walsh": "Rocky",
        "Amara Obi": "Biscuit",
        "Piper Lane": "Sunny",
    },
    "Little riders": {
        "Rosie Tan": "Dot",
        "Felix Byrne": "Teddy",
        "June Carter": "Clover",
        "Milo Evans": "Hazel",
        "Ada Klein": "Finn",
    },
    "Pole work": {
        "Daisy Flynn": "Ginger",
        "Arjun Mehta": "Sunny",
        "Cora Blake": "Olive",
        "Luca Romano": "Biscuit",
        "Esme Park": "Hazel",
    },
    "Teen dressage": {
        "Violet Nash": "Olive",
        "Yuki Mori": "Sunny",
        "Talia Stern": "Ginger",
        "Reese Dalton": "Finn",
        "Imani Cross": "Clover",
    },
    "Trail skills": {
        "Sadie Webb": "Teddy",
        "Hugo Lambert": "Hazel",
        "Phoebe Knox": "Clover",
        "Mateo Silva": "Finn",
        "Willa Hughes": "Dot",
    },
}

GROUP_CLASSES = [
    GroupClass(day, start, end, trainer, category, venue, title, capacity, HORSES_BY_CLASS[title])
    for day, start, end, trainer, category, venue, title, capacity in [
        (0, "10:00", "11:00", TOM, "Beginner riding", OUTDOOR, "Adult beginners", 6),
        (0, "17:30", "18:30", PRIYA, "Jumping", OUTDOOR, "Jumping group", 5),
        (1, "15:00", "16:00", PRIYA, "Beginner riding", INDOOR, "Walk-trot", 6),
        (1, "17:00", "18:00", SARAH, "Dressage", INDOOR, "Novice flatwork", 6),
        (2, "16:00", "17:00", TOM, "Jumping", OUTDOOR, "Crossrails", 6),
        (3, "17:00", "18:00", PRIYA, "Eventing", OUTDOOR, "Eventing group", 5),
        (4, "14:00", "15:00", PRIYA, "Beginner riding", INDOOR, "Little riders", 6),
        (5, "11:00", "12:00", TOM, "Jumping", OUTDOOR, "Pole work", 6),
        (5, "16:00", "17:00", SARAH, "Dressage", INDOOR, "Teen dressage", 6),
        (6, "15:00", "16:00", TOM, "Beginner riding", OUTDOOR, "Trail skills", 6),
    ]
]

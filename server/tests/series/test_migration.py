"""The series that the upgrade derives from bookings stored in the released format."""

import json
from uuid import uuid4

import pytest
from sqlalchemy import select, text
from sqlalchemy.orm import Session

from dev.server.databases import create_temporary_database
from tackboard.core.database import create_database_engine
from tackboard.migrations.runner import upgrade_database
from tackboard.models import Booking, Series
from tackboard.series.schemas import SeriesRecord
from tests.support.dumps import RELEASED_DUMP_PATHS, restore_dump
from tests.support.scheduling import list_weekly_dates
from tests.support.series import TRAINING_FIELDS, TUESDAYS

THURSDAYS = list_weekly_dates("2027-01-14", 5)
FRIDAYS = list_weekly_dates("2027-01-15", 4)
TRAINING_DATES = sorted([*TUESDAYS, *FRIDAYS[:3]])
OFF_SITE = {"venue_id": None, "off_site_text": "The show"}


def build_rows(dates, **columns):
    return [{"id": str(uuid4()), "date": day, "repeat_weeks": 1} | columns for day in dates]


CLASSES = build_rows([*TUESDAYS[:2], "2027-01-27"], title="Pony club", capacity=4)
BOOKINGS_BY_CASE = {
    "first moved": build_rows(["2027-01-13", *TUESDAYS[1:]]),
    "last moved": build_rows([*FRIDAYS[:3], "2027-02-01"]),
    "last cancelled": build_rows(TUESDAYS[:2]) + build_rows(TUESDAYS[2:], state="cancelled"),
    "last off-site": build_rows(THURSDAYS[:4], note="Canter")
    + build_rows(THURSDAYS[4:], **OFF_SITE),
    "following moved": build_rows(TUESDAYS) + build_rows(THURSDAYS[3:], start="09:00"),
    "every two weeks": build_rows(TUESDAYS[::2], repeat_weeks=2),
    "short training": build_rows(TRAINING_DATES[:3], **TRAINING_FIELDS),
    "moved training": build_rows([*TRAINING_DATES[:5], "2027-01-30"], **TRAINING_FIELDS),
    "seats": [row | {"id": str(uuid4()), "group_class_id": row["id"]} for row in CLASSES],
}


def insert_copies(connection, table_name, rows, series_id):
    """Insert `rows`, completed with the columns of the dump's booking."""
    statement = text(
        f"INSERT INTO {table_name} SELECT * FROM jsonb_populate_record(NULL::{table_name}, "
        "(SELECT to_jsonb(bookings) FROM bookings WHERE series_id IS NULL) || CAST(:row AS jsonb))"
    )
    connection.execute(
        statement, [{"row": json.dumps(row | {"series_id": series_id})} for row in rows]
    )


@pytest.fixture(scope="module")
def session():
    with create_temporary_database() as database_url:
        engine = create_database_engine(database_url)
        restore_dump(engine, RELEASED_DUMP_PATHS[0])
        with engine.begin() as connection:
            class_series_id = str(uuid4())
            insert_copies(connection, "group_classes", CLASSES, class_series_id)
            for case, rows in BOOKINGS_BY_CASE.items():
                # The released API let seats share the id of their class's series.
                series_id = class_series_id if case == "seats" else str(uuid4())
                insert_copies(connection, "bookings", rows, series_id)
        upgrade_database(engine)
        with Session(engine) as session:
            yield session
        engine.dispose()


def load_bookings(session, case):
    return [session.get_one(Booking, row["id"]) for row in BOOKINGS_BY_CASE[case]]


def load_series(session, case):
    series = session.get_one(Series, load_bookings(session, case)[0].series_id)
    return SeriesRecord.model_validate(series).model_dump(mode="json")


@pytest.mark.parametrize(
    ("case", "expected_original_dates", "expected_next_dates"),
    [
        ("first moved", TUESDAYS, ["2027-02-02"]),
        ("last moved", FRIDAYS, ["2027-02-12"]),
        ("last cancelled", TUESDAYS, ["2027-02-02"]),
        ("following moved", TUESDAYS + THURSDAYS[3:], ["2027-02-18"]),
        ("every two weeks", TUESDAYS[::2], ["2027-02-09"]),
        ("short training", TRAINING_DATES[:3], ["2027-01-22", "2027-01-26"]),
        ("moved training", TRAINING_DATES, ["2027-02-02", "2027-02-05"]),
        ("seats", TUESDAYS, ["2027-02-02"]),
    ],
)
def test_upgrade_derives_the_pattern(session, case, expected_original_dates, expected_next_dates):
    original_dates = [str(booking.original_date) for booking in load_bookings(session, case)]

    assert original_dates == expected_original_dates
    assert load_series(session, case)["nextDates"] == expected_next_dates


@pytest.mark.parametrize(
    ("case", "expected_fields"),
    [
        ("last off-site", {"offSiteText": None, "note": "Canter", "horseName": "Juniper"}),
        ("following moved", {"start": "09:00", "end": "11:00"}),
        ("last cancelled", {"kind": "lesson", "state": "fixedTerm"}),
    ],
)
def test_upgrade_derives_the_template(session, case, expected_fields):
    series = load_series(session, case)

    assert series == series | expected_fields


def test_upgrade_links_a_series_of_seats_to_that_of_their_class(session):
    class_series = session.scalars(select(Series).where(Series.title == "Pony club")).one()

    series = load_series(session, "seats")

    assert (series["kind"], series["classSeriesId"]) == ("seat", str(class_series.id))

import pytest
from sqlalchemy import Integer, bindparam, column, select, values

from tackboard.core.rendered_sql import render_sql

NUMBERS = values(column("number", Integer), name="numbers").data([(n,) for n in range(1, 13)])
NUMBER = NUMBERS.c.number
QUERY = (
    select(NUMBER)
    .where(
        NUMBER.in_(bindparam("included")),
        NUMBER.not_in(bindparam("excluded")),
        bindparam("minimum") <= NUMBER,
    )
    .order_by(NUMBER)
)


def select_numbers(engine, **parameters):
    with engine.connect() as connection:
        sql = render_sql(QUERY, connection.dialect, parameters)
        return connection.exec_driver_sql(*sql).scalars().all()


@pytest.mark.parametrize(
    ("included", "excluded", "expected_numbers"),
    [
        ([], [], []),
        ([3], [], [3]),
        ([1, 2, 3], [3], [2]),
        (list(range(1, 13)), list(range(1, 11)), [11, 12]),
    ],
)
def test_lists_of_any_length_are_bound(engine, included, excluded, expected_numbers):
    numbers = select_numbers(engine, included=included, excluded=excluded, minimum=2)

    assert numbers == expected_numbers


def test_second_execution_keeps_no_value_of_the_first(engine):
    select_numbers(engine, included=[7, 8], excluded=[1], minimum=7)

    assert select_numbers(engine, included=[1, 2], excluded=[2], minimum=1) == [1]

"""The rules of the architecture that import-linter cannot express."""

import re
from pathlib import Path
from typing import get_args

import pytest

import tackboard
from tackboard.transactions.base_mutation import BaseMutation
from tests.support.openapi import list_mutation_types

SOURCE_DIRECTORY = Path(tackboard.__file__).parent


@pytest.mark.parametrize(
    ("pattern", "expected_module"),
    [
        (r"\.role (==|!=|in|not in) |\.role\.in_|match .*\.role\b", "permissions.py"),
        (r"(?<!class )\bBooking\((?!\))", "bookings/insertion.py"),
        (r"\bevent\.listen(?!\(\s*engine,)", "transactions/transaction.py"),
    ],
    ids=["role comparison", "booking construction", "session listener"],
)
def test_pattern_occurs_in_one_module(pattern, expected_module):
    modules = [
        path.relative_to(SOURCE_DIRECTORY).as_posix()
        for path in SOURCE_DIRECTORY.rglob("*.py")
        if re.search(pattern, path.read_text())
    ]

    assert modules == [expected_module]


def test_every_mutation_class_is_in_the_mutation_union():
    mutation_types = list_mutation_types()

    declared_types = [
        get_args(mutation_class.model_fields["type"].annotation)[0]
        for mutation_class in BaseMutation.__subclasses__()
    ]

    assert sorted(declared_types) == mutation_types

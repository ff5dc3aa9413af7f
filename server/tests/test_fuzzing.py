"""Schemathesis over the OpenAPI file, in process; FUZZ_EXAMPLE_COUNT lengthens the run."""

import os
import re

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error

from tests.support.openapi import get_openapi_document
from tests.support.writes import list_leaves, prepare_barn_writes, replace_leaf

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "15"))
UUID_PATTERN = re.compile(r"[0-9a-f-]{36}", re.IGNORECASE)

config = schemathesis.Config.from_dict({"phases": {"coverage": {"enabled": False}}})
schema = schemathesis.openapi.from_dict(get_openapi_document(), config=config)


@pytest.fixture
def ids_by_field(barn):
    """The id of a stored record for each field that refers to one, such as `horseId`."""
    leaves = list_leaves(prepare_barn_writes(barn))
    return {path[-1]: value for path, value in leaves if str(path[-1]).endswith(("Id", "_id"))}


def substitute_ids(value, ids_by_field):
    """Replace generated ids, which would end nearly every request at `not_found`."""
    for path, leaf in list_leaves(value):
        if path and path[-1] in ids_by_field and UUID_PATTERN.fullmatch(str(leaf)):
            value = replace_leaf(value, path, ids_by_field[path[-1]])
    return value


@schema.parametrize()
@settings(
    max_examples=EXAMPLE_COUNT,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
def test_generated_request_causes_no_server_error(barn, ids_by_field, case):
    case.path_parameters = substitute_ids(case.path_parameters, ids_by_field)
    case.body = substitute_ids(case.body, ids_by_field)

    response = case.call(app=barn.api.app, base_url="http://testserver", headers=barn.owner.headers)

    case.validate_response(response, checks=[not_a_server_error])

import pytest
from fastapi.testclient import TestClient

from tackboard.app import MAX_BODY_BYTES, create_app
from tests.support.listings import build_listing
from tests.support.profile_client import build_mutation
from tests.support.responses import get_error, list_invalid_fields

VALID_BODY = b'{"email": "emma@example.com"}'


def post_raw_body(api, content):
    return api.post("/auth/code", content=content, headers={"Content-Type": "application/json"})


def test_unknown_route_is_not_found(api):
    assert get_error(api.get("/unknown")) == (404, "not_found")


def test_wrong_method_reports_the_allowed_one(api):
    response = api.delete("/health")

    assert get_error(response) == (405, "method_not_allowed")
    assert "GET" in response.headers["Allow"]


def test_body_of_the_maximum_size_is_accepted(api):
    assert post_raw_body(api, VALID_BODY.ljust(MAX_BODY_BYTES)).status_code == 204


def test_larger_body_is_refused_with_the_limit(api):
    response = post_raw_body(api, VALID_BODY.ljust(MAX_BODY_BYTES + 1))

    assert get_error(response) == (413, "body_too_large")
    assert response.json()["message"] == "the body must be at most 1048576 bytes"


def test_larger_body_without_a_content_length_is_refused(api):
    chunks = iter([VALID_BODY, b" " * MAX_BODY_BYTES])

    assert get_error(post_raw_body(api, chunks)) == (413, "body_too_large")


@pytest.mark.parametrize("content", [b"", b'{"email": ', b"[]"])
def test_body_that_is_not_a_json_object_is_a_field_error(api, content):
    assert list_invalid_fields(post_raw_body(api, content)) == ["body"]


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b'{"email": "\xff"}', id="invalid UTF-8"),
        pytest.param(b'{"email": "\\ud800@example.com"}', id="lone surrogate"),
        pytest.param(b"[" * 100_000, id="deep nesting"),
    ],
)
def test_undecodable_body_fails_validation(api, content):
    assert get_error(post_raw_body(api, content)) == (422, "validation_failed")


def test_field_error_of_a_mutation_has_its_dotted_path(barn):
    mutations = [build_mutation("saveBarn", build_listing(name=name)) for name in ("Oak Hill", "")]

    response = barn.owner.request("POST", "/sync", json={"mutations": mutations})

    assert list_invalid_fields(response) == ["mutations.1.payload.name"]


def test_unexpected_exception_is_an_internal_error_without_its_details(collaborators):
    app = create_app(collaborators)

    @app.get("/failure")
    def raise_error():
        raise RuntimeError("internal detail")

    response = TestClient(app, raise_server_exceptions=False).get("/failure")

    assert get_error(response) == (500, "internal_error")
    assert "internal detail" not in response.text

import pytest


@pytest.mark.parametrize(
    ("accepted_encoding", "expected_encoding"), [("gzip, br", "gzip"), ("identity", None)]
)
def test_snapshot_is_compressed_for_a_caller_that_accepts_gzip(
    api, barn, accepted_encoding, expected_encoding
):
    response = api.get("/sync", headers=barn.owner.headers | {"Accept-Encoding": accepted_encoding})

    assert response.headers.get("Content-Encoding") == expected_encoding
    assert response.json()["barn"]["id"] == barn.id

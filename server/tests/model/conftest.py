import pytest

pytest.register_assert_rewrite(
    "tests.model.effects", "tests.model.invariants", "tests.model.simulation"
)

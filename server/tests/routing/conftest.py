import pytest

from tests.builders.routing import plan_routable_shift


@pytest.fixture
def shift_id(fleet):
    return plan_routable_shift(fleet)

from functools import partial

import httpx2
import pytest

from tests.fuzz.session import FuzzSession

REQUEST_TIMEOUT_SECONDS = 60


@pytest.fixture
def open_session(resources, create_client, live_server_url, valhalla):
    with httpx2.Client(
        base_url=live_server_url, timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False
    ) as http_client:
        yield partial(
            FuzzSession, resources=resources, create_client=create_client, http_client=http_client
        )

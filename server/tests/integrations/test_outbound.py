import httpx2
import pytest

from haulbook.core.outbound import MAX_RESPONSE_BYTES, OutboundClient, OutboundError
from tests.builders.integrations import PUBLIC_ADDRESS, WEBHOOK_URL


def send_request(remote, url=WEBHOOK_URL, *, allowed_hosts=()):
    transport = httpx2.MockTransport(remote.handle_request)
    client = OutboundClient(allowed_hosts, resolver=remote.resolve_host, transport=transport)
    client.send_request("POST", url).check_status()


def get_error_code(remote, url=WEBHOOK_URL):
    with pytest.raises(OutboundError) as raised:
        send_request(remote, url)
    return raised.value.code


@pytest.mark.parametrize(
    "address",
    [
        "127.0.0.1",
        "0.0.0.0",
        "10.1.2.3",
        "172.16.0.1",
        "192.168.1.1",
        "169.254.1.1",
        "100.64.0.1",
        "224.0.0.1",
        "::1",
        "fe80::1",
        "fd00::1",
        "::ffff:127.0.0.1",
        "64:ff9b::a00:1",
        "2002:a00:1::",
    ],
)
def test_host_with_any_internal_address_is_not_called(remote, address):
    remote.addresses = [PUBLIC_ADDRESS, address]

    assert get_error_code(remote) == "address_not_allowed"
    assert remote.requests == []


def test_plain_http_is_refused(remote):
    assert get_error_code(remote, "http://hooks.example.com/") == "address_not_allowed"


def test_allowed_host_may_be_private(remote):
    remote.addresses = ["10.1.2.3"]

    send_request(remote, "http://fleetbase.internal/", allowed_hosts=["fleetbase.internal"])

    assert len(remote.requests) == 1


def test_request_goes_to_the_checked_address_under_the_original_name(remote):
    send_request(remote)

    [request] = remote.requests
    assert request.url.host == PUBLIC_ADDRESS
    assert request.headers["Host"] == request.extensions["sni_hostname"] == "hooks.example.com"


def test_redirect_is_not_followed(remote):
    remote.answer = lambda request: httpx2.Response(307, headers={"Location": "https://10.1.2.3/"})

    assert get_error_code(remote) == "remote_redirected"
    assert len(remote.requests) == 1


def test_oversized_response_is_refused(remote):
    remote.answer = lambda request: httpx2.Response(200, content=bytes(MAX_RESPONSE_BYTES + 1))

    assert get_error_code(remote) == "remote_invalid"

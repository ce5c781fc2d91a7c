"""HTTP requests to an address that an admin entered, kept away from the server's own network."""

import socket
import time
from collections.abc import Callable, Collection, Mapping, Sequence
from dataclasses import dataclass
from datetime import timedelta
from ipaddress import IPv6Address, ip_address, ip_network

import httpx2

TIMEOUT_SECONDS = 15
MAX_RESPONSE_BYTES = 8 * 1024 * 1024
NAT64_NETWORK = ip_network("64:ff9b::/96")

Resolver = Callable[[str], Sequence[str]]


class OutboundError(Exception):
    """A call that failed. `code` is stable; the message holds no secret and no response body."""

    def __init__(
        self,
        code: str,
        detail: str,
        *,
        status: int | None = None,
        retry_after: timedelta | None = None,
    ) -> None:
        super().__init__(detail)
        self.code = code
        self.status = status
        self.retry_after = retry_after


@dataclass(frozen=True)
class OutboundResponse:
    status: int
    headers: Mapping[str, str]
    content: bytes

    def check_status(self) -> None:
        if 200 <= self.status < 300:
            return
        retry_after = self.headers.get("retry-after", "")
        has_delay = retry_after.isdecimal() and len(retry_after) <= 5
        raise OutboundError(
            _get_status_code(self.status),
            f"The response had HTTP status {self.status}",
            status=self.status,
            retry_after=timedelta(seconds=int(retry_after)) if has_delay else None,
        )


def resolve_host(host: str) -> Sequence[str]:
    return [str(entry[4][0]) for entry in socket.getaddrinfo(host, None, type=socket.SOCK_STREAM)]


@dataclass(frozen=True)
class OutboundClient:
    # Hosts that the deployment trusts. They may be private, and may use plain HTTP.
    allowed_hosts: Collection[str]
    resolver: Resolver = resolve_host
    transport: httpx2.BaseTransport | None = None

    def send_request(
        self,
        method: str,
        url: str,
        *,
        headers: Mapping[str, str] | None = None,
        content: bytes | None = None,
    ) -> OutboundResponse:
        """Send one request. A redirect is returned, never followed."""
        target = httpx2.URL(url)
        # Connecting to the checked address stops a second DNS answer from changing it.
        address = self._resolve_allowed_address(target)
        host_headers = {"Host": target.netloc.decode(), "Accept-Encoding": "identity"}
        try:
            with (
                httpx2.Client(
                    transport=self.transport, timeout=TIMEOUT_SECONDS, trust_env=False
                ) as client,
                client.stream(
                    method,
                    target.copy_with(host=address),
                    headers={**(headers or {}), **host_headers},
                    content=content,
                    extensions={"sni_hostname": target.raw_host.decode()},
                ) as response,
            ):
                body = _read_body(response)
                return OutboundResponse(response.status_code, response.headers, body)
        except httpx2.TimeoutException as error:
            raise OutboundError("remote_timeout", f"{target.host} did not answer") from error
        except httpx2.HTTPError as error:
            detail = f"{target.host} could not be reached: {type(error).__name__}"
            raise OutboundError("remote_unreachable", detail) from error

    def _resolve_allowed_address(self, target: httpx2.URL) -> str:
        is_trusted = target.host in {host.lower() for host in self.allowed_hosts}
        if target.scheme != "https" and not is_trusted:
            raise OutboundError("address_not_allowed", f"{target.host} must be called over https")
        try:
            addresses = self.resolver(target.raw_host.decode())
        except (OSError, UnicodeError) as error:
            raise OutboundError("remote_unreachable", f"{target.host} does not resolve") from error
        if not is_trusted and not all(map(is_public_address, addresses)):
            raise OutboundError("address_not_allowed", f"{target.host} is not a public address")
        # Many hosts publish an IPv6 address that the server has no route to.
        return min(addresses, key=lambda address: ip_address(address).version)


def is_public_address(text: str) -> bool:
    address = ip_address(text)
    if isinstance(address, IPv6Address):
        if address in NAT64_NETWORK:
            address = ip_address(int(address) & 0xFFFFFFFF)
        elif address.is_site_local:
            return False
        else:
            address = address.ipv4_mapped or address.sixtofour or address
    return address.is_global and not address.is_multicast and not address.is_reserved


def _read_body(response: httpx2.Response) -> bytes:
    """Bound the size and the total time, since the client's timeout applies to each read."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    body = bytearray()
    for chunk in response.iter_bytes():
        body += chunk
        if len(body) > MAX_RESPONSE_BYTES:
            raise OutboundError("remote_invalid", f"Response must be <= {MAX_RESPONSE_BYTES} bytes")
        if time.monotonic() > deadline:
            raise OutboundError("remote_timeout", f"Response took over {TIMEOUT_SECONDS} s")
    return bytes(body)


def _get_status_code(status: int) -> str:
    if 300 <= status < 400:
        return "remote_redirected"
    if status in (401, 403):
        return "remote_unauthorized"
    if status == 429:
        return "remote_rate_limited"
    return "remote_refused" if status < 500 else "remote_failed"

"""Stores phones' pings by group commit.

Requests that arrive while the writers are busy are stored together, so a busy process spends
less on each. A lone request is written at once, and none is answered before its commit.
"""

from concurrent.futures import Future, ThreadPoolExecutor
from dataclasses import dataclass, field
from queue import Empty, SimpleQueue
from uuid import UUID

from sqlalchemy.exc import DataError, IntegrityError

from haulbook.auth.service import authorize_user_access, load_user_access
from haulbook.core.errors import DomainError
from haulbook.core.resources import Resources
from haulbook.tracking.schemas import Ping
from haulbook.tracking.service import PingOutcome, PingUpload, insert_pings
from haulbook.users.models import DRIVER_ROLES

# With two, one backlog or lock wait does not hold up every other truck.
WRITER_THREAD_COUNT = 2
MAX_GROUP_SIZE = 100
# A group closes once it has this many, which bounds the statement when a fleet reconnects.
MAX_GROUP_PING_COUNT = 2_000


@dataclass(frozen=True)
class PingRequest:
    sign_in_id: UUID
    pings: list[Ping]
    future: Future[PingOutcome] = field(default_factory=Future)


class PingWriter:
    def __init__(self, resources: Resources) -> None:
        self._resources = resources
        self._requests: SimpleQueue[PingRequest] = SimpleQueue()
        self._executor = ThreadPoolExecutor(WRITER_THREAD_COUNT, thread_name_prefix="ping-writer")

    def submit_pings(self, sign_in_id: UUID, pings: list[Ping]) -> Future[PingOutcome]:
        """The future raises `DomainError` when the sign-in is not that of an active driver."""
        request = PingRequest(sign_in_id, pings)
        self._requests.put(request)
        self._executor.submit(self._write_next_group)
        return request.future

    def _write_next_group(self) -> None:
        group: list[PingRequest] = []
        ping_count = 0
        while len(group) < MAX_GROUP_SIZE and ping_count < MAX_GROUP_PING_COUNT:
            try:
                request = self._requests.get_nowait()
            except Empty:
                break
            if request.future.set_running_or_notify_cancel():
                group.append(request)
                ping_count += len(request.pings)
        if group:
            write_group(self._resources, group)


def write_group(resources: Resources, group: list[PingRequest]) -> None:
    """Complete the future of every request in `group`."""
    try:
        _store_group(resources, group)
    except Exception as error:
        unanswered = [request for request in group if not request.future.done()]
        # One request's data must not fail the others.
        can_isolate = isinstance(error, DataError | IntegrityError) and len(unanswered) > 1
        for request in unanswered:
            if can_isolate:
                write_group(resources, [request])
            else:
                request.future.set_exception(error)


def _store_group(resources: Resources, group: list[PingRequest]) -> None:
    now = resources.clock()
    with resources.engine.connect() as connection:
        connection.execution_options(isolation_level="AUTOCOMMIT")
        users = load_user_access(connection, [request.sign_in_id for request in group], now=now)
        uploads = {}
        for request in group:
            try:
                driver = authorize_user_access(users.get(request.sign_in_id), DRIVER_ROLES)
            except DomainError as error:
                request.future.set_exception(error)
            else:
                uploads[request.future] = PingUpload(driver.operator_id, driver.id, request.pings)
        outcomes = insert_pings(connection, list(uploads.values()), now=now)
    for future, outcome in zip(uploads, outcomes, strict=True):
        future.set_result(outcome)

"""Routes that end-to-end tests use to set up and steer the server."""

from datetime import datetime

from fastapi import APIRouter

from dev.server.clock import AdjustableClock
from dev.server.isolated_fleet import FleetCreate, IsolatedFleet, create_isolated_fleet
from dev.server.mailbox import Mailbox
from haulbook.api.dependencies import AppResources, RequestTransaction
from haulbook.core.schemas import Instant, RequestSchema, Schema
from haulbook.mail.sender import Message
from haulbook.worker import SCHEDULED_JOBS


class ClockUpdate(RequestSchema):
    now: Instant | None


class ClockState(Schema):
    now: datetime


def create_controls_router(clock: AdjustableClock, mailbox: Mailbox) -> APIRouter:
    router = APIRouter(prefix="/test", include_in_schema=False)

    @router.put("/clock")
    def set_clock(body: ClockUpdate) -> ClockState:
        clock.set_time(body.now)
        return ClockState(now=clock())

    @router.post("/scans", status_code=204)
    def run_scans(resources: AppResources) -> None:
        for job in SCHEDULED_JOBS:
            job.function(resources)

    @router.get("/mail")
    def list_mail(recipient: str | None = None) -> list[Message]:
        return [each for each in mailbox.messages if recipient in (None, each.recipient)]

    @router.post("/fleets")
    def create_fleet(
        transaction: RequestTransaction, body: FleetCreate | None = None
    ) -> IsolatedFleet:
        return create_isolated_fleet(transaction, body or FleetCreate())

    return router

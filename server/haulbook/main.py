from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware

from haulbook.alerts.router import router as alerts_router
from haulbook.api.errors import ERROR_RESPONSES, add_error_handlers
from haulbook.api.middleware import (
    SERVER_TIME_HEADER,
    BodyLimitMiddleware,
    InternalErrorMiddleware,
    ServerTimeMiddleware,
)
from haulbook.audit.router import router as audit_router
from haulbook.auth.router import router as auth_router
from haulbook.checklists.router import router as checklists_router
from haulbook.core.resources import Resources
from haulbook.defects.router import router as defects_router
from haulbook.deliveries.router import router as deliveries_router
from haulbook.diary.router import router as diary_router
from haulbook.driver_overview.router import router as driver_overview_router
from haulbook.drivers.router import router as drivers_router
from haulbook.erasure.router import router as erasure_router
from haulbook.events.hub import EventHub
from haulbook.events.router import router as events_router
from haulbook.evidence.router import router as evidence_router
from haulbook.fatigue_status.router import router as fatigue_status_router
from haulbook.health.router import router as health_router
from haulbook.imports.router import IMPORT_PATHS
from haulbook.imports.router import router as imports_router
from haulbook.imports.table import MAX_FILE_BYTES
from haulbook.inspections.router import router as inspections_router
from haulbook.integration_api.router import router as integration_api_router
from haulbook.integrations.router import router as integrations_router
from haulbook.operators.router import router as operators_router
from haulbook.pay.router import router as pay_router
from haulbook.readiness.router import router as readiness_router
from haulbook.reports.router import router as reports_router
from haulbook.routing.router import router as routing_router
from haulbook.runsheets.router import router as runsheets_router
from haulbook.schedule.router import router as schedule_router
from haulbook.service_records.router import router as service_records_router
from haulbook.shifts.router import router as shifts_router
from haulbook.sites.router import router as sites_router
from haulbook.sync.router import router as sync_router
from haulbook.telematics.router import router as telematics_router
from haulbook.today.router import router as today_router
from haulbook.tracking.router import router as tracking_router
from haulbook.tracking.writer import PingWriter
from haulbook.uploads.images import MAX_PHOTO_BYTES
from haulbook.uploads.router import router as uploads_router
from haulbook.users.router import router as users_router
from haulbook.vehicles.router import router as vehicles_router

MAX_JSON_BYTES = 2 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 64 * 1024

ROUTERS = [
    # Paths are matched in this order, so the busiest route comes first.
    tracking_router,
    alerts_router,
    audit_router,
    auth_router,
    checklists_router,
    defects_router,
    deliveries_router,
    diary_router,
    driver_overview_router,
    drivers_router,
    erasure_router,
    events_router,
    evidence_router,
    fatigue_status_router,
    health_router,
    imports_router,
    inspections_router,
    integration_api_router,
    integrations_router,
    operators_router,
    pay_router,
    readiness_router,
    reports_router,
    routing_router,
    runsheets_router,
    schedule_router,
    service_records_router,
    shifts_router,
    sites_router,
    sync_router,
    telematics_router,
    today_router,
    uploads_router,
    users_router,
    vehicles_router,
]


def create_api() -> FastAPI:
    """Return the routes alone, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Haulbook",
        version=version("haulbook"),
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        lifespan=_run_event_hub,
    )
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(resources: Resources) -> FastAPI:
    app = create_api()
    app.state.resources = resources
    app.state.ping_writer = PingWriter(resources)
    # Each middleware wraps those added before it.
    app.add_middleware(
        BodyLimitMiddleware,
        default_max_bytes=MAX_JSON_BYTES,
        max_bytes_by_path={
            "/uploads": MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES,
            **dict.fromkeys(IMPORT_PATHS, MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES),
        },
    )
    app.add_middleware(InternalErrorMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=5)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=resources.settings.cors_origins,
        allow_origin_regex=resources.settings.cors_origin_regex,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=[SERVER_TIME_HEADER],
    )
    app.add_middleware(ServerTimeMiddleware, clock=resources.clock)
    return app


@asynccontextmanager
async def _run_event_hub(app: FastAPI) -> AsyncIterator[None]:
    app.state.event_hub = EventHub(app.state.resources.settings)
    yield
    await app.state.event_hub.close()

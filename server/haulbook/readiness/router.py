from typing import Annotated

from fastapi import APIRouter, Query

from haulbook.api.dependencies import ManagerContext
from haulbook.readiness import records, schemas, service

router = APIRouter(tags=["readiness"])

RecordQuery = Annotated[schemas.KpiRecordQuery, Query()]


@router.get("/readiness")
def get_readiness(context: ManagerContext) -> schemas.Readiness:
    """The four-weekly KPIs. `GET /fatigue/breaches` lists the records behind `breaches`."""
    return service.get_readiness(context)


@router.get("/readiness/pre-trips")
def list_pre_trip_kpi_records(
    context: ManagerContext, query: RecordQuery
) -> schemas.PreTripKpiPage:
    """A period's shifts, those that missed a pre-trip first."""
    page = service.fetch_record_page(
        context, records.select_shifts, query, sort_columns=("is_missed", "day", "id")
    )
    return schemas.PreTripKpiPage.model_validate(page)


@router.get("/readiness/repairs")
def list_repair_kpi_records(context: ManagerContext, query: RecordQuery) -> schemas.RepairKpiPage:
    """A period's repaired defects, slowest first."""
    page = service.fetch_record_page(
        context, records.select_repairs, query, sort_columns=("repair_minutes", "id")
    )
    return schemas.RepairKpiPage.model_validate(page)


@router.get("/readiness/services")
def list_service_kpi_records(context: ManagerContext, query: RecordQuery) -> schemas.ServiceKpiPage:
    """A period's scheduled services, overdue and late ones first."""
    page = service.fetch_record_page(
        context, records.select_services, query, sort_columns=("is_missed", "day", "id")
    )
    return schemas.ServiceKpiPage.model_validate(page)


@router.get("/readiness/diary-days")
def list_diary_day_kpi_records(
    context: ManagerContext, query: RecordQuery
) -> schemas.DiaryDayKpiPage:
    """A period's work days, unconfirmed ones first."""
    page = service.fetch_record_page(
        context, records.select_diary_days, query, sort_columns=("is_missed", "day", "driver_id")
    )
    return schemas.DiaryDayKpiPage.model_validate(page)

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from haulbook.api.dependencies import AdminContext, ManagerContext
from haulbook.core.csv_export import CSV_MEDIA_TYPE
from haulbook.pay import queries, rates, schemas, service
from haulbook.pay.export import build_payroll_csv

router = APIRouter(tags=["pay"])

PeriodQuery = Annotated[schemas.PayPeriod, Query()]


@router.get("/payroll")
def get_payroll(context: ManagerContext, period: PeriodQuery) -> schemas.Payroll:
    """One line per driver with work or a shift in the period, those that need attention first."""
    return queries.get_payroll(context, period)


@router.get(
    "/payroll/export", response_class=Response, responses={200: {"content": {CSV_MEDIA_TYPE: {}}}}
)
def export_payroll(context: ManagerContext, period: PeriodQuery) -> Response:
    content = build_payroll_csv(queries.get_payroll(context, period).lines)
    disposition = f'attachment; filename="pay-{period.from_day}-to-{period.to_day}.csv"'
    return Response(
        content, media_type=CSV_MEDIA_TYPE, headers={"Content-Disposition": disposition}
    )


@router.get("/payroll/drivers/{id}")
def get_pay_line(context: ManagerContext, id: UUID, period: PeriodQuery) -> schemas.PayLineDetail:
    return queries.get_line(context, id, period)


@router.post("/payroll/approvals", status_code=204)
def approve_pay_lines(context: ManagerContext, body: schemas.PayApprovalCreate) -> None:
    """Freezes each line's days that are unapproved or changed. Approves every line, or none."""
    service.approve_lines(context, body)


@router.post("/payroll/flags", status_code=204)
def flag_pay_line(context: ManagerContext, body: schemas.PayFlagCreate) -> None:
    service.flag_line(context, body)


@router.post("/payroll/distances", status_code=204)
def enter_pay_distance(context: ManagerContext, body: schemas.PayDistanceCreate) -> None:
    service.enter_distance(context, body)


@router.get("/pay-rates")
def list_pay_rates(context: AdminContext) -> schemas.PayRateList:
    return rates.list_rates(context)


@router.post("/pay-rates")
def add_pay_rate(context: AdminContext, body: schemas.PayRateInput) -> schemas.PayRate:
    return schemas.PayRate.model_validate(rates.add_rate(context, body))


@router.put("/pay-rates/{id}")
def update_pay_rate(context: AdminContext, id: UUID, body: schemas.PayRateInput) -> schemas.PayRate:
    return schemas.PayRate.model_validate(rates.update_rate(context, id, body))


@router.delete("/pay-rates/{id}", status_code=204)
def delete_pay_rate(context: AdminContext, id: UUID) -> None:
    rates.delete_rate(context, id)

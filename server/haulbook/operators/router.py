from fastapi import APIRouter

from haulbook.api.dependencies import AdminContext, ManagerContext
from haulbook.operators import schemas, service, setup

router = APIRouter(tags=["operators"])


@router.get("/operator")
def get_operator(context: AdminContext) -> schemas.Operator:
    return schemas.Operator.model_validate(context.operator)


@router.put("/operator")
def update_operator(context: AdminContext, body: schemas.OperatorUpdate) -> schemas.Operator:
    return schemas.Operator.model_validate(service.update_operator(context, body))


@router.get("/operator/setup")
def get_setup_progress(context: ManagerContext) -> schemas.SetupProgress:
    return setup.get_setup_progress(context)

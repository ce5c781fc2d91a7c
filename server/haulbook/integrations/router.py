from uuid import UUID

from fastapi import APIRouter

from haulbook.api.dependencies import AdminContext
from haulbook.integrations import connectors, schemas, service

router = APIRouter(tags=["integrations"])


@router.get("/integrations")
def list_integrations(context: AdminContext) -> schemas.IntegrationList:
    return schemas.IntegrationList.model_validate({"items": service.list_integrations(context)})


@router.post("/integrations")
def create_integration(
    context: AdminContext, body: schemas.IntegrationInput
) -> schemas.Integration:
    return schemas.Integration.model_validate(service.create_integration(context, body))


@router.put("/integrations/{id:uuid}")
def update_integration(
    context: AdminContext, id: UUID, body: schemas.IntegrationInput
) -> schemas.Integration:
    return schemas.Integration.model_validate(service.update_integration(context, id, body))


@router.delete("/integrations/{id:uuid}", status_code=204)
def delete_integration(context: AdminContext, id: UUID) -> None:
    service.delete_integration(context, id)


@router.post("/integrations/{id:uuid}/key")
def issue_api_key(context: AdminContext, id: UUID) -> schemas.IssuedKey:
    return schemas.IssuedKey(api_key=service.issue_api_key(context, id))


@router.delete("/integrations/{id:uuid}/key", status_code=204)
def revoke_api_key(context: AdminContext, id: UUID) -> None:
    service.revoke_api_key(context, id)


@router.post("/integrations/{id:uuid}/check")
def check_connection(context: AdminContext, id: UUID) -> schemas.ConnectionCheck:
    operator_id = context.operator.id
    # Returns the request's connection to the pool while the other system answers.
    context.session.rollback()
    error = connectors.check_connection(
        context.resources, operator_id=operator_id, integration_id=id
    )
    if error is None:
        return schemas.ConnectionCheck(error_code=None, error_detail=None)
    return schemas.ConnectionCheck(error_code=error.code, error_detail=str(error))

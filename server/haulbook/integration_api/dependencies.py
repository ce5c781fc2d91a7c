"""Parameters that routes declare to be called with an API key of one scope."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from haulbook.api.dependencies import RequestTransaction
from haulbook.core.context import Context
from haulbook.core.errors import DomainError, ForbiddenError
from haulbook.integrations.models import Integration, Scope
from haulbook.integrations.service import authenticate_api_key, record_error, record_success
from haulbook.operators.models import Operator

ApiKeyCredentials = Annotated[
    HTTPAuthorizationCredentials | None,
    Depends(HTTPBearer(scheme_name="ApiKey", auto_error=False)),
]


@dataclass(frozen=True)
class Caller:
    context: Context
    integration: Integration


def build_caller_dependency(scope: Scope) -> Callable[..., Iterator[Caller]]:
    def provide_caller(
        transaction: RequestTransaction, credentials: ApiKeyCredentials
    ) -> Iterator[Caller]:
        api_key = credentials.credentials if credentials else ""
        integration = authenticate_api_key(transaction, api_key)
        operator = transaction.session.get_one(Operator, integration.operator_id)
        context = transaction.bind_operator(operator)
        try:
            if scope not in integration.scopes:
                raise ForbiddenError("forbidden", f"The API key needs scope {scope}")
            yield Caller(context, integration)
        except DomainError as error:
            # The request's own changes are discarded, but the admin must still see the error.
            context.session.rollback()
            record_error(context, integration, code=error.code, detail=error.detail)
            context.session.commit()
            raise
        record_success(context, integration)

    return provide_caller


OperationsCaller = Annotated[
    Caller, Depends(build_caller_dependency(Scope.OPERATIONS), scope="function")
]
MaintenanceCaller = Annotated[
    Caller, Depends(build_caller_dependency(Scope.MAINTENANCE), scope="function")
]
TelematicsCaller = Annotated[
    Caller, Depends(build_caller_dependency(Scope.TELEMATICS), scope="function")
]
CamerasCaller = Annotated[Caller, Depends(build_caller_dependency(Scope.CAMERAS), scope="function")]

"""Parameters that routes declare to receive a transaction and an authorised user."""

from collections.abc import Callable, Iterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from haulbook.auth.models import SignIn
from haulbook.auth.service import authenticate_token, require_permanent_password, require_role
from haulbook.core.connections import MAX_REQUEST_SESSIONS
from haulbook.core.context import Context, Transaction, open_transaction
from haulbook.core.resources import Resources
from haulbook.users.models import ALL_ROLES, DRIVER_ROLES, MANAGER_ROLES, Role


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


AppResources = Annotated[Resources, Depends(get_resources)]


def provide_transaction(resources: AppResources) -> Iterator[Transaction]:
    with open_transaction(resources) as transaction:
        yield transaction


# scope="function" commits before the response is sent, so a failed commit is never acknowledged.
# max_concurrency makes excess requests wait without holding a thread that others need to finish.
RequestTransaction = Annotated[
    Transaction,
    Depends(provide_transaction, scope="function", max_concurrency=MAX_REQUEST_SESSIONS),
]
BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def get_sign_in(transaction: RequestTransaction, credentials: BearerCredentials) -> SignIn:
    return authenticate_token(transaction, credentials.credentials if credentials else "")


def authorize_request(
    transaction: Transaction, credentials: BearerCredentials, roles: frozenset[Role]
) -> Context:
    user = get_sign_in(transaction, credentials).user
    require_permanent_password(user)
    require_role(user, roles)
    return transaction.bind_user(user)


def build_context_dependency(roles: frozenset[Role]) -> Callable[..., Context]:
    def get_context(transaction: RequestTransaction, credentials: BearerCredentials) -> Context:
        return authorize_request(transaction, credentials, roles)

    return get_context


# Admits a user who has not replaced their one-time password yet.
CurrentSignIn = Annotated[SignIn, Depends(get_sign_in)]

UserContext = Annotated[Context, Depends(build_context_dependency(ALL_ROLES))]
DriverContext = Annotated[Context, Depends(build_context_dependency(DRIVER_ROLES))]
ManagerContext = Annotated[Context, Depends(build_context_dependency(MANAGER_ROLES))]
AdminContext = Annotated[Context, Depends(build_context_dependency(frozenset({Role.ADMIN})))]

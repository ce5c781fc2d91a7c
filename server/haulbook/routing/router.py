from collections.abc import Callable, Iterator
from contextlib import contextmanager
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from haulbook.api.dependencies import AppResources, BearerCredentials, build_context_dependency
from haulbook.core.context import Context, open_transaction
from haulbook.routing import schemas, service
from haulbook.routing.service import ContextFactory
from haulbook.runsheets.schemas import RunSheet
from haulbook.users.models import ALL_ROLES, MANAGER_ROLES, Role

# Bounds the threads that a slow Valhalla can take from other routes.
MAX_CONCURRENT_REQUESTS = 4

router = APIRouter(tags=["routing"])


def build_factory_dependency(roles: frozenset[Role]) -> Callable[..., Iterator[ContextFactory]]:
    """Authorise as `UserContext` does, but in transactions shorter than the request."""
    get_context = build_context_dependency(roles)

    def provide_factory(
        resources: AppResources, credentials: BearerCredentials
    ) -> Iterator[ContextFactory]:
        @contextmanager
        def open_context() -> Iterator[Context]:
            with open_transaction(resources) as transaction:
                yield get_context(transaction, credentials)

        yield open_context

    return provide_factory


UserContextFactory = Annotated[
    ContextFactory,
    Depends(build_factory_dependency(ALL_ROLES), max_concurrency=MAX_CONCURRENT_REQUESTS),
]
ManagerContextFactory = Annotated[
    ContextFactory,
    Depends(build_factory_dependency(MANAGER_ROLES), max_concurrency=MAX_CONCURRENT_REQUESTS),
]


@router.get("/route")
def get_route(
    open_context: UserContextFactory,
    resources: AppResources,
    query: Annotated[schemas.RouteQuery, Query()],
) -> schemas.TruckRoute:
    """The `detail` of `route_dimensions_missing` names each vehicle as "<rego> has no <fields>"."""
    return service.find_route(open_context, resources.route_provider, query)


@router.post("/runsheets/{id:uuid}/route")
def route_run_sheet(
    open_context: ManagerContextFactory, resources: AppResources, id: UUID
) -> RunSheet:
    """Route from the depot through the stops and back, and store the distance as plannedKm."""
    return service.route_run_sheet(open_context, resources.route_provider, id)

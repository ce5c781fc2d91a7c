"""Queues events, which `open_transaction` publishes after the commit."""

from uuid import UUID

from haulbook.core.context import Context, Transaction
from haulbook.events.messages import AccessChanged, ResourceChanged, ResourceName
from haulbook.users.models import User


def queue_change(context: Context, *resources: ResourceName) -> None:
    """Tell the operator's managers and admins to refetch `resources`."""
    for resource in resources:
        context.events.add(ResourceChanged(context.operator.id, resource, "managers"))


def queue_driver_change(context: Context, driver_id: UUID, *resources: ResourceName) -> None:
    for resource in resources:
        context.events.add(ResourceChanged(context.operator.id, resource, driver_id))


def queue_all_drivers_change(context: Context, *resources: ResourceName) -> None:
    """Every connected phone refetches, so reserve this for rare changes to shared data."""
    for resource in resources:
        context.events.add(ResourceChanged(context.operator.id, resource, "drivers"))


def queue_access_check(transaction: Transaction, user: User) -> None:
    """Close `user`'s sockets whose sign-in has ended or whose role has changed."""
    transaction.events.add(AccessChanged(user.operator_id, user.id))

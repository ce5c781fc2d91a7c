"""What a service function receives, whether a request, a task or a script calls it."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from haulbook.core.resources import Resources
from haulbook.events.messages import Event, publish_events
from haulbook.operators.models import Operator
from haulbook.users.models import Role, User


@dataclass(frozen=True)
class Transaction:
    """A unit of work that is not tied to an operator, such as a sign-in."""

    resources: Resources
    session: Session
    now: datetime
    # Published after the commit, and discarded by a rollback.
    events: set[Event]

    def bind_operator(self, operator: Operator) -> "Context":
        return Context(self.resources, self.session, self.now, self.events, operator, None)

    def bind_user(self, user: User) -> "Context":
        return Context(self.resources, self.session, self.now, self.events, user.operator, user)


@dataclass(frozen=True)
class Context(Transaction):
    """A unit of work on one operator's data. `actor` is None when the system acts."""

    operator: Operator
    actor: User | None
    # Replaces the actor's role, for a record that was written under an earlier one.
    acting_role: Role | None = None

    @property
    def role(self) -> Role | None:
        return self.acting_role or (self.actor.role if self.actor else None)

    @property
    def user(self) -> User:
        """The acting user, for services that only a person can call."""
        if self.actor is None:
            raise RuntimeError("This operation needs an acting user, but context.actor is None")
        return self.actor


@contextmanager
def open_transaction(resources: Resources, *, now: datetime | None = None) -> Iterator[Transaction]:
    """Commit and then publish the queued events, or roll back when the block raises."""
    with Session(resources.engine) as session:
        transaction = Transaction(resources, session, now or resources.clock(), events=set())
        yield transaction
        session.commit()
    publish_queued_events(transaction)


def publish_queued_events(transaction: Transaction) -> None:
    resources = transaction.resources
    publish_events(
        resources.redis, namespace=resources.settings.redis_namespace, events=transaction.events
    )


@contextmanager
def open_operator_context(
    resources: Resources, operator_id: UUID, *, now: datetime | None = None
) -> Iterator[Context]:
    with open_transaction(resources, now=now) as transaction:
        yield transaction.bind_operator(transaction.session.get_one(Operator, operator_id))


@contextmanager
def open_user_context(
    resources: Resources, user_id: UUID, *, now: datetime | None = None
) -> Iterator[Context]:
    with open_transaction(resources, now=now) as transaction:
        yield transaction.bind_user(transaction.session.get_one(User, user_id))

"""An admin's changes to integrations, and the record of how each one is doing."""

from collections.abc import Sequence
from datetime import timedelta
from urllib.parse import urlsplit
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import undefer

from haulbook.audit.service import record_audit_entry
from haulbook.core.context import Context, Transaction
from haulbook.core.errors import ConflictError, InvalidInputError, UnauthorizedError
from haulbook.core.scoping import get_visible, select_visible
from haulbook.events.service import queue_change
from haulbook.integrations import schemas
from haulbook.integrations.models import Integration, IntegrationKind
from haulbook.integrations.secrets import encrypt_secret, generate_api_key, hash_api_key

MAX_INTEGRATIONS = 50
KEY_SUFFIX_LENGTH = 4
MAX_ERROR_DETAIL_LENGTH = 500
# A telematics feed calls many times a second, and each update would lock the integration's row.
SUCCESS_RECORD_INTERVAL = timedelta(minutes=1)


def list_integrations(context: Context) -> Sequence[Integration]:
    statement = select_visible(context, Integration).options(
        undefer(Integration.pending_event_count)
    )
    return context.session.scalars(statement.order_by(Integration.created_at)).all()


def create_integration(context: Context, details: schemas.IntegrationInput) -> Integration:
    count_statement = select_visible(context, Integration).with_only_columns(func.count())
    if (context.session.scalar(count_statement) or 0) >= MAX_INTEGRATIONS:
        raise ConflictError(
            "too_many_integrations", f"An operator must have <= {MAX_INTEGRATIONS} integrations"
        )
    integration = Integration(
        operator_id=context.operator.id, kind=details.kind, created_at=context.now
    )
    _apply_details(context, integration, details)
    context.session.add(integration)
    _record_change(context, "integration.created", integration)
    return integration


def update_integration(
    context: Context, integration_id: UUID, details: schemas.IntegrationInput
) -> Integration:
    integration = get_visible(context, Integration, integration_id)
    if details.kind is not integration.kind:
        raise InvalidInputError("validation_failed", f"kind must stay {integration.kind}")
    _apply_details(context, integration, details)
    _record_change(context, "integration.updated", integration)
    return integration


def delete_integration(context: Context, integration_id: UUID) -> None:
    integration = get_visible(context, Integration, integration_id)
    _record_change(context, "integration.removed", integration)
    context.session.delete(integration)


def issue_api_key(context: Context, integration_id: UUID) -> str:
    """Return a new key, which replaces any earlier one."""
    integration = get_visible(context, Integration, integration_id)
    if integration.kind is IntegrationKind.FLEETBASE:
        raise ConflictError("key_not_needed", "kind fleetbase never calls this server")
    api_key = generate_api_key()
    integration.key_hash = hash_api_key(api_key)
    integration.key_suffix = api_key[-KEY_SUFFIX_LENGTH:]
    _record_change(context, "integration.key_issued", integration)
    return api_key


def revoke_api_key(context: Context, integration_id: UUID) -> None:
    integration = get_visible(context, Integration, integration_id)
    integration.key_hash = integration.key_suffix = None
    _record_change(context, "integration.key_revoked", integration)


def authenticate_api_key(transaction: Transaction, api_key: str) -> Integration:
    integration = transaction.session.scalar(
        select(Integration).where(Integration.key_hash == hash_api_key(api_key))
    )
    if integration is None or not integration.is_enabled:
        raise UnauthorizedError("token_invalid", "API key is unknown, revoked or turned off")
    return integration


def record_success(context: Context, integration: Integration) -> None:
    last_success_at, last_error_at = integration.last_success_at, integration.last_error_at
    is_recent = last_success_at and context.now - last_success_at < SUCCESS_RECORD_INTERVAL
    has_failed_since = last_success_at and last_error_at and last_error_at > last_success_at
    if has_failed_since or not is_recent:
        integration.last_success_at = context.now
        queue_change(context, "integrations")


def record_error(context: Context, integration: Integration, *, code: str, detail: str) -> None:
    detail = detail[:MAX_ERROR_DETAIL_LENGTH]
    if (code, detail) != (integration.last_error_code, integration.last_error_detail):
        queue_change(context, "integrations")
    integration.last_error_at = context.now
    integration.last_error_code = code
    integration.last_error_detail = detail


def _apply_details(
    context: Context, integration: Integration, details: schemas.IntegrationInput
) -> None:
    url = str(details.url) if details.url else None
    # A stored secret must never follow the address to another host.
    if url is None or urlsplit(url).netloc != urlsplit(integration.url or "").netloc:
        integration.encrypted_secret = None
    if url and details.secret:
        integration.encrypted_secret = encrypt_secret(context.resources.settings, details.secret)
    if url and not integration.has_secret:
        raise InvalidInputError("secret_required", "secret is required for a new host in url")
    integration.url = url
    integration.name = details.name
    integration.scopes = sorted(set(details.scopes))
    integration.is_enabled = details.is_enabled


def _record_change(context: Context, action: str, integration: Integration) -> None:
    context.session.flush()
    details = {"scopes": ", ".join(integration.scopes), "isEnabled": integration.is_enabled}
    record_audit_entry(context, action, integration, details=details)
    queue_change(context, "integrations")

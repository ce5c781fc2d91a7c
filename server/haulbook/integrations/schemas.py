from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, HttpUrl, StringConstraints, model_validator

from haulbook.core.schemas import RequestSchema, Schema, ShortText
from haulbook.integrations.models import IntegrationKind, Scope

SCOPES_BY_KIND = {
    IntegrationKind.API: set(Scope),
    IntegrationKind.FLEETBASE: {Scope.OPERATIONS, Scope.MAINTENANCE},
    IntegrationKind.TRACCAR: {Scope.TELEMATICS, Scope.CAMERAS},
}


def check_no_credentials(url: HttpUrl) -> HttpUrl:
    if url.username or url.password:
        raise ValueError("url must not contain a user name or password")
    return url


# Printable ASCII, because a secret may be sent as a header.
Secret = Annotated[
    str,
    StringConstraints(strip_whitespace=True, pattern=r"^[!-~]+$", min_length=16, max_length=500),
]


class IntegrationInput(RequestSchema):
    kind: IntegrationKind = Field(description="Cannot change after creation.")
    name: ShortText
    scopes: list[Scope] = Field(min_length=1, max_length=len(Scope))
    is_enabled: bool
    url: Annotated[HttpUrl, AfterValidator(check_no_credentials)] | None = None
    secret: Secret | None = Field(
        default=None, description="Null keeps the stored one, unless the host of url changes."
    )

    @model_validator(mode="after")
    def check_kind(self) -> Self:
        if not SCOPES_BY_KIND[self.kind].issuperset(self.scopes):
            raise ValueError(f"scopes must be among {', '.join(sorted(SCOPES_BY_KIND[self.kind]))}")
        if self.kind is IntegrationKind.FLEETBASE and self.url is None:
            raise ValueError("url is required for kind fleetbase")
        if self.kind is IntegrationKind.TRACCAR and self.url is not None:
            raise ValueError("url must be null for kind traccar, which only calls this server")
        return self


class Integration(Schema):
    id: UUID
    kind: IntegrationKind
    name: str
    scopes: list[Scope]
    is_enabled: bool
    url: str | None
    has_secret: bool
    key_suffix: str | None = Field(description="The API key's last characters; null with no key.")
    last_success_at: datetime | None
    last_error_at: datetime | None
    last_error_code: str | None
    last_error_detail: str | None
    pending_event_count: int


class IntegrationList(Schema):
    items: list[Integration]


class IssuedKey(Schema):
    api_key: str = Field(description="Returned only by this response.")


class ConnectionCheck(Schema):
    error_code: str | None = Field(description="Null when the check succeeded.")
    error_detail: str | None

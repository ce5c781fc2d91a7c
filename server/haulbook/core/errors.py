class DomainError(Exception):
    """A refusal that the client receives as `{code, detail}` with HTTP status `status`."""

    status = 400

    def __init__(self, code: str, detail: str) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail


class UnauthorizedError(DomainError):
    status = 401


class ForbiddenError(DomainError):
    status = 403


class NotFoundError(DomainError):
    status = 404

    def __init__(self, record_type: str, record_id: object) -> None:
        super().__init__("not_found", f"{record_type} {record_id} does not exist")


class ConflictError(DomainError):
    status = 409


class PayloadTooLargeError(DomainError):
    status = 413

    def __init__(self, detail: str) -> None:
        super().__init__("payload_too_large", detail)


class InvalidInputError(DomainError):
    status = 422


class RateLimitedError(DomainError):
    status = 429

    def __init__(self, detail: str) -> None:
        super().__init__("rate_limited", detail)


class ServiceUnavailableError(DomainError):
    status = 503

    def __init__(self, detail: str) -> None:
        super().__init__("service_unavailable", detail)


class ConfigurationError(Exception):
    """A start-up problem. The message names the setting to fix."""

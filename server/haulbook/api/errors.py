"""Turns every failure into a `{code, detail}` response."""

import logging
from collections.abc import Mapping
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from haulbook.core.errors import DomainError
from haulbook.core.schemas import ErrorResponse, ValidationErrorResponse, build_validation_error

logger = logging.getLogger(__name__)

ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    422: {"model": ValidationErrorResponse, "description": "Invalid input"},
    "4XX": {"model": ErrorResponse, "description": "Refused"},
    "5XX": {"model": ErrorResponse, "description": "Failed; safe to retry"},
}
FRAMEWORK_ERROR_CODES = {404: "not_found", 405: "method_not_allowed", 413: "payload_too_large"}


def build_error_response(
    status: int, code: str, detail: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse({"code": code, "detail": detail}, status, headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(_: Request, error: DomainError) -> JSONResponse:
        headers = {"WWW-Authenticate": "Bearer"} if error.status == 401 else None
        return build_error_response(error.status, error.code, error.detail, headers)

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_: Request, error: HTTPException) -> JSONResponse:
        code = FRAMEWORK_ERROR_CODES.get(error.status_code, "bad_request")
        return build_error_response(error.status_code, code, error.detail, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        # The first element of loc is the part of the request: body, query or path.
        errors = [{**entry, "loc": entry["loc"][1:]} for entry in error.errors()]
        return JSONResponse(build_validation_error(errors).model_dump(), 422)

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_outage(_: Request, error: Exception) -> JSONResponse:
        logger.error("PostgreSQL (DATABASE_URL) is unavailable: %s", error)
        return build_error_response(503, "service_unavailable", "The database is unavailable")

"""Writes each log record as one line of JSON, without the data that a request carried."""

import json
import logging
import re
import traceback
from datetime import UTC, datetime

import psycopg
from pydantic import ValidationError
from sqlalchemy.exc import StatementError

QUERY_STRING = re.compile(r"\?[^\s'\"=]+=[^\s'\"]*")
URL_CREDENTIALS = re.compile(r"(?<=://)[^\s/]+@")


class JsonFormatter(logging.Formatter):
    """Adds the entries of `extra={"fields": {...}}` to the line as keys of their own."""

    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": _redact_urls(record.getMessage()),
            **getattr(record, "fields", {}),
        }
        if record.exc_info and (error := record.exc_info[1]):
            entry["error_type"] = type(error).__name__
            entry["error"] = _describe_error(error)
            entry["stack"] = "".join(traceback.format_tb(error.__traceback__))
        return json.dumps(entry)


def configure_logging(level: str) -> None:
    """Log to standard error. `level` applies to Haulbook's own loggers only."""
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    # Below WARNING, libraries log the URLs and headers of requests.
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
    logging.getLogger("haulbook").setLevel(level)
    logging.captureWarnings(True)


def _describe_error(error: BaseException) -> str:
    """Return the error's message, or a summary where the message would quote stored values."""
    if isinstance(error, StatementError) and error.orig:
        return _describe_error(error.orig)
    if isinstance(error, psycopg.Error):
        constraint = error.diag.constraint_name
        return f"{type(error).__name__} {constraint}" if constraint else type(error).__name__
    if isinstance(error, ValidationError):
        return "; ".join(f"{entry['loc']}: {entry['type']}" for entry in error.errors())
    if isinstance(error, BaseExceptionGroup):
        return "; ".join(_describe_error(member) for member in error.exceptions)
    return _redact_urls(str(error))


def _redact_urls(text: str) -> str:
    return URL_CREDENTIALS.sub("", QUERY_STRING.sub("", text))

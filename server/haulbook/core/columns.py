"""Selects just the columns of a response, for lists too long to load as ORM objects."""

from collections.abc import Callable, Sequence
from typing import Any

from pydantic import BaseModel
from sqlalchemy import Row, Select
from sqlalchemy.orm import Bundle

from haulbook.core.models import Model


class DictBundle(Bundle[dict[str, Any]]):
    """Yields a dict, which Pydantic validates several times faster than a `Row`."""

    def create_row_processor(
        self,
        query: Select[Any],
        procs: Sequence[Callable[[Row[Any]], Any]],
        labels: Sequence[str],
    ) -> Callable[[Row[Any]], dict[str, Any]]:
        getters = list(zip(labels, procs, strict=True))
        return lambda row: {label: get_value(row) for label, get_value in getters}


def build_schema_bundle(
    model: type[Model], schema: type[BaseModel], *, name: str | None = None
) -> DictBundle:
    """Return the columns of `model` that are named like the fields of `schema`."""
    columns = [getattr(model, field_name) for field_name in schema.model_fields]
    return DictBundle(name or schema.__name__, *columns)

from typing import Annotated

from fastapi import APIRouter, Query

from haulbook.api.dependencies import DriverContext, UserContext
from haulbook.core.scoping import get_visible
from haulbook.diary import queries, schemas
from haulbook.diary.models import DiaryEntry
from haulbook.sync.receipts import apply_once

router = APIRouter(tags=["diary"])


@router.get("/diary")
def get_diary(context: UserContext, query: Annotated[schemas.DiaryQuery, Query()]) -> schemas.Diary:
    """Defaults to the caller's diary for today and the 28 days before it."""
    return queries.get_diary(context, query)


@router.post("/diary")
def change_activity(context: DriverContext, body: schemas.ActivityChange) -> schemas.DiaryEntry:
    entry_id = apply_once(context, "diary_entries", body)
    return queries.describe_entry(get_visible(context, DiaryEntry, entry_id))

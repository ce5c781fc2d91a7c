from sqlalchemy import ColumnElement, delete, exists, func, select

from haulbook.alerts.models import Alert
from haulbook.core.context import Context
from haulbook.core.models import load_metadata
from haulbook.core.scoping import select_operator_rows
from haulbook.retention.rules import RetentionRule


def delete_expired_batch(context: Context, rule: RetentionRule, *, batch_size: int) -> int:
    """Delete up to `batch_size` expired rows with their children and files. Return the count."""
    session = context.session
    # The immutability triggers compare retain_until with the database's clock.
    now = min(context.now, session.execute(select(func.now())).scalar_one())
    rows = session.scalars(
        select_operator_rows(context, rule.model)
        .where(rule.is_expired(now), *_build_unreferenced_criteria(rule))
        .limit(batch_size)
        .with_for_update(of=rule.model, skip_locked=True)
    ).all()
    if not rows:
        return 0

    ids = [row.id for row in rows]
    # An alert's subject has no foreign key, and an alert must not outlive it.
    is_orphaned_alert = (Alert.operator_id == context.operator.id) & Alert.subject_id.in_(ids)
    statements = [
        delete(Alert).where(is_orphaned_alert),
        *(delete(model).where(build_filter(ids)) for model, build_filter in rule.children.items()),
        delete(rule.model).where(rule.model.id.in_(ids)),
    ]
    for statement in statements:
        session.execute(statement.execution_options(synchronize_session=False))

    # Before the commit: after a crash the rows still name the files, and the next run retries.
    if rule.list_storage_keys:
        for row in rows:
            for key in rule.list_storage_keys(row):
                context.resources.storage.delete_file(key)
    return len(rows)


def _build_unreferenced_criteria(rule: RetentionRule) -> list[ColumnElement[bool]]:
    """Return one NOT EXISTS for each foreign key that would refuse the deletion."""
    child_table_names = {model.__tablename__ for model in rule.children}
    return [
        ~exists().where(*(element.parent == element.column for element in key.elements))
        for table in load_metadata().tables.values()
        if table.name not in child_table_names
        for key in table.foreign_key_constraints
        if key.referred_table is rule.model.__table__ and key.ondelete is None
    ]

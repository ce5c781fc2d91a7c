from alembic import op


def make_table_immutable(table: str) -> None:
    """Refuse UPDATE and TRUNCATE on `table`, and DELETE before the row's `retain_until`."""
    op.execute(
        f"CREATE TRIGGER refuse_row_change BEFORE UPDATE OR DELETE ON {table} "
        "FOR EACH ROW EXECUTE FUNCTION refuse_record_change()"
    )
    op.execute(
        f"CREATE TRIGGER refuse_truncate BEFORE TRUNCATE ON {table} "
        "FOR EACH STATEMENT EXECUTE FUNCTION refuse_record_change()"
    )

from haulbook.core.models import load_metadata
from haulbook.retention.rules import EXEMPT_TABLES, RETENTION_RULES


def test_every_table_has_a_retention_rule_or_an_exemption():
    table_names = {
        model.__tablename__ for rule in RETENTION_RULES for model in (rule.model, *rule.children)
    }

    assert sorted([*table_names, *EXEMPT_TABLES]) == sorted(load_metadata().tables)


def test_no_foreign_key_refuses_the_deletion_of_a_child_row():
    blocking_keys = []
    for rule in RETENTION_RULES:
        tables = {model.__table__ for model in rule.children} - {rule.model.__table__}
        blocking_keys += [
            key.name
            for table in set(load_metadata().tables.values()) - tables
            for key in table.foreign_key_constraints
            if key.referred_table in tables and key.ondelete is None
        ]

    assert blocking_keys == []

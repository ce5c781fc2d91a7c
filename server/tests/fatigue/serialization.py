"""Converts between the server's types and the JSON that the app and the shared cases use."""

from datetime import datetime

from pydantic.alias_generators import to_snake

from haulbook.fatigue import Breach, FatigueEntry
from haulbook.fatigue.limits import Limit

INSTANT_FIELDS = {"earliest_work_start", "effective_work_start", "warn_at", "critical_at"}


def parse_instant(text):
    return None if text is None else datetime.fromisoformat(text)


def convert_keys(record):
    return {to_snake(name): value for name, value in record.items()}


def parse_entry(record):
    instants = {"start": parse_instant(record["start"]), "end": parse_instant(record.get("end"))}
    return FatigueEntry(**convert_keys(record) | instants)


def parse_breach(record):
    return Breach(**convert_keys(record) | {"period_start": parse_instant(record["periodStart"])})


def normalize_result(fields):
    """Replace the lists that have no defined order with sorted ones."""
    sort_keys = {
        "breaches": lambda breach: (breach.rule, breach.kind, breach.period_start),
        "limiting_rules": str,
    }
    return {
        name: sorted(value, key=sort_keys[name]) if name in sort_keys else value
        for name, value in fields.items()
    }


def parse_result(record):
    fields = {}
    for name, value in convert_keys(record).items():
        if name == "breaches":
            fields[name] = [parse_breach(breach) for breach in value]
        elif name == "limits":
            fields[name] = [Limit(**convert_keys(limit)) for limit in value]
        else:
            fields[name] = parse_instant(value) if name in INSTANT_FIELDS else value
    return normalize_result(fields)


def serialize_diary(diary):
    return {
        "now": diary.now.isoformat(),
        "timeZone": diary.time_zone,
        "entries": [
            {
                "activity": entry.activity,
                "start": entry.start.isoformat(),
                "end": entry.end and entry.end.isoformat(),
                "isStationary": entry.is_stationary,
            }
            for entry in diary.entries
        ],
    }

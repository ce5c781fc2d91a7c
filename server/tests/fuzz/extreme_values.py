"""Copies of a valid request with one field set to a value that random generation rarely reaches."""

import base64
import math
from uuid import UUID

from tests.fuzz.targets import DOCUMENT

TEXTS = [
    *(
        "",
        " ",
        "a\x00b",
        "a\ud800b",
        "a\r\nb",
        "%_\\",
        "²",
        "NaN",
        "1e999999999",
        "1e-999999999",
        "İß\U0001f69a\u202e",
    ),
    # Incompressible, because an index row is limited to 2,704 bytes after compression.
    *("".join(chr(0x20000 + index * 7919 % 40_000) for index in range(n)) for n in (200, 2_000)),
]
TIME_ZONES = ["Australia", "../UTC", "/etc/localtime", "tzdata.zi", "Pacific/Kiritimati"]
URLS = [
    "https://[::",
    "https://xn--a.invalid/",
    f"https://{'a' * 70}.invalid/",
    "https://é.invalid",
]
CURSORS = [
    base64.urlsafe_b64encode(content).decode()
    for content in (b"[" * 1_000, b"{}", b"[1e999,1]", b'["\\ud800",null]', b"\xff")
]
NUMBERS = [0, -1, 0.5, 1e-320, 2**31, 2**63, 10**400, 1e308, math.inf, math.nan]
DATES = ["0001-01-01", "2000-01-01", "2100-12-31", "9999-12-31", "2026-04-05", "2026-10-04"]
INSTANTS = [
    "0001-01-01T00:00:00+23:59",
    "2000-01-01T00:00:00+23:59",
    "2000-01-01T00:00:00Z",
    "2100-12-31T23:59:59.999999Z",
    "9999-12-31T23:59:59-23:59",
    "2026-03-10T09:00:00",
]
UNTYPED_VALUES = [{"\x00": "\ud800"}, [math.nan], "a\x00b", 10**400, True]
TEXTS_BY_NAME_SUFFIX = {"cursor": CURSORS, "timezone": TIME_ZONES, "url": URLS}


def list_extreme_requests(target, request, record_ids):
    """Return (location, value) pairs. A location is a key of `request` and a path inside it."""
    operation = DOCUMENT["paths"][target.path][target.method.lower()]
    query_schema = {
        "properties": {
            parameter["name"]: parameter["schema"]
            for parameter in operation.get("parameters", [])
            if parameter["in"] == "query"
        }
    }
    fields = list(_walk_fields(("params",), query_schema, request.get("params", {})))
    if "json" in request:
        body_schema = operation["requestBody"]["content"]["application/json"]["schema"]
        fields += _walk_fields(("json",), body_schema, request["json"])
    return [
        (location, value)
        for location, schema in fields
        for value in _list_values(str(location[-1]), schema, record_ids)
    ]


def replace_value(container, location, value):
    if not location:
        return value
    key, *remainder = location
    if isinstance(key, int):
        return [replace_value(container[0] if container else None, remainder, value)]
    container = container or {}
    return {**container, key: replace_value(container.get(key), remainder, value)}


def _list_alternatives(schema):
    if "$ref" in schema:
        return _list_alternatives(DOCUMENT["components"]["schemas"][schema["$ref"].split("/")[-1]])
    if "anyOf" in schema:
        return [each for option in schema["anyOf"] for each in _list_alternatives(option)]
    return [schema]


def _walk_fields(location, schema, value):
    """Yield every field of the objects in `value`, including the optional ones that it omits."""
    for option in _list_alternatives(schema):
        if "properties" in option and isinstance(value, dict):
            for name, field_schema in option["properties"].items():
                yield from _walk_fields((*location, name), field_schema, value.get(name))
        elif option.get("type") == "array" and "items" in option:
            yield location, option
            yield from _walk_fields((*location, 0), option["items"], value[0] if value else None)
        else:
            yield location, option


def _list_values(name, schema, record_ids):
    if "enum" in schema:
        return schema["enum"]
    match schema.get("type"), schema.get("format"):
        case "string", "uuid":
            return [str(UUID(int=0)), *record_ids]
        case "string", "date":
            return DATES
        case "string", "date-time":
            return INSTANTS
        case "string", _:
            suffixes = [each for each in TEXTS_BY_NAME_SUFFIX if name.lower().endswith(each)]
            return [*TEXTS, *(text for each in suffixes for text in TEXTS_BY_NAME_SUFFIX[each])]
        case "integer" | "number", _:
            return [*NUMBERS, *(schema[key] for key in ("minimum", "maximum") if key in schema)]
        case "boolean", _:
            return [True, False]
        case "array", _:
            return [[]]
        case "null", _:
            return [None]
        case _:
            return UNTYPED_VALUES

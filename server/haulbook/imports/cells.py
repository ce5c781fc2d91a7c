"""Parsers for cells as Australians type them and as Excel saves them."""

import re
import unicodedata
from collections.abc import Mapping
from contextlib import suppress
from datetime import date, datetime, time
from decimal import Decimal
from typing import TypeVar

from haulbook.core.schemas import check_year

ChoiceT = TypeVar("ChoiceT")

# Each unit's factor to the stored unit.
KILOMETRE_UNITS = {"km": Decimal(1), "kms": Decimal(1)}
METRE_UNITS = {"m": Decimal(1), "metres": Decimal(1), "cm": Decimal("0.01"), "mm": Decimal("0.001")}
KILOGRAM_UNITS = {
    **dict.fromkeys(("kg", "kgs"), Decimal(1)),
    **dict.fromkeys(("t", "tonne", "tonnes"), Decimal(1000)),
}

QUANTITY = re.compile(r"(?P<number>[-+]?[\d.,' ]{1,30}?) ?(?P<unit>[a-z]*)")
DECIMAL_POINT_NUMBER = re.compile(r"[-+]?([1-9]\d{0,2}([,' ]\d{3})+|\d+)(\.\d+)?")
DECIMAL_COMMA_NUMBER = re.compile(r"[-+]?([1-9]\d{0,2}([.' ]\d{3})+|\d+)(,\d+)?")
AMBIGUOUS_NUMBER = re.compile(r"[1-9]\d{0,2}\.\d{3}")
SCIENTIFIC_NOTATION = re.compile(r"\d([.,]\d+)?E\+\d+", re.IGNORECASE)
PHONE_WITHOUT_LEADING_ZERO = re.compile(r"[23478]\d{8}")
# The two ways to make Excel keep digits as text: ="0412" and '0412.
TEXT_MARKER = re.compile(r"^=\"(.*)\"$|^'(.*)$")

DATE_DECORATION = re.compile(
    r"^(mon|tue|wed|thu|fri|sat|sun)[a-z]*"
    r"|(?<=\d)(st|nd|rd|th)\b"
    r"|[ t](00?:00(:00)?|12:00(:00)? ?am)$"
)
DATE_FORMATS = (
    *("%d %m %Y", "%d %m %y", "%Y %m %d"),
    *("%d %b %Y", "%d %b %y", "%d %B %Y", "%d %B %y"),
    *("%b %d %Y", "%B %d %Y"),
)
TIME_FORMATS = ("%H:%M", "%H:%M:%S", "%I%p", "%I:%M%p", "%I:%M:%S%p")


class CellError(Exception):
    """The message is shown to the user, after the cell's quoted text."""


def normalize_name(text: str) -> str:
    """Return the form in which headings and choices are compared."""
    return re.sub(r"[\W_]", "", _fold_text(text))


def normalize_address(text: str) -> str:
    """Ignore case, commas and spacing, but keep "1/23 Main St" apart from "123 Main St"."""
    return " ".join(re.sub(r"[,.]", " ", _fold_text(text)).split())


def parse_text(text: str) -> str:
    return " ".join(text.split())


def parse_identifier(text: str) -> str:
    if SCIENTIFIC_NOTATION.fullmatch(text):
        raise CellError("was shortened by Excel. Format the column as Text and type it again.")
    return parse_text(TEXT_MARKER.sub(r"\1\2", text))


def parse_phone(text: str) -> str:
    if PHONE_WITHOUT_LEADING_ZERO.fullmatch(text):
        raise CellError("has lost its first 0. Format the column as Text and type it again.")
    return parse_identifier(text)


def parse_choice(text: str, choices: Mapping[str, ChoiceT], *, advice: str) -> ChoiceT:
    """The keys of `choices` are in the form that `normalize_name` returns."""
    if (name := normalize_name(text)) not in choices:
        raise CellError(f"is not recognised. {advice}")
    return choices[name]


def parse_date(text: str) -> date:
    """Numeric dates are day-first, unless they start with a four-digit year."""
    words = re.findall(r"[a-z]+|\d+", DATE_DECORATION.sub("", _fold_text(text)))
    normalized_text = " ".join("sep" if word == "sept" else word for word in words)
    for date_format in DATE_FORMATS:
        with suppress(ValueError):
            return check_year(datetime.strptime(normalized_text, date_format).date())  # noqa: DTZ007
    if text.isdigit():
        raise CellError("is a number, not a date. Format the column as Date, like 25/03/2027.")
    raise CellError("is not a date with the day first. Write it like 25/03/2027.")


def parse_time(text: str) -> time:
    normalized_text = re.sub(r"(?<=\d)\.(?=\d)", ":", "".join(text.split())).replace(".", "")
    normalized_text = re.sub(r"^(\d\d?)(\d\d)$", r"\1:\2", normalized_text)
    for time_format in TIME_FORMATS:
        with suppress(ValueError):
            return datetime.strptime(normalized_text, time_format).time()  # noqa: DTZ007
    raise CellError("is not a time. Write it like 9am, 2:30 pm or 14:30.")


def parse_kilometres(text: str) -> int:
    return round(_parse_quantity(text, KILOMETRE_UNITS, example="412,380 km"))


def parse_kilograms(text: str) -> float:
    return float(_parse_quantity(text, KILOGRAM_UNITS, example="22,500 kg or 22.5 t"))


def parse_whole_kilograms(text: str) -> int:
    return round(parse_kilograms(text))


def parse_metres(text: str) -> float:
    return float(_parse_quantity(text, METRE_UNITS, example="4.3 m", can_be_thousands=False))


def parse_degrees(text: str) -> float:
    try:
        return float(text.replace(",", ".").replace("\N{MINUS SIGN}", "-").removesuffix("°"))
    except ValueError:
        raise CellError("is not a number. Write it like -33.8102.") from None


def _fold_text(text: str) -> str:
    """Remove differences of case, spacing and character width."""
    return parse_text(unicodedata.normalize("NFKC", text)).casefold()


def _parse_quantity(
    text: str, units: Mapping[str, Decimal], *, example: str, can_be_thousands: bool = True
) -> Decimal:
    not_a_number = CellError(f"is not a number that fits here. Write it like {example}.")
    if SCIENTIFIC_NOTATION.fullmatch(text):
        raise CellError("may have been rounded by Excel. Format the column as Number.")
    match = QUANTITY.fullmatch(_fold_text(text))
    if not match or (match["unit"] and match["unit"] not in units):
        raise not_a_number
    number, factor = match["number"], units.get(match["unit"], Decimal(1))
    if can_be_thousands and factor == 1 and AMBIGUOUS_NUMBER.fullmatch(number):
        raise CellError(
            f"could mean {number.replace('.', ',')} or about {round(float(number))}. "
            "Write it without the full stop, or with fewer decimals."
        )
    if DECIMAL_POINT_NUMBER.fullmatch(number):
        return Decimal(re.sub(r"[,' ]", "", number)) * factor
    if DECIMAL_COMMA_NUMBER.fullmatch(number):
        return Decimal(re.sub(r"[.' ]", "", number).replace(",", ".")) * factor
    raise not_a_number

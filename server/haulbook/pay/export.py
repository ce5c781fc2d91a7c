from collections.abc import Iterable

from haulbook.core.csv_export import Cell, build_csv
from haulbook.pay.schemas import Earnings, PayLine

# An empty cell would read as 0 in a spreadsheet.
UNKNOWN = "unknown"
HOURS_DECIMAL_PLACES = 4

EARNINGS_HEADER = [
    "Ordinary hours",
    "Overtime hours",
    "Ordinary pay",
    "Overtime pay",
    "Distance pay",
    "Amount",
]
HEADER = [
    "Driver",
    "Period start",
    "Period end",
    "Status",
    "Rostered hours",
    "Diary hours",
    "Planned km",
    "Actual km",
    *EARNINGS_HEADER,
    "Approved amount",
    "Change since approval",
    "Note",
]


def build_payroll_csv(lines: Iterable[PayLine]) -> bytes:
    return build_csv(HEADER, map(_build_row, lines))


def _build_row(line: PayLine) -> list[Cell]:
    return [
        line.driver.name,
        line.period_start,
        line.period_end,
        line.status.value,
        round(line.roster_hours, HOURS_DECIMAL_PLACES),
        round(line.diary_hours, HOURS_DECIMAL_PLACES),
        _mark_unknown(line.planned_km),
        _mark_unknown(line.actual_km),
        *_build_earnings_cells(line.earnings),
        line.approved_amount,
        _mark_unknown(line.difference) if line.revised else None,
        line.flag_note,
    ]


def _build_earnings_cells(earnings: Earnings | None) -> list[Cell]:
    if earnings is None:
        return [UNKNOWN for _ in EARNINGS_HEADER]
    return [
        round(earnings.ordinary_hours, HOURS_DECIMAL_PLACES),
        round(earnings.overtime_hours, HOURS_DECIMAL_PLACES),
        earnings.ordinary_amount,
        earnings.overtime_amount,
        earnings.distance_amount,
        earnings.amount,
    ]


def _mark_unknown(cell: Cell) -> Cell:
    return UNKNOWN if cell is None else cell

import codecs
import csv
import io
from decimal import Decimal

import pytest

from haulbook.core.csv_export import build_csv


def export_cell(cell):
    content = build_csv(["Value", "Next"], [[cell, "next"]]).decode("utf-8-sig")
    return list(csv.reader(io.StringIO(content, newline="")))[1][0]


@pytest.mark.parametrize("text", ["=1+1", "+61 400", "-5", "@SUM(A1)", "\t=1", "\r=1", " =1"])
def test_text_that_starts_like_a_formula_stays_text(text):
    assert export_cell(text) == f"'{text}"


@pytest.mark.parametrize("number", [-5, -0.5, Decimal("-12.50")])
def test_negative_number_stays_a_number(number):
    assert export_cell(number) == str(number)


def test_commas_quotes_and_line_breaks_stay_in_their_cell():
    assert export_cell('Zoë, "Z"\nO\'Neil') == 'Zoë, "Z"\nO\'Neil'


def test_file_starts_with_a_byte_order_mark():
    assert build_csv(["Name"], []) == codecs.BOM_UTF8 + b"Name\r\n"

from datetime import date, time

import pytest

from haulbook.imports import cells


@pytest.mark.parametrize(
    "text",
    [
        "5/3/2027",
        "05/03/27",
        "05.03.2027",
        "2027-03-05",
        "5-Mar-27",
        "Friday, 5th March 2027",
        "March 5, 2027",
        "5/03/2027 0:00",
    ],
)
def test_dates_are_day_first(text):
    assert cells.parse_date(text) == date(2027, 3, 5)


@pytest.mark.parametrize("text", ["2:30pm", "2.30 p.m.", "14:30", "1430", "2:30:00 PM"])
def test_times_are_read_in_either_clock(text):
    assert cells.parse_time(text) == time(14, 30)


@pytest.mark.parametrize(
    "text", ["22500", "22,500", "22 500 kg", "22\xa0500", "22.5t", "22,5 tonnes", "22.500,00"]
)
def test_masses_are_converted_to_kilograms(text):
    assert cells.parse_kilograms(text) == 22_500


@pytest.mark.parametrize("text", ["4.3", "4,3", "4.300", "4.3 m", "4300mm", "\uff14.\uff13"])
def test_lengths_are_converted_to_metres(text):
    assert cells.parse_metres(text) == 4.3


@pytest.mark.parametrize("text", ["0412345678", "'0412345678", '="0412345678"'])
def test_text_markers_are_removed(text):
    assert cells.parse_phone(text) == "0412345678"


@pytest.mark.parametrize(
    ("parse", "text", "cause"),
    [
        (cells.parse_date, "03/25/2027", "day first"),
        (cells.parse_date, "46451", "Format the column as Date"),
        (cells.parse_time, "9", "not a time"),
        (cells.parse_kilometres, "412.380", "could mean 412,380 or about 412"),
        (cells.parse_kilometres, "400 miles", "not a number"),
        (cells.parse_kilometres, "4.12E+05", "rounded by Excel"),
        (cells.parse_phone, "412345678", "lost its first 0"),
        (cells.parse_identifier, "1.23457E+11", "shortened by Excel"),
    ],
)
def test_unreadable_cell_names_its_cause(parse, text, cause):
    with pytest.raises(cells.CellError, match=cause):
        parse(text)

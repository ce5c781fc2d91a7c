import pytest

from haulbook.imports.table import MAX_ROW_COUNT, FileError, read_table
from haulbook.imports.vehicles import COLUMNS

HEADER = "Rego,Type,Make,Model\n"
ROW = "AB12CD,Rigid,Isuzu,FRR\n"


def read_rows(text):
    return read_table(text.encode(), COLUMNS).rows


@pytest.mark.parametrize(
    "text",
    [
        "\ufeff" + HEADER + ROW,
        (HEADER + ROW).replace(",", ";"),
        (HEADER + ROW).replace(",", "\t"),
        (HEADER + ROW).replace("\n", "\r"),
        "sep=;\r\n" + (HEADER + ROW).replace(",", ";"),
        "Fleet list, March\n\n" + HEADER + ",,,\n" + ROW + "\n",
        HEADER + ROW + HEADER,
        " MODEL , manufacturer,Vehicle_Type,Number Plate\nFRR ,Isuzu,rigid truck,AB12CD",
    ],
)
def test_saved_file_equals_the_clean_one(text):
    [row] = read_rows(text)

    assert row.values == {"rego": "AB12CD", "type": "rigid", "make": "Isuzu", "model": "FRR"}


def test_rows_are_numbered_as_in_a_spreadsheet():
    rows = read_rows("Fleet\n\n" + HEADER + 'A1,Rigid,"Two\nlines",FRR\n\n' + ROW)

    assert [row.number for row in rows] == [4, 6]


def test_unknown_columns_are_reported():
    table = read_table(f"Colour,{HEADER}Red,{ROW}".encode(), COLUMNS)

    assert table.ignored_headings == ["Colour"]


@pytest.mark.parametrize(
    ("line", "cause"),
    [
        ("AB12CD,Rigid,Isuzu,FRR,110", "more cells than there are headings"),
        ("Total,,,3", "row of totals"),
        ("AB12CD,Rigid,Isuzu,FRR\x00", "hidden character"),
    ],
)
def test_unreadable_row_names_its_cause(line, cause):
    [row] = read_rows(HEADER + line)

    assert cause in row.errors[0].message


@pytest.mark.parametrize(
    ("content", "cause"),
    [
        pytest.param(b"PK\x03\x04\x14\x00", "workbook", id="xlsx"),
        pytest.param((HEADER + "A1,Rigid,Citroën,C").encode("cp1252"), "UTF-8", id="cp1252"),
        pytest.param((HEADER + ROW).encode("utf-16"), "UTF-8", id="utf-16"),
        pytest.param(b"", "no row of headings", id="empty"),
        pytest.param(HEADER.encode(), "no rows", id="header-only"),
        pytest.param(b"Rego,Type\nA1,Rigid", "no heading for: Make, Model", id="missing-column"),
        pytest.param(f"Plate,{HEADER}".encode(), "both mean Rego", id="repeated-column"),
        pytest.param(f'{HEADER}A1,"Rigid\n{ROW}'.encode(), "Row 2 has a quot", id="open-quote"),
        pytest.param((HEADER + ROW * (MAX_ROW_COUNT + 1)).encode(), "over 10,000", id="row-limit"),
    ],
)
def test_unreadable_file_names_its_cause(content, cause):
    with pytest.raises(FileError, match=cause):
        read_table(content, COLUMNS)

from datetime import date, datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

import pytest

from lotwise.core.xlsx import XlsxColumn, write_workbook
from tests.spreadsheets.files import load_first_sheet


def write_and_read_cell(value, column_type="text"):
    columns = [XlsxColumn("Value", column_type)]
    return load_first_sheet(write_workbook(sheet_name="Test", columns=columns, rows=[[value]]))[
        "A2"
    ]


@pytest.mark.parametrize("text", ["=1+1", "00123", "https://clinic.example", "<r>a & b</r>"])
def test_text_stays_text(text):
    cell = write_and_read_cell(text)

    assert (cell.value, cell.data_type, cell.number_format) == (text, "s", "@")


def test_quantity_is_a_number():
    assert write_and_read_cell(Decimal("2.500"), "number").value == 2.5


def test_date_is_a_date():
    assert write_and_read_cell(date(2029, 4, 30), "date").value.date() == date(2029, 4, 30)


def test_time_is_local_to_its_time_zone():
    moment = datetime(2027, 1, 11, 9, 30, tzinfo=ZoneInfo("Europe/Madrid"))

    assert write_and_read_cell(moment, "datetime").value.isoformat() == "2027-01-11T09:30:00"

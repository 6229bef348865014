from datetime import date

import openpyxl
import pytest
import xlwt

from tests.spreadsheets.files import parse_file, save_workbook

HEADER = ["Name", "SKU", "Quantity", "Expiry"]


def build_formatted_xlsx(row, number_formats):
    workbook = openpyxl.Workbook()
    workbook.active.append(HEADER)
    workbook.active.append(row)
    for cell, number_format in zip(workbook.active[2], number_formats, strict=True):
        cell.number_format = number_format
    return save_workbook(workbook)


def build_formatted_xls(row, number_formats):
    workbook = xlwt.Workbook()
    sheet = workbook.add_sheet("Stock")
    for index, heading in enumerate(HEADER):
        sheet.write(0, index, heading)
        sheet.write(1, index, row[index], xlwt.easyxf(num_format_str=number_formats[index]))
    return save_workbook(workbook)


@pytest.fixture(params=[build_formatted_xlsx, build_formatted_xls])
def parse_row(request):
    def parse_formatted_row(*, code_format="0", date_format="dd/mm/yyyy", day=1):
        row = ["Gauze", 123, 7, date(2029, 4, day)]
        content = request.param(row, ["General", code_format, code_format, date_format])
        (parsed_row,), errors = parse_file(content)
        assert errors == []
        return parsed_row

    return parse_formatted_row


def test_code_keeps_the_leading_zeros_of_its_format(parse_row):
    assert parse_row(code_format="00000").sku == "00123"


def test_zero_padded_quantity_keeps_its_value(parse_row):
    assert parse_row(code_format="00000").quantity == 7


@pytest.mark.parametrize("date_format", ["mmm-yy", "MM/YYYY", '[$-C0A]mmmm "de" yyyy;@'])
def test_date_shown_as_a_month_is_its_last_day(parse_row, date_format):
    assert parse_row(date_format=date_format).expiry_date == date(2029, 4, 30)


def test_date_shown_as_a_month_keeps_a_day_that_was_entered(parse_row):
    assert parse_row(date_format="mmm-yy", day=15).expiry_date == date(2029, 4, 15)


def test_full_date_on_the_first_of_a_month_is_kept(parse_row):
    assert parse_row().expiry_date == date(2029, 4, 1)

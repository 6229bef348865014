"""Builders of the files that the spreadsheet tests read."""

import csv
from io import BytesIO, StringIO

import openpyxl
import xlwt

from lotwise.spreadsheets.layout import create_row_parser
from lotwise.spreadsheets.schemas import ImportOptions


def build_csv(rows, *, delimiter=",", encoding="utf-8", line_end="\n"):
    output = StringIO()
    csv.writer(output, delimiter=delimiter, lineterminator=line_end).writerows(rows)
    return output.getvalue().encode(encoding)


def build_xlsx(**sheets):
    workbook = openpyxl.Workbook()
    workbook.remove(workbook.active)
    for name, rows in sheets.items():
        sheet = workbook.create_sheet(name)
        for row in rows:
            sheet.append(row)
    return save_workbook(workbook)


def build_xls(rows):
    workbook = xlwt.Workbook()
    sheet = workbook.add_sheet("Stock")
    date_style = xlwt.easyxf(num_format_str="DD/MM/YYYY")
    for row_index, row in enumerate(rows):
        for column_index, value in enumerate(row):
            style = date_style if hasattr(value, "year") else xlwt.Style.default_style
            sheet.write(row_index, column_index, value, style)
    return save_workbook(workbook)


def save_workbook(workbook):
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def load_first_sheet(content):
    return openpyxl.load_workbook(BytesIO(content)).active


def parse_file(content, **options):
    """Return the valid rows and the errors of a file, given as bytes or as CSV text."""
    content = content.encode() if isinstance(content, str) else content
    parser = create_row_parser(content, ImportOptions(**options))
    return list(parser.iterate_valid_rows()), parser.errors

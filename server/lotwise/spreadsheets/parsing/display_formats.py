"""Cells whose display format changes their meaning. calamine reads only the stored value.

A code typed as 00123 can be the number 123 with the format `00000`, and an expiry typed as 04/29
is stored as 1 April with the format `mmm-yy`.
"""

import calendar
import re
from collections.abc import Iterable, Iterator
from datetime import datetime
from functools import lru_cache
from io import BytesIO, StringIO
from zipfile import ZipFile

import openpyxl
import xlrd
from openpyxl.styles.numbers import BUILTIN_FORMATS
from openpyxl.xml.functions import fromstring

from lotwise.spreadsheets.parsing.cells import Cell

# A sheet name and zero-based row and column indexes.
CellAddress = tuple[str, int, int]
FormattedCell = tuple[CellAddress, object, str]

STYLES_PATH = "xl/styles.xml"
ZERO_PADDED_PATTERN = re.compile(r"0{2,}")
# A locale or color in brackets, quoted text, an escaped character, or the later sections.
LITERAL_PATTERN = re.compile(r'\[[^]]*]|"[^"]*"|\\.|;.*')


@lru_cache(maxsize=256)
def is_month_format(number_format: str) -> bool:
    letters = set(LITERAL_PATTERN.sub("", number_format).lower())
    return {"m", "y"} <= letters and "d" not in letters


def changes_meaning(number_format: str) -> bool:
    return bool(ZERO_PADDED_PATTERN.fullmatch(number_format)) or is_month_format(number_format)


def collect_displayed_cells(cells: Iterable[FormattedCell]) -> dict[CellAddress, Cell]:
    displayed_cells: dict[CellAddress, Cell] = {}
    for address, value, number_format in cells:
        if isinstance(value, datetime) and value.day == 1 and is_month_format(number_format):
            last_day = calendar.monthrange(value.year, value.month)[1]
            displayed_cells[address] = value.date().replace(day=last_day)
        elif (
            isinstance(value, int | float)
            and value % 1 == 0
            and ZERO_PADDED_PATTERN.fullmatch(number_format)
        ):
            displayed_cells[address] = f"{value:0{len(number_format)}.0f}"
    return displayed_cells


def read_xlsx_displayed_cells(content: bytes) -> dict[CellAddress, Cell]:
    """openpyxl is far slower than calamine, so it reads only a file that has such a format."""
    if not any(map(changes_meaning, list_xlsx_formats(content))):
        return {}
    return collect_displayed_cells(iterate_xlsx_cells(content))


def list_xlsx_formats(content: bytes) -> list[str]:
    with ZipFile(BytesIO(content)) as archive:
        if STYLES_PATH not in archive.namelist():
            return []
        styles = fromstring(archive.read(STYLES_PATH))
    formats = {str(format_id): code for format_id, code in BUILTIN_FORMATS.items()}
    for element in styles.iterfind("{*}numFmts/{*}numFmt"):
        formats[element.get("numFmtId", "")] = element.get("formatCode", "")
    return [formats.get(xf.get("numFmtId", ""), "") for xf in styles.iterfind("{*}cellXfs/{*}xf")]


def iterate_xlsx_cells(content: bytes) -> Iterator[FormattedCell]:
    for sheet in openpyxl.load_workbook(BytesIO(content), read_only=True, data_only=True):
        # The size that a file declares can be wrong.
        sheet.reset_dimensions()
        for row_index, row in enumerate(sheet.rows):
            for column_index, cell in enumerate(row):
                if cell.value is not None:
                    yield (sheet.title, row_index, column_index), cell.value, cell.number_format


def open_xls(content: bytes) -> xlrd.Book:
    return xlrd.open_workbook(
        file_contents=content, formatting_info=True, ragged_rows=True, logfile=StringIO()
    )


def read_xls_displayed_cells(book: xlrd.Book) -> dict[CellAddress, Cell]:
    return collect_displayed_cells(iterate_xls_cells(book))


def iterate_xls_cells(book: xlrd.Book) -> Iterator[FormattedCell]:
    for sheet in book.sheets():
        for row_index, row in enumerate(sheet.get_rows()):
            for column_index, cell in enumerate(row):
                if cell.ctype not in (xlrd.XL_CELL_NUMBER, xlrd.XL_CELL_DATE):
                    continue
                style = book.xf_list[sheet.cell_xf_index(row_index, column_index)]
                number_format = book.format_map[style.format_key].format_str
                value: object = cell.value
                if is_month_format(number_format):
                    value = xlrd.xldate_as_datetime(float(cell.value), book.datemode)
                yield (sheet.name, row_index, column_index), value, number_format

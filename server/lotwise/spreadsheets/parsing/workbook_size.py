"""Refuses a workbook whose size in memory is out of proportion to its size on disk."""

import re
from io import BytesIO
from zipfile import ZipFile

import xlrd
from xlsxwriter.utility import xl_cell_to_rowcol

from lotwise.spreadsheets.parsing import limits
from lotwise.spreadsheets.parsing.errors import SpreadsheetError

SHARED_STRINGS_PATH = "xl/sharedStrings.xml"
FILLED_CELL_PATTERN = re.compile(rb'\br="([A-Z]{1,3})([0-9]{1,9})"[^<>/]{0,80}><(?!/)')
SHARED_CELL_PATTERN = re.compile(rb'\bt="s"[^<>]{0,80}><v>([0-9]{1,9})<')


def check_xls_size(book: xlrd.Book) -> None:
    limits.check_cell_count(sum(sheet.nrows * sheet.ncols for sheet in book.sheets()))
    cells = (cell for sheet in book.sheets() for row in sheet.get_rows() for cell in row)
    limits.check_unpacked_size(
        sum(len(cell.value) for cell in cells if isinstance(cell.value, str))
    )


def check_xlsx_size(content: bytes) -> None:
    with ZipFile(BytesIO(content)) as archive:
        limits.check_unpacked_size(sum(member.file_size for member in archive.infolist()))
        if "xl/workbook.xml" not in archive.namelist():
            raise SpreadsheetError("spreadsheet_unreadable")
        sheet_paths = [path for path in archive.namelist() if path.startswith("xl/worksheets/")]
        limits.check_cell_count(sum(measure_area(archive.read(path)) for path in sheet_paths))
        limits.check_unpacked_size(measure_shared_text(archive, sheet_paths))


def measure_area(sheet_xml: bytes) -> int:
    """Return the number of cells that calamine allocates: all, up to the farthest value."""
    columns, row_numbers = {b"A"}, {b"1"}
    for cell in FILLED_CELL_PATTERN.finditer(sheet_xml):
        columns.add(cell[1])
        row_numbers.add(cell[2])
    last_column_index: int = max(xl_cell_to_rowcol(f"{name.decode()}1")[1] for name in columns)
    return (last_column_index + 1) * max(map(int, row_numbers))


def measure_shared_text(archive: ZipFile, sheet_paths: list[str]) -> int:
    """Return the bytes of text in the cells: calamine copies a shared string into each."""
    if SHARED_STRINGS_PATH not in archive.namelist():
        return 0
    lengths = [len(item) for item in archive.read(SHARED_STRINGS_PATH).split(b"</si>")]
    cells = (
        cell for path in sheet_paths for cell in SHARED_CELL_PATTERN.finditer(archive.read(path))
    )
    return sum(lengths[int(cell[1])] for cell in cells)

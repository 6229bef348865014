"""Reading of CSV, XLSX and XLS files into sheets of cells."""

import csv
import math
from collections.abc import Iterable, Iterator, Sequence
from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO, StringIO
from itertools import islice

from charset_normalizer import from_bytes
from python_calamine import (
    CalamineWorkbook,
    PasswordError,
    SheetTypeEnum,
    SheetVisibleEnum,
)
from xlrd.biffh import XLRDError

from lotwise.spreadsheets.parsing import limits
from lotwise.spreadsheets.parsing.cells import Cell, convert_cell
from lotwise.spreadsheets.parsing.display_formats import (
    CellAddress,
    open_xls,
    read_xls_displayed_cells,
    read_xlsx_displayed_cells,
)
from lotwise.spreadsheets.parsing.errors import SpreadsheetError
from lotwise.spreadsheets.parsing.headings import HEADER_SEARCH_ROW_COUNT, score_header
from lotwise.spreadsheets.parsing.workbook_size import check_xls_size, check_xlsx_size

ZIP_SIGNATURE = b"PK\x03\x04"
XLS_SIGNATURE = b"\xd0\xcf\x11\xe0"
# In order of preference: nearly all UTF-8 also decodes as Windows-1252, but not the reverse.
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
# The first wins a tie, so that a list of names is not split at its commas.
DELIMITERS = "\t;,|"


@dataclass(frozen=True, slots=True)
class SheetRow:
    # The one-based number that a spreadsheet program shows.
    number: int
    cells: list[Cell]

    def get_cell(self, index: int) -> Cell:
        return self.cells[index] if index < len(self.cells) else ""


@dataclass(frozen=True)
class Sheet:
    # None for a CSV file.
    name: str | None
    # The rows that have a value.
    rows: list[SheetRow]


def read_sheets(content: bytes) -> list[Sheet]:
    """Return the visible sheets that have a value. The format follows from the content."""
    limits.check_file_size(len(content))
    is_workbook = content.startswith((ZIP_SIGNATURE, XLS_SIGNATURE))
    sheets = read_workbook(content) if is_workbook else [read_csv(content)]
    if filled_sheets := [sheet for sheet in sheets if sheet.rows]:
        return filled_sheets
    raise SpreadsheetError("spreadsheet_empty")


def read_csv(content: bytes) -> Sheet:
    matches = from_bytes(content, cp_isolation=ENCODINGS, threshold=math.inf)
    if not matches:
        raise SpreadsheetError("spreadsheet_unreadable")
    text = str(min(matches, key=lambda match: ENCODINGS.index(match.encoding)))
    delimiter = max(DELIMITERS, key=lambda delimiter: score_delimiter(text, delimiter))
    return Sheet(name=None, rows=collect_rows(split_records(text, delimiter)))


def score_delimiter(text: str, delimiter: str) -> tuple[int, int]:
    best_score = (0, 0)
    with suppress(SpreadsheetError):
        for record in islice(filter(any, split_records(text, delimiter)), HEADER_SEARCH_ROW_COUNT):
            best_score = max(best_score, score_header(record[: limits.MAX_COLUMN_COUNT]))
    return best_score


def split_records(text: str, delimiter: str) -> Iterator[list[str]]:
    lines = StringIO(text, newline="")
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    record_count = 0
    try:
        for record in reader:
            record_count += 1
            yield record
    except csv.Error as error:
        raise SpreadsheetError("spreadsheet_unclosed_quote", row=record_count + 1) from error


def read_workbook(content: bytes) -> list[Sheet]:
    try:
        displayed_cells = inspect_workbook(content)
        with CalamineWorkbook.from_filelike(BytesIO(content)) as workbook:
            return [
                read_worksheet(workbook, sheet.name, displayed_cells)
                for sheet in workbook.sheets_metadata
                if sheet.typ == SheetTypeEnum.WorkSheet
                and sheet.visible == SheetVisibleEnum.Visible
            ]
    except SpreadsheetError:
        raise
    except PasswordError as error:
        raise SpreadsheetError("spreadsheet_password_protected") from error
    except Exception as error:
        # The readers report a damaged file with many built-in exception types.
        raise SpreadsheetError("spreadsheet_unreadable") from error
    except BaseException as error:
        # calamine panics on some damaged XLS files, with a class that cannot be imported.
        if type(error).__name__ == "PanicException":
            raise SpreadsheetError("spreadsheet_unreadable") from error
        raise


def inspect_workbook(content: bytes) -> dict[CellAddress, Cell]:
    """Check the workbook's size, and return the cells that their display format changes."""
    if content.startswith(ZIP_SIGNATURE):
        check_xlsx_size(content)
        return read_xlsx_displayed_cells(content)
    try:
        book = open_xls(content)
    except XLRDError:
        # calamine tells a password-protected workbook from a damaged one.
        return {}
    check_xls_size(book)
    return read_xls_displayed_cells(book)


def read_worksheet(
    workbook: CalamineWorkbook, name: str, displayed_cells: dict[CellAddress, Cell]
) -> Sheet:
    sheet = workbook.get_sheet_by_name(name, load_merged_cells=False)
    records = sheet.to_python(skip_empty_area=False, preserve_errors=True)
    for (sheet_name, row_index, column_index), cell in displayed_cells.items():
        if sheet_name == name:
            records[row_index][column_index] = cell
    return Sheet(name=name, rows=collect_rows(records))


def collect_rows(records: Iterable[Sequence[object]]) -> list[SheetRow]:
    rows: list[SheetRow] = []
    cell_count = 0
    for number, record in enumerate(records, start=1):
        cell_count += len(record) or 1
        limits.check_cell_count(cell_count)
        limits.check_column_count(len(record))
        cells = [convert_cell(value) for value in record]
        if cells.count("") < len(cells):
            rows.append(SheetRow(number, cells))
            limits.check_row_count(len(rows) - HEADER_SEARCH_ROW_COUNT)
    return rows

from lotwise.core.body_limit import MAX_FILE_BYTES
from lotwise.spreadsheets.parsing.errors import SpreadsheetError

BYTES_PER_MEGABYTE = 1024 * 1024
MAX_UNPACKED_MEGABYTES = 80
MAX_ROW_COUNT = 50_000
MAX_COLUMN_COUNT = 500
MAX_CELL_COUNT = 2_500_000


def check_file_size(byte_count: int) -> None:
    if byte_count > MAX_FILE_BYTES:
        raise SpreadsheetError("spreadsheet_too_large", limit=MAX_FILE_BYTES // BYTES_PER_MEGABYTE)


def check_unpacked_size(byte_count: int) -> None:
    if byte_count > MAX_UNPACKED_MEGABYTES * BYTES_PER_MEGABYTE:
        raise SpreadsheetError("spreadsheet_unpacked_too_large", limit=MAX_UNPACKED_MEGABYTES)


def check_row_count(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise SpreadsheetError("spreadsheet_too_many_rows", limit=MAX_ROW_COUNT)


def check_column_count(column_count: int) -> None:
    if column_count > MAX_COLUMN_COUNT:
        raise SpreadsheetError("spreadsheet_too_many_columns", limit=MAX_COLUMN_COUNT)


def check_cell_count(cell_count: int) -> None:
    if cell_count > MAX_CELL_COUNT:
        raise SpreadsheetError("spreadsheet_too_many_cells", limit=MAX_CELL_COUNT)

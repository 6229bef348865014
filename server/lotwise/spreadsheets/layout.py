"""Applies the user's choices, or the detected defaults, to an uploaded file."""

from itertools import islice
from typing import cast

from lotwise.spreadsheets.parsing.cells import quote_cell
from lotwise.spreadsheets.parsing.errors import SpreadsheetError
from lotwise.spreadsheets.parsing.headings import ImportField
from lotwise.spreadsheets.parsing.reading import Sheet, read_sheets
from lotwise.spreadsheets.parsing.rows import RowParser
from lotwise.spreadsheets.parsing.table import (
    ColumnMapping,
    Table,
    check_mapping,
    extract_table,
    find_product_sheets,
    get_sheet,
    propose_mapping,
)
from lotwise.spreadsheets.schemas import (
    ImportColumnResponse,
    ImportLayoutResponse,
    ImportOptions,
    TableOptions,
)

SAMPLE_COUNT = 3


def describe_layout(content: bytes, options: TableOptions) -> ImportLayoutResponse:
    sheets = read_sheets(content)
    sheet, *other_candidates = list_candidate_sheets(sheets, options)
    table = extract_table(sheet, has_headings=options.has_headings)
    fields = {index: field for field, index in propose_mapping(table).items()}
    return ImportLayoutResponse(
        sheet=sheet.name,
        sheets=[sheet.name for sheet in sheets if sheet.name],
        is_sheet_ambiguous=bool(other_candidates),
        row_count=len(table.rows),
        columns=[
            ImportColumnResponse(
                label=table.get_column_label(index),
                field=fields.get(index),
                samples=list_samples(table, index),
            )
            for index in range(len(table.headings))
        ],
    )


def create_row_parser(content: bytes, options: ImportOptions) -> RowParser:
    """Raise `SpreadsheetError` if the file is unreadable, or ambiguous under `options`."""
    candidates = list_candidate_sheets(read_sheets(content), options)
    if len(candidates) > 1:
        names = ", ".join(f'"{sheet.name}"' for sheet in candidates)
        raise SpreadsheetError("ambiguous_sheet", sheets=names)
    table = extract_table(candidates[0], has_headings=options.has_headings)
    mapping = propose_mapping(table) if options.columns is None else parse_columns(options.columns)
    check_mapping(table, mapping)
    return RowParser(
        table, mapping, date_order=options.date_order, decimal_separator=options.decimal_separator
    )


def list_candidate_sheets(sheets: list[Sheet], options: TableOptions) -> list[Sheet]:
    return [get_sheet(sheets, options.sheet)] if options.sheet else find_product_sheets(sheets)


def list_samples(table: Table, index: int) -> list[str]:
    values = islice(table.iterate_values(index), SAMPLE_COUNT)
    return [quote_cell(cell) for cell in values]


def parse_columns(columns: str) -> ColumnMapping:
    return {
        cast(ImportField, field): index for index, field in enumerate(columns.split(",")) if field
    }

"""Choice of the sheet and its header row, and the proposed column mapping."""

from collections.abc import Iterator
from dataclasses import dataclass

from xlsxwriter.utility import xl_col_to_name

from lotwise.spreadsheets.parsing import limits
from lotwise.spreadsheets.parsing.cells import Cell, fold_label, format_cell
from lotwise.spreadsheets.parsing.errors import SpreadsheetError
from lotwise.spreadsheets.parsing.headings import (
    FOLDED_HEADINGS,
    HEADER_SEARCH_ROW_COUNT,
    MAX_HEADING_LENGTH,
    UNIT_COUNT_FIELDS,
    ImportField,
    fold_headings,
    score_header,
)
from lotwise.spreadsheets.parsing.reading import Sheet, SheetRow

# The zero-based column index of each field.
ColumnMapping = dict[ImportField, int]

BARCODE_FIELDS = {count_field: field for field, count_field in UNIT_COUNT_FIELDS.items()}
BOOLEAN_LABELS = {"true", "false", "yes", "no", "si", "oui", "non", "verdadero", "falso"}
TOTAL_LABELS = {"total", "totals", "subtotal", "grandtotal", "totales", "totalgeneral", "totaux"}


@dataclass(frozen=True)
class Table:
    sheet_name: str | None
    # One for each column, and empty if the column has no heading.
    headings: list[str]
    rows: list[SheetRow]

    def get_column_label(self, index: int) -> str:
        """Return the column's heading, or its letter if it has none."""
        return self.headings[index] or xl_col_to_name(index)

    def iterate_values(self, index: int) -> Iterator[Cell]:
        return (cell for row in self.rows if (cell := row.get_cell(index)) != "")


def find_product_sheets(sheets: list[Sheet]) -> list[Sheet]:
    """Return the sheets that may hold the products, the most likely first."""
    scores = {sheet.name: score_header(find_header(sheet).cells)[0] for sheet in sheets}
    ranked = sorted(sheets, key=lambda sheet: (len(sheet.rows) == 1, -scores[sheet.name]))
    best, *others = ranked
    return [best] + [
        sheet
        for sheet in others
        if len(sheet.rows) > 1 and 2 * scores[sheet.name] > scores[best.name]
    ]


def get_sheet(sheets: list[Sheet], name: str) -> Sheet:
    for sheet in sheets:
        if sheet.name == name:
            return sheet
    raise SpreadsheetError("spreadsheet_sheet_not_found", sheet=name)


def extract_table(sheet: Sheet, *, has_headings: bool = True) -> Table:
    """Return the rows below the header, without totals and repetitions of the header."""
    if has_headings:
        header = find_header(sheet)
    else:
        header = SheetRow(0, [""] * max(len(row.cells) for row in sheet.rows))
    rows = [
        row
        for row in sheet.rows
        if row.number > header.number and row.cells != header.cells and not is_total_row(row)
    ]
    if not rows:
        raise SpreadsheetError("spreadsheet_empty")
    limits.check_row_count(len(rows))
    headings = [format_cell(cell)[:MAX_HEADING_LENGTH] for cell in header.cells]
    return Table(sheet_name=sheet.name, headings=headings, rows=rows)


def propose_mapping(table: Table) -> ColumnMapping:
    """Match headings to fields. A column with values is preferred to an empty one."""
    unmapped_headings = dict(enumerate(fold_headings(table.headings)))
    mapping: ColumnMapping = {}
    for field, known_headings in FOLDED_HEADINGS.items():
        if field in BARCODE_FIELDS and BARCODE_FIELDS[field] not in mapping:
            continue
        candidates = [
            (is_empty_column(table, index), known_headings.index(heading), index)
            for index, heading in unmapped_headings.items()
            if heading in known_headings and not is_boolean_column(table, index)
        ]
        if candidates:
            *_, mapping[field] = min(candidates)
            del unmapped_headings[mapping[field]]
    return mapping


def check_mapping(table: Table, mapping: ColumnMapping) -> None:
    if "name" not in mapping:
        headings = ", ".join(filter(None, table.headings[:10]))
        raise SpreadsheetError("spreadsheet_name_column_missing", headings=headings)
    column_count, last_index = len(table.headings), max(mapping.values())
    if last_index >= column_count:
        raise SpreadsheetError("spreadsheet_column_not_found", limit=column_count, index=last_index)


def find_header(sheet: Sheet) -> SheetRow:
    return max(sheet.rows[:HEADER_SEARCH_ROW_COUNT], key=lambda row: score_header(row.cells))


def is_total_row(row: SheetRow) -> bool:
    """Return whether the row holds a label such as "Total", and otherwise only numbers."""
    labels = (cell for cell in row.cells if isinstance(cell, str) and any(map(str.isalpha, cell)))
    return fold_label(next(labels, "")) in TOTAL_LABELS and next(labels, None) is None


def is_empty_column(table: Table, index: int) -> bool:
    return next(table.iterate_values(index), None) is None


def is_boolean_column(table: Table, index: int) -> bool:
    """Catalogs have flags named "Lot" or "Expiration date" that say whether a product has one."""
    return not is_empty_column(table, index) and all(
        fold_label(format_cell(cell)) in BOOLEAN_LABELS for cell in table.iterate_values(index)
    )

from typing import Annotated, get_args

from pydantic import AfterValidator, BaseModel, Field

from lotwise.core.schemas import ResponseModel
from lotwise.spreadsheets.parsing.dates import DateOrder
from lotwise.spreadsheets.parsing.headings import ImportField
from lotwise.spreadsheets.parsing.numbers import DecimalSeparator

MAX_LISTED_ERROR_COUNT = 1000
COLUMNS_DESCRIPTION = (
    "The field of each column from A on, empty to ignore a column: `sku,name,,quantity`. "
    "Default: taken from the headings."
)


def validate_columns(columns: str) -> str:
    fields = [field for field in columns.split(",") if field]
    if not set(fields) <= set(get_args(ImportField)):
        raise ValueError(f"must list only the fields {', '.join(get_args(ImportField))}")
    if len(set(fields)) < len(fields):
        raise ValueError("must not list a field twice")
    return columns


class TableOptions(BaseModel):
    sheet: str | None = Field(None, max_length=100, description="Default: the product sheet.")
    has_headings: bool = True


class ImportOptions(TableOptions):
    columns: Annotated[str, AfterValidator(validate_columns)] | None = Field(
        None, max_length=1000, description=COLUMNS_DESCRIPTION
    )
    date_order: DateOrder | None = None
    decimal_separator: DecimalSeparator | None = None
    skip_invalid_rows: bool = False
    dry_run: bool = False


class ImportColumnResponse(ResponseModel):
    # The heading, or the column's letter if it has none.
    label: str
    field: ImportField | None
    samples: list[str]


class ImportLayoutResponse(ResponseModel):
    sheet: str | None
    sheets: list[str]
    # True if the choice of `sheet` is a guess among several sheets that hold products.
    is_sheet_ambiguous: bool
    row_count: int
    columns: list[ImportColumnResponse]


class ImportRowErrorResponse(ResponseModel):
    row: int
    column: str | None
    code: str
    detail: str
    params: dict[str, str]


class ImportResponse(ResponseModel):
    created_count: int
    updated_count: int
    unchanged_count: int
    created_supplier_count: int
    # Rows whose quantity becomes opening stock, and how many of those have expired.
    lot_count: int
    expired_lot_count: int
    # Rows whose quantity is not added, because their product already has movements.
    ignored_lot_count: int
    invalid_row_count: int
    error_count: int
    errors: list[ImportRowErrorResponse] = Field(
        description=f"The first {MAX_LISTED_ERROR_COUNT} errors."
    )

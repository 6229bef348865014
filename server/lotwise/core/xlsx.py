"""XLSX downloads. Text is always written as text, never as a formula, number or link."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from io import BytesIO
from typing import Any, Literal
from urllib.parse import quote

from fastapi import Response
from xlsxwriter import Workbook
from xlsxwriter.worksheet import Worksheet

XlsxValue = str | Decimal | date | datetime | None
ColumnType = Literal["text", "number", "date", "datetime"]

NUMBER_FORMATS: dict[ColumnType, str] = {
    "text": "@",
    "number": "General",
    "date": "yyyy-mm-dd",
    "datetime": "yyyy-mm-dd hh:mm",
}
HEADING_FORMAT = {"bold": True, "font_color": "#FFFFFF", "bg_color": "#0A7EA4"}


@dataclass(frozen=True)
class XlsxColumn:
    heading: str
    type: ColumnType = "text"
    width: int = 18


class XlsxResponse(Response):
    media_type = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

    def __init__(self, content: bytes, *, file_name: str, status_code: int = 200) -> None:
        disposition = f"attachment; filename*=UTF-8''{quote(file_name, safe='')}"
        super().__init__(content, status_code, {"Content-Disposition": disposition})


# For a route's decorator. With `response_class=XlsxResponse`, the OpenAPI file would describe the
# route's errors as workbooks too.
XLSX_ROUTE_OPTIONS: dict[str, Any] = {
    "response_class": Response,
    "responses": {200: {"content": {XlsxResponse.media_type: {}}}},
}


def write_workbook(
    *, sheet_name: str, columns: Sequence[XlsxColumn], rows: Iterable[Sequence[XlsxValue]]
) -> bytes:
    """Return a workbook with one sheet. A datetime is written as its own time zone's local time."""
    output = BytesIO()
    with Workbook(output, {"constant_memory": True, "remove_timezone": True}) as workbook:
        sheet = workbook.add_worksheet(sheet_name)
        heading_format = workbook.add_format(HEADING_FORMAT)
        for index, column in enumerate(columns):
            column_format = workbook.add_format({"num_format": NUMBER_FORMATS[column.type]})
            sheet.set_column(index, index, column.width, column_format)
            sheet.write_string(0, index, column.heading, heading_format)
        sheet.freeze_panes(1, 0)
        for row_index, row in enumerate(rows, start=1):
            for column_index, value in enumerate(row):
                write_cell(sheet, row_index, column_index, value)
    return output.getvalue()


def write_cell(sheet: Worksheet, row_index: int, column_index: int, value: XlsxValue) -> None:
    if isinstance(value, Decimal):
        sheet.write_number(row_index, column_index, value)
    elif isinstance(value, date):
        sheet.write_datetime(row_index, column_index, value)
    elif value and value.startswith("<r>"):
        # XlsxWriter copies a string in <r> tags into the XML unescaped, but escapes fragments.
        sheet.write_rich_string(row_index, column_index, "<", "r", value[2:])
    elif value:
        sheet.write_string(row_index, column_index, value)

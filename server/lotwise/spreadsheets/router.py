from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Query, UploadFile

from lotwise.auth.dependencies import ManagerContext, StaffContext
from lotwise.core.dependencies import AppDatabase
from lotwise.core.schemas import CalendarDate
from lotwise.core.xlsx import XLSX_ROUTE_OPTIONS, XlsxResponse
from lotwise.idempotency.dependencies import Idempotency
from lotwise.models.user import Language
from lotwise.spreadsheets import layout, movement_export, service, stock_export
from lotwise.spreadsheets.schemas import (
    ImportLayoutResponse,
    ImportOptions,
    ImportResponse,
    TableOptions,
)
from lotwise.spreadsheets.statistics import refresh_statistics

router = APIRouter(tags=["spreadsheets"])


@router.post("/imports/products/layout")
def describe_import_layout(
    file: UploadFile, options: Annotated[TableOptions, Query()], context: ManagerContext
) -> ImportLayoutResponse:
    """Propose the sheet and the field of each column. Writes nothing."""
    return layout.describe_layout(file.file.read(), options)


@router.post("/imports/products")
def import_products(
    background_tasks: BackgroundTasks,
    file: UploadFile,
    options: Annotated[ImportOptions, Query()],
    context: ManagerContext,
    database: AppDatabase,
    idempotency: Idempotency,
) -> ImportResponse:
    """Import a CSV, XLSX or XLS file in one transaction.

    Without `dry_run` or `skip_invalid_rows`, a row error answers 422 with `params.errors`.
    """
    report = idempotency.run_once(
        ImportResponse, lambda: service.import_products(context, file.file.read(), options)
    )
    background_tasks.add_task(refresh_statistics, database, options, report)
    return report


@router.get("/exports/stock", **XLSX_ROUTE_OPTIONS)
def export_stock(context: StaffContext, language: Language | None = None) -> XlsxResponse:
    content = stock_export.export_stock(context.session, language or context.user.language)
    return XlsxResponse(content, file_name=f"stock-{context.today}.xlsx")


@router.get("/exports/movements", **XLSX_ROUTE_OPTIONS)
def export_movements(
    start_date: CalendarDate,
    end_date: CalendarDate,
    context: StaffContext,
    language: Language | None = None,
) -> XlsxResponse:
    content = movement_export.export_movements(
        context,
        start_date=start_date,
        end_date=end_date,
        language=language or context.user.language,
    )
    return XlsxResponse(content, file_name=f"movements-{start_date}-{end_date}.xlsx")


@router.get("/exports/template", **XLSX_ROUTE_OPTIONS)
def export_template(context: StaffContext, language: Language | None = None) -> XlsxResponse:
    content = stock_export.export_template(language or context.user.language)
    return XlsxResponse(content, file_name="template.xlsx")

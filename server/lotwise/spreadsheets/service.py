"""The product import: validate, plan, then write."""

from collections.abc import Sequence

from psycopg.errors import ForeignKeyViolation, UniqueViolation
from sqlalchemy.exc import IntegrityError

from lotwise.auth.context import CenterContext
from lotwise.core.errors import InvalidInputError
from lotwise.core.rows import acquire_advisory_lock
from lotwise.core.text import normalize_search_text
from lotwise.spreadsheets import storage
from lotwise.spreadsheets.catalog import load_stored_products, load_supplier_ids
from lotwise.spreadsheets.layout import create_row_parser
from lotwise.spreadsheets.locking import build_import_conflict_error, lock_planned_products
from lotwise.spreadsheets.parsing.errors import InvalidValueError, RowError, describe_row_error
from lotwise.spreadsheets.planning import ImportPlan, PlannedProduct
from lotwise.spreadsheets.schemas import (
    MAX_LISTED_ERROR_COUNT,
    ImportOptions,
    ImportResponse,
    ImportRowErrorResponse,
)


class InvalidRowsError(InvalidInputError):
    def __init__(self, report: ImportResponse) -> None:
        first = report.errors[0]
        super().__init__(
            "spreadsheet_has_errors",
            f"Nothing was imported. {describe_row_error(first.row, first.column, first.detail)}",
            error_count=report.error_count,
            errors=report.errors,
        )
        self.report = report


def import_products(
    context: CenterContext,
    content: bytes,
    options: ImportOptions,
    report_progress: storage.ProgressCallback = lambda ratio: None,
) -> ImportResponse:
    plan, errors = plan_import(context, content, options)
    supplier_ids = load_supplier_ids(context.session)
    new_supplier_names = list_new_supplier_names(plan.products, known_keys=set(supplier_ids))
    report = build_report(context, plan, errors, len(new_supplier_names))
    if options.dry_run:
        return report
    if errors and not options.skip_invalid_rows:
        raise InvalidRowsError(report)

    written_products = [product for product in plan.products if product.is_written]
    lock_planned_products(context, written_products)
    try:
        supplier_ids |= storage.create_suppliers(context, new_supplier_names)
        storage.write_products(context, written_products, supplier_ids, report_progress)
    except IntegrityError as error:
        if not isinstance(error.orig, UniqueViolation | ForeignKeyViolation):
            raise
        raise build_import_conflict_error() from error
    return report


def plan_import(
    context: CenterContext, content: bytes, options: ImportOptions
) -> tuple[ImportPlan, list[RowError]]:
    parser = create_row_parser(content, options)
    rows = list(parser.iterate_valid_rows())
    if not options.dry_run:
        # One import at a time, so that two cannot create the same supplier or product.
        acquire_advisory_lock(context.session, f"import {context.user.organization_id}")
    plan = ImportPlan(load_stored_products(context.session))
    for row in rows:
        try:
            plan.add_row(row)
        except InvalidValueError as error:
            parser.add_error(row.source, error.field, error)
    return plan, sorted(parser.errors, key=lambda error: error.row)


def list_new_supplier_names(products: Sequence[PlannedProduct], known_keys: set[str]) -> list[str]:
    names: dict[str, str] = {}
    for name in dict.fromkeys(product.values.supplier for product in products):
        if name and (key := normalize_search_text(name)) not in known_keys:
            names.setdefault(key, name)
    return list(names.values())


def build_report(
    context: CenterContext, plan: ImportPlan, errors: list[RowError], created_supplier_count: int
) -> ImportResponse:
    products, today = plan.products, context.today
    lots = [lot for product in products for lot in product.opening_lots]
    return ImportResponse(
        created_count=sum(product.is_created for product in products),
        updated_count=sum(product.is_updated for product in products),
        unchanged_count=sum(product.values == product.stored_values for product in products),
        created_supplier_count=created_supplier_count,
        lot_count=len(lots),
        expired_lot_count=sum(lot.expiry_date < today for lot in lots if lot.expiry_date),
        ignored_lot_count=plan.ignored_lot_count,
        invalid_row_count=len({error.row for error in errors}),
        error_count=len(errors),
        errors=[
            ImportRowErrorResponse.model_validate(error)
            for error in errors[:MAX_LISTED_ERROR_COUNT]
        ],
    )

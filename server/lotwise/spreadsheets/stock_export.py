"""Stock by batch, in the layout that the import reads."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from itertools import chain, zip_longest
from uuid import UUID

from sqlmodel import Session, col, select

from lotwise.core.xlsx import XlsxValue, write_workbook
from lotwise.models.export_texts import build_columns, get_label
from lotwise.models.stock import IS_IN_STOCK, Batch
from lotwise.models.user import Language
from lotwise.spreadsheets.catalog import load_product_values
from lotwise.spreadsheets.parsing.headings import UNIT_COUNT_FIELDS
from lotwise.spreadsheets.planning import PRODUCT_FIELDS, ProductValues

BATCH_FIELDS = ["quantity", "lot", "expiry_date"]
BARCODE_FIELDS = list(chain.from_iterable(UNIT_COUNT_FIELDS.items()))


def export_stock(session: Session, language: Language) -> bytes:
    batches: defaultdict[UUID, list[Sequence[XlsxValue]]] = defaultdict(list)
    for product_id, quantity, lot, expiry_date in session.exec(
        select(col(Batch.product_id), col(Batch.quantity), col(Batch.lot), col(Batch.expiry_date))
        .where(IS_IN_STOCK)
        .order_by(col(Batch.expiry_date), col(Batch.received_at), col(Batch.id))
    ):
        batches[product_id].append([quantity, lot, expiry_date])
    rows = (
        row
        for product_id, product in load_product_values(session).items()
        for row in build_product_rows(product, batches[product_id])
    )
    return write_stock_workbook(rows, language)


def export_template(language: Language) -> bytes:
    return write_stock_workbook([], language)


def build_product_rows(
    product: ProductValues, batches: list[Sequence[XlsxValue]]
) -> Iterator[list[XlsxValue]]:
    """Yield a row for each batch. Barcodes that do not fit the first row continue on the next."""
    product_cells = [getattr(product, field) for field in PRODUCT_FIELDS]
    barcode_cells: list[XlsxValue] = list(chain.from_iterable(product.barcodes.items()))
    barcode_rows = [
        barcode_cells[start : start + len(BARCODE_FIELDS)]
        for start in range(0, len(barcode_cells), len(BARCODE_FIELDS))
    ]
    for batch_row, barcode_row in zip_longest(batches, barcode_rows or [[]]):
        yield [*product_cells, *(batch_row or [None] * len(BATCH_FIELDS)), *(barcode_row or [])]


def write_stock_workbook(rows: Iterable[Sequence[XlsxValue]], language: Language) -> bytes:
    return write_workbook(
        sheet_name=get_label("stock", language),
        columns=build_columns([*PRODUCT_FIELDS, *BATCH_FIELDS, *BARCODE_FIELDS], language),
        rows=rows,
    )

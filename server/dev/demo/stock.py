"""Seeds suppliers, products and their history. Lumen Aesthetics stays empty."""

from dataclasses import replace
from datetime import timedelta
from random import Random
from uuid import UUID

from dev.demo.catalog import SUPPLIERS, CatalogRow, read_catalog
from dev.demo.history import HISTORY_DAYS, SimulatedEntry, simulate_history
from dev.demo.organization import Demo, get_email
from lotwise.auth.context import CenterContext, CurrentUser
from lotwise.auth.users import get_user_by_email
from lotwise.core.clock import get_start_of_day, get_utc_now
from lotwise.core.text import normalize_search_text
from lotwise.models.supplier import Supplier
from lotwise.products.schemas import ProductCreateRequest
from lotwise.products.service import create_product
from lotwise.stock.batches import load_batches
from lotwise.stock.fefo import allocate_fefo
from lotwise.stock.posting import NewBatch, StockChange, post_operation


def seed_stock(demo: Demo) -> None:
    seed_suppliers(demo)
    random = Random(1)
    for center_key in ("riverside", "northgate"):
        with demo.open_context(center_key, days_ago=HISTORY_DAYS + 1) as context:
            staff = get_user_by_email(demo.database, get_email("staff"))
            exit_user = staff if center_key == "riverside" else context.user
            for row in read_catalog(center_key):
                if center_key == "northgate":
                    row = vary_stock(row, random)
                product_id = seed_product(demo, context, row)
                demo.product_ids[center_key, row.sku] = product_id
                seed_history(context, exit_user, product_id, row, random)


def seed_suppliers(demo: Demo) -> None:
    with demo.open_context("riverside") as context:
        for name, tax_id, email, phone in SUPPLIERS:
            supplier = Supplier(
                organization_id=demo.organization_id,
                name=name,
                search_text=normalize_search_text(name),
                tax_id=tax_id,
                email=email,
                phone=phone,
            )
            context.session.add(supplier)
            demo.supplier_ids[name] = supplier.id


def vary_stock(row: CatalogRow, random: Random) -> CatalogRow:
    quantity = random.randint(int(row.min_level) - 1, int(row.max_level))
    return CatalogRow(**row.model_dump() | {"quantity": quantity, "days_to_first_expiry": None})


def seed_product(demo: Demo, context: CenterContext, row: CatalogRow) -> UUID:
    request = ProductCreateRequest(
        **row.model_dump(include=set(ProductCreateRequest.model_fields)),
        supplier_id=demo.supplier_ids[row.supplier],
        supplier_sku=row.barcode[6:12],
    )
    return create_product(context, request).id


def seed_history(
    context: CenterContext,
    exit_user: CurrentUser,
    product_id: UUID,
    row: CatalogRow,
    random: Random,
) -> None:
    now = get_utc_now()
    today = replace(context, now=now).today
    for event in simulate_history(row, today, random):
        day_start = get_start_of_day(today - timedelta(event.days_ago), context.center.time_zone)
        if isinstance(event, SimulatedEntry):
            user, hour = context.user, random.uniform(8, 9)
            batch = NewBatch(event.lot, event.expiry_date)
            changes = [
                StockChange(
                    product_id=product_id, batch=batch, quantity=event.quantity, type="entry"
                )
            ]
        else:
            user, hour = exit_user, random.uniform(9, 19)
            changes = [
                StockChange(
                    product_id=product_id,
                    batch=taken.batch.id,
                    quantity=-taken.quantity,
                    type="exit",
                )
                for taken in allocate_fefo(load_batches(context, [product_id]), event.quantity)
            ]
        event_time = min(now, day_start + timedelta(hours=hour))
        post_operation(replace(context, user=user, now=event_time), changes, notify=False)

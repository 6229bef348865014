"""Seeds stock that may expire unused, transfers in each status, and a recalled lot."""

from datetime import timedelta
from decimal import Decimal

from dev.demo.organization import Demo
from lotwise.products.schemas import ProductCreateRequest
from lotwise.products.service import create_product
from lotwise.recalls.opening import create_recall
from lotwise.recalls.schemas import RecallRequest
from lotwise.stock.entries import record_entry
from lotwise.stock.exits import record_exit
from lotwise.stock.schemas import EntryRequest, ExitRequest
from lotwise.transfers.receiving import confirm_transfer
from lotwise.transfers.schemas import (
    TransferConfirmationRequest,
    TransferLineRequest,
    TransferRequest,
    TransferResponse,
)
from lotwise.transfers.sending import send_transfer

RECEIPT_DAYS_AGO = 84
RECALLED_LOT = "H2291"

DRESSING = ProductCreateRequest(
    name="Hydrocolloid dressing 10 × 10 cm",
    sku="HYD-10",
    barcode="8437719900017",
    unit="unit",
    min_level=Decimal(5),
    max_level=Decimal(60),
)
FLUSH = ProductCreateRequest(
    name="Heparin flush 5 ml", sku="HEP-5", barcode="8437719900024", unit="syringe"
)
TEST_STRIPS = ProductCreateRequest(
    name="Ketone test strips", sku="KET-50", barcode="8437719900031", unit="box"
)


def seed_across_centers(demo: Demo) -> None:
    seed_stock_at_risk(demo)
    seed_recall(demo)
    seed_transfers(demo)


def seed_stock_at_risk(demo: Demo) -> None:
    """Riverside uses too few dressings for its stock, and Northgate is about to run out."""
    seed_lot(demo, "riverside", DRESSING, "D7730", quantity=48, weekly_usage=1, days_to_expiry=48)
    seed_lot(demo, "northgate", DRESSING, "D8104", quantity=92, weekly_usage=7, days_to_expiry=300)


def seed_recall(demo: Demo) -> None:
    seed_lot(
        demo, "riverside", FLUSH, RECALLED_LOT, quantity=20, weekly_usage=1, days_to_expiry=400
    )
    seed_lot(
        demo, "northgate", FLUSH, RECALLED_LOT, quantity=50, weekly_usage=3, days_to_expiry=400
    )
    with demo.open_context("riverside", days_ago=2) as context:
        request = RecallRequest(
            product_id=demo.product_ids["riverside", FLUSH.sku],
            lot=RECALLED_LOT,
            comment="Manufacturer’s safety notice: particles found in some syringes.",
        )
        create_recall(context, request)


def seed_transfers(demo: Demo) -> None:
    """Riverside has yet to confirm the second transfer, and lacks one of its products."""
    transfer = send_demo_transfer(demo, "riverside", "northgate", {DRESSING.sku: 2}, days_ago=1.5)
    with demo.open_context("northgate", days_ago=1) as context:
        confirm_transfer(context, transfer.id, TransferConfirmationRequest())

    seed_lot(
        demo, "northgate", TEST_STRIPS, "K5518", quantity=30, weekly_usage=1, days_to_expiry=500
    )
    send_demo_transfer(
        demo, "northgate", "riverside", {"GLV-L": 2, TEST_STRIPS.sku: 3}, days_ago=0.1
    )


def seed_lot(
    demo: Demo,
    center_key: str,
    product: ProductCreateRequest,
    lot: str,
    *,
    quantity: int,
    weekly_usage: int,
    days_to_expiry: int,
) -> None:
    """Create `product` with one receipt and an exit every week since."""
    with demo.open_context(center_key, days_ago=RECEIPT_DAYS_AGO) as context:
        product_id = create_product(context, product).id
        expiry_date = context.today + timedelta(days=RECEIPT_DAYS_AGO + days_to_expiry)
        entry = EntryRequest(
            product_id=product_id, quantity=Decimal(quantity), lot=lot, expiry_date=expiry_date
        )
        record_entry(context, entry)
    demo.product_ids[center_key, product.sku] = product_id

    for days_ago in range(RECEIPT_DAYS_AGO - 3, 0, -7):
        with demo.open_context(center_key, days_ago=days_ago) as context:
            record_exit(context, ExitRequest(product_id=product_id, quantity=Decimal(weekly_usage)))


def send_demo_transfer(
    demo: Demo,
    source_key: str,
    destination_key: str,
    quantities: dict[str, int],
    *,
    days_ago: float,
) -> TransferResponse:
    """`quantities` is keyed by SKU."""
    lines = [
        TransferLineRequest(
            product_id=demo.product_ids[source_key, sku], quantity=Decimal(quantity)
        )
        for sku, quantity in quantities.items()
    ]
    request = TransferRequest(destination_center_id=demo.center_ids[destination_key], lines=lines)
    with demo.open_context(source_key, days_ago=days_ago) as context:
        return send_transfer(context, request)

"""The demo suppliers, and the products of catalog.csv."""

import csv
from decimal import Decimal
from pathlib import Path

from pydantic import BaseModel

CATALOG_PATH = Path(__file__).with_name("catalog.csv")

SUPPLIERS = [
    ("Norte Dental Supply", "B48210937", "orders@nortedental.example", "+34 944 550 118"),
    ("Meditrade Wholesale", "A28774105", "sales@meditrade.example", "+34 915 550 742"),
    ("SteriLine", "B61509284", "hello@steriline.example", "+34 932 550 306"),
    ("Dermapharm Iberia", "B46932751", "", "+34 963 550 921"),
]


class CatalogRow(BaseModel):
    name: str
    sku: str
    barcode: str
    unit: str
    min_level: Decimal
    max_level: Decimal
    pack_size: Decimal | None = None
    supplier: str
    # Today's stock in Riverside Dental.
    quantity: Decimal
    weekly_usage: float
    days_to_first_expiry: int | None = None
    centers: str


def read_catalog(center_key: str) -> list[CatalogRow]:
    with CATALOG_PATH.open(encoding="utf-8") as file:
        rows = [
            CatalogRow.model_validate({name: value for name, value in record.items() if value})
            for record in csv.DictReader(file)
        ]
    return [row for row in rows if center_key in row.centers.split()]

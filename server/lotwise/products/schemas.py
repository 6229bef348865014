from datetime import date, datetime
from decimal import Decimal
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AwareDatetime, Field, StringConstraints, computed_field, model_validator

from lotwise.barcodes import BarcodeFormat
from lotwise.core.quantities import NonNegativeQuantity, PositiveQuantity, Quantity
from lotwise.core.schemas import (
    Name,
    OptionalText,
    RequestModel,
    ResponseModel,
    ScannedCode,
    Storable,
)

MAX_BARCODE_COUNT = 20

ProductFilter = Literal["below_min", "above_max", "expiring"]

Unit = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=30), Storable
]
OptionalCode = Annotated[str, StringConstraints(max_length=1000), Storable] | None


class BarcodeRequest(RequestModel):
    code: ScannedCode
    unit_count: PositiveQuantity = Decimal(1)


class ProductFields(RequestModel):
    sku: OptionalText = Field(default="", description="A blank SKU is generated.")
    barcode: OptionalCode = Field(default=None, description="Sets only the first barcode.")
    barcodes: list[BarcodeRequest] = Field(
        default=[], max_length=MAX_BARCODE_COUNT, description="Replaces all barcodes."
    )
    unit: Unit = "unit"
    min_level: NonNegativeQuantity = Decimal(0)
    max_level: PositiveQuantity | None = None
    pack_size: PositiveQuantity | None = None
    supplier_id: UUID | None = None
    supplier_sku: OptionalText = ""

    @model_validator(mode="after")
    def reject_both_barcode_fields(self) -> Self:
        if self.barcode and self.barcodes:
            raise ValueError("must have either barcode or barcodes, got both")
        return self


class ProductCreateRequest(ProductFields):
    name: Name


class ProductUpdateRequest(ProductFields):
    """An omitted field keeps its value."""

    name: Name = ""
    expected_updated_at: AwareDatetime | None = Field(
        default=None, description="The `updated_at` that was edited; a newer one gives 409."
    )


class BarcodeResponse(ResponseModel):
    code: str
    unit_count: Quantity


class ProductResponse(ResponseModel):
    id: UUID
    center_id: UUID
    name: str
    sku: str
    unit: str
    barcodes: list[BarcodeResponse]
    min_level: Quantity
    max_level: Quantity | None
    pack_size: Quantity | None
    supplier_id: UUID | None
    supplier_name: str | None
    supplier_sku: str
    total_quantity: Quantity = Field(description="Includes `expired_quantity`.")
    expired_quantity: Quantity
    on_order_quantity: Quantity
    next_expiry_date: date | None = Field(description="The earliest in stock, even if past.")
    is_below_min: bool
    is_above_max: bool
    is_expiring: bool
    has_movements: bool
    updated_at: datetime

    @computed_field  # type: ignore[prop-decorator]
    @property
    def barcode(self) -> str | None:
        return self.barcodes[0].code if self.barcodes else None


class ProductCountsResponse(ResponseModel):
    all: int
    below_min: int
    above_max: int
    expiring: int


class ScanResponse(ResponseModel):
    format: BarcodeFormat
    product_code: str | None
    lot: str | None
    expiry_date: date | None
    serial_number: str | None
    quantity: Quantity | None
    is_lot_ambiguous: bool


class DocumentReference(ResponseModel):
    id: UUID
    number: str


class OpenDocumentsResponse(ResponseModel):
    """The oldest documents through which a delivery of the product is expected."""

    pending_note: DocumentReference | None
    open_order: DocumentReference | None


class ScannedProductResponse(ProductResponse, OpenDocumentsResponse):
    scan: ScanResponse
    unit_count: Quantity = Field(description="Of the scanned barcode; prefills an exit.")
    entry_quantity: Quantity = Field(description="Prefills an entry.")
    recall_id: UUID | None = Field(description="The active recall of the scanned lot.")

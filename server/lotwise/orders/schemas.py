from collections.abc import Sequence
from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, BaseModel, Field

from lotwise.core.quantities import PositiveQuantity, Quantity
from lotwise.core.schemas import MAX_LINE_COUNT, RequestModel, ResponseModel
from lotwise.models.delivery_note import DeliveryNoteStatus
from lotwise.models.order import EmailStatus, OrderStatus

OrderFilter = Literal[OrderStatus, "open"]


class OrderLineRequest(RequestModel):
    product_id: UUID
    quantity: PositiveQuantity


def reject_repeated_products(lines: list[OrderLineRequest]) -> list[OrderLineRequest]:
    if len({line.product_id for line in lines}) < len(lines):
        raise ValueError("must not hold the same product_id twice")
    return lines


OrderLines = Annotated[
    list[OrderLineRequest],
    Field(max_length=MAX_LINE_COUNT),
    AfterValidator(reject_repeated_products),
]


class OrderCreateRequest(RequestModel):
    supplier_id: UUID
    lines: OrderLines = Field(default_factory=list)


class OrderUpdateRequest(RequestModel):
    """An omitted field keeps its value; `lines` replaces all lines."""

    supplier_id: UUID | None = None
    lines: OrderLines | None = None
    expected_updated_at: AwareDatetime | None = None


class OrderSendRequest(RequestModel):
    send_email: bool = True
    expected_updated_at: AwareDatetime | None = None


class AddProductRequest(OrderLineRequest):
    """`supplier_id` defaults to the product's preferred supplier."""

    supplier_id: UUID | None = None


class OrderFilters(BaseModel):
    status: OrderFilter | None = None
    supplier_id: UUID | None = None
    product_id: UUID | None = None


class OrderLineResponse(ResponseModel):
    id: UUID
    product_id: UUID
    product_name: str
    unit: str
    quantity: Quantity
    received_quantity: Quantity
    outstanding_quantity: Quantity


class OrderResponse(ResponseModel):
    id: UUID
    center_id: UUID
    number: str
    status: OrderStatus
    is_open: bool
    supplier_id: UUID
    supplier_name: str
    email_status: EmailStatus | None
    created_by: UUID
    created_at: datetime
    updated_at: datetime
    sent_at: datetime | None
    closed_at: datetime | None
    lines: Sequence[OrderLineResponse]


class ProductSupplyResponse(ResponseModel):
    """What a buyer needs to know about a product to choose a quantity."""

    product_id: UUID
    product_name: str
    unit: str
    pack_size: Quantity | None
    max_level: Quantity | None
    total_quantity: Quantity
    on_order_quantity: Quantity
    preferred_supplier_id: UUID | None


class SuggestionResponse(ProductSupplyResponse):
    quantity: Quantity
    draft_quantity: Quantity


class OrderDetailLineResponse(OrderLineResponse, ProductSupplyResponse):
    pass


class OrderNoteResponse(ResponseModel):
    id: UUID
    note_number: str
    note_date: date
    status: DeliveryNoteStatus


class OrderDetailResponse(OrderResponse):
    supplier_email: str
    supplier_phone: str
    email_recipient: str | None
    is_email_configured: bool
    lines: Sequence[OrderDetailLineResponse]
    delivery_notes: list[OrderNoteResponse]


class DraftsBySupplierResponse(ResponseModel):
    order_ids: list[UUID] = Field(description="The drafts that were created or extended.")
    unassigned_product_count: int = Field(
        description="Products that still need ordering and have no preferred supplier."
    )

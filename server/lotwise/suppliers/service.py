"""Suppliers belong to the organization, so all of its centers share them."""

from uuid import UUID

from sqlalchemy import tuple_
from sqlalchemy.exc import IntegrityError
from sqlmodel import col, select

from lotwise.auth.context import CenterContext
from lotwise.core.errors import ConflictError, NotFoundError
from lotwise.core.pagination import Page, PageRequest
from lotwise.core.text import normalize_search_text
from lotwise.models.organization import Center
from lotwise.models.supplier import Supplier
from lotwise.notifications.events import queue_live_event
from lotwise.suppliers.schemas import SupplierCreateRequest, SupplierResponse, SupplierUpdateRequest


def list_suppliers(context: CenterContext, page: PageRequest) -> Page[SupplierResponse]:
    sort_key = (col(Supplier.search_text), col(Supplier.id))
    statement = select(Supplier).order_by(*sort_key).limit(page.fetch_count)
    if cursor := page.decode_cursor(tuple[str, UUID]):
        statement = statement.where(tuple_(*sort_key) > cursor)
    return page.build_page(
        [SupplierResponse.model_validate(row) for row in context.session.exec(statement)],
        lambda supplier: (normalize_search_text(supplier.name), supplier.id),
    )


def get_supplier(context: CenterContext, supplier_id: UUID) -> SupplierResponse:
    return SupplierResponse.model_validate(load_supplier(context, supplier_id))


def create_supplier(context: CenterContext, body: SupplierCreateRequest) -> SupplierResponse:
    supplier = Supplier(
        **body.model_dump(),
        organization_id=context.user.organization_id,
        search_text=normalize_search_text(body.name),
    )
    context.session.add(supplier)
    context.session.flush()
    queue_supplier_event(context, supplier.id)
    return SupplierResponse.model_validate(supplier)


def update_supplier(
    context: CenterContext, supplier_id: UUID, body: SupplierUpdateRequest
) -> SupplierResponse:
    supplier = load_supplier(context, supplier_id, lock=True)
    supplier.sqlmodel_update(body.model_dump(exclude_unset=True, exclude_none=True))
    supplier.search_text = normalize_search_text(supplier.name)
    queue_supplier_event(context, supplier.id)
    return SupplierResponse.model_validate(supplier)


def delete_supplier(context: CenterContext, supplier_id: UUID) -> None:
    supplier = load_supplier(context, supplier_id, lock=True)
    name = supplier.name
    context.session.delete(supplier)
    # The policies hide other centers' orders and notes, so only the foreign keys see them all.
    try:
        context.session.flush()
    except IntegrityError:
        raise ConflictError(
            "supplier_in_use",
            f"{name} has orders or delivery notes, so it cannot be deleted",
            name=name,
        ) from None
    queue_supplier_event(context, supplier_id)


def load_supplier(context: CenterContext, supplier_id: UUID, *, lock: bool = False) -> Supplier:
    lock_options = {"key_share": True} if lock else None
    supplier = context.session.get(Supplier, supplier_id, with_for_update=lock_options)
    if supplier is None:
        raise NotFoundError("supplier", supplier_id)
    return supplier


def queue_supplier_event(context: CenterContext, supplier_id: UUID) -> None:
    for center_id in context.session.exec(select(Center.id)).all():
        queue_live_event(
            context.session, center_id=center_id, resource="suppliers", ids=[supplier_id]
        )

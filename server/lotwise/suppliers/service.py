"""Suppliers belong to the organization, so all of its centers share them."""

from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlmodel import col, select

from lotwise.auth.context import CenterContext
from lotwise.core.errors import ConflictError
from lotwise.core.pagination import Page, PageRequest
from lotwise.core.rows import get_record
from lotwise.core.text import normalize_search_text
from lotwise.models.organization import Center
from lotwise.models.supplier import Supplier
from lotwise.notifications.events import queue_live_event
from lotwise.suppliers.schemas import SupplierCreateRequest, SupplierResponse, SupplierUpdateRequest


def list_suppliers(context: CenterContext, page: PageRequest) -> Page[SupplierResponse]:
    sort_key = (col(Supplier.search_text), col(Supplier.id))
    statement = page.paginate_statement(select(Supplier), sort_key, tuple[str, UUID])
    return page.build_page(
        [SupplierResponse.model_validate(row) for row in context.session.exec(statement)],
        lambda supplier: (normalize_search_text(supplier.name), supplier.id),
    )


def get_supplier(context: CenterContext, supplier_id: UUID) -> SupplierResponse:
    supplier = get_record(context.session, Supplier, supplier_id, resource="supplier")
    return SupplierResponse.model_validate(supplier)


def create_supplier(context: CenterContext, request: SupplierCreateRequest) -> SupplierResponse:
    supplier = Supplier(
        **request.model_dump(),
        organization_id=context.user.organization_id,
        search_text=normalize_search_text(request.name),
    )
    context.session.add(supplier)
    context.session.flush()
    queue_supplier_event(context, [supplier.id])
    return SupplierResponse.model_validate(supplier)


def update_supplier(
    context: CenterContext, supplier_id: UUID, request: SupplierUpdateRequest
) -> SupplierResponse:
    supplier = lock_supplier(context, supplier_id)
    supplier.sqlmodel_update(request.model_dump(exclude_unset=True, exclude_none=True))
    supplier.search_text = normalize_search_text(supplier.name)
    queue_supplier_event(context, [supplier.id])
    return SupplierResponse.model_validate(supplier)


def delete_supplier(context: CenterContext, supplier_id: UUID) -> None:
    supplier = lock_supplier(context, supplier_id)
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
    queue_supplier_event(context, [supplier_id])


def lock_supplier(context: CenterContext, supplier_id: UUID) -> Supplier:
    return get_record(
        context.session, Supplier, supplier_id, resource="supplier", lock="no_key_update"
    )


def queue_supplier_event(context: CenterContext, supplier_ids: list[UUID]) -> None:
    for center_id in context.session.exec(select(Center.id)).all():
        queue_live_event(
            context.session, center_id=center_id, resource="suppliers", ids=supplier_ids
        )

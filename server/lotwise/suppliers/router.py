from uuid import UUID

from fastapi import APIRouter

from lotwise.auth.dependencies import ManagerContext, StaffContext
from lotwise.core.pagination import Page, Pagination
from lotwise.idempotency.dependencies import Idempotency
from lotwise.suppliers import service
from lotwise.suppliers.schemas import SupplierCreateRequest, SupplierResponse, SupplierUpdateRequest

router = APIRouter(prefix="/suppliers", tags=["suppliers"])


@router.get("")
def list_suppliers(context: StaffContext, page: Pagination) -> Page[SupplierResponse]:
    return service.list_suppliers(context, page)


@router.post("", status_code=201)
def create_supplier(
    body: SupplierCreateRequest, context: ManagerContext, idempotency: Idempotency
) -> SupplierResponse:
    return idempotency.run_once(SupplierResponse, lambda: service.create_supplier(context, body))


@router.get("/{supplier_id}")
def get_supplier(supplier_id: UUID, context: StaffContext) -> SupplierResponse:
    return service.get_supplier(context, supplier_id)


@router.patch("/{supplier_id}")
def update_supplier(
    supplier_id: UUID, body: SupplierUpdateRequest, context: ManagerContext
) -> SupplierResponse:
    return service.update_supplier(context, supplier_id, body)


@router.delete("/{supplier_id}", status_code=204)
def delete_supplier(supplier_id: UUID, context: ManagerContext) -> None:
    service.delete_supplier(context, supplier_id)

from uuid import UUID

from sqlmodel import Field, Session

from lotwise.core.rows import get_record
from lotwise.models.base import Record


class Supplier(Record, table=True):
    __tablename__ = "suppliers"

    organization_id: UUID = Field(foreign_key="organizations.id", index=True)
    name: str
    search_text: str
    tax_id: str = ""
    email: str = ""
    phone: str = ""


def require_supplier(session: Session, supplier_id: UUID) -> None:
    """Check that the supplier exists, and block its deletion until the commit.

    A foreign key alone would accept a supplier of another organization.
    """
    get_record(session, Supplier, supplier_id, resource="supplier", lock="key_share")

from uuid import UUID

from sqlmodel import Field

from lotwise.models.base import Record


class Supplier(Record, table=True):
    __tablename__ = "suppliers"

    organization_id: UUID = Field(foreign_key="organizations.id", index=True)
    name: str
    search_text: str
    tax_id: str = ""
    email: str = ""
    phone: str = ""

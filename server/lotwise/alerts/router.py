from fastapi import APIRouter

from lotwise.alerts import queries
from lotwise.alerts.schemas import AlertResponse
from lotwise.auth.dependencies import StaffContext
from lotwise.core.pagination import Page, Pagination
from lotwise.models.alert import AlertKind

router = APIRouter(tags=["alerts"])


@router.get("/alerts")
def list_alerts(
    context: StaffContext, page: Pagination, kind: AlertKind | None = None
) -> Page[AlertResponse]:
    """The open alerts, the most urgent first. Expiring ones use the user's warning window."""
    return queries.list_alerts(context, kind=kind, page=page)

from fastapi import APIRouter

from lotwise.auth.dependencies import StaffContext
from lotwise.dashboard import service
from lotwise.dashboard.schemas import DashboardResponse

router = APIRouter(tags=["dashboard"])


@router.get("/dashboard")
def get_dashboard(context: StaffContext) -> DashboardResponse:
    return service.get_dashboard(context)

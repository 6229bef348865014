from typing import Literal

from fastapi import APIRouter

from lotwise.core.dependencies import AppDatabase
from lotwise.core.schemas import ResponseModel

router = APIRouter(tags=["health"])


class HealthResponse(ResponseModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
def get_health(database: AppDatabase) -> HealthResponse:
    with database.autocommit_engine.connect() as connection:
        connection.exec_driver_sql("SELECT 1")
    return HealthResponse()

"""The API's entry point: `uvicorn lotwise.main:create_app --factory`."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI

from lotwise.alerts.router import router as alerts_router
from lotwise.auth.passwords import MAX_CONCURRENT_PASSWORD_CHECKS
from lotwise.auth.router import router as auth_router
from lotwise.centers.router import router as centers_router
from lotwise.core.body_limit import BodyLimitMiddleware
from lotwise.core.concurrency import ConcurrencyLimiter
from lotwise.core.database import REQUEST_POOL_SIZE, Database
from lotwise.core.error_handlers import register_error_handlers
from lotwise.core.errors import ErrorResponse
from lotwise.core.health import router as health_router
from lotwise.core.request_logging import RequestLogMiddleware, configure_logging
from lotwise.core.settings import Settings, load_settings
from lotwise.dashboard.router import router as dashboard_router
from lotwise.delivery_notes.router import router as delivery_notes_router
from lotwise.forecasts.router import router as forecasts_router
from lotwise.idempotency.router import router as idempotency_router
from lotwise.notifications.publisher import Publisher, RedisPublisher
from lotwise.notifications.router import router as notifications_router
from lotwise.orders.router import router as orders_router
from lotwise.products.router import router as products_router
from lotwise.recalls.router import router as recalls_router
from lotwise.spreadsheets.router import router as spreadsheets_router
from lotwise.stock.router import router as stock_router
from lotwise.stock_counts.router import router as stock_counts_router
from lotwise.suppliers.router import router as suppliers_router
from lotwise.transfers.router import router as transfers_router

# Requests are matched in this order, so the routes of a scan come first.
ROUTERS = (
    products_router,
    stock_router,
    auth_router,
    centers_router,
    dashboard_router,
    alerts_router,
    notifications_router,
    suppliers_router,
    orders_router,
    delivery_notes_router,
    stock_counts_router,
    transfers_router,
    recalls_router,
    forecasts_router,
    spreadsheets_router,
    idempotency_router,
    health_router,
)


def create_app(settings: Settings | None = None, publisher: Publisher | None = None) -> FastAPI:
    settings = settings or load_settings(Settings)
    configure_logging(settings.log_level)
    publisher = publisher or RedisPublisher(settings.redis_url)
    database = Database(settings.database_url, session_info={"publisher": publisher})

    @asynccontextmanager
    async def manage_connections(app: FastAPI) -> AsyncIterator[None]:
        # A full collection that scans every imported module pauses all requests for over 100 ms.
        gc.freeze()
        yield
        publisher.close()
        database.dispose_engines()

    error_response = {"model": ErrorResponse, "description": "Error"}
    app = FastAPI(
        title="Lotwise",
        version=version("lotwise"),
        lifespan=manage_connections,
        responses={"4XX": error_response, "5XX": error_response},
        generate_unique_id_function=lambda route: route.name,
    )
    app.state.settings = settings
    app.state.database = database
    app.state.request_limiter = ConcurrencyLimiter(REQUEST_POOL_SIZE)
    app.state.password_limiter = ConcurrencyLimiter(MAX_CONCURRENT_PASSWORD_CHECKS)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app

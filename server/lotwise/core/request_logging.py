"""Gives each request an id, which its response and its log lines carry.

Headers, query strings and bodies are never logged, so no password or token reaches a log.
"""

import logging
import time
from contextvars import ContextVar
from urllib.parse import quote
from uuid import uuid4

from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger(__name__)

REQUEST_ID_HEADER = "X-Request-Id"
LOG_FORMAT = "%(asctime)s %(levelname)s [%(request_id)s] %(name)s: %(message)s"

current_request_id: ContextVar[str] = ContextVar("current_request_id", default="-")


def add_request_id(record: logging.LogRecord) -> bool:
    record.request_id = current_request_id.get()
    return True


def configure_logging(log_level: str) -> None:
    """Write the logs of the API and of Uvicorn to standard error."""
    handler = logging.StreamHandler()
    handler.addFilter(add_request_id)
    handler.setFormatter(logging.Formatter(LOG_FORMAT))
    for name in ("lotwise", "uvicorn"):
        logging.getLogger(name).handlers = [handler]
    logging.getLogger("lotwise").setLevel(log_level)
    # RequestLogMiddleware replaces this log, whose lines include the query string.
    logging.getLogger("uvicorn.access").disabled = True


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        request_id = uuid4().hex
        # Not reset, because Uvicorn logs an unhandled exception after this call has ended.
        current_request_id.set(request_id)
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        start_time = time.perf_counter()
        status_code = 500

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                header = (REQUEST_ID_HEADER.lower().encode(), request_id.encode())
                message["headers"] = [*message["headers"], header]
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            logger.log(
                logging.ERROR if status_code >= 500 else logging.INFO,
                "%s %s %d %.1f ms",
                scope["method"],
                quote(scope["path"]),
                status_code,
                (time.perf_counter() - start_time) * 1000,
            )

"""Turns every failure into the one error shape."""

import logging
import reprlib
from collections.abc import Mapping
from decimal import Decimal
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.encoders import jsonable_encoder
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from lotwise.core.errors import ApiError, InvalidInputError, ServiceUnavailableError
from lotwise.core.quantities import format_quantity
from lotwise.core.request_logging import REQUEST_ID_HEADER, current_request_id

logger = logging.getLogger(__name__)

CONSTRAINT_MESSAGES = {
    "missing": "is required",
    "extra_forbidden": "is not a known field",
    "greater_than": "must be greater than {gt}",
    "greater_than_equal": "must be at least {ge}",
    "less_than": "must be less than {lt}",
    "less_than_equal": "must be at most {le}",
    "value_error": "{error}",
}


def build_error_response(error: ApiError) -> JSONResponse:
    params = jsonable_encoder(error.params, custom_encoder={Decimal: format_quantity})
    content = {"code": error.code, "detail": error.detail, "params": params}
    return JSONResponse(content, error.status_code, error.headers)


def convert_validation_issue(issue: Mapping[str, Any]) -> InvalidInputError:
    location, *path = issue["loc"]
    if issue["type"] == "json_invalid":
        return InvalidInputError("invalid_input", "body must be valid JSON", field="body")

    field = ascii(".".join(map(str, path)) or location)[1:-1]
    template = CONSTRAINT_MESSAGES.get(issue["type"])
    if template and (issue["type"] != "value_error" or "error" in issue.get("ctx", {})):
        detail = f"{field} {template.format(**issue.get('ctx', {}))}"
    else:
        detail = f"{field}: {issue['msg']}"

    value = issue.get("input")
    is_secret = "password" in field or "token" in field or not path
    if isinstance(value, str | int | float) and not is_secret:
        is_number = isinstance(value, str) and value.isascii() and value.lstrip("-").isdigit()
        detail += f", got {value:.30}" if is_number else f", got {reprlib.repr(value)}"
    return InvalidInputError("invalid_input", detail, field=field)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        return build_error_response(convert_validation_issue(error.errors()[0]))

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        code = "body_too_large" if error.status_code == 413 else HTTPStatus(error.status_code).name
        content = {"code": code.lower(), "detail": error.detail, "params": {}}
        return JSONResponse(content, error.status_code, error.headers)

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_outage(request: Request, error: Exception) -> JSONResponse:
        logger.error("database busy or unavailable: %s", error)
        return build_error_response(ServiceUnavailableError("the database is busy or unavailable"))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        content = {"code": "internal_error", "detail": "internal server error", "params": {}}
        # This response is sent from outside RequestLogMiddleware.
        return JSONResponse(content, 500, {REQUEST_ID_HEADER: current_request_id.get()})

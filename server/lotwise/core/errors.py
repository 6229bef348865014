"""Errors that services raise. Each class maps to one HTTP status."""

from collections.abc import Mapping
from typing import Any, ClassVar

from pydantic import BaseModel


class ErrorResponse(BaseModel):
    code: str
    detail: str
    params: dict[str, Any]


class ApiError(Exception):
    """The app translates `code` with `params`; `detail` is the English message."""

    status_code: ClassVar[int]
    headers: ClassVar[Mapping[str, str]] = {}

    def __init__(self, code: str, detail: str, /, **params: object) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.params = params


class UnauthorizedError(ApiError):
    status_code = 401
    headers: ClassVar[Mapping[str, str]] = {"WWW-Authenticate": "Bearer"}


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404

    def __init__(self, resource: str, identifier: object) -> None:
        super().__init__(f"{resource}_not_found", f"{resource} {identifier} does not exist")


class ConflictError(ApiError):
    status_code = 409


class PayloadTooLargeError(ApiError):
    status_code = 413


class InvalidInputError(ApiError):
    status_code = 422


class TooManyRequestsError(ApiError):
    status_code = 429


class ServiceUnavailableError(ApiError):
    status_code = 503
    headers: ClassVar[Mapping[str, str]] = {"Retry-After": "2"}

    def __init__(self, detail: str) -> None:
        super().__init__("service_unavailable", detail)

"""Authentication, the role check and the request's one transaction."""

from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header, Request
from fastapi.concurrency import run_in_threadpool
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from lotwise.auth.context import CenterContext, CurrentUser
from lotwise.auth.tokens import authenticate_token
from lotwise.auth.users import build_session_expired_error
from lotwise.core.clock import RequestTime
from lotwise.core.database import commit_session

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def acquire_password_check_slot(request: Request) -> AsyncIterator[None]:
    async with request.app.state.password_limiter.acquire_slot():
        yield


PASSWORD_CHECK_SLOT = Depends(acquire_password_check_slot, scope="function")


async def authenticate_request(
    request: Request, credentials: BearerCredentials
) -> AsyncIterator[CurrentUser]:
    if credentials is None:
        raise build_session_expired_error()
    state = request.app.state
    # One slot per pooled connection, held until the commit: a request that holds locks then never
    # waits for a thread or a connection.
    async with state.request_limiter.acquire_slot():
        yield await run_in_threadpool(
            authenticate_token, state.database, state.settings, credentials.credentials
        )


SignedInUser = Annotated[CurrentUser, Depends(authenticate_request, scope="function")]


async def open_request_context(
    request: Request, user: SignedInUser, now: RequestTime, x_center_id: Annotated[UUID, Header()]
) -> AsyncIterator[CenterContext]:
    center = user.get_center(x_center_id)
    database = request.app.state.database
    session = database.create_request_session(user_id=user.id, center_id=center.id)
    try:
        yield CenterContext(session, user, center, now)
    except BaseException:
        await run_in_threadpool(session.close)
        raise
    await run_in_threadpool(commit_session, session)


# The function scope commits before the response is sent, so a failed commit is not a 200.
StaffContext = Annotated[CenterContext, Depends(open_request_context, scope="function")]


async def require_manager(context: StaffContext) -> CenterContext:
    context.center.require_role("manager")
    return context


async def require_admin(context: StaffContext) -> CenterContext:
    context.center.require_role("admin")
    return context


ManagerContext = Annotated[CenterContext, Depends(require_manager)]
AdminContext = Annotated[CenterContext, Depends(require_admin)]

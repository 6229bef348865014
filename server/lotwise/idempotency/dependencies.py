import hashlib
import json
from typing import Annotated

from fastapi import Depends, Header, Request
from pydantic_core import from_json

from lotwise.auth.dependencies import StaffContext
from lotwise.idempotency.schemas import KEY_PATTERN
from lotwise.idempotency.service import IdempotentRequest


def normalize_json(body: bytes) -> bytes:
    """Remove the spacing and key order, which a client may change when it retries."""
    try:
        return json.dumps(from_json(body), sort_keys=True).encode()
    except ValueError:
        return body


async def hash_request(request: Request) -> str:
    digest = hashlib.sha256(repr((request.scope["path"], request.scope["query_string"])).encode())
    if not request.headers.get("content-type", "").startswith(
        ("multipart/form-data", "application/x-www-form-urlencoded")
    ):
        digest.update(normalize_json(await request.body()))
        return digest.hexdigest()

    # The multipart boundary changes on a retry, so only the values are hashed.
    for name, value in (await request.form()).multi_items():
        digest.update(name.encode())
        if isinstance(value, str):
            digest.update(value.encode())
        else:
            digest.update(await value.read())
            await value.seek(0)
    return digest.hexdigest()


async def get_idempotent_request(
    request: Request,
    context: StaffContext,
    idempotency_key: Annotated[str | None, Header(pattern=KEY_PATTERN)] = None,
) -> IdempotentRequest:
    request_hash = await hash_request(request) if idempotency_key else ""
    return IdempotentRequest(context, idempotency_key, request_hash)


Idempotency = Annotated[IdempotentRequest, Depends(get_idempotent_request)]

"""Keyset pagination. A cursor is the encoded sort key of a page's last row."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Hashable, Sequence
from dataclasses import dataclass
from functools import cache
from typing import Annotated, Any, Generic, TypeVar, cast

from fastapi import Depends, Query
from pydantic import BaseModel, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import SQLColumnExpression, desc, tuple_

from lotwise.core.errors import InvalidInputError
from lotwise.core.rows import AnySelect

DEFAULT_LIMIT = 50
MAX_LIMIT = 500

ItemT = TypeVar("ItemT")
KeyT = TypeVar("KeyT")
SelectT = TypeVar("SelectT", bound=AnySelect)


class Page(BaseModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@cache
def get_key_adapter(key_type: Any) -> TypeAdapter[Any]:
    return TypeAdapter(key_type)


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_LIMIT

    @property
    def fetch_count(self) -> int:
        """The rows to select: one more than `limit` shows whether another page follows."""
        return self.limit + 1

    def decode_cursor(self, key_type: type[KeyT]) -> KeyT | None:
        """Return the sort key to continue after, such as a `tuple[datetime, UUID]`."""
        if not self.cursor:
            return None
        try:
            key_json = urlsafe_b64decode(self.cursor)
            if b"\\u0000" in key_json:
                raise ValueError("cursor contains a NUL character")
            key: KeyT = get_key_adapter(cast(Hashable, key_type)).validate_json(key_json)
        except ValueError:
            raise InvalidInputError(
                "invalid_input", "cursor must be a next_cursor of this list", field="cursor"
            ) from None
        return key

    def paginate_statement(
        self,
        statement: SelectT,
        sort_key: Sequence[SQLColumnExpression[Any]],
        key_type: type[tuple[Any, ...]],
        *,
        descending: bool = False,
    ) -> SelectT:
        """Order `statement` by `sort_key`, and select `fetch_count` rows after the cursor."""
        if cursor := self.decode_cursor(key_type):
            row_key = tuple_(*sort_key)
            statement = statement.where(row_key < cursor if descending else row_key > cursor)
        order = map(desc, sort_key) if descending else sort_key
        return statement.order_by(*order).limit(self.fetch_count)

    def build_page(
        self, items: Sequence[ItemT], get_sort_key: Callable[[ItemT], tuple[object, ...]]
    ) -> Page[ItemT]:
        """Build the page from up to `fetch_count` items."""
        page_items = list(items[: self.limit])
        next_cursor = None
        if len(items) > self.limit:
            next_cursor = urlsafe_b64encode(to_json(get_sort_key(page_items[-1]))).decode()
        return Page(items=page_items, next_cursor=next_cursor)


async def get_page_request(
    cursor: Annotated[str | None, Query(max_length=4000)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_LIMIT)] = DEFAULT_LIMIT,
) -> PageRequest:
    return PageRequest(cursor, limit)


Pagination = Annotated[PageRequest, Depends(get_page_request)]

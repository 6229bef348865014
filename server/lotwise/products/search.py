"""The stored normal forms by which products are compared, sorted and searched."""

import re
from collections.abc import Iterable

from lotwise.core.text import normalize_identifier, normalize_search_text

# Unicode normalization can lengthen a name beyond the size limit of an index entry.
MAX_SORT_NAME_LENGTH = 200


def build_sort_name(name: str) -> str:
    return normalize_search_text(name)[:MAX_SORT_NAME_LENGTH]


def build_search_columns(
    *, name: str, sku: str, supplier_sku: str, codes: Iterable[str]
) -> dict[str, str]:
    """Return the derived columns of `Product`. Every write of one of the arguments stores them."""
    return {
        "sku_key": normalize_identifier(sku),
        "sort_name": build_sort_name(name),
        "search_text": normalize_search_text(" ".join([name, sku, supplier_sku, *codes])),
    }


def build_search_patterns(search: str) -> list[str]:
    """Return one LIKE pattern per word of `search`, in which wildcards match themselves."""
    words = normalize_search_text(search).split()
    return ["%" + re.sub(r"[\\%_]", r"\\\g<0>", word) + "%" for word in words]

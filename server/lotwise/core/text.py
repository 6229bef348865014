"""Normal forms of text, for comparing and searching."""

import unicodedata


def normalize_search_text(text: str) -> str:
    """Return `text` in lowercase and without accents."""
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    return "".join(character for character in decomposed if not unicodedata.combining(character))


def normalize_identifier(identifier: str) -> str:
    """Return the form in which lots, SKUs, note numbers and email addresses are compared."""
    return identifier.strip().lower()

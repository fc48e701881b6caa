import re

from anyascii import anyascii


def normalize_search_text(text: str) -> str:
    """Return lower-case ASCII, so that matching ignores case and accents in any script.

    Apply it to both the stored text and the query, and match with `autoescape=True`.
    """
    return " ".join(anyascii(text.casefold()).lower().split())


def normalize_name(name: str) -> str:
    """Return `normalize_search_text(name)` without punctuation: "St. Mary's" is "st marys"."""
    return " ".join(re.findall(r"[a-z0-9]+", re.sub(r"['`]", "", normalize_search_text(name))))

from anyascii import anyascii


def normalize_search_text(text: str) -> str:
    """Return lower-case ASCII, so that matching ignores case and accents in any script.

    Apply it to both the stored text and the query, and match with `autoescape=True`.
    """
    return " ".join(anyascii(text.casefold()).lower().split())

from pydantic import HttpUrl, ValidationError

MAX_URL_LENGTH = 2000


def parse_web_url(text: str) -> str | None:
    """Return the normalized URL if `text` is an http or https URL with a dotted host name."""
    try:
        url = HttpUrl(text)
    except ValidationError:
        return None
    is_usable = "." in (url.host or "") and len(str(url)) <= MAX_URL_LENGTH
    return str(url) if is_usable else None

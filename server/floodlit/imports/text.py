"""Turns text from an outside source into text that the app can show."""

import re
import unicodedata

from bs4 import BeautifulSoup
from markdown_it import MarkdownIt

from floodlit.venues.schemas import MAX_NAME_LENGTH, MIN_NAME_LENGTH

DEFAULT_VENUE_NAME = "Soccer pitch"

_CONTROL_PATTERN = re.compile(r"[\x00-\x08\x0e-\x1b\x7f]")
_markdown = MarkdownIt("commonmark", {"html": True})


def truncate_text(text: str, max_length: int) -> str:
    return text if len(text) <= max_length else f"{text[: max_length - 1].rstrip()}…"


def clean_line(text: str) -> str:
    words = _CONTROL_PATTERN.sub("", unicodedata.normalize("NFC", text)).split()
    return " ".join(words)


def convert_to_plain_text(markup: str) -> str:
    """Return Markdown or HTML as plain text, with one line per block."""
    document = BeautifulSoup(_markdown.render(markup), "html.parser")
    for element in document.find_all(["br", "div", "li", "p", "tr", "h1", "h2", "h3", "h4"]):
        element.insert_after("\n")
    return "\n".join(filter(None, map(clean_line, document.get_text().splitlines())))


def choose_venue_name(
    source_name: str, area_name: str | None, default_name: str = DEFAULT_VENUE_NAME
) -> tuple[str, bool]:
    """Return a valid venue name, and whether `source_name` was too short to be it."""
    name = clean_line(source_name)
    is_generated = len(name) < MIN_NAME_LENGTH
    if is_generated:
        # A short name such as "7" still tells neighbouring pitches apart.
        name = ", ".join(filter(None, [f"{default_name} {name}".strip(), area_name]))
    return truncate_text(name, MAX_NAME_LENGTH), is_generated

"""Reads venues from CSV as spreadsheets save it."""

import csv
import re
from collections.abc import Iterator
from itertools import chain, islice
from typing import TextIO

from floodlit.core.text import normalize_name
from floodlit.imports.places import Record, Skip, VenueFileError
from floodlit.imports.text import clean_line

DELIMITERS = ",;\t|"
MAX_HEADER_LINE_NUMBER = 50

_HEADER_SPELLINGS = {
    "id": "id externalplaceid externalid placeid osmid",
    "name": "name venue venuename pitch pitchname nombre nome",
    "lat": "lat latitude latitud",
    "lng": "lng lon long longitude longitud",
    "surface": "surface surfacetype superficie",
    "lit": "lit lights lighting floodlit floodlights",
    "fee": "fee paid",
    "access": "access",
    "sport": "sport",
    "indoor": "indoor",
    "addr:street": "street addrstreet",
}
_TAGS_BY_HEADER = {
    spelling: tag for tag, spellings in _HEADER_SPELLINGS.items() for spelling in spellings.split()
}
_TOTAL_LABELS = {"total", "totals", "subtotal", "grand total", "sum", "average"}
_COORDINATE_PATTERN = re.compile(r"([+-]?(?:\d+\.?\d*|\.\d+)(?:E[+-]\d+)?) ?°? ?([NSEW]?)")


def read_csv_records(file: TextIO, ignored_headers: list[str]) -> Iterator[Record | Skip]:
    """Yield each data row, numbered as in a spreadsheet. Unused headers go to `ignored_headers`."""
    leading_lines = list(islice(file, MAX_HEADER_LINE_NUMBER))
    header_index, delimiter = _find_header(leading_lines)
    reader = csv.reader(
        chain(leading_lines[header_index:], file),
        delimiter=delimiter,
        skipinitialspace=True,
        strict=True,
    )
    row_number = header_index
    try:
        header = next(reader)
        row_number += 1
        tags = _read_tags(header)
        ignored_headers += [
            cell for cell, tag in zip(header, tags, strict=True) if cell and not tag
        ]
        for row in reader:
            row_number += 1
            cells = list(map(clean_line, row))
            if any(cells):
                yield _read_row(row_number, cells, tags)
    except csv.Error as error:
        raise VenueFileError(f"row {row_number + 1} has a quoting error: {error}") from None


def _get_tag(header: str) -> str | None:
    return _TAGS_BY_HEADER.get(normalize_name(header).replace(" ", ""))


def _find_header(lines: list[str]) -> tuple[int, str]:
    """Return the index and delimiter of the first line that names both coordinate columns."""
    for index, line in enumerate(lines):
        for delimiter in DELIMITERS:
            if {"lat", "lng"} <= set(map(_get_tag, line.split(delimiter))):
                return index, delimiter
    raise VenueFileError(
        f"no header with a latitude and a longitude column in the first {MAX_HEADER_LINE_NUMBER} "
        "lines. Name them lat and lng."
    )


def _read_tags(header: list[str]) -> list[str | None]:
    tags = list(map(_get_tag, header))
    for tag in filter(None, tags):
        if tags.count(tag) > 1:
            cells = [cell for cell in header if _get_tag(cell) == tag]
            raise VenueFileError(f"columns {cells} all mean {tag!r}. Rename or remove all but one.")
    if "name" not in tags:
        raise VenueFileError(
            f"header {header} has no name column. Add one; its cells may be empty."
        )
    return tags


def _read_row(number: int, cells: list[str], tags: list[str | None]) -> Record | Skip:
    if any(cells[len(tags) :]):
        reason = f"{len(cells)} cells under {len(tags)} headers: quote cells that contain a comma"
        return Skip(number, reason)
    first_cell = next(filter(None, cells))
    if first_cell.lower().rstrip(":") in _TOTAL_LABELS:
        return Skip(number, f"a spreadsheet's {first_cell!r} row, not a venue")
    values = {tag: cell for tag, cell in zip(tags, cells, strict=False) if tag}
    lat = _parse_coordinate(values.get("lat", ""), "NS")
    lng = _parse_coordinate(values.get("lng", ""), "EW")
    if lat is None or lng is None:
        coordinates = f"lat={values.get('lat', '')!r} and lng={values.get('lng', '')!r}"
        return Skip(number, f"{coordinates} are not both decimal degrees")
    return Record(number, lat, lng, values)


def _parse_coordinate(text: str, hemispheres: str) -> float | None:
    """Read `51.533`, `51,533` or `51.533° N`. `hemispheres` is the positive, then the negative."""
    match = _COORDINATE_PATTERN.fullmatch(text.upper().replace(",", ".").replace("−", "-"))
    if match is None or match[2] not in hemispheres:
        return None
    value = float(match[1])
    return -abs(value) if match[2] == hemispheres[1] else value

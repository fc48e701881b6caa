import codecs
from collections.abc import Iterator
from io import BufferedReader, TextIOWrapper
from pathlib import Path
from typing import NoReturn

import click
from flask.cli import AppGroup
from tqdm import tqdm

from floodlit.core.database import db
from floodlit.imports.csv_reader import read_csv_records
from floodlit.imports.geojson_reader import read_geojson_records
from floodlit.imports.places import Record, Skip, VenueFileError
from floodlit.imports.text import DEFAULT_VENUE_NAME
from floodlit.imports.venue_import import (
    ImportOptions,
    ImportSummary,
    stage_records,
    store_staged_places,
)

CSV_SUFFIXES = (".csv", ".tsv", ".txt")
GEOJSON_SUFFIXES = (".geojson", ".json")
MAX_LISTED_VALUE_COUNT = 20

cli = AppGroup("imports", help="Import data from files.")


def validate_encoding(_context: click.Context, _parameter: click.Parameter, name: str) -> str:
    try:
        return codecs.lookup(name).name
    except LookupError as error:
        raise click.BadParameter(str(error)) from None


def track_progress(
    records: Iterator[Record | Skip], file: BufferedReader, progress_bar: "tqdm[NoReturn]"
) -> Iterator[Record | Skip]:
    for record in records:
        progress_bar.update(file.tell() - progress_bar.n)
        yield record


def print_summary(summary: ImportSummary, record_label: str, *, is_dry_run: bool) -> None:
    for skip in summary.skips:
        click.echo(f"Skipped {record_label} #{skip.number}: {skip.reason}")
    for (tag, value), count in summary.unrecognized_values.most_common(MAX_LISTED_VALUE_COUNT):
        click.echo(f"Stored as unknown: {tag}={value!r} ({count})")
    click.echo(
        f"{'Dry run, nothing was stored. ' if is_dry_run else ''}{summary.added_count} added, "
        f"{summary.known_count} already imported, {len(summary.skips)} skipped."
    )


@cli.command("venues")
@click.argument("path", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option("--dry-run", is_flag=True, help="Report the result without storing anything.")
@click.option("--credit", help="The data's credit. OpenStreetMap ids imply OpenStreetMap's.")
@click.option("--id-prefix", default="", help="Keeps this data set's ids apart from others'.")
@click.option(
    "--default-name",
    default=DEFAULT_VENUE_NAME,
    show_default=True,
    help="Names an unnamed pitch, together with its street or city.",
)
@click.option(
    "--encoding",
    default="utf-8-sig",
    callback=validate_encoding,
    help="The CSV file's encoding, if it is not UTF-8.",
)
def import_venues(
    path: Path, dry_run: bool, credit: str | None, id_prefix: str, default_name: str, encoding: str
) -> None:
    """Import approved venues from the GeoJSON or CSV file at PATH."""
    if path.suffix.lower() not in CSV_SUFFIXES + GEOJSON_SUFFIXES:
        suffixes = ", ".join(CSV_SUFFIXES + GEOJSON_SUFFIXES)
        raise click.ClickException(f"{path.name} does not end in one of {suffixes}.")
    is_csv = path.suffix.lower() in CSV_SUFFIXES
    options = ImportOptions(credit, id_prefix, default_name, dry_run)
    ignored_headers: list[str] = []

    with (
        path.open("rb") as file,
        TextIOWrapper(file, encoding, newline="") as text_file,
        tqdm(desc="Reading", total=path.stat().st_size, unit="B", unit_scale=True) as progress_bar,
    ):
        records = (
            read_csv_records(text_file, ignored_headers) if is_csv else read_geojson_records(file)
        )
        try:
            summary = stage_records(track_progress(records, file, progress_bar), options)
        except UnicodeError:
            raise click.ClickException(
                f"{path.name} is not in encoding={encoding}. Save it as CSV UTF-8, or pass its "
                "encoding, such as --encoding cp1252 or --encoding utf-16."
            ) from None
        except VenueFileError as error:
            raise click.ClickException(f"{path.name}: {error}") from None
        progress_bar.set_description("Checking duplicates and storing")
        store_staged_places(summary, options)
        db.session.commit()
        progress_bar.set_description("Done")

    if ignored_headers:
        click.echo(f"Ignored columns: {', '.join(map(repr, ignored_headers))}")
    print_summary(summary, "row" if is_csv else "feature", is_dry_run=dry_run)

from hypothesis import given, settings
from hypothesis import strategies as st

from floodlit.venues.models import VenueStatus
from tests.fixtures.app import delete_all_rows

HEADER = "id,name,lat,lng\n"
HAGGERSTON = HEADER + "1,Haggerston Park,51.533,-0.067\n"


def test_venue_is_approved_flagged_and_located(import_venue_file, list_venues):
    import_venue_file(HEADER + "1,Yoyogi Park,35.6717,139.6949", "--credit", "City open data")

    (venue,) = list_venues()
    assert (venue.status, venue.is_imported, venue.credit) == ("approved", True, "City open data")
    assert (venue.time_zone, venue.currency, venue.city_name) == ("Asia/Tokyo", "JPY", "Tokyo")


def test_dry_run_reports_without_storing(import_venue_file, list_venues):
    result = import_venue_file(HAGGERSTON, "--dry-run")

    assert result.stdout == "Dry run, nothing was stored. 1 added, 0 already imported, 0 skipped.\n"
    assert list_venues() == []


def test_repeated_import_keeps_a_moderators_edit(import_venue_file, list_venues):
    import_venue_file(HAGGERSTON)
    list_venues()[0].name = "The Cage"

    result = import_venue_file(HAGGERSTON)

    assert result.stdout == "0 added, 1 already imported, 0 skipped.\n"
    assert [each.name for each in list_venues()] == ["The Cage"]


def test_duplicate_of_an_existing_venue_is_reported(import_venue_file, create_venue):
    venue = create_venue(name="Haggerston Park pitch", lat=51.5334)

    result = import_venue_file(HAGGERSTON)

    assert f"#2: duplicate of venue 'Haggerston Park pitch' ({venue.id})" in result.stdout


def test_pending_venue_is_not_a_duplicate(import_venue_file, create_venue):
    create_venue(status=VenueStatus.PENDING)

    assert import_venue_file(HAGGERSTON).stdout.startswith("1 added")


def test_duplicate_within_the_file_is_reported(import_venue_file):
    result = import_venue_file(HAGGERSTON + "2,HAGGERSTON PARK,51.5332,-0.067")

    assert "Skipped row #3: duplicate of 'Haggerston Park' (#2)" in result.stdout


def test_repeated_id_is_reported(import_venue_file):
    result = import_venue_file(HAGGERSTON + "1,Victoria Park,51.5365,-0.039")

    assert "Skipped row #3: repeats the id of #2" in result.stdout


def test_unnamed_neighbours_get_a_name_and_are_not_duplicates(import_venue_file, list_venues):
    import_venue_file("name,lat,lng,street\n,51.533,-0.067,\n,51.5333,-0.067,Yorkton Street")

    assert [each.name for each in list_venues()] == [
        "Soccer pitch, London",
        "Soccer pitch, Yorkton Street",
    ]


def test_id_of_another_data_set_asks_for_a_prefix(import_venue_file):
    import_venue_file(HAGGERSTON)

    result = import_venue_file(HEADER + "1,Yoyogi Park,35.6717,139.6949")

    assert "id='1' belongs to 'Haggerston Park', which is elsewhere" in result.stdout


def test_id_prefix_separates_data_sets(import_venue_file):
    import_venue_file(HAGGERSTON)

    result = import_venue_file(HEADER + "1,Yoyogi Park,35.6717,139.6949", "--id-prefix", "tokyo/")

    assert result.stdout.startswith("1 added")


def test_import_after_a_merge_does_not_bring_the_duplicate_back(
    import_venue_file, list_venues, create_venue, merge_venues
):
    import_venue_file(HAGGERSTON)
    merge_venues(list_venues()[0], create_venue(name="The Cage", lat=51.536))

    import_venue_file(HAGGERSTON)

    assert [each.name for each in list_venues() if each.is_live] == ["The Cage"]


ROWS = st.tuples(
    st.sampled_from(["", "1", "2", "3"]),
    st.sampled_from(["", "Haggerston Park", "Haggerston", "The Cage"]),
    st.sampled_from(["51.5330", "51.5337", "51.5344", "51.6"]),
)


@settings(max_examples=25)
@given(st.lists(ROWS, max_size=6))
def test_second_import_of_any_file_adds_nothing(import_venue_file, rows):
    delete_all_rows()
    content = HEADER + "".join(f"{','.join(row)},-0.067\n" for row in rows)
    import_venue_file(content)

    assert import_venue_file(content).stdout.splitlines()[-1].startswith("0 added")

import pytest

CLEAN_CSV = """name,lat,lng,surface,lit,paid
"Campo São João, Norte",-23.5505,-46.6333,sand,no,no
Haggerston Park,51.533,-0.067,artificial,yes,yes
"""
EXPECTED_VENUES = [
    ("Campo São João, Norte", -23.5505, -46.6333, "sand", False, False),
    ("Haggerston Park", 51.533, -0.067, "artificial", True, True),
]
SPREADSHEET_VARIANTS = {
    "clean": CLEAN_CSV,
    "semicolons and decimal commas": """name;lat;lng;surface;lit;paid
Campo São João, Norte;-23,5505;-46,6333;sand;no;no
Haggerston Park;51,533;-0,067;artificial;yes;yes
""",
    "byte-order mark and CRLF": "\ufeff" + CLEAN_CSV.replace("\n", "\r\n"),
    "decomposed accents": CLEAN_CSV.replace("ã", "a\u0303"),
    "other header case": CLEAN_CSV.replace("name,lat,lng", " NAME ,Latitude,LON"),
    "empty rows": "\n" + CLEAN_CSV.replace("\n", "\n\n,,,,,\n"),
    "title row": "Pitches of 2030,,,,,\nsep=,\n" + CLEAN_CSV,
    "tabs, hemispheres and other words": """Venue name\tLat\tLong\tSurface\tFloodlights\tFee
Campo São João, Norte\t23.5505° S\t46.6333° W\tAreia\tFALSE\tFree
Haggerston  Park \t51.533 N\t−0.067\t3G\tY\t1
""",
}


@pytest.mark.parametrize("content", SPREADSHEET_VARIANTS.values(), ids=SPREADSHEET_VARIANTS)
def test_spreadsheet_variant_gives_the_same_venues(import_venue_file, list_venues, content):
    result = import_venue_file(content)

    assert result.stdout == "2 added, 0 already imported, 0 skipped.\n"
    assert [
        (each.name, each.lat, each.lng, each.surface, each.lit, each.paid) for each in list_venues()
    ] == EXPECTED_VENUES


@pytest.mark.parametrize(
    ("row", "expected_reason"),
    [
        ("Cage,,", "lat='' and lng='' are not both decimal degrees"),
        ("Cage,51.533.200,1", "lat='51.533.200' and lng='1' are not both decimal degrees"),
        ("Cage,0.067 W,51.533 N", "lat='0.067 W' and lng='51.533 N' are not both decimal degrees"),
        ("Cage,151.2,-33.8", "lat=151.2 and lng=-33.8 are not WGS 84 degrees"),
        ("Total,78.7,-47.2", "a spreadsheet's 'Total' row, not a venue"),
        ("Cage,0,0", "lat=0 and lng=0 are a placeholder, not a location"),
        ("Cage,51,533,-0,067", "5 cells under 3 headers: quote cells that contain a comma"),
    ],
)
def test_bad_row_is_skipped_with_its_number_and_reason(import_venue_file, row, expected_reason):
    result = import_venue_file(f"Pitches\nname,lat,lng\nGood pitch,40.1,-3.1\n\n{row}\n")

    assert result.stdout.splitlines() == [
        f"Skipped row #5: {expected_reason}",
        "1 added, 0 already imported, 1 skipped.",
    ]


def test_unrecognized_values_and_columns_are_reported(import_venue_file):
    result = import_venue_file("name,lat,lng,surface,Owner\nThe Cage,40.1,-3.1,clay,Council\n")

    assert "Ignored columns: 'Owner'" in result.stdout
    assert "Stored as unknown: surface='clay' (1)" in result.stdout


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        ("", "no header with a latitude and a longitude column"),
        ("title,lat,lng\nCage,1,1", "has no name column"),
        ("name,lat,latitude,lng\n", "columns ['lat', 'latitude'] all mean 'lat'"),
        ('name,lat,lng\nGood pitch,1,1\n"Cage,2,2\nOther,3,3\n', "row 3 has a quoting error"),
        (CLEAN_CSV.encode("cp1252"), "--encoding cp1252"),
    ],
)
def test_unreadable_file_stores_nothing(import_venue_file, list_venues, content, expected_message):
    result = import_venue_file(content)

    assert result.exit_code == 1
    assert expected_message in result.stderr
    assert list_venues() == []


def test_encoding_option_reads_a_windows_file(import_venue_file, list_venues):
    import_venue_file(CLEAN_CSV.encode("cp1252"), "--encoding", "cp1252")

    assert list_venues()[0].name == "Campo São João, Norte"

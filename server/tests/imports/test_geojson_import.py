import json

import pytest

POINT = {"type": "Point", "coordinates": [-0.067, 51.533]}
SQUARE = [[-0.068, 51.532], [-0.066, 51.532], [-0.066, 51.534], [-0.068, 51.534], [-0.068, 51.532]]


def build_feature(geometry=POINT, feature_id="way/1", **tags):
    return {"type": "Feature", "id": feature_id, "geometry": geometry, "properties": tags}


@pytest.fixture
def import_features(import_venue_file):
    def run(*features):
        content = json.dumps({"type": "FeatureCollection", "features": features})
        return import_venue_file(content, file_name="export.geojson")

    return run


@pytest.mark.parametrize(
    "geometry",
    [
        POINT,
        {"type": "Polygon", "coordinates": [SQUARE]},
        {"type": "MultiPolygon", "coordinates": [[SQUARE]]},
    ],
)
def test_venue_stands_at_the_centre_of_its_geometry(import_features, list_venues, geometry):
    import_features(build_feature(geometry))

    assert [(each.lat, each.lng) for each in list_venues()] == [(51.533, -0.067)]


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"surface": "artificial_turf", "lit": "yes", "fee": "yes"}, ("artificial", True, True)),
        ({"tags": {"surface": "grass", "lit": "no", "fee": "no"}}, ("grass", False, False)),
        ({"surface": "asphalt", "sport": "futsal", "lit": True}, ("futsal", True, None)),
        ({"indoor": "yes", "sport": "basketball;soccer"}, ("indoor", None, None)),
        ({"surface": "dirt", "lit": None}, (None, None, None)),
    ],
)
def test_tags_give_surface_lighting_and_fee(import_features, list_venues, tags, expected):
    import_features(build_feature(**tags))

    assert [(each.surface, each.lit, each.paid) for each in list_venues()] == [expected]


@pytest.mark.parametrize(
    ("feature", "expected_reason"),
    [
        (build_feature(access="private"), "private pitch (access='private')"),
        (build_feature(sport="tennis"), "not a soccer pitch (sport='tennis')"),
        (build_feature(geometry=None), "geometry is missing or invalid"),
        (build_feature({"type": "Polygon", "coordinates": []}), "geometry is missing or invalid"),
        ("text", "geometry is missing or invalid"),
    ],
)
def test_feature_is_skipped_with_its_number_and_reason(import_features, feature, expected_reason):
    result = import_features(build_feature(feature_id="way/2"), feature)

    assert result.stdout.splitlines()[0] == f"Skipped feature #2: {expected_reason}"


def test_openstreetmap_data_is_credited(import_features, list_venues):
    import_features(build_feature())

    assert list_venues()[0].credit == "© OpenStreetMap contributors"


def test_overpass_and_osmium_exports_share_ids(import_features):
    import_features(build_feature(feature_id="way/7"))

    result = import_features(build_feature(feature_id=None, **{"@type": "way", "@id": 7}))

    assert result.stdout == "0 added, 1 already imported, 0 skipped.\n"


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        ('{"elements": []}', "not a GeoJSON FeatureCollection"),
        (f'{{"features": [{json.dumps(build_feature())}, {{"ty', "JSON after feature 1"),
    ],
)
def test_unreadable_file_stores_nothing(import_venue_file, list_venues, content, expected_message):
    result = import_venue_file(content, file_name="export.json")

    assert expected_message in result.stderr
    assert list_venues() == []

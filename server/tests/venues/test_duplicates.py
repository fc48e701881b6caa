import pytest

DEGREES_PER_METER = 1 / 111_258


@pytest.fixture
def list_nearby(create_client, create_user):
    """Return a function that asks for venues near a point north of the default venue."""

    def list_venues(name, meters=50):
        parameters = {"lat": 51.533 + meters * DEGREES_PER_METER, "lng": -0.067, "name": name}
        response = create_client(create_user()).get(
            "/api/v1/venues/nearby", query_string=parameters
        )
        return response.json["items"]

    return list_venues


@pytest.mark.parametrize(
    ("existing_name", "new_name", "is_duplicate"),
    [
        ("Haggerston Park", "Haggerston pitch", True),
        ("Haggerston Park", "hagerston park", True),
        ("Estádio São João Batista do Norte", "SAO JOAO", True),
        ("代々木公園 球技場", "代々木公園", True),
        ("Haggerston Park", "Victoria Park", False),
        ("Haggerston Park", "%", False),
        ("Haggerston Park", "", False),
    ],
)
def test_name_similarity(create_venue, list_nearby, existing_name, new_name, is_duplicate):
    create_venue(name=existing_name)

    assert list_nearby(new_name)[0]["isDuplicate"] is is_duplicate


@pytest.mark.parametrize(("meters", "is_duplicate"), [(99, True), (101, False)])
def test_duplicate_is_within_100_meters(create_venue, list_nearby, meters, is_duplicate):
    create_venue()

    [venue] = list_nearby("Haggerston Park", meters)

    assert (venue["distanceMeters"], venue["isDuplicate"]) == (meters, is_duplicate)


def test_generated_name_is_never_a_duplicate(create_venue, list_nearby):
    create_venue(name="Grass pitch", is_name_generated=True)

    assert list_nearby("Grass pitch")[0]["isDuplicate"] is False


def test_duplicate_comes_before_nearer_venue(create_venue, list_nearby):
    create_venue(name="Cage", lat=51.5334)
    create_venue(name="Haggerston Park")

    assert [venue["name"] for venue in list_nearby("Haggerston")] == ["Haggerston Park", "Cage"]

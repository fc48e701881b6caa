import pytest


@pytest.fixture
def search_names(create_client, create_user):
    def search(**parameters):
        response = create_client(create_user()).get("/api/v1/venues", query_string=parameters)
        return [venue["name"] for venue in response.json["items"]]

    return search


@pytest.mark.parametrize(
    ("name", "query"),
    [("Arena Pompéia", "POMPEIA arena"), ("代々木公園", "公園"), ("100% Futsal", "0%")],
)
def test_search_matches_words_in_any_script(create_venue, search_names, name, query):
    create_venue(name=name)
    create_venue(name="Pier 40")

    assert search_names(query=query) == [name]


def test_search_treats_wildcards_as_text(create_venue, search_names):
    create_venue(name="Victoria Park")

    assert search_names(query="v_c%") == []


def test_search_orders_by_distance(create_venue, search_names):
    create_venue(name="Far Park", lat=52)
    create_venue(name="Near Park", lat=51.6)

    assert search_names(query="park", lat=51.5, lng=0) == ["Near Park", "Far Park"]

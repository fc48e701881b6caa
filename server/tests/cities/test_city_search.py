import pytest


@pytest.fixture
def search_cities(create_client, create_user):
    client = create_client(create_user())

    def search(query, **options):
        return client.get("/api/v1/cities", query_string={"query": query}, **options).json["items"]

    return search


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("sao paulo", "São Paulo"),
        ("  SÃO-PAULO ", "São Paulo"),
        ("lond", "London"),
        ("Londres", "London"),
        ("Lisboa", "Lisbon"),
        ("new york", "New York City"),
        ("Москва", "Moscow"),
        ("東京", "Tokyo"),
    ],
)
def test_search_ranks_expected_city_first(search_cities, query, expected_name):
    assert search_cities(query)[0]["name"] == expected_name


def test_city_has_coordinates_and_time_zone(search_cities):
    city = search_cities("madrid")[0]

    assert (round(city["lat"]), round(city["lng"]), city["timeZone"]) == (40, -4, "Europe/Madrid")


def test_text_after_comma_selects_country(search_cities):
    assert search_cities("London, Canada")[0]["timeZone"] == "America/Toronto"


def test_country_name_follows_accept_language(search_cities):
    city = search_cities("london", headers={"Accept-Language": "pt"})[0]

    assert city["countryName"] == "Reino Unido"


@pytest.mark.parametrize("query", ["%%", "__", "l", ""])
def test_wildcards_and_short_queries_match_nothing(search_cities, query):
    assert search_cities(query) == []

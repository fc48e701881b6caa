import pytest

from floodlit.cities.localities import Locality, find_localities, find_locality


@pytest.mark.parametrize(
    ("lat", "lng", "expected_locality"),
    [
        (51.533, -0.067, Locality("Europe/London", "GBP", "London")),
        (-23.587, -46.657, Locality("America/Sao_Paulo", "BRL", "São Paulo")),
        (35.681, 139.767, Locality("Asia/Tokyo", "JPY", "Tokyo")),
        (22.572, 88.364, Locality("Asia/Kolkata", "INR", "Kolkata")),
        (30, -40, Locality("Etc/GMT+3", "USD", None)),
    ],
)
def test_locality_is_derived_from_coordinates(lat, lng, expected_locality):
    assert find_locality(lat, lng) == expected_locality


def test_localities_keep_input_order():
    localities = find_localities([(40.41, -3.69), (30, -40), (51.5, -0.12)])

    assert [locality.city_name for locality in localities] == ["Madrid", None, "London"]
